import { beforeEach, describe, expect, it } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { importRoutes } from "@lidlift/core/imports/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import {
	createBgStatsExport,
	createBgStatsPlay,
} from "../support/bgstats-export";
import { playsOf, shelfOf } from "../support/records";
import { importFile, undoImport } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const HEADER = "Date,Game,Ana,Ben\n";
const ORIGINAL_LOG = `${HEADER}2024-05-01,Azul,52,4\n`;
const CORRECTED_LOG = `${HEADER}2024-05-01,Azul,52,40\n`;

const server = useTestServer();
let ana;
beforeEach(async () => {
	ana = await server.newPerson("Ana");
});

async function listCorrections({ id }) {
	return (await ana.call(importRoutes.listCorrections, { params: { id } }))
		.corrections;
}

function decideCorrections({ id }, action, ids?: string[]) {
	return ana.call(importRoutes.decideCorrections, {
		params: { id },
		body: { action, ids },
	});
}

async function listTotals() {
	return (await playsOf(ana)).map(({ participants }) =>
		participants.map(({ total }) => total),
	);
}

async function editOnlyPlay() {
	const [{ id }] = await playsOf(ana);
	await ana.call(playRoutes.updatePlay, {
		params: { id },
		body: { place: "Home" },
	});
}

describe("a corrected score in a spreadsheet", () => {
	let job;
	beforeEach(async () => {
		await importFile(ana, ORIGINAL_LOG);
		job = await importFile(ana, CORRECTED_LOG);
	});

	it("is offered, and leaves one unchanged play", async () => {
		expect(await listCorrections(job)).toMatchObject([
			{
				gameName: "Azul",
				state: "pending",
				changes: [{ label: "Ben's score", before: 4, after: 40 }],
			},
		]);
		expect(await listTotals()).toEqual([[52, 4]]);
	});

	it("changes the play once applied, until the import is undone", async () => {
		await decideCorrections(job, "apply");
		expect(await listTotals()).toEqual([[52, 40]]);
		await undoImport(ana, job);
		expect(await listTotals()).toEqual([[52, 4]]);
	});

	it("is added once as a separate play, also when the request is repeated", async () => {
		await Promise.all([
			decideCorrections(job, "add"),
			decideCorrections(job, "add"),
		]);
		expect(await listTotals()).toEqual([
			[52, 40],
			[52, 4],
		]);
	});

	it.each(["apply", "dismiss", "add"])(
		"is not offered or added again after %s",
		async (action) => {
			await decideCorrections(job, action);
			expect(await importFile(ana, CORRECTED_LOG)).toMatchObject({
				state: "done",
				added: 0,
				correctionCount: 0,
			});
		},
	);

	it("can be applied after it was dismissed", async () => {
		await decideCorrections(job, "dismiss");
		const [{ id }] = await listCorrections(job);
		await decideCorrections(job, "apply", [id]);
		expect(await listTotals()).toEqual([[52, 40]]);
	});

	it("is not applied to a play that was edited after the offer", async () => {
		await editOnlyPlay();
		await decideCorrections(job, "apply");
		expect(await listCorrections(job)).toMatchObject([{ state: "outdated" }]);
		expect(await listTotals()).toEqual([[52, 4]]);
	});
});

describe("a changed spreadsheet", () => {
	beforeEach(() => importFile(ana, ORIGINAL_LOG));

	it.each([
		["2024-05-02,Azul,52,4", { label: "Date", after: "2024-05-02" }],
		["2024-05-01,Wingspan,52,4", { label: "Game", after: "Wingspan" }],
	])("offers %s as a correction", async (row, expectedChange) => {
		expect(
			await listCorrections(await importFile(ana, HEADER + row)),
		).toMatchObject([{ changes: [expectedChange] }]);
	});

	it("adds a similar row when the original row is still there", async () => {
		expect(
			await importFile(ana, `${CORRECTED_LOG}2024-05-01,Azul,52,4`),
		).toMatchObject({ added: 1, correctionCount: 0 });
	});

	it("adds another file's play of the same game and day", async () => {
		expect(
			await importFile(ana, `${HEADER}2024-05-01,Azul,61,55`),
		).toMatchObject({ added: 1, correctionCount: 0 });
	});

	it("neither corrects nor duplicates an edited play", async () => {
		await editOnlyPlay();
		expect(await importFile(ana, CORRECTED_LOG)).toMatchObject({
			added: 0,
			skipped: 1,
			correctionCount: 0,
		});
	});

	it("does not restore a deleted play", async () => {
		const [{ id }] = await playsOf(ana);
		await ana.call(playRoutes.deletePlay, { params: { id } });
		await importFile(ana, CORRECTED_LOG);
		expect(await playsOf(ana)).toEqual([]);
	});
});

describe("a BG Stats backup", () => {
	beforeEach(() => importFile(ana, createBgStatsExport()));

	it("corrects a play's date, scores and winner", async () => {
		const play = createBgStatsPlay({
			playDate: "2025-03-15 19:30:00",
			playerScores: [
				{ playerRefId: 1, score: "42" },
				{ playerRefId: 2, score: "50", winner: true },
			],
		});
		await decideCorrections(
			await importFile(ana, createBgStatsExport({ plays: [play] })),
			"apply",
		);
		expect(await playsOf(ana)).toMatchObject([
			{
				playedOn: "2025-03-15",
				participants: [
					{ total: 42, isWinner: false },
					{ total: 50, isWinner: true },
				],
			},
		]);
	});

	it("offers no correction for a guest who was renamed here", async () => {
		const [{ participants }] = await playsOf(ana);
		await ana.call(collectionRoutes.updateGuest, {
			params: { id: participants[1].guestId },
			body: { name: "Benny" },
		});
		expect(await importFile(ana, createBgStatsExport())).toMatchObject({
			state: "done",
			correctionCount: 0,
		});
	});
});

describe("a collection", () => {
	it("corrects a rating once applied, until the import is undone", async () => {
		await importFile(ana, "Name,Rating\nAzul,6");
		const job = await importFile(ana, "Name,Rating\nAzul,8.5");
		await decideCorrections(job, "apply");
		expect(await shelfOf(ana)).toMatchObject([{ rating: 9, exactRating: 8.5 }]);
		await undoImport(ana, job);
		expect(await shelfOf(ana)).toMatchObject([{ rating: 6, exactRating: 6 }]);
	});

	it("offers no correction for a rating that was edited here", async () => {
		await importFile(ana, "Name,Rating\nAzul,6");
		const [{ gameId }] = await shelfOf(ana);
		await ana.call(collectionRoutes.updatePersonal, {
			params: { id: gameId },
			body: { rating: 7 },
		});
		expect(await importFile(ana, "Name,Rating\nAzul,9")).toMatchObject({
			state: "done",
			correctionCount: 0,
		});
	});

	it("offers a copy's corrected price", async () => {
		await importFile(ana, "Name,Price\nAzul,300");
		expect(
			await listCorrections(await importFile(ana, "Name,Price\nAzul,30")),
		).toMatchObject([
			{ changes: [{ label: "Price", before: 300, after: 30 }] },
		]);
	});

	it("loses what an undone import filled into a copy", async () => {
		await importFile(ana, "Name,Price\nAzul,30");
		const job = await importFile(ana, "Name,Price,Edition\nAzul,30,Deluxe");
		const listCopies = async () =>
			(await ana.call(collectionRoutes.listCopies, {})).copies;
		expect(await listCopies()).toMatchObject([
			{ price: 30, edition: "Deluxe" },
		]);
		await undoImport(ana, job);
		expect(await listCopies()).toMatchObject([{ price: 30, edition: "" }]);
	});
});
