import { beforeAll, expect, test } from "vitest";
import { exportRoutes } from "@lidlift/core/export/routes";
import { householdRoutes } from "@lidlift/core/household/routes";
import { importRoutes } from "@lidlift/core/imports/routes";
import { limits, tiers } from "@lidlift/core/limits";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { download, unzip } from "../../support/exports";
import { makeMember } from "../../support/make-member";
import {
	ask,
	pdfOfLength,
	processed,
	readyRulebook,
	uploadRulebook,
} from "../../support/rulebooks";
import { importFile, undoImport } from "../../support/run-import";
import { useTestServer } from "../../support/use-test-server";

const server = useTestServer({ standIns: true });

async function createSource() {
	const user = await server.newPerson();
	const rulebook = await readyRulebook(user);
	const question = await ask(user, rulebook);
	const archive = await download(user, "exportEverything");
	return { user, rulebook, question, archive };
}

/** Waits until every rulebook is processed. */
async function readRules(user) {
	const listed = await user.call(rulesRoutes.listRulebooks, { query: {} });
	const rulebooks = await Promise.all(
		listed.rulebooks.map((rulebook) => processed(user, rulebook)),
	);
	const { questions } = await user.call(rulesRoutes.listQuestions, {
		query: {},
	});
	return { rulebooks, questions };
}

async function importIntoNewAccount(archive) {
	const user = await server.newPerson();
	return { user, job: await importFile(user, archive) };
}

function listSkippedNames(job, reason: RegExp) {
	return job.skips
		.filter((skip) => reason.test(skip.reason))
		.flatMap((skip) => skip.names.map(({ name }) => name));
}

let source: Awaited<ReturnType<typeof createSource>>;
beforeAll(async () => {
	source = await createSource();
});

test("a rulebook imports into a new account", async () => {
	const { user } = await importIntoNewAccount(source.archive);
	const { name, game, pages, createdAt } = source.rulebook;
	expect((await readRules(user)).rulebooks).toMatchObject([
		{ name, game, pages, createdAt, status: "ready" },
	]);
});

test("the preview and the summary count rulebooks and questions", async () => {
	const { user, job } = await importIntoNewAccount(source.archive);
	const preview = await user.call(importRoutes.uploadImportFile, {
		file: new File([source.archive], "lidlift.zip"),
	});
	const expected = { counts: { rulebooks: 1, questions: 1 } };
	expect([preview, job]).toMatchObject([expected, expected]);
});

test("a question keeps its answer and its best passage", async () => {
	const { user } = await importIntoNewAccount(source.archive);
	const { rulebooks, questions } = await readRules(user);
	const { question, answer, citedPages, createdAt, passages } = source.question;
	const [{ page, text, quote }] = passages;
	expect(questions).toMatchObject([
		{ question, answer, citedPages, createdAt, rulebookId: rulebooks[0].id },
	]);
	expect(questions[0].passages[0]).toMatchObject({ page, text, quote });
});

test("a second import doubles nothing", async () => {
	const { user } = await importIntoNewAccount(source.archive);
	const expected = await readRules(user);
	await importFile(user, source.archive);
	expect(await readRules(user)).toEqual(expected);
});

test("the account that exported the archive gets nothing twice", async () => {
	const expected = await readRules(source.user);
	await importFile(source.user, source.archive);
	expect(await readRules(source.user)).toEqual(expected);
});

test("a second import does not restore a deleted rulebook", async () => {
	const { user } = await importIntoNewAccount(source.archive);
	const [{ id }] = (await readRules(user)).rulebooks;
	await user.call(rulesRoutes.deleteRulebook, { params: { id } });
	await importFile(user, source.archive);
	expect((await readRules(user)).rulebooks).toEqual([]);
});

test("undo deletes the rulebook and the question", async () => {
	const { user, job } = await importIntoNewAccount(source.archive);
	await undoImport(user, job);
	expect(await readRules(user)).toEqual({ rulebooks: [], questions: [] });
});

test("a later archive's question cites the rulebook of an earlier import", async () => {
	const owner = await createSource();
	const { user } = await importIntoNewAccount(owner.archive);
	await readRules(user);
	const expected = await ask(
		owner.user,
		owner.rulebook,
		"How many travellers does a ferry hold?",
	);
	await importFile(user, await download(owner.user, "exportEverything"));
	const [latest] = (await readRules(user)).questions;
	expect(latest.passages[0].text).toBe(expected.passages[0].text);
});

test("a question is linked to a rulebook from a later part", async () => {
	const parts = await Promise.all(
		[1, 2].map((part) =>
			download(source.user, "exportEverything", { part, partCount: 2 }),
		),
	);
	const [withoutPdf, withPdf] = parts.toSorted((a, b) => a.length - b.length);
	const { user } = await importIntoNewAccount(withoutPdf);
	expect((await readRules(user)).rulebooks).toEqual([]);
	await importFile(user, withPdf);
	const { rulebooks, questions } = await readRules(user);
	expect(questions).toMatchObject([{ rulebookId: rulebooks[0].id }]);
	expect(questions[0].passages[0].text).toBe(source.question.passages[0].text);
});

test("2 GB of rulebooks need several parts", async () => {
	const user = await server.newPerson();
	await server.db.models.Rulebook.bulkCreate(
		Array.from({ length: 20 }, () => ({
			gameId: source.rulebook.gameId,
			uploadedBy: user.id,
			name: "Atlas",
			pages: 1,
			byteCount: limits.rulebookBytes,
		})),
	);
	const { partCount } = await user.call(exportRoutes.countArchiveParts, {});
	expect(partCount).toBeGreaterThan(1);
});

test("a rulebook over the page limit is named in the summary", async () => {
	const member = await server.newPerson();
	await makeMember(member);
	const { name } = await uploadRulebook(
		member,
		await pdfOfLength(tiers.free.rulebookPages + 1),
	);
	const { user, job } = await importIntoNewAccount(
		await download(member, "exportEverything"),
	);
	expect(listSkippedNames(job, /more pages/)).toEqual([name]);
	expect((await readRules(user)).rulebooks).toEqual([]);
});

test("a rulebook over the storage quota is named in the summary", async () => {
	const user = await server.newPerson();
	const { id } = await readyRulebook(user);
	await server.db.models.Rulebook.update(
		{ byteCount: tiers.free.storageBytes },
		{ where: { id } },
	);
	const job = await importFile(user, source.archive);
	expect(listSkippedNames(job, /storage/)).toEqual([source.rulebook.name]);
	expect((await readRules(user)).rulebooks).toMatchObject([{ id }]);
});

test("a housemate's rulebook is not exported", async () => {
	const [owner, housemate] = [
		await server.newPerson(),
		await server.newPerson(),
	];
	const { inviteCode } = await owner.call(householdRoutes.createHousehold, {
		body: {},
	});
	await housemate.call(householdRoutes.joinHousehold, {
		body: { code: inviteCode },
	});
	await ask(housemate, await readyRulebook(owner));
	const files = await unzip(await download(housemate, "exportEverything"));
	expect(JSON.parse(files["rules.json"].toString())).toMatchObject({
		rulebooks: [],
		questions: [{ rulebookId: null, citations: [] }],
	});
});
