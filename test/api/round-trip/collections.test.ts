import { describe, expect, test } from "vitest";
import { collections } from "@lidlift/core/collection-registry";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { guests } from "@lidlift/core/guests/collection";
import { guestsOf } from "@lidlift/core/plays/guests";
import {
	getRoutes,
	listRecords,
	saveSample,
} from "../../support/collection-samples";
import { download } from "../../support/exports";
import {
	catalogGame,
	logPlay,
	manualGame,
	playsOf,
	shelfOf,
	shelve,
} from "../../support/records";
import { importFile, undoImport } from "../../support/run-import";
import { useTestServer } from "../../support/use-test-server";

const server = useTestServer();

describe.each(collections)("$name in an archive", (collection) => {
	async function importSample() {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		const game = await manualGame(ana, "Kitchen Chess");
		await shelve(ana, game);
		const sample = await saveSample(ana, collection, game.id);
		const job = await importFile(ben, await download(ana, "exportEverything"));
		const [{ gameId }] = await shelfOf(ben);
		return {
			ben,
			job,
			...JSON.parse(JSON.stringify(sample).replaceAll(game.id, gameId)),
		};
	}

	test("arrives in another account, until the import is undone", async () => {
		const { ben, job, record } = await importSample();
		expect(await listRecords(ben, collection)).toEqual([record]);
		await undoImport(ben, job);
		expect(await listRecords(ben, collection)).toEqual([]);
	});

	test("survives the undo once it is edited", async () => {
		const { ben, job, params, change } = await importSample();
		const edited = await ben.call(getRoutes(collection).update, {
			params,
			body: change,
		});
		await undoImport(ben, job);
		expect(await listRecords(ben, collection)).toEqual([edited]);
	});
});

test("an archive's guest joins an existing namesake, and the archive's second namesake stays separate", async () => {
	const [ana, ben] = [await server.newPerson(), await server.newPerson()];
	const azul = await catalogGame(ana, "Azul");
	const createJon = async () => ({
		guestId: (
			await ana.call(collectionRoutes.createGuest, { body: { name: "Jon" } })
		).id,
	});
	await logPlay(ana, azul, {
		participants: [await createJon(), await createJon()],
	});
	await logPlay(ben, azul, {
		playedOn: "2025-01-01",
		participants: [{ guestName: "Jon" }],
	});
	await importFile(ben, await download(ana, "exportEverything"));
	expect(guestsOf(await playsOf(ben), ben.id)).toMatchObject([
		{ playCount: 2 },
		{ playCount: 1 },
	]);
});

test("undoing an import keeps only the guests that other plays use", async () => {
	const ana = await server.newPerson();
	const job = await importFile(
		ana,
		"Date,Game,Jon,Priya\n2024-05-01,Azul,52,40\n",
	);
	expect(await listRecords(ana, guests)).toHaveLength(2);
	await logPlay(ana, await catalogGame(ana, "Azul"), {
		participants: [{ guestName: "Jon" }],
	});
	await undoImport(ana, job);
	expect(await listRecords(ana, guests)).toMatchObject([{ name: "Jon" }]);
});

test("an archive's campaign keeps its plays, with the importer in its party", async () => {
	const [ana, ben] = [await server.newPerson(), await server.newPerson()];
	const azul = await catalogGame(ana, "Azul");
	const { id } = await ana.call(collectionRoutes.createCampaign, {
		body: { name: "Lanterns", gameId: azul.id, profileIds: [ana.id] },
	});
	await logPlay(ana, azul, { campaignId: id });
	await importFile(ben, await download(ana, "exportEverything"));
	expect(await playsOf(ben)).toMatchObject([{ campaignId: id }]);
	expect(await ben.call(collectionRoutes.listCampaigns, {})).toMatchObject({
		campaigns: [{ id, profileIds: [ben.id] }],
	});
});
