import { expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { ApiError } from "@lidlift/core/http/api-error";
import { playRoutes } from "@lidlift/core/plays/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { isPaused } from "@lidlift/sync/keep-synced";
import { setUp } from "./support/set-up";
import { createDevice } from "./support/test-device";

test("an edit shows at once, outlives a restart and then reaches the server", async () => {
	const { ana, app, phone, logPlay, playsOnServer } = await setUp();
	const play = await logPlay({
		participants: [{ guestName: "Jon", categoryScores: { Score: 7 } }],
	});
	expect(app.library().plays).toMatchObject([
		{ ...play, participants: [{ total: 7 }] },
	]);

	const reopened = await phone.open(ana);
	expect(reopened.library()).toEqual(app.library());
	expect(playsOnServer()).toEqual([]);
	await reopened.sync();
	expect(playsOnServer()).toMatchObject([
		{ participants: app.library().plays[0]!.participants },
	]);
});

test("an edit that breaks a shape or a rule is refused on the spot", async () => {
	const { app, logPlay, addAzul } = await setUp();
	const doubleTap = await Promise.allSettled([addAzul(), addAzul()]);
	expect(doubleTap).toMatchObject([
		{ status: "fulfilled" },
		{ reason: { message: "Already on your shelf" } },
	]);
	await expect(logPlay({ playedOn: "2026-02-30" })).rejects.toThrow(
		"That date does not exist",
	);
	await expect(
		logPlay({ participants: [{ guestName: "Jon" }, { guestName: "JON" }] }),
	).rejects.toThrow("twice");
	expect(app.backlog().waiting).toHaveLength(1);
});

test.each([408, 429, 500, 503])(
	"a %i is tried again, and nothing overtakes it",
	async (status) => {
		const { server, app, logPlay, playsOnServer } = await setUp();
		const plays = [await logPlay(), await logPlay()];
		server.refuse(new ApiError(status, "busy", "Later"), { times: 1 });

		expect(await app.sync()).toBe(false);
		expect(playsOnServer()).toEqual([]);
		expect(await app.sync()).toBe(true);
		expect(playsOnServer()).toMatchObject(plays);
	},
);

test("an edit that the server keeps failing on doesn't stop the pull", async () => {
	const { server, ana, azul, app, logPlay } = await setUp();
	await logPlay();
	await ana.call(collectionRoutes.updatePersonal, {
		params: azul,
		body: { rating: 9 },
	});
	server.fail({ route: playRoutes.createPlay });
	await app.sync();
	expect(app.library().personal.get(azul.id)?.rating).toBe(9);
	expect(app.library().plays).toHaveLength(1);
});

test("a Wi-Fi sign-in page's 200 is no acknowledgement", async () => {
	const { ana, phone, logPlay } = await setUp();
	await logPlay();
	const portal = createDevice(
		{
			adapter: async (config) => ({
				config,
				status: 200,
				statusText: "OK",
				headers: {},
				data: "<html>",
			}),
		},
		phone.storage,
	);
	const app = await portal.open(ana);
	expect(await app.sync()).toBe(false);
	expect(app.backlog().waiting).toHaveLength(1);
});

test("an acknowledged edit stays on screen until a later pull is stored", async () => {
	const { server, ana, app, phone, logPlay } = await setUp();
	const play = await logPlay();
	const mend = server.disconnect({ route: syncRoutes.getChanges });
	await app.sync();

	const reopened = await phone.open(ana);
	expect(reopened.backlog().waiting).toEqual([]);
	expect(reopened.library().plays).toMatchObject([play]);
	mend();
	const counts = new Set<number>();
	reopened.subscribe(() => counts.add(reopened.library().plays.length));
	await reopened.sync();
	expect([...counts]).toEqual([1]);
	expect([...phone.storage.entries.keys()].join()).not.toContain("/edit/");
});

test("an edit made during a slow pull is not hidden by it", async () => {
	const { server, app, logPlay } = await setUp();
	await logPlay();
	server.requests.length = 0;
	const release = server.delay({ route: syncRoutes.getChanges });
	const syncing = app.sync();
	await expect
		.poll(() => server.requests.at(-1)?.route)
		.toBe(syncRoutes.getChanges);
	await logPlay();
	release();
	await syncing;
	expect(app.library().plays).toHaveLength(2);
	expect(app.backlog().waiting).toHaveLength(1);
});

test("a 401 pauses the queue until the same person signs in", async () => {
	const { server, ana, app, phone, logPlay, playsOnServer } = await setUp();
	await logPlay();
	server.world.sessions.clear();
	await app.sync();
	expect(isPaused(app.getState())).toBe(true);

	const ben = server.newPerson("Ben");
	const bens = await phone.open(ben);
	const anasOnBensCookie = await phone.open({ ...ana, token: ben.token });
	expect([await bens.sync(), await anasOnBensCookie.sync()]).toEqual([
		true,
		false,
	]);
	expect([bens.library().plays, playsOnServer()]).toEqual([[], []]);

	await (await phone.open(server.newPerson({ email: ana.email }))).sync();
	expect(playsOnServer()).toMatchObject([{ createdBy: ana.id }]);
});

test("a fast clock, once corrected, does not outvote a later edit", async () => {
	const { ana, azul, app, phone } = await setUp();
	phone.clock.error = 3_600_000;
	await app.sync();
	await app.edit(
		"updatePersonal",
		{ params: azul, body: { rating: 3, favorite: true } },
		{ games: [azul] },
	);
	await expect.poll(Date.now).toBeGreaterThan(app.backlog().waiting[0]!.stamp);
	await ana.call(collectionRoutes.updatePersonal, {
		params: azul,
		body: { rating: 9 },
	});
	await app.sync();
	expect(app.library().personal.get(azul.id)).toMatchObject({
		rating: 9,
		favorite: true,
	});
});

test("a waiting photo shows through the play, and is stored whole", async () => {
	const { ana, app, phone, logPlay } = await setUp();
	const photo = `data:image/jpeg;base64,${"A".repeat(3_000_000)}`;
	const params = await logPlay();
	await app.edit("setPlayPhoto", { params, photo });
	await app.edit("updatePlay", { params, body: { notes: "Close" } });
	expect((await phone.open(ana)).library().plays[0]?.photoUrl === photo).toBe(
		true,
	);
	expect(phone.storage.used()).toBeLessThan(photo.length * 1.1);
});

test("rejects a new play whose id is already in the library", async () => {
	const { logPlay } = await setUp();
	const { id } = await logPlay();
	await expect(logPlay({ id, notes: "Second save" })).rejects.toThrow(
		"already saved",
	);
});
