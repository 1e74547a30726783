import { hideAsync } from "expo-splash-screen";
import { renderApp, server } from "./support/render-app";

jest.mock("expo-splash-screen", () => ({ hideAsync: jest.fn() }));
beforeEach(() => jest.mocked(hideAsync).mockClear());

test("the splash screen is hidden when the shelf opens", async () => {
	await renderApp("/", { as: server.newPerson("Ana") });
	expect(hideAsync).toHaveBeenCalled();
});

test.each(["/sign-in", "/no-such-screen"])(
	"the splash screen is hidden when %s opens without a session",
	async (url) => {
		await renderApp(url);
		expect(hideAsync).toHaveBeenCalled();
	},
);
