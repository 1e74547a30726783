import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildPlay } from "@lidlift/core/plays/play-records";
import { playsOf, shelve } from "@lidlift/test/support/records";
import appConfig from "../app.json";
import { closeApp, goOffline, renderApp, server } from "./support/render-app";

const MEGABYTE = 1024 * 1024;
// Android reads each entry through one CursorWindow.
const ANDROID_ENTRY_LIMIT = 2 * MEGABYTE;

async function syncAndCloseApp(person) {
	await renderApp("/sync", { as: person });
	await screen.findByText("Everything is synced", {}, { timeout: 120_000 });
	await closeApp();
}

/** Returns the function that reconnects. */
async function logPlayOfflineAndRestart(person) {
	const azul = server.game("Azul");
	await shelve(person, azul);
	await syncAndCloseApp(person);

	const reconnect = goOffline();
	await renderApp(`/log-play?gameId=${azul.id}`);
	fireEvent.press(await screen.findByRole("button", { name: "Save play" }));
	await screen.findByText("Waiting to sync");
	await closeApp();
	await renderApp("/plays");
	return reconnect;
}

test("a play logged offline is still queued after a restart", async () => {
	await logPlayOfflineAndRestart(server.newPerson("Ana"));

	expect(await screen.findByText("Waiting to sync")).toBeOnTheScreen();
	expect(await screen.findAllByLabelText("Offline, 1 waiting")).not.toEqual([]);
});

test("a play queued before a restart is sent once on reconnect", async () => {
	const ana = server.newPerson("Ana");
	const reconnect = await logPlayOfflineAndRestart(ana);
	await screen.findByText("Waiting to sync");

	reconnect();
	await waitFor(() => expect(screen.queryByText("Waiting to sync")).toBeNull());
	expect(await playsOf(ana)).toHaveLength(1);
});

/** Four months only, so that each month's JSON exceeds the entry limit. */
function seedPlays(person, playCount) {
	const gameId = server.game("Wingspan").id;
	const categoryScores = { Birds: 48, Bonus: 11, Eggs: 22, Goals: 23, Food: 4 };
	const participants = ["Jon", "Maya", "Priya", "Leo"].map((guestName) => ({
		guestName,
		categoryScores,
	}));
	for (let stamp = 0; stamp < playCount; stamp++) {
		const playedOn = `2026-0${(stamp % 4) + 1}-14`;
		const value = buildPlay(
			{ gameId, playedOn, participants },
			{ profileId: person.id, stamp },
			randomUUID,
		);
		server.world.plays.set(value.id, {
			value,
			stamps: {},
			deleted: false,
			departedIds: [],
		});
	}
}

test("a cache of 20,000 plays fits Android's AsyncStorage limits as configured", async () => {
	const ana = server.newPerson("Ana");
	seedPlays(ana, 20_000);
	await syncAndCloseApp(ana);

	const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
	const sizes = entries.map(([key, value]) => Buffer.byteLength(key + value));
	const totalSize = sizes.reduce((sum, size) => sum + size);
	const [, { megabytes }] = appConfig.expo.plugins.find(
		([name]) => name === "./plugins/with-storage-size",
	);
	expect(Math.max(...sizes)).toBeLessThan(ANDROID_ENTRY_LIMIT);
	// A pull writes the new snapshot before it deletes the old one.
	expect(2 * totalSize).toBeLessThan(megabytes * MEGABYTE);

	goOffline();
	await renderApp("/export");
	expect(await screen.findByText(/csv · 20,000 plays/)).toBeOnTheScreen();
});

test("a play of a starter game found offline is sent with the catalog's game", async () => {
	const ana = server.newPerson("Ana");
	await syncAndCloseApp(ana);
	const reconnect = goOffline();
	await renderApp("/log-play");
	fireEvent.changeText(await screen.findByLabelText("Search games"), "siedler");
	fireEvent.press(await screen.findByRole("button", { name: /CATAN/ }));
	fireEvent.press(await screen.findByRole("button", { name: "Save play" }));
	await screen.findByText("Waiting to sync");

	reconnect();
	await waitFor(() => expect(screen.queryByText("Waiting to sync")).toBeNull());
	expect(await playsOf(ana)).toMatchObject([
		{ gameId: server.game("CATAN").id },
	]);
});
