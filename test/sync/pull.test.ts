import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { buildPlay } from "@lidlift/core/plays/play-records";
import { playRoutes } from "@lidlift/core/plays/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { setUp } from "./support/set-up";
import { createDevice, type TestApp } from "./support/test-device";

async function withHistory(playsPerMonth = 2, extraFields = {}) {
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
				value: { ...value, ...extraFields },
				stamps: {},
				deleted: false,
				departedIds: [],
			});
		}
	await addAzul();
	await app.sync();
	server.requests.length = 0;
	return scene;
}

/** A device that records each play that it receives. Its connection fails once it has received `maxPlayCount`. */
function createMeteredDevice(server, storage?, maxPlayCount = Infinity) {
	const receivedPlays = [];
	async function adapter(config) {
		if (receivedPlays.length >= maxPlayCount) throw new Error("Network Error");
		const response = await server.adapter(config);
		if (config.url.endsWith("/plays/changes"))
			receivedPlays.push(...response.data.records);
		return response;
	}
	return { ...createDevice({ adapter }, storage), receivedPlays };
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

test("records that did not change keep their identity", async () => {
	const { ana, app } = await withHistory();
	const before = app.library();
	await ana.call(playRoutes.updatePlay, {
		params: before.plays.at(-1)!,
		body: { playedOn: "2026-03-20" },
	});
	await app.sync();

	const after = app.library();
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

test("only the changed play of a long history is fetched", async () => {
	const { server, ana, app, phone } = await withHistory(200);
	await ana.call(playRoutes.updatePlay, {
		params: app.library().plays[300]!,
		body: { place: "Cabin" },
	});
	const device = createMeteredDevice(server, phone.storage);
	await device.launch(ana).sync();
	expect(device.receivedPlays).toMatchObject([
		[expect.any(Number), { place: "Cabin" }],
	]);
});

test("a deleted play is removed from storage too", async () => {
	const { ana, app, phone } = await withHistory(1);
	await ana.call(playRoutes.deletePlay, { params: app.library().plays[0]! });
	await app.sync();
	expect(app.library().plays).toHaveLength(2);
	expect([...phone.storage.entries.values()].join()).not.toContain(
		"2026-03-10",
	);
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

test("an interrupted pull resumes after a restart, and fetches no play twice", async () => {
	const { server, ana } = await withHistory(2400);
	const laptop = createMeteredDevice(server, undefined, 3000);
	expect(await laptop.launch(ana).sync()).toBe(false);

	const reconnected = createMeteredDevice(server, laptop.storage);
	await reconnected.launch(ana).sync();
	expect(laptop.receivedPlays.length + reconnected.receivedPlays.length).toBe(
		7200,
	);
	expect((await reconnected.open(ana)).library().plays).toHaveLength(7200);
});

test("changes in the middle of a pull double no play, and leave none without its game", async () => {
	const { server, ana, app, logPlay } = await withHistory(1);
	await logPlay();
	const release = server.delay({ route: syncRoutes.getChanges });
	const syncing = app.sync();
	await expect
		.poll(() => server.requests.at(-1)?.route)
		.toBe(syncRoutes.getChanges);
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

	const { plays, games } = app.library();
	expect(plays.map(({ gameId }) => games.get(gameId)?.name).sort()).toEqual([
		"Azul",
		"Azul",
		"Azul",
		"Azul",
		"CATAN",
	]);
});

test("a set that this release does not know is ignored", async () => {
	const { server, ana } = await withHistory();
	const manifest = await ana.call(syncRoutes.getManifest, {});
	manifest.sets.futureRecords = { digest: 7, count: 1 };
	server.answer(syncRoutes.getManifest, () => manifest);
	expect(await createDevice(server).launch(ana).sync()).toBe(true);
});

test("an edit keeps a field that this release does not know", async () => {
	const { app } = await withHistory(1, { futureField: "kept" });
	await app.edit("updatePlay", {
		params: app.library().plays[0]!,
		body: { place: "Cabin" },
	});
	await app.sync();
	expect(app.library().plays[0]).toMatchObject({
		place: "Cabin",
		futureField: "kept",
	});
});
