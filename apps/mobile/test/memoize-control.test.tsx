import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { memoizeControl } from "@lidlift/ui/memoize-control";

const renderControl = jest.fn(({ label, onPress }) => (
	<Text onPress={onPress}>{label}</Text>
));
const Control = memoizeControl(renderControl);
beforeEach(() => renderControl.mockClear());

test("a press calls the latest handler", () => {
	const [firstHandler, latestHandler] = [jest.fn(), jest.fn()];
	render(<Control label="Save" onPress={firstHandler} />);
	screen.rerender(<Control label="Save" onPress={latestHandler} />);

	fireEvent.press(screen.getByText("Save"));

	expect(firstHandler).not.toHaveBeenCalled();
	expect(latestHandler).toHaveBeenCalledTimes(1);
});

test("a new handler alone does not render the control again", () => {
	render(<Control label="Save" onPress={jest.fn()} />);
	screen.rerender(<Control label="Save" onPress={jest.fn()} />);
	expect(renderControl).toHaveBeenCalledTimes(1);
});
