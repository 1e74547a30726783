import { z } from "zod";
import { id, idParams, nothing } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { limits, tiers } from "../limits";
import {
	guidePart,
	passage,
	questionText,
	quota,
	rulebook,
	rulesQuestion,
} from "./schemas";

const ofOneGame = z.object({ gameId: id.optional() });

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
		params: idParams.extend({
			page: z.coerce
				.number<number>()
				.int()
				.min(1)
				.max(tiers.member.rulebookPages),
		}),
		response: z.object({ passages: z.array(passage), pageCount: z.int() }),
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
		summary: "Ask a rulebook a question",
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
