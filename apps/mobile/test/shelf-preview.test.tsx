import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { manualGame, shelve } from "@lidlift/test/support/records";
import { closeApp, renderApp, server } from "./support/render-app";

const multiGet = jest.mocked(AsyncStorage.multiGet);
const readEntries = multiGet.getMockImplementation();
let releaseGames;

async function readPreview() {
	const keys = await AsyncStorage.getAllKeys();
	const key = keys.find((candidate) => candidate.endsWith("/shelf-preview"));
	return { key, text: await AsyncStorage.getItem(key) };
}

/** Opens the app again, and holds its reads of the cached games until `releaseGames` is called. */
function reopenWithSlowStorage() {
	const released = new Promise((resolve) => (releaseGames = resolve));
	multiGet.mockImplementation(async (keys) => {
		if (keys.some((key) => key.includes("/games/"))) await released;
		return readEntries(keys);
	});
	return renderApp("/");
}

beforeEach(async () => {
	const ana = server.newPerson("Ana");
	for (let number = 1; number <= 50; number++)
		await shelve(ana, await manualGame(ana, `Box ${number}`));
	await renderApp("/", { as: ana });
	await waitFor(async () =>
		expect((await readPreview()).text).toContain("Box 1"),
	);
	await closeApp();
});

afterEach(() => {
	releaseGames();
	multiGet.mockImplementation(readEntries);
});

test("the first games and the full count show before the cached shelf is read", async () => {
	await reopenWithSlowStorage();
	expect(await screen.findByText("Box 1")).toBeOnTheScreen();
	expect(screen.getByText("50 games")).toBeOnTheScreen();
});

test("the cached shelf replaces an outdated preview", async () => {
	const { key, text } = await readPreview();
	await AsyncStorage.setItem(key, text.replace('"Box 1"', '"Old name"'));
	await reopenWithSlowStorage();
	await screen.findByText("Old name");

	releaseGames();

	expect(await screen.findByText("Box 1")).toBeOnTheScreen();
	expect(screen.queryByText("Old name")).toBeNull();
});
