import { describe, expect, test } from "vitest";
import { readRecords } from "@lidlift/api/features/collections/repository";
import { eraseDeletedRecords } from "@lidlift/api/features/retention/erase-deleted-records";
import { collections } from "@lidlift/core/collection-registry";
import { DAY_MS } from "@lidlift/core/days";
import { routeTable } from "@lidlift/core/route-table";
import {
	getRoutes,
	listRecords,
	saveSample,
} from "../support/collection-samples";
import { download } from "../support/exports";
import { findTablesContaining } from "../support/find-tables";
import {
	befriend,
	catalogGame,
	logPlay,
	playsOf,
	queued,
	shelve,
} from "../support/records";
import { importFile } from "../support/run-import";
import { readSet } from "../support/sync";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const deletableCollections = collections.filter(({ key }) => key === "id");

async function runErasureAfter(dayCount: number) {
	for (const { name } of deletableCollections)
		await server.sql(
			`UPDATE ${server.db.models.collections[name].tableName}
			SET stamps = stamps || jsonb_build_object('receivedAt', (stamps ->> 'receivedAt')::bigint - $1)`,
			[dayCount * DAY_MS],
		);
	await eraseDeletedRecords(server.db);
}

describe.each(deletableCollections)("$name", (collection) => {
	const routes = getRoutes(collection);

	async function createSample() {
		const ana = await server.newPerson();
		const { gameId } = await shelve(ana, await catalogGame(ana, "Azul"));
		const sample = await saveSample(ana, collection, gameId);
		return {
			...sample,
			ana,
			deleteRecord: () => ana.call(routes.delete, { params: sample.params }),
			async readStoredRecord() {
				const [row] = await readRecords(server.db, collection, {
					ownerId: ana.id,
				});
				return row.record;
			},
		};
	}

	test("30 days after its deletion, a record keeps none of the entered values but its game", async () => {
		const { fields, deleteRecord, readStoredRecord } = await createSample();
		await deleteRecord();
		await runErasureAfter(31);
		const stored = await readStoredRecord();
		for (const field of Object.keys(fields).filter(
			(name) => name !== "gameId" && name !== "isBot",
		))
			expect(stored[field], field).not.toEqual(fields[field]);
	});

	test("a recently deleted record is not erased", async () => {
		const { record, deleteRecord, readStoredRecord } = await createSample();
		await deleteRecord();
		await runErasureAfter(29);
		expect(await readStoredRecord()).toEqual(record);
	});

	test("a restored record is not erased", async () => {
		const { ana, record, deleteRecord } = await createSample();
		await deleteRecord();
		await ana.call(routes.create, { body: record });
		await runErasureAfter(31);
		expect(await listRecords(ana, collection)).toEqual([record]);
	});

	test("a queued update does not restore an erased record", async () => {
		const { ana, params, change, deleteRecord } = await createSample();
		await deleteRecord();
		await runErasureAfter(31);
		await ana.call(routes.update, { params, body: change }, queued());
		expect(await listRecords(ana, collection)).toEqual([]);
	});

	test("an earlier archive does not restore an erased record", async () => {
		const { ana, deleteRecord } = await createSample();
		const archive = await download(ana, "exportEverything");
		await deleteRecord();
		await runErasureAfter(31);
		expect(await importFile(ana, archive)).toMatchObject({ state: "done" });
		expect(await listRecords(ana, collection)).toEqual([]);
	});
});

test("no table has the place of an erased night", async () => {
	const [ana, ben] = [await server.newPerson(), await server.newPerson()];
	await befriend(ana, ben);
	const body = {
		title: "Games",
		startsAt: "2100-01-15T19:30:00Z",
		place: "12 Alder Lane",
		profileIds: [ben.id],
	};
	const { id } = await ana.call(routeTable.createGameNight, { body }, queued());
	await ana.call(routeTable.deleteGameNight, { params: { id } });
	await runErasureAfter(31);
	expect(await findTablesContaining(server.db, body.place)).toEqual([]);
});

describe("a play with an erased guest", () => {
	async function erasePlayer() {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		await befriend(ana, ben);
		const { id } = await ana.call(routeTable.createGuest, {
			body: { name: "Automa", isBot: true },
		});
		await logPlay(ana, await catalogGame(ana, "Azul"), {
			participants: [{ guestId: id }, { profileId: ben.id }],
		});
		await ana.call(routeTable.deleteGuest, { params: { id } });
		await runErasureAfter(31);
		return { ana, ben, guestId: id };
	}

	test("keeps the guest's name", async () => {
		const { ana, guestId } = await erasePlayer();
		const [play] = await playsOf(ana);
		expect(play.participants[0]).toMatchObject({
			guestId,
			guestName: "Automa",
		});
	});

	test("still has a bot for a tagged friend", async () => {
		const { ben, guestId } = await erasePlayer();
		expect(await readSet(ben, "account")).toMatchObject([
			{ taggedBotIds: [guestId] },
		]);
	});
});

describe("an erased copy from a spreadsheet", () => {
	const buildCsv = (storageLocation: string) =>
		`Name,Language,Storage place\nAzul,German,${storageLocation}\nAzul,German,`;

	async function eraseCopy(ana) {
		const { copies } = await ana.call(routeTable.listCopies, {});
		const { id } = copies.find(({ storageLocation }) => storageLocation);
		await ana.call(routeTable.deleteCopy, { params: { id } });
		await runErasureAfter(31);
	}

	test("does not return, nor fill in another copy, when the file is imported again", async () => {
		const ana = await server.newPerson();
		await importFile(ana, buildCsv("Attic"));
		await eraseCopy(ana);
		await importFile(ana, buildCsv("Attic"));
		expect(await ana.call(routeTable.listCopies, {})).toMatchObject({
			copies: [{ language: "German", storageLocation: "" }],
		});
	});

	test("leaves no correction that quotes it", async () => {
		const ana = await server.newPerson();
		await importFile(ana, buildCsv("Boathouse"));
		await importFile(ana, buildCsv("Cellar"));
		expect(await findTablesContaining(server.db, "Boathouse")).toContain(
			"public.import_corrections",
		);
		await eraseCopy(ana);
		expect(await findTablesContaining(server.db, "Boathouse")).toEqual([]);
	});
});
