import { randomUUID } from "node:crypto";
import { pick } from "es-toolkit";
import { Transaction } from "sequelize";
import { notFound } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import { pagesOf } from "@lidlift/core/rules/pages-of";
import type {
	Passage,
	Rulebook,
	RulesQuestion,
} from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import type { Context } from "../../context";
import { lockProfile } from "../profile/lock-profile";
import { findPassages } from "./find-passages";
import { withReservedQuestion } from "./quota";
import {
	listRelatedRulebooks,
	weighRelatedRulebooks,
} from "./related-rulebooks";
import { findUsableRulebook } from "./rulebooks";
import { wordAnswer } from "./word-answer";

type NewQuestion = RulesQuestion & { rulebookId: string };

const MOST_UNWORDED_CITATIONS = 3;

function unworded(
	viewer: Profile,
	rulebook: Rulebook,
	question: string,
	passages: Passage[],
): NewQuestion {
	return {
		id: randomUUID(),
		profileId: viewer.id,
		gameId: rulebook.gameId,
		game: rulebook.game,
		rulebookId: rulebook.id,
		question,
		answer: null,
		citedPages: pagesOf(passages).slice(0, MOST_UNWORDED_CITATIONS),
		passages,
		createdAt: new Date().toISOString(),
	};
}

/** The account or the rulebook may have been deleted while the answer was awaited. */
async function keep(db: Database, asked: NewQuestion): Promise<RulesQuestion> {
	const { models, transaction } = db;
	await lockProfile(db, asked.profileId);
	await models.Rulebook.findOne({
		where: { id: asked.rulebookId },
		attributes: ["id"],
		lock: Transaction.LOCK.KEY_SHARE,
		rejectOnEmpty: notFound("Rulebook"),
		transaction,
	});
	await models.RulesQuestion.create(
		{
			...asked,
			passages: asked.passages.map((passage) =>
				pick(passage, ["rulebookId", "position", "marks", "quote"]),
			),
			createdAt: new Date(asked.createdAt),
		},
		{ transaction },
	);
	return asked;
}

/** Only a question that the engine has answered is counted. */
export async function askQuestion(
	context: Context,
	viewer: Profile,
	{
		gameId,
		rulebookId,
		question,
	}: { gameId: string; rulebookId: string; question: string },
): Promise<RulesQuestion> {
	const { db: database, answerEngine, log } = context;
	const rulebook = await findUsableRulebook(database, viewer, {
		id: rulebookId,
		gameId,
	});
	const related = await listRelatedRulebooks(database, viewer, rulebook);
	const passages = await findPassages(context, [rulebook, ...related], {
		question,
		weightByRulebookId: weighRelatedRulebooks(related, question),
	});
	const found = unworded(viewer, rulebook, question, passages);
	if (!answerEngine)
		return passages.length > 0
			? database.inTransaction((db) => keep(db, found))
			: found;

	return withReservedQuestion(database, viewer.id, async (count) => {
		if (passages.length === 0) return found;
		const worded = await wordAnswer(answerEngine, question, passages, log);
		return database.inTransaction(async (db) => {
			const answered = await keep(db, { ...found, ...worded });
			await count(db);
			return answered;
		});
	});
}
