import { uniqBy } from "es-toolkit";
import type { Citation } from "@lidlift/db/models/rules-models";
import { citeReplacement } from "../../rules/move-citations";
import { getChunkKey } from "../../rules/passages";
import { readUploadedRulebooks } from "../../rules/repository";
import type { ChunkScope } from "../chunk-scope";
import { matchGames } from "../games/match-games";
import { KNOWN_QUESTION } from "../skip-reasons";
import type { CleanQuestion, CleanRulebook } from "./clean-rules";
import {
	getImportedQuestionId,
	getImportedRulebookId,
	getPlaceholderPosition,
} from "./imported-ids";

interface RulebookMatch extends Pick<CleanRulebook, "passages"> {
	/** The id that the rulebook has, or will have, in the importer's account. */
	id: string;
	isStored: boolean;
	isReady: boolean;
}

/** By the id in the source. */
async function matchRulebooks(
	{ db, viewer }: ChunkScope,
	sources: CleanRulebook[],
): Promise<Map<string | null, RulebookMatch>> {
	const rows = await readUploadedRulebooks(db, viewer.id);
	const rowsByImportedId = new Map(
		rows.map((row) => [getImportedRulebookId(viewer.id, row), row]),
	);
	return new Map(
		sources.map((source) => {
			const importedId = getImportedRulebookId(viewer.id, source);
			const row = rowsByImportedId.get(importedId);
			const match = {
				id: row?.id ?? importedId,
				isStored: row !== undefined,
				isReady: row?.status === "ready",
				passages: source.passages,
			};
			return [source.id, match];
		}),
	);
}

async function resolveCitations(
	{ db }: ChunkScope,
	{ question, citations: sources }: CleanQuestion,
	matches: Map<string | null, RulebookMatch>,
): Promise<Citation[]> {
	const citations: Citation[] = [];
	for (const source of sources) {
		const match = matches.get(source.rulebookId);
		const passage = match?.passages.find(
			({ position }) => position === source.position,
		);
		if (!match || !passage) continue;
		const rulebookId = match.id;
		const citation = match.isReady
			? await citeReplacement(db, { ...passage, rulebookId }, question)
			: {
					rulebookId,
					position: getPlaceholderPosition(passage.position),
					marks: [],
				};
		if (citation) citations.push(citation);
	}
	return uniqBy(citations, getChunkKey);
}

/** Adds the questions that the account lacks. They are not charged to the monthly quota. */
export async function importQuestions(
	scope: ChunkScope,
	sources: CleanQuestion[],
	rulebooks: CleanRulebook[],
): Promise<void> {
	const { db, viewer, jobId, summary, counts } = scope;
	const { models, transaction } = db;
	const rows = await models.RulesQuestion.findAll({
		attributes: ["question", "createdAt"],
		where: {
			profileId: viewer.id,
			createdAt: sources.map(({ createdAt }) => new Date(createdAt)),
		},
		transaction,
	});
	const knownIds = new Set(
		rows.map((row) => getImportedQuestionId(viewer.id, row)),
	);
	const questions = uniqBy(
		sources.map((source) => ({
			...source,
			id: getImportedQuestionId(viewer.id, source),
		})),
		({ id }) => id,
	).filter(({ id }) => !knownIds.has(id));
	if (questions.length < sources.length)
		summary.skip(KNOWN_QUESTION, null, sources.length - questions.length);

	const matches = await matchRulebooks(scope, rulebooks);
	const getGameId = await matchGames(
		scope,
		questions.map(({ game }) => game),
	);
	for (const question of questions) {
		const match = matches.get(question.rulebookId);
		await models.RulesQuestion.create(
			{
				...question,
				profileId: viewer.id,
				gameId: getGameId(question.game),
				rulebookId: match?.isStored ? match.id : null,
				passages: await resolveCitations(scope, question, matches),
				createdAt: new Date(question.createdAt),
			},
			{ transaction },
		);
	}
	await models.ImportedRulesRecord.bulkCreate(
		questions.map(({ id }) => ({ id, jobId })),
		{ updateOnDuplicate: ["jobId"], transaction },
	);
	if (questions.length > 0)
		counts.questions = (counts.questions ?? 0) + questions.length;
}
