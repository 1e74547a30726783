import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { importRoutes } from "@lidlift/core/imports/routes";
import { GIGABYTE, MEGABYTE } from "@lidlift/core/limits";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { storageRoutes } from "@lidlift/core/storage/routes";
import { download } from "../support/exports";
import { createBlankImage, toBlob } from "../support/images";
import { makeMember } from "../support/make-member";
import { catalogGame, logPlay, playsOf } from "../support/records";
import {
	pdfOfLength,
	processed,
	readyRulebook,
	scannedPdf,
	uploadRulebook,
} from "../support/rulebooks";
import { importFile } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });
let ana, azul, jpeg;

beforeAll(async () => {
	jpeg = await createBlankImage(400, 300).jpeg().toBuffer();
});
beforeEach(async () => {
	ana = await server.newPerson("Ana");
	azul = await catalogGame(ana, "Azul");
});

function getUsage(person) {
	return person.call(storageRoutes.getStorageUsage, {});
}

async function logPlayWithPhoto(person) {
	const { id } = await logPlay(person, azul);
	await person.call(photoRoutes.setPlayPhoto, {
		params: { id },
		file: toBlob(jpeg),
	});
	return { id };
}

/** Adds four rulebook rows that leave `freeBytes` of the quota. */
async function fillStorage(person, freeBytes: number) {
	const { usedBytes, maxBytes } = await getUsage(person);
	const quarter = maxBytes / 4;
	await server.db.models.Rulebook.bulkCreate(
		[quarter, quarter, quarter, quarter - usedBytes - freeBytes].map(
			(byteCount) => ({
				gameId: azul.id,
				uploadedBy: person.id,
				name: "Filler",
				pages: 1,
				byteCount,
			}),
		),
	);
}

describe("usage", () => {
	test("starts at nothing of 500 MB", async () => {
		expect(await getUsage(ana)).toMatchObject({
			usedBytes: 0,
			maxBytes: 500 * MEGABYTE,
		});
	});

	test("counts a member's stored photo against 5 GB", async () => {
		await makeMember(ana);
		const params = await logPlayWithPhoto(ana);
		const photo = await ana.call(
			photoRoutes.getPlayPhoto,
			{ params },
			{ responseType: "arraybuffer" },
		);
		expect(await getUsage(ana)).toEqual({
			usedBytes: photo.length,
			maxBytes: 5 * GIGABYTE,
			kinds: [
				{ kind: "photos", usedBytes: photo.length },
				{ kind: "rulebooks", usedBytes: 0 },
				{ kind: "covers", usedBytes: 0 },
			],
		});
	});

	test("counts a rulebook until it is deleted", async () => {
		const { id } = await readyRulebook(ana);
		expect((await getUsage(ana)).usedBytes).toBeGreaterThan(0);
		await ana.call(rulesRoutes.deleteRulebook, { params: { id } });
		expect((await getUsage(ana)).usedBytes).toBe(0);
	});

	test("a failed rulebook keeps no file", async () => {
		const { id } = await processed(
			ana,
			await uploadRulebook(ana, await scannedPdf()),
		);
		expect(
			await server.db.models.RulebookPiece.count({ where: { fileId: id } }),
		).toBe(0);
		expect((await getUsage(ana)).usedBytes).toBe(0);
	});
});

describe("quota", () => {
	test("admits one of two simultaneous rulebooks that fit only alone", async () => {
		const pdf = await pdfOfLength(1);
		await fillStorage(ana, 2 * pdf.length - 1);
		const results = await Promise.allSettled([
			uploadRulebook(ana, pdf, azul.id),
			uploadRulebook(ana, pdf, azul.id),
		]);
		expect(results.filter(({ status }) => status === "rejected")).toMatchObject(
			[
				{
					reason: {
						status: 413,
						code: "storage_full",
						message: expect.stringContaining("500 MB"),
					},
				},
			],
		);
	});

	test("refuses a photo that does not fit", async () => {
		await makeMember(ana);
		await fillStorage(ana, 0);
		await expect(logPlayWithPhoto(ana)).rejects.toMatchObject({
			code: "storage_full",
		});
		expect(await playsOf(ana)).toMatchObject([{ photoUrl: null }]);
	});

	test("lets a full account replace a photo", async () => {
		await makeMember(ana);
		const params = await logPlayWithPhoto(ana);
		await fillStorage(ana, 0);
		const { status } = await ana.send(photoRoutes.setPlayPhoto, {
			params,
			file: toBlob(jpeg),
		});
		expect(status).toBe(204);
	});
});

describe("an archive imported into a full account", () => {
	let archive, job;
	beforeEach(async () => {
		const exporter = await server.newPerson();
		await makeMember(exporter);
		await logPlayWithPhoto(exporter);
		archive = await download(exporter, "exportEverything");
		await fillStorage(ana, 0);
		job = await importFile(ana, archive);
	});

	test("adds the play and reports its photo", () => {
		expect(job).toMatchObject({
			counts: { plays: 1 },
			skips: [{ reason: expect.stringContaining("storage"), count: 1 }],
		});
	});

	test("adds the photo when imported again after making room", async () => {
		await server.db.models.Rulebook.destroy({ where: { uploadedBy: ana.id } });
		await importFile(ana, archive);
		expect(await playsOf(ana)).toMatchObject([
			{ photoUrl: expect.any(String) },
		]);
	});
});

test("a new import upload deletes idle ones beyond 500 MB", async () => {
	const { ImportUpload } = server.db.models;
	const uploadCsv = () =>
		ana.call(importRoutes.uploadImportFile, {
			file: new File(["Name\nAzul"], "games.csv"),
		});
	const where = { profileId: ana.id };
	await uploadCsv();
	await ImportUpload.update({ sizeMb: 501 }, { where });
	const { uploadId } = await uploadCsv();
	expect(await ImportUpload.findAll({ where, raw: true })).toMatchObject([
		{ id: uploadId },
	]);
});
