import { expect, onTestFinished, test, vi } from "vitest";
import { keepSynced } from "@lidlift/sync/keep-synced";
import { setUp } from "./support/set-up";

async function keepRunning() {
	vi.useFakeTimers();
	const scene = await setUp();
	const screen = { isInFront: true, wake: () => {} };
	const stop = keepSynced(scene.app, {
		isInFront: () => screen.isInFront,
		onWake(listener) {
			screen.wake = listener;
			return () => {};
		},
	});
	onTestFinished(() => {
		stop();
		vi.useRealTimers();
	});
	async function requestsWithin(seconds: number) {
		await vi.advanceTimersByTimeAsync(seconds * 1000);
		return scene.server.requests.splice(0).length;
	}
	await requestsWithin(0);
	return { ...scene, screen, requestsWithin };
}

test("an edit goes out at once", async () => {
	const { logPlay, playsOnServer, requestsWithin } = await keepRunning();
	await logPlay();
	await requestsWithin(0);
	expect(playsOnServer()).toHaveLength(1);
});

test("it pulls at a slow beat while in front, and again on waking", async () => {
	const { screen, requestsWithin } = await keepRunning();
	expect(await requestsWithin(90)).toBe(3);
	screen.isInFront = false;
	expect(await requestsWithin(600)).toBe(0);
	screen.wake();
	expect(await requestsWithin(0)).toBe(1);
});

test("it retries ever more slowly, and recovers by itself", async () => {
	const { server, logPlay, playsOnServer, requestsWithin } =
		await keepRunning();
	const reconnect = server.disconnect();
	await logPlay();
	expect([await requestsWithin(31), await requestsWithin(60)]).toEqual([6, 2]);
	reconnect();
	await requestsWithin(30);
	expect(playsOnServer()).toHaveLength(1);
});

test("it rests while the session has ended", async () => {
	const { server, logPlay, requestsWithin } = await keepRunning();
	server.world.sessions.clear();
	await logPlay();
	expect(await requestsWithin(600)).toBe(1);
});
