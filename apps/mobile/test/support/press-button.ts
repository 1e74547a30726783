import { fireEvent, screen } from "@testing-library/react-native";

export async function pressControl(role: string, name: string | RegExp) {
	fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
	return pressControl("button", name);
}
