import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { makeMember } from "../support/make-member";
import { rulebookPdf } from "../support/rulebook-pdf";
import { ask, ferryman } from "../support/rulebooks";
import { createTestEnvironment } from "../support/test-environment";
import { startTestServer } from "../support/test-server";

const TIE_RULE = "In a tie, the player furthest upstream wins.";
const STORED_ANSWER = "The player furthest upstream.";
const STORED_STEP = { title: null, text: TIE_RULE, page: 3 };

let environment, server, ana, readable, unreadable;

/** Writes a ready rulebook and one question in the schema of version 1. */
async function insertVersion1Rulebook(pdf: Buffer) {
	const id = randomUUID();
	await environment.sql(`
		INSERT INTO public.rulebooks (id, game_id, uploaded_by, name, pages, status, guide)
		SELECT '${id}', (SELECT id FROM public.games WHERE name = 'Azul'), id, 'Rules', 3, 'ready',
			'${JSON.stringify([{ topic: "scoring", pages: [3], steps: [STORED_STEP] }])}'
		FROM public.profiles WHERE handle = 'ana';
		INSERT INTO public.rulebook_pieces VALUES ('${id}', 0, decode('${pdf.toString("hex")}', 'hex'));
		INSERT INTO public.rulebook_chunks
		VALUES ('${id}', 0, 3, 'Final scoring', '${TIE_RULE}', 'final score', 'tie player far upstream win');
		INSERT INTO public.rules_questions (id, profile_id, game_id, rulebook_id, question, answer, cited_pages, passages)
		SELECT id, uploaded_by, game_id, id, 'Who wins a tie?', '${STORED_ANSWER}', '{3}',
			'[{"position": 0, "marks": [{"start": 5, "end": 8}]}]'
		FROM public.rulebooks WHERE id = '${id}'`);
	return { id };
}

async function getStoredQuestion({ id }) {
	const { questions } = await ana.call(rulesRoutes.listQuestions, {
		query: {},
	});
	return questions.find((question) => question.id === id);
}

beforeAll(async () => {
	environment = await createTestEnvironment({});
	await environment.sql(
		readFileSync(
			new URL("fixtures/version-1/database.sql", import.meta.url),
			"utf8",
		),
	);
	readable = await insertVersion1Rulebook(await rulebookPdf(ferryman));
	unreadable = await insertVersion1Rulebook(Buffer.from("Not a PDF"));
	server = await startTestServer({
		standIns: true,
		settings: { DATABASE_URL: environment.databaseUrl },
	});
	ana = await server.newPerson({
		email: "ana@example.com",
		handle: "ana",
		displayName: "Ana",
	});
	await makeMember(ana);
	await vi.waitUntil(
		async () =>
			(await server.db.models.Rulebook.count({
				where: { isOutdated: true },
			})) === 0,
		60_000,
	);
}, 120_000);

afterAll(async () => {
	await server?.close();
	await environment?.close();
});

test("a stored question keeps its answer and gains a highlight on the same rule", async () => {
	const { answer, passages } = await getStoredQuestion(readable);
	const [{ text, quote, highlights }] = passages;
	expect(answer).toBe(STORED_ANSWER);
	expect(text.slice(quote.start, quote.end)).toBe(TIE_RULE);
	expect(highlights).not.toEqual([]);
});

test("a stored rulebook answers from its new text", async () => {
	const rulebook = await ana.call(rulesRoutes.getRulebook, {
		params: readable,
	});
	expect(await ask(ana, rulebook, "How do I cross downstream?")).toMatchObject({
		citedPages: [2],
	});
});

test("a rulebook that cannot be read again keeps its passages", async () => {
	expect(await getStoredQuestion(unreadable)).toMatchObject({
		passages: [{ text: TIE_RULE, marks: [{ start: 5, end: 8 }], region: null }],
	});
});

test("a rulebook that cannot be read again keeps its guide", async () => {
	expect(
		await ana.call(rulesRoutes.getGuide, { params: unreadable }),
	).toMatchObject({
		parts: [{ steps: [{ ...STORED_STEP, highlights: [], isTextExact: true }] }],
	});
});
