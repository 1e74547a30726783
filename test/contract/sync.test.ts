import { expect, test } from "vitest";
import { account } from "@lidlift/core/account/schemas";
import { game } from "@lidlift/core/games/schemas";
import { SERVER_TIME_HEADER } from "@lidlift/core/http/headers";
import { playRoutes } from "@lidlift/core/plays/routes";
import { person } from "@lidlift/core/profile/schemas";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { shelfEntry } from "@lidlift/core/shelf/schemas";
import { getBucketDigests, getDigest } from "@lidlift/core/sync/digests";
import { SET_NAMES } from "@lidlift/core/sync/record-sets";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { readSet } from "../support/sync";
import { describeBothServers, findGame } from "./support/both-servers";

const { getManifest, getChanges } = syncRoutes;

describeBothServers((server) => {
	async function withLibrary() {
		const ana = await server.newPerson();
		const [azul, catan] = [
			await findGame(ana, "Azul"),
			await findGame(ana, "CATAN"),
		];
		await ana.call(shelfRoutes.addToShelf, { body: { gameId: azul.id } });
		const log = (playedOn: string) =>
			ana.call(playRoutes.createPlay, { body: { gameId: catan.id, playedOn } });
		return {
			ana,
			plays: [
				await log("2026-03-20"),
				await log("2026-03-01"),
				await log("2025-12-31"),
			],
		};
	}

	test("the versions of each set add up to its digest in the manifest", async () => {
		const { ana } = await withLibrary();
		const { sets } = await ana.call(getManifest, {});
		for (const name of SET_NAMES) {
			const { records } = await ana.call(getChanges, {
				params: { name },
				body: {},
			});
			expect(sets[name]).toEqual({
				digest: getDigest(records),
				count: records.length,
			});
		}
	});

	test("the sets contain the plays and their games", async () => {
		const { ana, plays } = await withLibrary();
		const games = await readSet(ana, "games");
		expect(games.map(({ name }) => name).sort()).toEqual(["Azul", "CATAN"]);
		expect(new Set(await readSet(ana, "plays"))).toEqual(new Set(plays));
	});

	test.each([
		["account", account],
		["games", game],
		["people", person],
		["shelf", shelfEntry],
	] as const)("the records of %s match their schema", async (name, schema) => {
		const { ana } = await withLibrary();
		expect(await readSet(ana, name)).toEqual(
			expect.schemaMatching(schema.array().min(1)),
		);
	});

	test("bucket digests equal those that a device computes", async () => {
		const { ana } = await withLibrary();
		const params = { name: "plays" } as const;
		const { records } = await ana.call(getChanges, { params, body: {} });
		expect(
			await ana.call(syncRoutes.getBucketDigests, {
				params,
				query: { bucketCount: 5 },
			}),
		).toEqual({ digests: getBucketDigests(records, 5) });
	});

	test("an unchanged manifest is a 304 that still tells the time", async () => {
		const { ana } = await withLibrary();
		const { etag } = (await ana.send(getManifest, {})).headers;
		const { status, data, headers } = await ana.send(
			getManifest,
			{},
			{ headers: { "If-None-Match": etag } },
		);
		expect([status, data]).toEqual([304, ""]);
		expect(headers[SERVER_TIME_HEADER.toLowerCase()]).toMatch(/^\d{13}$/);
	});

	test("a change to one participant replaces its play, and no other", async () => {
		const { ana, plays } = await withLibrary();
		const params = { name: "plays" } as const;
		const { records } = await ana.call(getChanges, { params, body: {} });
		const { id } = plays[2]!;
		await ana.call(playRoutes.updatePlay, {
			params: { id },
			body: { participants: [{ id, guestName: "Jon" }] },
		});

		const versions = records.map(([version]) => version);
		expect(
			await ana.call(getChanges, { params, body: { versions } }),
		).toMatchObject({
			records: [[expect.any(Number), { id }]],
			staleVersions: [records.find(([, play]) => play.id === id)![0]],
		});
	});
});
