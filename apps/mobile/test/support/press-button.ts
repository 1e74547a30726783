import { fireEvent, screen } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp) {
	fireEvent.press(await screen.findByRole("button", { name }));
}
