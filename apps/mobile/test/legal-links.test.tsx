import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderApp, server } from "./support/render-app";

const LINK_NAMES = /^(Privacy policy|Terms of use|Contact)$/;

test("the sign-in screen opens the privacy policy in the browser", async () => {
	const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
	await renderApp("/");
	fireEvent.press(await screen.findByRole("link", { name: "Privacy policy" }));
	expect(openURL.mock.lastCall[0]).toMatch(/\/legal\/privacy$/);
});

test.each(["/settings", "/membership"])(
	"%s has all three links",
	async (url) => {
		await renderApp(url, { as: server.newPerson() });
		expect(
			await screen.findAllByRole("link", { name: LINK_NAMES }),
		).toHaveLength(3);
	},
);

test("without a store, the paywall names the operator's contact", async () => {
	await renderApp("/membership", { as: server.newPerson() });
	expect(
		await screen.findByText(/Ask Dice Club for one, at help@example\.com/),
	).toBeOnTheScreen();
});
