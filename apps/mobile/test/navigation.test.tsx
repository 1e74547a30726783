import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { logPlay, shelve } from "@lidlift/test/support/records";
import { pressBack } from "./support/press-back";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

jest.mock("@/features/household/household-screen", () => {
	throw new TypeError("Module evaluation failed");
});

test("shows the crash state when a screen's module throws", async () => {
	// React logs each error that a boundary catches.
	const consoleError = jest.spyOn(console, "error").mockImplementation();
	await renderApp("/household", { as: server.newPerson() });
	expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
	consoleError.mockRestore();
});

test("returns to the existing tabs from a link to the play history", async () => {
	const ana = server.newPerson();
	await logPlay(ana, server.game("Azul"));
	await renderApp("/you", { as: ana });
	await screen.findByRole("link", { name: /Guests/ });
	router.push(`/plays/${crypto.randomUUID()}`);
	fireEvent.press(await screen.findByRole("link", { name: "See your plays" }));
	await waitFor(() => expect(screen.queryByText("Play not found")).toBeNull());
	expect(router.canDismiss()).toBe(false);
});

if (Platform.OS === "android") {
	test("returns from the code step to the email step on Back", async () => {
		await renderApp("/");
		fireEvent.changeText(
			await screen.findByLabelText("Email"),
			"ana@example.com",
		);
		await pressButton("Send code");
		await screen.findByLabelText("Code");
		pressBack();
		expect(screen.getByLabelText("Email")).toHaveDisplayValue(
			"ana@example.com",
		);
	});

	describe("Back on the shelf", () => {
		beforeEach(async () => {
			const ana = server.newPerson();
			await shelve(ana, server.game("Azul"));
			await renderApp("/", { as: ana });
			await screen.findByText("Azul");
		});

		test("closes the search", async () => {
			await pressButton("Search");
			await screen.findByLabelText("Search your shelf");
			pressBack();
			expect(screen.queryByLabelText("Search your shelf")).toBeNull();
		});

		test("ends the selection", async () => {
			fireEvent(screen.getByText("Azul"), "longPress");
			await screen.findByText("1 selected");
			pressBack();
			expect(screen.queryByText("1 selected")).toBeNull();
		});
	});
}
