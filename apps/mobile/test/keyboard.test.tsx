import {
	act,
	fireEvent,
	render,
	screen,
	waitFor,
} from "@testing-library/react-native";
import {
	DeviceEventEmitter,
	Keyboard,
	Platform,
	TextInput,
} from "react-native";
import { shelve } from "@lidlift/test/support/records";
import { Input } from "@lidlift/ui/input";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

const dismissSpy = jest.spyOn(Keyboard, "dismiss");

function emitKeyboardEvent(eventName) {
	act(() =>
		DeviceEventEmitter.emit(eventName, {
			endCoordinates: { screenY: 400, height: 300 },
		}),
	);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => emitKeyboardEvent("keyboardDidHide"));

test("dismisses the keyboard when a sheet opens", async () => {
	const ana = server.newPerson();
	await shelve(ana, server.game("Azul"));
	await renderApp("/", { as: ana });
	await screen.findByText("Azul");
	expect(dismissSpy).not.toHaveBeenCalled();
	await pressButton("Shelf options");
	expect(dismissSpy).toHaveBeenCalled();
});

test("positions toasts from the top while the keyboard is visible", async () => {
	await renderApp("/");
	const getToastStyle = () =>
		screen.UNSAFE_getByProps({ role: "status" }).props.style.at(-1);
	expect(getToastStyle()).toHaveProperty("bottom");
	emitKeyboardEvent("keyboardDidShow");
	expect(getToastStyle()).toHaveProperty("top");
});

if (Platform.OS === "android") {
	test("focuses an autoFocus input after it has mounted", async () => {
		render(<Input aria-label="Name" autoFocus />);
		expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", false);
		await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
	});

	test("dismisses the system keyboard when a score cell is pressed", async () => {
		await renderApp(`/log-play?gameId=${server.game("Azul").id}`, {
			as: server.newPerson(),
		});
		const cell = await screen.findByLabelText("Score for You");
		emitKeyboardEvent("keyboardDidShow");
		fireEvent.press(cell);
		expect(dismissSpy).toHaveBeenCalled();
		expect(TextInput.prototype.focus).toHaveBeenCalled();
	});
}
