import { beforeEach, describe, expect, it } from "vitest";
import { importRoutes } from "@lidlift/core/imports/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import {
	AZUL_BGG_ID,
	createBgStatsExport,
	createBgStatsPlay,
} from "../support/bgstats-export";
import { befriend, catalogGame, logPlay, playsOf } from "../support/records";
import { followImport, importFile, undoImport } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const HEADER = "Date,Game,Players\n";
const AZUL_ROW = "2025-03-14,Azul,Ana: 42; Ben: 30\n";
const BGG_PLAY_ID = 501;

const server = useTestServer({ standIns: true });
let ana;
beforeEach(async () => {
	ana = await server.newPerson("Ana");
});

/** Imports the same play as AZUL_ROW and `createBgStatsPlay`. */
async function importFromBgg() {
	const players = [
		{ isUser: true, score: "42", win: true },
		{ name: "Ben", score: "30" },
	];
	server.standIns.bgg.users.set("ana", {
		collection: [],
		plays: [
			{ id: BGG_PLAY_ID, thingId: AZUL_BGG_ID, date: "2025-03-14", players },
		],
	});
	return followImport(
		ana,
		await ana.call(importRoutes.startImport, {
			body: { source: "bgg", username: "ana" },
		}),
	);
}

async function updateOnlyPlay(body) {
	const [{ id }] = await playsOf(ana);
	await ana.call(playRoutes.updatePlay, { params: { id }, body });
}

it("saves a BG Stats play with its place, players and evaluated sums", async () => {
	await importFile(ana, createBgStatsExport());
	expect(await playsOf(ana)).toMatchObject([
		{
			playedOn: "2025-03-14",
			place: "Café Meeple",
			durationMin: 40,
			participants: [
				{ profileId: ana.id, total: 42, isWinner: true },
				{ guestName: "Ben", total: 30, isWinner: false },
			],
		},
	]);
});

it("moves a non-numeric score into the notes", async () => {
	const play = createBgStatsPlay({
		playerScores: [{ playerRefId: 2, score: "gold medal" }],
	});
	await importFile(ana, createBgStatsExport({ plays: [play] }));
	expect(await playsOf(ana)).toMatchObject([
		{ notes: "Ben's score: gold medal", participants: [{ total: null }] },
	]);
});

it("does not tag a friend whose name is in the file", async () => {
	const ben = await server.newPerson("Ben");
	await befriend(ana, ben);
	await importFile(ana, HEADER + AZUL_ROW);
	expect(await playsOf(ben)).toEqual([]);
});

it("imports two identical rows as two plays", async () => {
	expect(await importFile(ana, HEADER + AZUL_ROW + AZUL_ROW)).toMatchObject({
		added: 2,
	});
});

describe("re-import", () => {
	it("adds only the new rows of an extended log", async () => {
		await importFile(ana, HEADER + AZUL_ROW);
		const extendedLog = `${HEADER}2025-03-14,Azul,Ana & Ben\n${AZUL_ROW}`;
		expect(await importFile(ana, extendedLog)).toMatchObject({
			added: 1,
			skipped: 1,
		});
	});

	it("keeps an edited field", async () => {
		await importFile(ana, createBgStatsExport());
		await updateOnlyPlay({ place: "Home" });
		await importFile(ana, createBgStatsExport());
		expect(await playsOf(ana)).toMatchObject([{ place: "Home" }]);
	});

	it("does not restore a deleted play", async () => {
		await importFile(ana, createBgStatsExport());
		const [{ id }] = await playsOf(ana);
		await ana.call(playRoutes.deletePlay, { params: { id } });
		await importFile(ana, createBgStatsExport());
		expect(await playsOf(ana)).toEqual([]);
	});
});

describe("the same play from two sources", () => {
	describe.each([BGG_PLAY_ID, 0])("with bggId %i in BG Stats", (bggId) => {
		const file = createBgStatsExport({ plays: [createBgStatsPlay({ bggId })] });

		it("is merged when BoardGameGeek is imported first", async () => {
			await importFromBgg();
			await importFile(ana, file);
			expect(await playsOf(ana)).toMatchObject([{ place: "Café Meeple" }]);
		});

		it("is skipped when BG Stats is imported first", async () => {
			await importFile(ana, file);
			expect(await importFromBgg()).toMatchObject({
				state: "done",
				added: 0,
				skipped: 1,
			});
		});
	});

	it("is skipped when it was logged by hand", async () => {
		await logPlay(ana, await catalogGame(ana, "Azul"), {
			playedOn: "2025-03-14",
			participants: [{ profileId: ana.id }, { guestName: "Ben" }],
		});
		expect(await importFile(ana, HEADER + AZUL_ROW)).toMatchObject({
			added: 0,
			skipped: 1,
		});
	});

	it("is not assumed when the scores differ", async () => {
		await importFromBgg();
		expect(
			await importFile(ana, `${HEADER}2025-03-14,Azul,Ana: 61; Ben: 55`),
		).toMatchObject({ added: 1 });
	});
});

describe("undo", () => {
	it("removes plays that span several chunks", async () => {
		await undoImport(
			ana,
			await importFile(ana, HEADER + AZUL_ROW.repeat(1_200)),
		);
		expect(await playsOf(ana)).toEqual([]);
	});

	it("keeps a play that was edited after the import", async () => {
		const job = await importFile(ana, HEADER + AZUL_ROW);
		await updateOnlyPlay({ notes: "Rematch soon" });
		await undoImport(ana, job);
		expect(await playsOf(ana)).toMatchObject([{ notes: "Rematch soon" }]);
	});

	it("clears the fields that the import filled on an existing play", async () => {
		await importFromBgg();
		await undoImport(ana, await importFile(ana, createBgStatsExport()));
		expect(await playsOf(ana)).toMatchObject([
			{ place: null, durationMin: null },
		]);
	});
});

describe("undoing the import that created a play which a second import also has", () => {
	let secondJob;
	beforeEach(async () => {
		const firstJob = await importFromBgg();
		secondJob = await importFile(ana, createBgStatsExport());
		await undoImport(ana, firstJob);
	});

	it("keeps the play with the second's details", async () => {
		expect(await playsOf(ana)).toMatchObject([{ place: "Café Meeple" }]);
	});

	it("lets the second's undo remove the play", async () => {
		await undoImport(ana, secondJob);
		expect(await playsOf(ana)).toEqual([]);
	});
});

describe("undoing the first of two imports that filled one play", () => {
	let secondJob;
	beforeEach(async () => {
		await importFromBgg();
		const firstJob = await importFile(
			ana,
			"Date,Game,Players,Notes\n2025-03-14,Azul,Ana: 42; Ben: 30,Close game",
		);
		secondJob = await importFile(ana, createBgStatsExport());
		await undoImport(ana, firstJob);
	});

	it("clears only the first's fields", async () => {
		expect(await playsOf(ana)).toMatchObject([
			{ notes: null, place: "Café Meeple" },
		]);
	});

	it("keeps them cleared when the second is undone", async () => {
		await undoImport(ana, secondJob);
		expect(await playsOf(ana)).toMatchObject([{ notes: null, place: null }]);
	});
});
