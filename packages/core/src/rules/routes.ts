import { z } from "zod";
import { id, idParams, nothing, shortText } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { limits, tiers } from "../limits";
import {
	guidePart,
	passage,
	QUESTION_LENGTH,
	questionText,
	quota,
	rulebook,
	rulesQuestion,
} from "./schemas";

const ofOneGame = z.object({ gameId: id.optional() });

const pageParams = idParams.extend({
	page: z.coerce.number<number>().int().min(1).max(tiers.member.rulebookPages),
});

export const rulesRoutes = {
	uploadRulebook: defineRoute({
		method: "post",
		path: "/rules/rulebooks",
		summary: "Upload a game's rulebook as a PDF",
		body: z.object({ gameId: id }),
		file: { label: "A rulebook", maxBytes: limits.rulebookBytes },
		status: 201,
		response: rulebook,
	}),
	listRulebooks: defineRoute({
		method: "get",
		path: "/rules/rulebooks",
		summary: "List your own and your household's rulebooks, newest first",
		query: ofOneGame,
		response: z.object({ rulebooks: z.array(rulebook) }),
	}),
	getRulebook: defineRoute({
		method: "get",
		path: "/rules/rulebooks/:id",
		summary: "See whether a rulebook is ready",
		params: idParams,
		response: rulebook,
	}),
	deleteRulebook: defineRoute({
		method: "delete",
		path: "/rules/rulebooks/:id",
		summary: "Delete a rulebook that you uploaded",
		params: idParams,
		response: nothing,
	}),
	downloadRulebook: defineRoute({
		method: "get",
		path: "/rules/rulebooks/:id/file",
		summary: "Download a rulebook's PDF",
		params: idParams,
		download: "application/pdf",
		response: z.unknown(),
	}),
	readRulebookPage: defineRoute({
		method: "get",
		path: "/rules/rulebooks/:id/pages/:page",
		summary: "Read one page of a rulebook",
		params: pageParams,
		response: z.object({ passages: z.array(passage), pageCount: z.int() }),
	}),
	getRulebookPageImage: defineRoute({
		method: "get",
		path: "/rules/rulebooks/:id/pages/:page/image",
		summary: "Get one page of a rulebook as a picture",
		params: pageParams,
		download: "image/webp",
		response: z.unknown(),
	}),
	searchRulebook: defineRoute({
		method: "get",
		path: "/rules/rulebooks/:id/search",
		summary:
			"Find the passages that contain some words, without using a question",
		params: idParams,
		query: z.object({ q: shortText("The search", QUESTION_LENGTH) }),
		response: z.object({ passages: z.array(passage) }),
	}),
	getGuide: defineRoute({
		method: "get",
		path: "/rules/rulebooks/:id/guide",
		summary: "Get the how-to-play guide drawn from a rulebook (members)",
		params: idParams,
		response: z.object({ parts: z.array(guidePart) }),
	}),
	askQuestion: defineRoute({
		method: "post",
		path: "/rules/questions",
		summary: "Ask a question of a game's rulebooks",
		body: z.object({ gameId: id, rulebookId: id, question: questionText }),
		response: rulesQuestion.extend({ remaining: z.int() }),
	}),
	listQuestions: defineRoute({
		method: "get",
		path: "/rules/questions",
		summary: "List your latest questions, newest first",
		query: ofOneGame,
		response: z.object({ questions: z.array(rulesQuestion) }),
	}),
	getQuota: defineRoute({
		method: "get",
		path: "/rules/quota",
		summary: "See how many questions are left this month",
		response: quota,
	}),
};
