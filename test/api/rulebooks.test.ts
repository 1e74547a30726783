import { randomBytes } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { gameRoutes } from "@lidlift/core/games/routes";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { seedSampleRulebook } from "@lidlift/dev-server/sample-accounts/sample-rulebook";
import { createHousehold, leaveHousehold } from "../support/households";
import { makeMember } from "../support/make-member";
import { catalogGame } from "../support/records";
import { drawPdf, rulebookPdf } from "../support/rulebook-pdf";
import {
	ask,
	ferryman,
	pdfOfLength,
	processed,
	readyRulebook,
	scannedPdf,
	uploadRulebook,
} from "../support/rulebooks";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });

let ana: TestPerson;
beforeEach(async () => {
	ana = await server.newPerson();
});

async function processPdf(pdf: Buffer) {
	return processed(ana, await uploadRulebook(ana, pdf));
}

/** Text is read only by the job of a stored rulebook, so a count of 0 also means that none was read. */
function countStoredRulebooks() {
	return server.db.models.Rulebook.count({ where: { uploadedBy: ana.id } });
}

test.each([
	["Caf%C3%A9%20rules.pdf", "Café rules"],
	["Café 100%.pdf", "Café 100%"],
])("names the upload %s as %s", async (fileName, expected) => {
	const game = await ana.call(gameRoutes.createGame, {
		body: { name: "Café" },
	});
	const rulebook = await ana.call(rulesRoutes.uploadRulebook, {
		body: { gameId: game.id },
		file: new File([new Uint8Array(await pdfOfLength(1))], fileName),
	});
	expect(rulebook.name).toBe(expected);
});

describe("page limits", () => {
	test("accepts 60 pages from a free user", async () => {
		expect(await processPdf(await pdfOfLength(60))).toMatchObject({
			status: "ready",
			pages: 60,
		});
	});

	test("refuses 61 pages from a free user before reading the text", async () => {
		await expect(
			uploadRulebook(ana, await pdfOfLength(61)),
		).rejects.toMatchObject({
			status: 402,
			message:
				"This rulebook is too long: it has 61 pages. The limit is 60 pages, or 600 for members.",
		});
		expect(await countStoredRulebooks()).toBe(0);
	});

	test("finds the last of a member's 600 pages", async () => {
		await makeMember(ana);
		const rulebook = await processPdf(await pdfOfLength(600));
		expect(
			await ask(ana, rulebook, "What is the toll at landing 600?"),
		).toMatchObject({ citedPages: [600] });
	});

	test("refuses 601 pages from a member before reading the text", async () => {
		await makeMember(ana);
		await expect(
			uploadRulebook(ana, await pdfOfLength(601)),
		).rejects.toMatchObject({
			status: 413,
			message:
				"This rulebook is too long: it has 601 pages. The limit is 600 pages.",
		});
		expect(await countStoredRulebooks()).toBe(0);
	});

	test("refuses a question to 61 pages once the membership has lapsed", async () => {
		const { householdId } = await makeMember(ana);
		const rulebook = await processPdf(await pdfOfLength(61));
		await server.db.models.Household.update(
			{ membershipRenewsAt: new Date(0) },
			{ where: { id: householdId! } },
		);
		await expect(ask(ana, rulebook, "What is the toll?")).rejects.toMatchObject(
			{ code: "too_many_pages" },
		);
	});
});

describe("unreadable files", () => {
	test("refuses a PDF that needs a password", async () => {
		const pdf = await rulebookPdf(ferryman, { userPassword: "secret" });
		await expect(uploadRulebook(ana, pdf)).rejects.toMatchObject({
			status: 422,
			message: expect.stringContaining("locked with a password"),
		});
	});

	test("reads a PDF that has only an owner password", async () => {
		const pdf = await rulebookPdf(ferryman, { ownerPassword: "secret" });
		expect(await processPdf(pdf)).toMatchObject({ status: "ready" });
	});

	test.each([
		["an empty file", async () => Buffer.alloc(0)],
		["an HTML page", async () => Buffer.from("<!doctype html><p>Not found")],
		[
			"a truncated PDF",
			async () => (await rulebookPdf(ferryman)).subarray(0, 1_500),
		],
	])("refuses %s as damaged", async (_, createFile) => {
		await expect(uploadRulebook(ana, await createFile())).rejects.toMatchObject(
			{ status: 422, message: expect.stringContaining("damaged") },
		);
	});

	test(
		"marks a scan without text as failed",
		{ timeout: 180_000 },
		async () => {
			expect(await processPdf(await scannedPdf([[]]))).toMatchObject({
				status: "failed",
				message: expect.stringContaining("No text could be read"),
			});
		},
	);

	test("refuses a question to a failed rulebook with the cause", async () => {
		const rulebook = await processPdf(await scannedPdf());
		await expect(ask(ana, rulebook)).rejects.toMatchObject({
			status: 409,
			message: rulebook.message,
		});
	});
});

describe("household visibility", () => {
	let ben: TestPerson;
	beforeEach(async () => {
		ben = await server.newPerson();
	});

	test("shares a rulebook that was uploaded before the household existed", async () => {
		const rulebook = await readyRulebook(ana);
		await createHousehold(ana, ben);
		expect(await ask(ben, rulebook)).toMatchObject({ citedPages: [3] });
	});

	test("a rulebook leaves the household with its uploader", async () => {
		await createHousehold(ben, ana);
		const rulebook = await readyRulebook(ana);
		await leaveHousehold(ana);

		await expect(ask(ben, rulebook)).rejects.toMatchObject({ status: 404 });
		expect(await ask(ana, rulebook)).toMatchObject({ citedPages: [3] });
	});

	test("a former housemate's earlier questions lose their passages", async () => {
		await createHousehold(ana, ben);
		const { answer } = await ask(ben, await readyRulebook(ana));
		await leaveHousehold(ben);

		expect(
			await ben.call(rulesRoutes.listQuestions, { query: {} }),
		).toMatchObject({ questions: [{ answer, passages: [] }] });
	});
});

test("downloads the uploaded bytes of a file that is stored in several pieces", async () => {
	const pdf = await drawPdf((document) =>
		document
			.addPage()
			.text("Roll the die.")
			.file(randomBytes(2_500_000), { name: "art" }),
	);
	const { id } = await uploadRulebook(ana, pdf);
	const downloaded = await ana.call(
		rulesRoutes.downloadRulebook,
		{ params: { id } },
		{ responseType: "arraybuffer" },
	);
	expect(pdf.equals(downloaded as Buffer)).toBe(true);
});

test("a rulebook follows its manual game to the linked catalog game", async () => {
	const rulebook = await readyRulebook(ana);
	const { id: gameId } = await catalogGame(ana, "Azul");
	await ana.call(gameRoutes.linkGame, {
		params: { id: rulebook.gameId },
		body: { gameId },
	});

	expect(
		await ana.call(rulesRoutes.listRulebooks, { query: { gameId } }),
	).toMatchObject({ rulebooks: [{ id: rulebook.id, gameId }] });
});

test("the development sample rulebook yields all five parts of a guide", async () => {
	await makeMember(ana);
	await seedSampleRulebook(ana);
	const { rulebooks } = await ana.call(rulesRoutes.listRulebooks, {
		query: {},
	});
	const { id } = await processed(ana, rulebooks[0]!);

	const { parts } = await ana.call(rulesRoutes.getGuide, { params: { id } });
	expect(parts.map(({ pages }) => pages)).toEqual([[1], [2], [3], [8], [8]]);
});
