import { randomUUID } from "node:crypto";
import { ApiError, invalid, notFound } from "@lidlift/core/http/api-error";
import { pagesOf } from "@lidlift/core/rules/pages-of";
import {
	quotaAfter,
	requireQuestionLeft,
	startOfQuotaMonth,
} from "@lidlift/core/rules/quota";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { requireUploader } from "@lidlift/core/rules/rulebook-checks";
import { rulebookNameOf } from "@lidlift/core/rules/rulebook-name";
import {
	guideTopic,
	type Rulebook,
	type RulesQuestion,
} from "@lidlift/core/rules/schemas";
import { handle, type Caller } from "../handle";
import { requireVisibleGame } from "../visibility";
import { perWorld } from "../world";
import { getTier } from "./households";

const LINE_BOX = { x: 0.1, y: 0.1, width: 0.4, height: 0.02 };
const ONE_PIXEL_WEBP = Buffer.from(
	"UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==",
	"base64",
);

/** The fake reads no PDF: every rulebook says this, with one passage for each part of the guide. */
const PASSAGES = (
	[
		[1, "Goal of the game", "The richest ferryman at nightfall wins."],
		[1, "Setup", "Give each player a ferry and 3 coins."],
		[2, "How to play", "On your turn, board travellers or cross the river."],
		[3, "End of the game", "The game ends when the traveller deck is empty."],
		[3, "Final scoring", "In a tie, the player furthest upstream wins."],
	] as const
).map(([page, heading, text], position) => ({
	position,
	page,
	heading,
	text,
	marks: [],
	quote: { start: 0, end: text.length },
	highlights: [LINE_BOX],
	region: LINE_BOX,
}));

function listPassages({ id, name }: Rulebook) {
	return PASSAGES.map((passage) => ({
		...passage,
		rulebookId: id,
		rulebookName: name,
	}));
}

const stateOf = perWorld(() => ({
	rulebooks: new Map<string, Rulebook>(),
	questions: [] as RulesQuestion[],
}));

function visibleRulebooks({ world, viewer }: Caller) {
	return [...stateOf(world).rulebooks.values()]
		.reverse()
		.flatMap((rulebook) => {
			const householdId =
				world.profiles.get(rulebook.uploadedBy)?.householdId ?? null;
			const isShared =
				householdId !== null && householdId === viewer.householdId;
			return isShared || rulebook.uploadedBy === viewer.id
				? { ...rulebook, householdId }
				: [];
		});
}

function ofGame<T extends { gameId: string }>(rows: T[], gameId?: string) {
	return rows.filter((row) => !gameId || row.gameId === gameId);
}

function findRulebook(caller: Caller, id: string, gameId?: string) {
	const rulebook = ofGame(visibleRulebooks(caller), gameId).find(
		(each) => each.id === id,
	);
	if (!rulebook) throw notFound("Rulebook");
	return rulebook;
}

function findRulebookWithPage(
	caller: Caller,
	{ id, page }: { id: string; page: number },
) {
	const rulebook = findRulebook(caller, id);
	if (page > rulebook.pages) throw notFound("Page");
	return rulebook;
}

function questionsOf({ world, viewer }: Caller) {
	return stateOf(world).questions.filter(
		({ profileId }) => profileId === viewer.id,
	);
}

function quotaOf(caller: Caller) {
	const now = new Date(caller.world.now());
	const used = questionsOf(caller).filter(
		({ createdAt }) => new Date(createdAt) >= startOfQuotaMonth(now),
	);
	return quotaAfter(
		used.length,
		{ tier: getTier(caller), hasEngine: true },
		now,
	);
}

function findPassages(rulebook: Rulebook, question: string) {
	const asked: string[] = question.toLowerCase().match(/\w{3,}/g) ?? [];
	return listPassages(rulebook)
		.map((passage) => ({
			...passage,
			marks: [...passage.text.matchAll(/\w+/g)]
				.filter(([word]) => asked.includes(word))
				.map(({ 0: word, index }) => ({
					start: index,
					end: index + word.length,
				})),
		}))
		.filter(({ marks }) => marks.length > 0)
		.sort((a, b) => b.marks.length - a.marks.length);
}

export const rulesEndpoints = [
	handle(rulesRoutes.uploadRulebook, ({ body, file, ...caller }) => {
		if (!file) throw invalid("Choose a file");
		const { world, viewer } = caller;
		const {
			id: gameId,
			name,
			coverUrl,
		} = requireVisibleGame(caller, body.gameId);
		const rulebook: Rulebook = {
			id: randomUUID(),
			gameId,
			game: { name, coverUrl },
			// Under Jest, Node's FormData turns a phone's { uri, name, type } into a string.
			name: rulebookNameOf((file as Partial<File>).name ?? ""),
			uploadedBy: viewer.id,
			householdId: viewer.householdId,
			pages: pagesOf(PASSAGES).length,
			status: "processing",
			message: null,
			progress: null,
			createdAt: new Date(world.now()).toISOString(),
		};
		stateOf(world).rulebooks.set(rulebook.id, { ...rulebook, status: "ready" });
		return rulebook;
	}),
	handle(rulesRoutes.listRulebooks, ({ query, ...caller }) => ({
		rulebooks: ofGame(visibleRulebooks(caller), query.gameId),
	})),
	handle(rulesRoutes.getRulebook, ({ params, ...caller }) =>
		findRulebook(caller, params.id),
	),
	handle(rulesRoutes.deleteRulebook, ({ params, ...caller }) => {
		requireUploader(findRulebook(caller, params.id), caller.viewer.id);
		const { rulebooks, questions } = stateOf(caller.world);
		rulebooks.delete(params.id);
		for (const asked of questions)
			if (asked.rulebookId === params.id) asked.rulebookId = null;
	}),
	handle(rulesRoutes.readRulebookPage, ({ params, ...caller }) => {
		const rulebook = findRulebookWithPage(caller, params);
		return {
			passages: listPassages(rulebook).filter(
				({ page }) => page === params.page,
			),
			pageCount: rulebook.pages,
		};
	}),
	handle(rulesRoutes.getRulebookPageImage, ({ params, ...caller }) => {
		findRulebookWithPage(caller, params);
		// Replies are copied as JSON, which an array of bytes survives.
		return [...ONE_PIXEL_WEBP];
	}),
	handle(rulesRoutes.searchRulebook, ({ params, query, ...caller }) => ({
		passages: findPassages(findRulebook(caller, params.id), query.q),
	})),
	handle(rulesRoutes.getGuide, ({ params, ...caller }) => {
		findRulebook(caller, params.id);
		if (quotaOf(caller).tier === "free")
			throw new ApiError(402, "members_only", "Guides are for members");
		return {
			parts: PASSAGES.map(({ page, text, position, highlights }) => ({
				topic: guideTopic.options[position]!,
				pages: [page],
				steps: [{ title: null, text, page, highlights, isTextExact: true }],
			})),
		};
	}),
	handle(rulesRoutes.askQuestion, ({ body, ...caller }) => {
		const rulebook = findRulebook(caller, body.rulebookId, body.gameId);
		requireQuestionLeft(quotaOf(caller));
		const passages = findPassages(rulebook, body.question);
		const asked = {
			...body,
			id: randomUUID(),
			profileId: caller.viewer.id,
			game: rulebook.game,
			answer: passages[0] ? `The rulebook says: ${passages[0].text}` : null,
			citedPages: pagesOf(passages.slice(0, 1)),
			passages,
			createdAt: new Date(caller.world.now()).toISOString(),
		};
		if (asked.answer) stateOf(caller.world).questions.unshift(asked);
		return { ...asked, remaining: quotaOf(caller).remaining };
	}),
	handle(rulesRoutes.listQuestions, ({ query, ...caller }) => ({
		questions: ofGame(questionsOf(caller), query.gameId).map((asked) =>
			visibleRulebooks(caller).some(({ id }) => id === asked.rulebookId)
				? asked
				: { ...asked, passages: [] },
		),
	})),
	handle(rulesRoutes.getQuota, quotaOf),
];
