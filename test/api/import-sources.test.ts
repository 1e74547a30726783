import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { beforeEach, describe, expect, it } from "vitest";
import { ZipFile } from "yazl";
import { importRoutes } from "@lidlift/core/imports/routes";
import { limits } from "@lidlift/core/limits";
import {
	createBgStatsExport,
	createBgStatsPlay,
} from "../support/bgstats-export";
import { catalogGame, playsOf } from "../support/records";
import {
	followImport,
	importFile,
	startFileImport,
} from "../support/run-import";
import { useTestServer } from "../support/use-test-server";
import { createWorkbook } from "../support/workbook";

const server = useTestServer();
let ana;
beforeEach(async () => {
	ana = await server.newPerson("Ana");
});

const previewFile = (content) =>
	ana.call(importRoutes.uploadImportFile, {
		file: new File([content], "upload"),
	});

/** Each play, newest first, as "me 42*, Ben 30", where an asterisk marks a winner. */
async function listResults() {
	return (await playsOf(ana)).map(({ participants }) =>
		participants
			.map(
				({ guestName, total, isWinner }) =>
					`${guestName ?? "me"} ${total}${isWinner ? "*" : ""}`,
			)
			.join(", "),
	);
}

function createZip(name, content) {
	const zip = new ZipFile();
	zip.addBuffer(Buffer.from(content), name, { compressionLevel: 1 });
	zip.end();
	return buffer(zip.outputStream);
}

describe("people", () => {
	const LOG =
		"Date,Game,Players\n2024-03-25,Azul,Ana: 5; Ben: 9\n2024-03-26,Azul,Annie: 8; Benny: 3";

	it("previews each person's plays and wins", async () => {
		expect((await previewFile(createBgStatsExport())).people).toEqual([
			{ name: "Ana", isMe: true, playCount: 1, winCount: 1 },
			{ name: "Ben", isMe: false, playCount: 1, winCount: 0 },
		]);
	});

	it("merges names with each other and with the importer", async () => {
		await importFile(ana, LOG, {
			merges: [
				{ name: "Benny", into: "Ben" },
				{ name: "Annie", into: "Ana" },
			],
		});
		expect(await listResults()).toEqual(["me 8*, Ben 3", "me 5, Ben 9*"]);
	});

	it("merges a name with an existing guest", async () => {
		await importFile(ana, "Date,Game,Players\n2020-01-20,Go,Ana & Benjamin");
		const { guestId } = (await playsOf(ana))[0].participants[1];
		await importFile(ana, createBgStatsExport(), {
			merges: [{ name: "Ben", into: "Benjamin", guestId }],
		});
		expect(
			(await playsOf(ana)).map(({ participants }) => participants[1].guestId),
		).toEqual([guestId, guestId]);
	});

	it("keeps merged names apart within one play", async () => {
		await importFile(
			ana,
			"Date,Game,Players\n2024-03-25,Azul,Benny: 5; Ben: 9",
			{ merges: [{ name: "Benny", into: "Ben" }] },
		);
		expect(await listResults()).toEqual(["Benny 5, Ben 9*"]);
	});

	it("adds nothing when a merged file is imported again without merges", async () => {
		await importFile(ana, LOG, { merges: [{ name: "Benny", into: "Ben" }] });
		expect((await importFile(ana, LOG)).added).toBe(0);
	});
});

describe("a shared .bgsplay file", () => {
	const SHARED_PLAY = createBgStatsExport({
		about: "A play",
		userInfo: { meRefId: 2 },
	});

	it.each([undefined, { me: "Nobody there" }])(
		"returns 400 for the mapping %j",
		async (mapping) => {
			await expect(
				startFileImport(ana, SHARED_PLAY, mapping),
			).rejects.toMatchObject({ status: 400, code: "unknown_player" });
		},
	);

	it("gives the importer the chosen player's result", async () => {
		const { uploadId } = await previewFile(SHARED_PLAY);
		await followImport(
			ana,
			await ana.call(importRoutes.startImport, {
				body: { uploadId, mapping: { me: "Ana" } },
			}),
		);
		expect(await listResults()).toEqual(["me 42*, Ben 30"]);
	});

	it("leaves out the sender's copies and ratings", async () => {
		expect(
			(await importFile(ana, SHARED_PLAY, { me: null })).counts,
		).toMatchObject({ owned: 0, ratings: 0, plays: 1 });
	});
});

describe("a log of one game", () => {
	const LOG = "Date,Ana,Ben\n2024-03-25,31,12";

	it("uses the chosen game and its rule", async () => {
		const { id: gameId } = await catalogGame(ana, "No Thanks!");
		await importFile(ana, LOG, { gameId });
		expect(await playsOf(ana)).toMatchObject([
			{
				gameId,
				rule: "lowest",
				participants: [{ isWinner: false }, { isWinner: true }],
			},
		]);
	});

	it("returns 404 for an unknown gameId", async () => {
		await expect(
			startFileImport(ana, LOG, { gameId: randomUUID() }),
		).rejects.toMatchObject({ status: 404 });
	});
});

describe("ambiguous numbers", () => {
	const LOG = "Date,Game,Ana,Ben\n2024-03-25,Azul,2,1";

	it("previews the first plays both ways", async () => {
		expect((await previewFile(LOG)).readings).toMatchObject([
			{
				numbers: "ranks",
				plays: [
					{
						seats: [
							{ rank: 2, isWinner: false },
							{ rank: 1, isWinner: true },
						],
					},
				],
			},
			{
				numbers: "scores",
				plays: [
					{
						seats: [
							{ total: 2, isWinner: true },
							{ total: 1, isWinner: false },
						],
					},
				],
			},
		]);
	});

	it("stores ranks once they are chosen", async () => {
		await importFile(ana, LOG, { numbers: "ranks" });
		expect(await playsOf(ana)).toMatchObject([
			{
				participants: [
					{ rank: 2, total: null },
					{ rank: 1, isWinner: true },
				],
			},
		]);
	});
});

describe("workbooks", () => {
	const SHEETS = {
		"Read me": [["Kept since 2019"]],
		Plays: [
			["Date", "Game", "Ana", "Ben"],
			[new Date("2024-03-04"), "Azul", 41.125, 40],
		],
		Shelf: [["Name"], ["Azul"], ["Wingspan"]],
	};

	it("reads the dates and numbers of the first sheet with records", async () => {
		await importFile(ana, await createWorkbook(SHEETS));
		expect(await playsOf(ana)).toMatchObject([
			{
				playedOn: "2024-03-04",
				participants: [{ total: 41.125 }, { total: 40 }],
			},
		]);
	});

	it("names the sheets that it left out", async () => {
		expect(
			(await importFile(ana, await createWorkbook(SHEETS))).remarks,
		).toContainEqual(expect.stringContaining("Read me, Shelf"));
	});

	it("reads the chosen worksheet", async () => {
		expect(
			(
				await importFile(ana, await createWorkbook(SHEETS), {
					worksheet: "Shelf",
				})
			).counts,
		).toMatchObject({ owned: 2, plays: 0 });
	});

	it("returns 400 for a damaged workbook", async () => {
		await expect(
			previewFile(await createZip("xl/workbook.xml", "<work")),
		).rejects.toMatchObject({
			status: 400,
			message: expect.stringContaining("damaged"),
		});
	});

	it("returns 413 for a workbook that unpacks past the size limit", async () => {
		const zip = await createZip(
			"xl/workbook.xml",
			Buffer.alloc(limits.importBytes + 1),
		);
		await expect(previewFile(zip)).rejects.toMatchObject({
			status: 413,
			message: expect.stringContaining("100 MB"),
		});
	});
});

describe("BG Catalog", () => {
	const BACKUP = JSON.stringify({
		games: [{ id: 7, name: "Azul", own: 1 }],
		players: [
			{ id: 1, name: "A.", me: 1 },
			{ id: 2, name: "Ben" },
		],
		plays: [{ id: 3, gameId: 7, playDate: "2023-06-17T18:30:00.000" }],
		playersPlays: [
			{ playId: 3, playerId: 1, score: 28, team: 0 },
			{ playId: 3, playerId: 2, score: 31, winner: 1, team: 0 },
		],
	});

	it.each([
		["JSON", () => BACKUP],
		["a zip", () => createZip("backup.json", BACKUP)],
	])("imports a backup as %s", async (_, createFile) => {
		expect(await importFile(ana, await createFile())).toMatchObject({
			source: "bgcatalog",
			counts: { owned: 1 },
		});
		expect(await listResults()).toEqual(["me 28, Ben 31*"]);
	});
});

describe("order", () => {
	const listMinutes = async () =>
		(await playsOf(ana)).map(({ durationMin }) => durationMin);

	it("keeps the order of plays with equal timestamps", async () => {
		const plays = [1, 2, 3, 4, 5, 6].map((durationMin) =>
			createBgStatsPlay({ uuid: `play-${durationMin}`, durationMin }),
		);
		await importFile(ana, createBgStatsExport({ plays }));
		expect(await listMinutes()).toEqual([6, 5, 4, 3, 2, 1]);
	});

	it("keeps the order within a day of a newest-first log", async () => {
		await importFile(
			ana,
			"Date,Game,Minutes\n2024-03-26,Go,3\n2024-03-26,Go,2\n2024-03-25,Go,1",
		);
		expect(await listMinutes()).toEqual([3, 2, 1]);
	});
});
