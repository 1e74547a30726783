import { beforeEach, expect, test } from "vitest";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { createHousehold } from "../support/households";
import { makeMember } from "../support/make-member";
import { ask, readyRulebook } from "../support/rulebooks";
import type { TestPerson } from "../support/test-server";
import { describeBothServers, findGame } from "./support/both-servers";

const {
	deleteRulebook,
	getGuide,
	getQuota,
	getRulebook,
	listQuestions,
	listRulebooks,
	readRulebookPage,
	searchRulebook,
} = rulesRoutes;

describeBothServers((server) => {
	let ana: TestPerson;
	let rulebook: Rulebook;
	let params: { id: string };

	beforeEach(async () => {
		ana = await server.newPerson();
		rulebook = await readyRulebook(ana);
		params = { id: rulebook.id };
	});

	test("lists an uploaded rulebook under its file's name", async () => {
		expect(
			await ana.call(listRulebooks, { query: { gameId: rulebook.gameId } }),
		).toMatchObject({
			rulebooks: [
				{
					name: "Ferryman rules",
					status: "ready",
					pages: 3,
					uploadedBy: ana.id,
				},
			],
		});
	});

	test("returns 404 for another person's rulebook", async () => {
		const ben = await server.newPerson();
		await expect(ben.call(getRulebook, { params })).rejects.toMatchObject({
			status: 404,
		});
	});

	test("returns 404 when gameId is not the rulebook's game", async () => {
		const { id: gameId } = await findGame(ana, "Azul");
		await expect(ask(ana, { ...rulebook, gameId })).rejects.toMatchObject({
			status: 404,
		});
	});

	test("answers with the cited page and the remaining quota", async () => {
		expect(await ask(ana, rulebook)).toMatchObject({
			answer: expect.stringContaining("furthest upstream"),
			citedPages: [3],
			remaining: 4,
		});
	});

	test("marks the question's words in the best passage", async () => {
		const { text, marks } = (await ask(ana, rulebook)).passages[0]!;
		expect(marks.map(({ start, end }) => text.slice(start, end))).toEqual([
			"tie",
			"wins",
		]);
	});

	test("quotes the answering sentence and names its rulebook", async () => {
		const { text, quote, rulebookName } = (await ask(ana, rulebook))
			.passages[0]!;
		expect([rulebookName, text.slice(quote.start, quote.end)]).toEqual([
			"Ferryman rules",
			"In a tie, the player furthest upstream wins.",
		]);
	});

	test("searches a rulebook without counting a question", async () => {
		expect(
			await ana.call(searchRulebook, { params, query: { q: "nightfall" } }),
		).toMatchObject({ passages: [{ page: 1 }] });
		expect(await ana.call(getQuota, {})).toMatchObject({ remaining: 5 });
	});

	test("does not count a question that matches no passage", async () => {
		expect(await ask(ana, rulebook, "Xylophone?")).toMatchObject({
			answer: null,
			citedPages: [],
			passages: [],
			remaining: 5,
		});
	});

	test("returns 402 for a free user's sixth question", async () => {
		for (let count = 0; count < 5; count++) await ask(ana, rulebook);
		await expect(ask(ana, rulebook)).rejects.toMatchObject({
			status: 402,
			code: "quota_reached",
		});
	});

	test("lists questions newest first", async () => {
		const first = await ask(ana, rulebook);
		const second = await ask(ana, rulebook, "How many coins?");
		const { questions } = await ana.call(listQuestions, { query: {} });
		expect(questions.map(({ id }) => id)).toEqual([second.id, first.id]);
	});

	test("keeps the answers of a deleted rulebook, without their passages", async () => {
		const { answer } = await ask(ana, rulebook);
		await ana.call(deleteRulebook, { params });
		expect(await ana.call(listQuestions, { query: {} })).toMatchObject({
			questions: [{ answer, rulebookId: null, passages: [] }],
		});
	});

	test("does not refund the questions of a deleted rulebook", async () => {
		await ask(ana, rulebook);
		await ana.call(deleteRulebook, { params });
		expect(await ana.call(getQuota, {})).toMatchObject({ remaining: 4 });
	});

	test("returns a page's passages in reading order", async () => {
		expect(
			await ana.call(readRulebookPage, { params: { ...params, page: 3 } }),
		).toMatchObject({
			passages: [{ heading: "End of the game" }, { heading: "Final scoring" }],
		});
	});

	test("returns 404 for a page after the last", async () => {
		await expect(
			ana.call(readRulebookPage, { params: { ...params, page: 4 } }),
		).rejects.toMatchObject({ status: 404 });
	});

	test("returns 403 when a housemate deletes the rulebook", async () => {
		const ben = await server.newPerson();
		await createHousehold(ana, ben);
		await expect(ben.call(deleteRulebook, { params })).rejects.toMatchObject({
			status: 403,
		});
	});

	test("gives a member the five parts of the guide with their pages", async () => {
		await makeMember(ana);
		const { parts } = await ana.call(getGuide, { params });
		expect(parts.map(({ topic, pages }) => [topic, pages])).toEqual([
			["goal", [1]],
			["setup", [1]],
			["turn", [2]],
			["end", [3]],
			["scoring", [3]],
		]);
	});

	test("returns 402 for a free user's guide", async () => {
		await expect(ana.call(getGuide, { params })).rejects.toMatchObject({
			status: 402,
			message: "Guides are for members",
		});
	});
});
