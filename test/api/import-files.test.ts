import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import { importRoutes } from "@lidlift/core/imports/routes";
import { limits } from "@lidlift/core/limits";
import { createBgStatsExport } from "../support/bgstats-export";
import { download, unzip } from "../support/exports";
import {
	followImport,
	importFile,
	startFileImport,
	undoImport,
} from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
let ana;
beforeEach(async () => {
	ana = await server.newPerson("Ana");
});

describe("validation", () => {
	it.each([
		["an empty file", "", "empty"],
		["a header without rows", "Name,Year\n", "No row"],
		["ambiguous dates", "Date,Game\n03/04/2024,Azul", '"03/04/2024"'],
		["truncated JSON", createBgStatsExport().slice(0, 100), "cut short"],
		["unrelated JSON", '{"books": []}', "not an export"],
		["a PDF", "%PDF-1.7\n1 0 obj", "save it as CSV"],
		["a damaged zip", "PK\x03\x04 broken", "damaged"],
	])("returns 400 for %s", async (_, content, expectedMessage) => {
		await expect(startFileImport(ana, content)).rejects.toMatchObject({
			status: 400,
			message: expect.stringContaining(expectedMessage),
		});
	});

	it("returns 413 above the row limit", async () => {
		const csv = `Name\n${"Go\n".repeat(limits.importRows + 1)}`;
		await expect(startFileImport(ana, csv)).rejects.toMatchObject({
			status: 413,
			message: expect.stringContaining("1,000,000 rows"),
		});
	});

	it("returns 413 above the size limit", async () => {
		const bytes = Buffer.alloc(limits.importBytes + 1, "a");
		await expect(startFileImport(ana, bytes)).rejects.toMatchObject({
			status: 413,
			message: expect.stringContaining("100 MB"),
		});
	});
});

describe("authorization", () => {
	it.each(["getImport", "retryImport", "undoImport"])(
		"%s returns 404 for another user's job",
		async (routeName) => {
			const { id } = await importFile(ana, "Name\nAzul");
			const ben = await server.newPerson();
			await expect(
				ben.call(importRoutes[routeName], { params: { id } }),
			).rejects.toMatchObject({ status: 404 });
		},
	);

	it("startImport returns 404 for another user's upload", async () => {
		const { uploadId } = await ana.call(importRoutes.uploadImportFile, {
			file: new File(["Name\nAzul"], "games.csv"),
		});
		const ben = await server.newPerson();
		await expect(
			ben.call(importRoutes.startImport, { body: { uploadId } }),
		).rejects.toMatchObject({ status: 404 });
	});
});

describe("an upload that has been previewed", () => {
	const uploadCsv = (csv) =>
		ana.call(importRoutes.uploadImportFile, {
			file: new File([csv], "games.csv"),
		});
	const importUpload = async (body) =>
		followImport(ana, await ana.call(importRoutes.startImport, { body }));

	it("is imported with the request's mapping, not the previewed one", async () => {
		const { uploadId } = await uploadCsv("Name\nAzul");
		const job = await importUpload({
			uploadId,
			mapping: { status: "wishlist" },
		});
		expect(job.counts).toMatchObject({ owned: 0, wishlist: 1 });
	});

	it("is not replaced by a later upload of the same name", async () => {
		const { uploadId } = await uploadCsv("Name\nAzul");
		await uploadCsv("Name\nJaipur\nWingspan");
		expect(await importUpload({ uploadId })).toMatchObject({ added: 1 });
	});
});

describe("mutated files", () => {
	const FRAGMENTS = [
		"",
		'"',
		",",
		";",
		"\n",
		"\0",
		"\\u0000",
		"\\ud800",
		"😀",
		"-",
		"0",
		"1e999",
		"99999999999",
		"null",
		"__proto__",
		"x".repeat(400),
	];
	const mutationsArbitrary = fc.array(
		fc.record({
			offset: fc.noBias(fc.nat()),
			deleteCount: fc.nat(3),
			fragment: fc.constantFrom(...FRAGMENTS),
		}),
		{ minLength: 1, maxLength: 3 },
	);

	function applyMutation(bytes, { offset, deleteCount, fragment }) {
		const index = offset % bytes.length;
		return Buffer.concat([
			bytes.subarray(0, index),
			Buffer.from(fragment),
			bytes.subarray(index + deleteCount),
		]);
	}

	async function createOwnExport(routeName) {
		const exporter = await server.newPerson();
		await importFile(exporter, createBgStatsExport());
		return download(exporter, routeName);
	}

	it.each([
		[
			"collection CSV",
			() =>
				'Name,Year,Players,Time,Rating,Tags,Added\nAzul,2017,2-4,45,7.5,"a, b",2023-03-04\nTidewater,1984,3+,1h30,,c,',
		],
		[
			"play log CSV",
			() =>
				"Date,Game,Players,Scores,Winner,Minutes,Quantity\n2024-03-04,Azul,Ana & Ben,52 / 40,Ana,35,2",
		],
		[
			"BoardGameGeek CSV",
			() =>
				'objectname,objectid,rating,own,wishlist,avgweight,comment\nTidewater,7000001,8,1,0,2.5,"two\nlines"',
		],
		["BG Stats JSON", () => createBgStatsExport()],
		["Lidlift games.csv", () => createOwnExport("exportGames")],
		["Lidlift plays.csv", () => createOwnExport("exportPlays")],
		[
			"Lidlift JSON",
			async () =>
				(await unzip(await createOwnExport("exportEverything")))[
					"lidlift.json"
				],
		],
		["Lidlift zip", () => createOwnExport("exportEverything")],
	])("a mutated %s is imported or rejected with 400", async (_, createFile) => {
		const original = Buffer.from(await createFile());
		const property = fc.asyncProperty(mutationsArbitrary, async (mutations) => {
			const outcome = await importFile(
				ana,
				mutations.reduce(applyMutation, original),
			).then(
				async (job) => {
					// Without this, later runs would skip their rows as already imported.
					await undoImport(ana, job);
					return job.state;
				},
				(error) => error.status,
			);
			expect(["done", 400]).toContain(outcome);
		});
		await fc.assert(property, { seed: 5, numRuns: 25 });
	});
});
