import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import axios from "axios";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { declareRestore } from "@lidlift/api/features/sync/restore-repository";
import { createDatabase, dropDatabase } from "@lidlift/dev-server/postgres";
import { clearExpiredSession } from "@lidlift/sync/clear-expired-session";
import { resendLostRecords } from "@lidlift/sync/recovery/recovery-offer";
import { LOST_RECORDS_VALUE } from "@lidlift/sync/storage/keys";
import { catalogGame, playsOf } from "../support/records";
import { importFile } from "../support/run-import";
import { startTestServer } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";
import { createDevice } from "./support/test-device";

const original = useTestServer();
const [playId, participantId, manualGameId] = [
	randomUUID(),
	randomUUID(),
	randomUUID(),
];
let restoredUrl, restored, ana, phoneApp, tabletApp, azul, root;

const adapter = (config) =>
	axios.getAdapter("http")({ ...config, baseURL: (restored ?? original).url });
const [phone, tablet] = [createDevice({ adapter }), createDevice({ adapter })];

const setScore = (app, score) =>
	app.edit("updatePlay", {
		params: { id: playId },
		body: {
			participants: [{ id: participantId, categoryScores: { Score: score } }],
		},
	});

async function editBeforeDump() {
	for (const game of [azul, root])
		await phoneApp.edit(
			"addToShelf",
			{ body: { gameId: game.id } },
			{ games: [game] },
		);
	await phoneApp.edit("createPlay", {
		body: {
			id: playId,
			gameId: azul.id,
			playedOn: "2026-01-01",
			participants: [{ id: participantId, profileId: ana.id }],
		},
	});
}

async function editAfterDump() {
	await importFile(ana, "Date,Game,Players,Winner\n,Root,Jon,Jon", {
		me: null,
	});
	await setScore(phoneApp, 50);
	await phoneApp.edit("updatePlay", {
		params: { id: playId },
		body: { place: "Cabin" },
	});
	await phoneApp.edit("createGame", {
		body: { id: manualGameId, name: "Tafl" },
	});
	await phoneApp.edit("addToShelf", { body: { gameId: manualGameId } });
	await phoneApp.edit("updateShelf", {
		body: { gameIds: [azul.id], addTags: ["tiles"] },
	});
	await phoneApp.edit("updateShelf", {
		body: { gameIds: [root.id], removed: true },
	});
	await phoneApp.edit("updatePersonal", {
		params: { id: manualGameId },
		body: { rating: 9 },
	});
	await phoneApp.edit("createGuest", { body: { name: "Priya" } });
	for (let count = 0; count < 20; count++)
		await phoneApp.edit("createPlay", {
			body: {
				gameId: manualGameId,
				playedOn: "2026-02-01",
				participants: [{ guestName: "Jon" }],
			},
		});
}

async function restoreDump(dump: Buffer) {
	const url = new URL(original.databaseUrl);
	url.pathname += "_restored";
	restoredUrl = url.href;
	await createDatabase(restoredUrl);
	execFileSync(
		"pg_restore",
		["--no-owner", "--exit-on-error", `--dbname=${restoredUrl}`],
		{ input: dump },
	);
	restored = await startTestServer({
		settings: {
			DATABASE_URL: restoredUrl,
			AUTH_SECRET: original.settings.AUTH_SECRET,
		},
	});
}

/** What the app does after a 401, followed by a new sign-in. */
async function signInAgain(device) {
	await clearExpiredSession(ana.id, {
		api: restored.visitor,
		storage: device.storage,
		tabs: device.openTab(),
	});
	const app = await device.open(await restored.newPerson({ email: ana.email }));
	expect(await app.sync()).toBe(true);
	return app;
}

beforeAll(async () => {
	ana = await original.newPerson("Ana");
	[azul, root] = [
		await catalogGame(ana, "Azul"),
		await catalogGame(ana, "Root"),
	];
	phoneApp = await phone.open(ana);
	await editBeforeDump();
	await phoneApp.sync();
	await tablet.launch(ana).sync();
	const dump = execFileSync(
		"pg_dump",
		["--format=custom", original.databaseUrl],
		{ maxBuffer: Infinity },
	);

	await editAfterDump();
	await phoneApp.sync();
	await phoneApp.edit("updatePlay", {
		params: phoneApp.library().plays[0],
		body: { notes: "Still queued" },
	});
	await restoreDump(dump);

	tabletApp = await signInAgain(tablet);
	await setScore(tabletApp, 99);
	await tabletApp.sync();
	phoneApp = await signInAgain(phone);
});

afterAll(async () => {
	await restored?.close();
	await dropDatabase(restoredUrl);
});

test("ends the sessions that the dump contains", async () => {
	const app = createDevice({ adapter }).launch(ana);
	await app.sync();
	expect(app.getState().syncError).toMatchObject({ status: 401 });
});

test("both devices show the restored server's plays", () => {
	expect(phoneApp.library().plays).toMatchObject([
		{ participants: [{ total: 99 }] },
	]);
	expect(tabletApp.library().plays).toEqual(phoneApp.library().plays);
});

test("a device that has nothing newer than the dump offers nothing", async () => {
	expect(await tabletApp.values.read(LOST_RECORDS_VALUE)).toBeUndefined();
});

describe("after the phone sends its newer records again", () => {
	let library;
	beforeAll(async () => {
		await resendLostRecords(phoneApp);
		await phoneApp.sync();
		await tabletApp.sync();
		library = tabletApp.library();
	});

	test("the devices converge, with no edit left", () => {
		expect(phoneApp.backlog()).toEqual({ waiting: [], refused: [] });
		expect(phoneApp.library()).toEqual(library);
	});

	test("the plays of the manual game are back", () => {
		expect(
			library.plays.filter(({ gameId }) => gameId === manualGameId),
		).toMatchObject(Array(20).fill({ participants: [{ guestName: "Jon" }] }));
	});

	test("an undated imported play is back", () => {
		expect(library.plays.at(-1)).toMatchObject({
			gameId: root.id,
			playedOn: null,
		});
	});

	test("a field that was changed after the restore keeps its later value", () => {
		expect(library.plays.find(({ id }) => id === playId)).toMatchObject({
			place: "Cabin",
			participants: [{ total: 99 }],
		});
	});

	test("the shelf has its addition, tag and removal", () => {
		expect(
			Object.fromEntries(
				[...library.shelf].map(([id, { tags }]) => [id, tags]),
			),
		).toEqual({
			[azul.id]: ["tiles"],
			[manualGameId]: [],
		});
	});

	test("the records of a collection with ids are back", () => {
		expect([...library.guests.values()].map(({ name }) => name).sort()).toEqual(
			["Jon", "Priya"],
		);
	});

	test("the record of a collection keyed by game is back", () => {
		expect(library.personal.get(manualGameId)).toMatchObject({ rating: 9 });
	});

	test("an edit of a lost play that was queued during the restore applies", () => {
		expect(library.plays[0].notes).toBe("Still queued");
	});
});

test("declaring a restore, as for a disk snapshot, ends every session", async () => {
	await declareRestore(original.db);
	await expect(playsOf(ana)).rejects.toMatchObject({ status: 401 });
});
