import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { collections } from "@lidlift/core/collection-registry";
import { gameRoutes } from "@lidlift/core/games/routes";
import {
	getRoutes,
	listRecords,
	saveSample,
} from "../support/collection-samples";
import {
	createHousehold,
	joinHousehold,
	leaveHousehold,
} from "../support/households";
import { befriend, manualGame, shelve } from "../support/records";
import { describeBothServers, findGame } from "./support/both-servers";
import { queued } from "./support/queued";

describeBothServers((server) => {
	describe.each(collections)("$name", (collection) => {
		const routes = getRoutes(collection);
		const isShared = collection.scope === "shelf";

		async function setUp() {
			const [ana, ben] = [await server.newPerson(), await server.newPerson()];
			const game = await manualGame(ana, "Kitchen Chess");
			await shelve(ana, game);
			return {
				ana,
				ben,
				game,
				...(await saveSample(ana, collection, game.id)),
			};
		}

		test("lists a saved record, with defaults for omitted fields", async () => {
			const { ana, fields, params } = await setUp();
			expect(await listRecords(ana, collection)).toEqual([
				{ ...collection.defaults, ...fields, [collection.key]: params.id },
			]);
		});

		test("an update changes only the given fields", async () => {
			const { ana, record, params, change } = await setUp();
			await ana.call(routes.update, { params, body: change });
			expect(await listRecords(ana, collection)).toEqual([
				{ ...record, ...change },
			]);
		});

		test("an earlier edit that arrives late loses", async () => {
			const { ana, record, params, fields, change } = await setUp();
			await ana.call(routes.update, { params, body: change });
			await ana.call(
				routes.update,
				{ params, body: fields },
				queued(Date.now() - 60_000),
			);
			expect(await listRecords(ana, collection)).toEqual([
				{ ...record, ...change },
			]);
		});

		test("a friend reads nothing", async () => {
			const { ana, ben } = await setUp();
			await befriend(ana, ben);
			expect(await listRecords(ben, collection)).toEqual([]);
		});

		test("a housemate reads it only if its scope is the shelf", async () => {
			const { ana, ben, record } = await setUp();
			await createHousehold(ben, ana);
			expect(await listRecords(ben, collection)).toEqual(
				isShared ? [record] : [],
			);
		});

		test("stays private and returns when its games are kept aside", async () => {
			const { ana, ben, record } = await setUp();
			await joinHousehold(ana, (await createHousehold(ben)).inviteCode, false);
			expect(await listRecords(ben, collection)).toEqual([]);
			await leaveHousehold(ana);
			expect(await listRecords(ana, collection)).toEqual([record]);
		});

		test("leaves a household with whoever recorded it", async () => {
			const { ana, ben, params, change } = await setUp();
			await createHousehold(ben, ana);
			const changed = await ana.call(routes.update, { params, body: change });
			await leaveHousehold(ana);
			expect(await listRecords(ana, collection)).toEqual([changed]);
			const staysWithGame = isShared && collection.key === "gameId";
			expect(await listRecords(ben, collection)).toEqual(
				staysWithGame ? [changed] : [],
			);
		});

		test("follows a manual game that is linked to the catalog", async () => {
			const { ana, game, record } = await setUp();
			const azul = await findGame(ana, "Azul");
			await ana.call(gameRoutes.linkGame, {
				params: game,
				body: { gameId: azul.id },
			});
			const expected = JSON.parse(
				JSON.stringify(record).replaceAll(game.id, azul.id),
			);
			expect(await listRecords(ana, collection)).toEqual([expected]);
		});

		if (collection.key !== "id") return;

		test("a repeated create keeps later changes", async () => {
			const { ana, record, params, change } = await setUp();
			await ana.call(routes.update, { params, body: change });
			await ana.call(routes.create, { body: record });
			expect(await listRecords(ana, collection)).toEqual([
				{ ...record, ...change },
			]);
		});

		test("a queued update does not restore a deleted record", async () => {
			const { ana, params, change } = await setUp();
			await ana.call(routes.delete, { params });
			await ana.call(
				routes.update,
				{ params, body: change },
				queued(Date.now()),
			);
			expect(await listRecords(ana, collection)).toEqual([]);
		});

		test("a create with a deleted record's id restores it", async () => {
			const { ana, record, params } = await setUp();
			await ana.call(routes.delete, { params });
			await ana.call(routes.create, { body: record });
			expect(await listRecords(ana, collection)).toEqual([record]);
		});

		test("returns 404 for an unknown id", async () => {
			const { ana, change } = await setUp();
			await expect(
				ana.call(routes.update, { params: { id: randomUUID() }, body: change }),
			).rejects.toMatchObject({ status: 404 });
		});
	});
});
