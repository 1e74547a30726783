import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { closeApp, goOffline, renderApp, server } from "./support/render-app";

async function askForCode(email) {
	fireEvent.changeText(await screen.findByLabelText("Email"), email);
	fireEvent.press(screen.getByRole("button", { name: "Send code" }));
}

test("a mailed code and a name lead to the shelf, and the token stays in the keychain", async () => {
	await renderApp("/");
	await askForCode("ana@example.com");
	fireEvent.changeText(
		await screen.findByLabelText("Code"),
		server.mailbox.codeFor("ana@example.com"),
	);
	fireEvent.changeText(await screen.findByLabelText("Display name"), "Ana");
	fireEvent.press(screen.getByRole("button", { name: "Continue" }));
	await screen.findByText("Add your first game");

	const token = await getItemAsync("session-token");
	expect(server.world.sessions.get(token)).toBe("ana@example.com");
	const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
	expect(JSON.stringify(stored)).not.toContain(token);

	await closeApp();
	goOffline();
	await renderApp("/");
	expect(await screen.findByText("Add your first game")).toBeOnTheScreen();
});

test("with no connection the form says so and keeps the address", async () => {
	await renderApp("/");
	goOffline();
	await askForCode("ana@example.com");
	expect(await screen.findByText("You're offline")).toBeOnTheScreen();
	expect(screen.getByLabelText("Email")).toHaveDisplayValue("ana@example.com");
});
