import Papa from "papaparse";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { csvRows, download } from "../../support/exports";
import { makeMember } from "../../support/make-member";
import { catalogGame, logPlay, playsOf, shelfOf } from "../../support/records";
import { importFile } from "../../support/run-import";
import { useTestServer } from "../../support/use-test-server";
import exportVersion1 from "../fixtures/export-1.json";
import { readPortableData } from "./read-portable-data";

const server = useTestServer({ standIns: true });

test("imports score photos from the zip", async () => {
	const sourceUser = await server.newPerson();
	const targetUser = await server.newPerson();
	await makeMember(sourceUser);
	const { id } = await logPlay(
		sourceUser,
		await catalogGame(sourceUser, "Azul"),
	);
	const size = { width: 40, height: 30 };
	const jpeg = await sharp({
		create: { ...size, channels: 3, background: "teal" },
	})
		.jpeg()
		.toBuffer();
	await sourceUser.call(photoRoutes.setPlayPhoto, {
		params: { id },
		file: new Blob([jpeg]),
	});

	await importFile(targetUser, await download(sourceUser, "exportEverything"));

	const [importedPlay] = await playsOf(targetUser);
	const photo = await targetUser.call(
		photoRoutes.getPlayPhoto,
		{ params: { id: importedPlay.id } },
		{ responseType: "arraybuffer" },
	);
	expect(await sharp(photo).metadata()).toMatchObject(size);
});

describe("plays.csv saved again by a spreadsheet", () => {
	async function exportPlayRow(user) {
		await logPlay(user, await catalogGame(user, "Azul"), {
			playedOn: "2026-04-05",
			participants: [{ profileId: user.id, categoryScores: { Score: 12.5 } }],
		});
		return csvRows(await download(user, "exportPlays"))[0];
	}

	test("is accepted with semicolons and decimal commas", async () => {
		const sourceUser = await server.newPerson();
		const targetUser = await server.newPerson();
		const row = await exportPlayRow(sourceUser);
		const csv = Papa.unparse([{ ...row, Total: "12,5" }], { delimiter: ";" });

		await importFile(targetUser, csv);

		const expected = await readPortableData(sourceUser);
		expect(await readPortableData(targetUser)).toEqual(expected);
	});

	test("is accepted with locale dates when one date shows the order", async () => {
		const targetUser = await server.newPerson();
		const row = await exportPlayRow(await server.newPerson());
		const csv = Papa.unparse([
			{ ...row, Date: "4/15/2026", "Lidlift play id": crypto.randomUUID() },
			{ ...row, Date: "4/5/2026" },
		]);

		await importFile(targetUser, csv);

		expect(await playsOf(targetUser)).toMatchObject([
			{ playedOn: "2026-04-15" },
			{ playedOn: "2026-04-05" },
		]);
	});

	test("is rejected with the row number when a date is ambiguous", async () => {
		const row = await exportPlayRow(await server.newPerson());
		const csv = Papa.unparse([{ ...row, Date: "05/04/2026" }]);

		await expect(importFile(await server.newPerson(), csv)).rejects.toThrow(
			'Row 2 has "05/04/2026" under Date',
		);
	});
});

describe("lidlift.json", () => {
	test("version 1 restores the shelf", async () => {
		const user = await server.newPerson();

		await importFile(user, JSON.stringify(exportVersion1));

		expect(await shelfOf(user)).toMatchObject([
			{
				game: { name: "Kitchen Table Rally", maxPlayers: 5 },
				tags: ["racing"],
				rating: 8,
				favorite: true,
				privateNote: "Use the long track",
			},
		]);
	});

	test("version 1 restores the plays", async () => {
		const user = await server.newPerson();

		await importFile(user, JSON.stringify(exportVersion1));

		expect(await playsOf(user)).toMatchObject([
			{
				playedOn: "2026-04-16",
				rule: "lowest",
				notes: "Close finish",
				participants: [
					{ profileId: user.id, isWinner: true, total: 12 },
					{ guestName: "Ben", categoryScores: { Laps: 11, Fines: 2.5 } },
				],
			},
		]);
	});

	test("of a later version is rejected", async () => {
		const json = JSON.stringify({ ...exportVersion1, version: 999 });

		await expect(importFile(await server.newPerson(), json)).rejects.toThrow(
			"newer Lidlift",
		);
	});
});
