import { readFileSync } from "node:fs";
import axios from "axios";
import { afterAll, beforeAll, expect, test } from "vitest";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { guests } from "@lidlift/core/guests/collection";
import { guestsOf } from "@lidlift/core/plays/guests";
import { readPlay } from "@lidlift/forms/play/read-play";
import { playValues } from "@lidlift/forms/play/schemas";
import { listRecords } from "../support/collection-samples";
import { playsOf, shelfOf } from "../support/records";
import { importFile } from "../support/run-import";
import { createTestEnvironment } from "../support/test-environment";
import { startTestServer } from "../support/test-server";
import { memoryStorage } from "../sync/support/memory-storage";
import { createDevice } from "../sync/support/test-device";

// Release 1.0.1 wrote these fixtures. If a test fails, change the code and not the fixture. The tests share one database, in order.
function readFixture(name: string) {
	return readFileSync(new URL(`fixtures/version-1/${name}`, import.meta.url));
}

/** Each line is a key, a space and a value. */
function readEntries(name: string) {
	const lines = String(readFixture(name)).matchAll(/^(\S+) (.+)$/gm);
	return Object.fromEntries([...lines].map(([, key, value]) => [key, value]));
}

/** What 1.0.1 returned for the shelf and the plays, without `omittedFields`. */
function readExpected(state: string, omittedFields: string[] = []) {
	return JSON.parse(readEntries("responses.txt")[state], (field, value) =>
		omittedFields.includes(field) ? undefined : value,
	);
}

async function readLibrary(person) {
	return { shelf: await shelfOf(person), plays: await playsOf(person) };
}

let environment, server, ana, app;

beforeAll(async () => {
	environment = await createTestEnvironment({});
	await environment.sql(String(readFixture("database.sql")));
	server = await startTestServer({
		settings: { DATABASE_URL: environment.databaseUrl },
	});
	ana = await server.newPerson({
		email: "ana@example.com",
		handle: "ana",
		displayName: "Ana",
	});
	const network = { adapter: axios.getAdapter("http"), url: server.url };
	app = await createDevice(
		network,
		memoryStorage(readEntries("device.txt")),
	).open(ana);
});

afterAll(async () => {
	await server?.close();
	await environment?.close();
});

test("the database returns the same shelf and plays", async () => {
	expect(await readLibrary(ana)).toMatchObject(readExpected("stored"));
});

test("the migration creates one guest for each logger and normalized name", async () => {
	const [jon, zoe] = (await listRecords(ana, guests)).sort((a, b) =>
		a.name.localeCompare(b.name),
	);
	expect(guestsOf(await playsOf(ana), ana.id)).toMatchObject([
		{ id: jon.id, name: jon.name, playCount: 2 },
		{ id: zoe.id, name: zoe.name, playCount: 1 },
	]);
});

test("the archive imports as it did", async () => {
	const person = await server.newPerson();
	await importFile(person, readFixture("archive.zip"));
	expect(await readLibrary(person)).toMatchObject(
		readExpected("imported", [
			"id",
			"gameId",
			"addedBy",
			"createdBy",
			"profileId",
		]),
	);
});

test("the queue has the same effect", async () => {
	expect(app.backlog().waiting).toHaveLength(5);
	await app.sync();
	expect(app.backlog()).toEqual({ waiting: [], refused: [] });
	expect(await readLibrary(ana)).toMatchObject(readExpected("afterQueue"));
});

test("the draft saves with the migrated guest", async () => {
	const [{ values }] = await app.values.read("play-drafts");
	await app.edit("createPlay", { body: readPlay(playValues.parse(values)) });
	await app.sync();
	const zoe = (await listRecords(ana, guests)).find(
		({ name }) => name === "Zoë",
	);
	const play = (await playsOf(ana)).find(({ id }) => id === values.id);
	expect(play.participants[1]).toMatchObject({ guestId: zoe.id, total: 42 });
});

test("the pending offer can be accepted", async () => {
	const maya = await server.newPerson({
		email: "maya@example.com",
		handle: "maya",
	});
	const { offers } = await maya.call(friendRoutes.listFriends, {});
	expect(
		await maya.call(friendRoutes.acceptOffer, { params: offers[0] }),
	).toMatchObject({ added: 1 });
});
