import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { buildPlay } from "@lidlift/core/plays/play-records";
import { playRoutes } from "@lidlift/core/plays/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { setUp } from "./support/set-up";
import { createDevice, type TestApp } from "./support/test-device";

async function withHistory(playsPerMonth = 2) {
	const scene = await setUp();
	const { server, ana, azul, app, addAzul } = scene;
	for (const playedOn of ["2026-01-10", "2026-02-10", "2026-03-10"])
		for (let stamp = 0; stamp < playsPerMonth; stamp++) {
			const value = buildPlay(
				{ gameId: azul.id, playedOn, participants: [] },
				{ profileId: ana.id, stamp },
				randomUUID,
			);
			server.world.plays.set(value.id, {
				value,
				stamps: {},
				deleted: false,
				departedIds: [],
			});
		}
	await addAzul();
	await app.sync();
	server.requests.length = 0;
	const monthsAskedFor = () =>
		server.requests.flatMap(({ config }) => config.params?.months ?? []);
	return { ...scene, monthsAskedFor };
}

function watchStages(app: TestApp) {
	const stages = new Set<string>();
	app.subscribe(() => {
		const { library, loaded } = app.getState();
		stages.add(
			`${library.shelf.size} game, ${loaded.plays ? library.plays.length : "no"} plays`,
		);
	});
	return stages;
}

test("a sync with nothing changed is one request, and changes no identity", async () => {
	const { server, app } = await withHistory();
	const before = app.library();
	await app.sync();
	expect(server.requests.map(({ route }) => route)).toEqual([
		syncRoutes.getManifest,
	]);
	expect(app.library()).toBe(before);
});

test("only the months that differ are fetched, and all else keeps its identity", async () => {
	const { ana, app, monthsAskedFor } = await withHistory();
	const before = app.library();
	await ana.call(playRoutes.updatePlay, {
		params: before.plays.at(-1)!,
		body: { playedOn: "2026-03-20" },
	});
	await app.sync();

	const after = app.library();
	expect(monthsAskedFor()).toEqual(["2026-03,2026-01"]);
	expect(after.plays.map((play) => before.plays.indexOf(play))).toEqual([
		-1, 0, 1, 2, 3, 4,
	]);
	for (const part of [
		"account",
		"games",
		"shelf",
		"personal",
		"people",
	] as const)
		expect(after[part]).toBe(before[part]);
});

test("a month whose last play is deleted goes, from storage too", async () => {
	const { ana, app, phone } = await withHistory(1);
	await ana.call(playRoutes.deletePlay, { params: app.library().plays[0]! });
	await app.sync();
	expect(app.library().plays).toHaveLength(2);
	expect([...phone.storage.entries.keys()].join()).not.toContain("2026-03");
});

test("the shelf shows before any play, from the server and from storage", async () => {
	const { server, ana } = await withHistory();
	const laptop = createDevice(server);
	for (const start of ["sync", "load"] as const) {
		const app = laptop.launch(ana);
		const stages = watchStages(app);
		await app[start]();
		expect([...stages]).toEqual(["1 game, no plays", "1 game, 6 plays"]);
	}
});

test("a long history comes newest first, and a pull that is cut short goes on where it was", async () => {
	const { server, ana, monthsAskedFor } = await withHistory(1200);
	const laptop = createDevice({
		adapter: (config) =>
			monthsAskedFor().length
				? Promise.reject(new Error("Cut"))
				: server.adapter(config),
	});
	expect(await laptop.launch(ana).sync()).toBe(false);

	const reconnected = createDevice(server, laptop.storage);
	await reconnected.launch(ana).sync();
	expect(monthsAskedFor()).toEqual(["2026-03", "2026-02", "2026-01"]);
	expect((await reconnected.open(ana)).library().plays).toHaveLength(3600);
});

test("changes in the middle of a pull double no play, and leave none without its game", async () => {
	const { server, ana, app, logPlay, monthsAskedFor } = await withHistory(1);
	await logPlay();
	const release = server.delay({ route: syncRoutes.getMonths });
	const syncing = app.sync();
	await expect.poll(monthsAskedFor).toEqual(["2026-03"]);
	const playedOn = "2026-03-20";
	await ana.call(playRoutes.updatePlay, {
		params: app.library().plays.at(-1)!,
		body: { playedOn },
	});
	await ana.call(playRoutes.createPlay, {
		body: { gameId: server.game("CATAN").id, playedOn },
	});
	release();
	await syncing;

	expect(app.library().plays).toHaveLength(4);
	await app.sync();
	expect(app.library().plays).toHaveLength(5);
});
