import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { Input } from "@lidlift/ui/input";
import { Key } from "@/features/plays/log/scores/key";

const onPress = jest.fn();
let timestamp = 0;

function tapControl(label, { delayMs = 150, pageX = 100 } = {}) {
	timestamp += delayMs;
	fireEvent.press(screen.getByText(label), {
		nativeEvent: { pageX, pageY: 100, timestamp },
	});
}

beforeEach(() => {
	timestamp += 10_000;
	onPress.mockClear();
	render(
		<>
			<Button label="Save" onPress={onPress} />
			<Button label="Delete" onPress={onPress} />
			<Chip label="Party" selected onPress={onPress} />
			<Key face="1" onPress={onPress} />
		</>,
	);
});

test.each([
	["on the same button", "Save", "Save"],
	["on a button that replaced the first", "Save", "Delete"],
	["on a chip that replaced a button", "Save", "Party"],
	["on a button that replaced a key", "1", "Save"],
])("ignores a second tap %s", (_description, firstLabel, secondLabel) => {
	tapControl(firstLabel);
	tapControl(secondLabel);
	expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
	["a keypad key", "1"],
	["a chip", "Party"],
])("accepts a second tap on %s", (_description, label) => {
	tapControl(label);
	tapControl(label);
	expect(onPress).toHaveBeenCalledTimes(2);
});

test("accepts a fast tap at another position", () => {
	tapControl("Save");
	tapControl("Delete", { pageX: 144 });
	expect(onPress).toHaveBeenCalledTimes(2);
});

test("accepts a tap after the double-tap interval", () => {
	tapControl("Save");
	tapControl("Save", { delayMs: 500 });
	expect(onPress).toHaveBeenCalledTimes(2);
});

describe("Enter in a field", () => {
	beforeEach(() => {
		render(<Input aria-label="Name" onSubmitEditing={onPress} />);
	});

	function pressEnter(timeStamp) {
		fireEvent(screen.getByLabelText("Name"), "submitEditing", { timeStamp });
	}

	test("is ignored when it is repeated", () => {
		pressEnter(0);
		pressEnter(150);
		expect(onPress).toHaveBeenCalledTimes(1);
	});

	test("is accepted again after the text changes", () => {
		pressEnter(0);
		fireEvent.changeText(screen.getByLabelText("Name"), "Jon");
		pressEnter(150);
		expect(onPress).toHaveBeenCalledTimes(2);
	});

	test("is accepted again after the interval", () => {
		pressEnter(0);
		pressEnter(500);
		expect(onPress).toHaveBeenCalledTimes(2);
	});
});
