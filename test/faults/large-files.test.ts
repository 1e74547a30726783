import { mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { importRoutes } from "@lidlift/core/imports/routes";
import { MEGABYTE } from "@lidlift/core/limits";
import { scanRoutes } from "@lidlift/core/scan/routes";
import exportVersion1 from "../api/fixtures/export-1.json";
import { renderBoxPhoto, toBlob } from "../support/images";
import { makeMember } from "../support/make-member";
import {
	createArchive,
	createLargeStreamPdf,
	createLargeXrefPdf,
	createNestedJsonArchive,
	createPlayLogCsv,
} from "../support/oversized-files";
import { listProcessTree, measurePeakMb } from "../support/process-memory";
import {
	pdfOfLength,
	processed,
	readyRulebook,
	uploadRulebook,
} from "../support/rulebooks";
import { DEV_API_ENTRY } from "../support/server-process";
import { useServerProcess } from "../support/use-server-process";
import { startEndlessUpload } from "./support/start-endless-upload";

const MAX_SERVER_MB = 1024;

const tempDirectory = mkdtempSync(join(tmpdir(), "lidlift-test-"));
const server = useServerProcess({
	entry: DEV_API_ENTRY,
	settings: { TMPDIR: tempDirectory },
});
let ana;

beforeEach(async () => {
	ana = await server.newPerson("Ana");
});
afterAll(() => rmSync(tempDirectory, { recursive: true }));

function previewFile(content) {
	return ana.call(importRoutes.uploadImportFile, {
		file: new File([content], "upload"),
	});
}

describe("memory", () => {
	async function runUnderMemoryCap<T>(
		operation: Promise<T>,
		maxMb = MAX_SERVER_MB,
	) {
		expect(await measurePeakMb(server.getPid(), operation)).toBeLessThan(maxMb);
		return operation;
	}

	test.each([
		["nested arrays", () => createNestedJsonArchive(30)],
		[
			"one endless string",
			() => createArchive(`{"plays":["${"a".repeat(9 * MEGABYTE)}"]}`),
		],
		[
			"millions of empty records",
			() => createArchive(`{"games":[${"{},".repeat(2_100_000)}`),
		],
	])("refuses a zip of %s", async (_description, createZip) => {
		await expect(
			runUnderMemoryCap(previewFile(await createZip())),
		).rejects.toMatchObject({
			status: 400,
			message: expect.stringContaining("not a Lidlift archive"),
		});
	});

	test("refuses the upload of a PDF with a 1 GB stream", async () => {
		await expect(
			runUnderMemoryCap(uploadRulebook(ana, createLargeStreamPdf(1024))),
		).rejects.toMatchObject({ status: 422, code: "pdf_too_complex" });
	});

	test("fails a PDF with 1 GB of content in small streams, and reads the next one", async () => {
		const rulebook = await uploadRulebook(ana, createLargeStreamPdf(1024, 64));
		expect(await runUnderMemoryCap(processed(ana, rulebook))).toMatchObject({
			status: "failed",
			message: expect.stringContaining("too much"),
		});
		expect(await readyRulebook(ana)).toMatchObject({ status: "ready" });
	});

	test("scans a box while two files exhaust their processes", async () => {
		await makeMember(ana);
		const file = toBlob(await renderBoxPhoto("WINGSPAN"));
		const scanBox = () => ana.call(scanRoutes.scanBox, { file });
		// The first scan leaves Tesseract loaded.
		await scanBox();
		const pdf = createLargeXrefPdf(1024);
		const uploadPdf = () => uploadRulebook(ana, pdf).catch(({ code }) => code);

		const [scan, ...errorCodes] = await runUnderMemoryCap(
			Promise.all([scanBox(), uploadPdf(), uploadPdf()]),
		);

		expect(scan.candidates[0].name).toBe("Wingspan");
		expect(errorCodes).toEqual(["pdf_too_complex", "pdf_too_complex"]);
	});

	test("ends the idle standard process for a long rulebook", async () => {
		await server.restart();
		await makeMember(ana);
		await previewFile("Name\nAzul");
		const [child] = (await listProcessTree(server.getPid())).filter(
			({ pid }) => pid !== server.getPid(),
		);

		await processed(ana, await uploadRulebook(ana, await pdfOfLength(201)));

		expect(await listProcessTree(child.pid)).toEqual([]);
	});

	test("reads a play log without holding its plays", async () => {
		await previewFile("Name\nAzul");
		const idleMb = await measurePeakMb(server.getPid(), Promise.resolve());
		// As objects, these plays take over 200 MB.
		const preview = await runUnderMemoryCap(
			previewFile(createPlayLogCsv(50_000)),
			idleMb + 130,
		);
		expect(preview.counts.plays).toBe(50_000);
	});

	test("reads a version 1 archive with over 100 MB of JSON", async () => {
		const [play] = exportVersion1.plays;
		const notes = "A long evening. ".repeat(1_250);
		const plays = Array.from({ length: 5_200 }, (_, index) => ({
			...play,
			id: String(index),
			notes,
		}));
		const json = JSON.stringify({ ...exportVersion1, plays });
		expect(json.length).toBeGreaterThan(100 * MEGABYTE);

		const preview = await runUnderMemoryCap(
			previewFile(await createArchive(json)),
		);
		expect(preview.counts).toMatchObject({ owned: 1, plays: 5_200 });
	});
});

describe("a killed server", () => {
	const listUploads = () =>
		readdirSync(tempDirectory).filter((name) => name.startsWith("lidlift-"));

	async function killDuringUpload() {
		startEndlessUpload(server, ana);
		await expect.poll(listUploads).toHaveLength(1);
		await server.kill();
	}

	test("leaves an upload private until the next start deletes it", async () => {
		await killDuringUpload();
		const modes = listUploads().map(
			(name) => statSync(join(tempDirectory, name)).mode & 0o777,
		);
		await server.restart();

		expect(modes).toEqual([0o600]);
		expect(listUploads()).toEqual([]);
	});

	test("leaves no parsing process", async () => {
		await previewFile("Name\nAzul");
		const [child] = (await listProcessTree(server.getPid())).filter(
			({ pid }) => pid !== server.getPid(),
		);
		await server.restart();
		await expect.poll(() => listProcessTree(child.pid)).toEqual([]);
	});
});
