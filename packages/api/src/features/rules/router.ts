import { Readable } from "node:stream";
import { notFound } from "@lidlift/core/http/api-error";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { requireFile } from "../../http/read-body";
import { readPieces } from "../stored-files/file-pieces";
import { askQuestion } from "./ask-question";
import { findPassages } from "./find-passages";
import { listQuestions } from "./list-questions";
import { readPageImage } from "./page-images";
import { readQuota } from "./quota";
import {
	deleteRulebook,
	findRulebook,
	findUsableRulebook,
	listRulebooks,
	readGuide,
	readRulebookPage,
} from "./rulebooks";
import { uploadRulebook } from "./upload-rulebook";

export const rulesRouter: Endpoint[] = [
	handle(rulesRoutes.uploadRulebook, ({ context, viewer, body, file }) =>
		uploadRulebook(context, viewer, body.gameId, requireFile(file)),
	),
	handle(rulesRoutes.listRulebooks, async ({ db, viewer, query }) => ({
		rulebooks: await listRulebooks(db, viewer, query),
	})),
	handle(rulesRoutes.getRulebook, ({ db, viewer, params }) =>
		findRulebook(db, viewer, params),
	),
	handle(rulesRoutes.deleteRulebook, ({ db, viewer, params }) =>
		deleteRulebook(db, viewer, params.id),
	),
	handle(rulesRoutes.downloadRulebook, async ({ db, viewer, params }) => {
		const { id, name, status } = await findRulebook(db, viewer, params);
		if (status === "failed") throw notFound("File");
		const pieces = readPieces(db.models.RulebookPiece, id);
		// In object mode the stream would read sixteen pieces ahead of a slow client.
		return new RawReply(
			Readable.from(pieces, { objectMode: false }),
			`${name}.pdf`,
		);
	}),
	handle(rulesRoutes.readRulebookPage, ({ db, viewer, params }) =>
		readRulebookPage(db, viewer, params),
	),
	handle(
		rulesRoutes.getRulebookPageImage,
		async ({ context, viewer, params }) =>
			new RawReply(await readPageImage(context, viewer, params)),
	),
	handle(
		rulesRoutes.searchRulebook,
		async ({ context, db, viewer, params, query }) => {
			const rulebook = await findUsableRulebook(db, viewer, params);
			return {
				passages: await findPassages(context, [rulebook], { words: query.q }),
			};
		},
	),
	handle(rulesRoutes.getGuide, async ({ db, viewer, params }) => ({
		parts: await readGuide(db, viewer, params.id),
	})),
	handle(rulesRoutes.askQuestion, async ({ context, db, viewer, body }) => {
		const asked = await askQuestion(context, viewer, body);
		const { remaining } = await readQuota(
			db,
			viewer,
			Boolean(context.answerEngine),
		);
		return { ...asked, remaining };
	}),
	handle(rulesRoutes.listQuestions, async ({ db, viewer, query }) => ({
		questions: await listQuestions(db, viewer, query.gameId),
	})),
	handle(rulesRoutes.getQuota, ({ context, db, viewer }) =>
		readQuota(db, viewer, Boolean(context.answerEngine)),
	),
];
