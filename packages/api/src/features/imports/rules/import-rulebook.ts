import { stat } from "node:fs/promises";
import { ApiError } from "@lidlift/core/http/api-error";
import { limits } from "@lidlift/core/limits";
import { withTempFile } from "../../../temp-files";
import { runPdfTask } from "../../rules/pdf/run-pdf-task";
import { insertChunks, readUploadedRulebooks } from "../../rules/repository";
import { storeRulebook } from "../../rules/upload-rulebook";
import { STORAGE_FULL } from "../../stored-files/quota";
import type { ChunkScope } from "../chunk-scope";
import { matchGames } from "../games/match-games";
import type { Attempt } from "../jobs/attempt";
import { streamArchiveEntry, type Archive } from "../own/read-own-archive";
import {
	DELETED_RULEBOOK,
	KNOWN_RULEBOOK,
	RULEBOOK_OVER_PAGE_LIMIT,
	RULEBOOK_OVER_QUOTA,
	UNREADABLE_RULEBOOK,
} from "../skip-reasons";
import type { CleanRulebook } from "./clean-rules";
import { getImportedRulebookId, getPlaceholderPosition } from "./imported-ids";

interface SourceRulebook extends CleanRulebook {
	file: string;
	/** The imported questions that were asked of it. */
	questionIds: string[];
}

const SKIP_REASONS_BY_CODE: Record<string, string> = {
	[STORAGE_FULL]: RULEBOOK_OVER_QUOTA,
	too_many_pages: RULEBOOK_OVER_PAGE_LIMIT,
};

/** Undefined for a rulebook that is new, or whose processing failed after an earlier import. */
async function findSkipReason(
	{ db, viewer }: ChunkScope,
	id: string,
): Promise<string | undefined> {
	const { models, transaction } = db;
	const rows = await readUploadedRulebooks(db, viewer.id);
	if (rows.some((row) => getImportedRulebookId(viewer.id, row) === id))
		return KNOWN_RULEBOOK;
	const options = { where: { id }, transaction };
	const isDeleted =
		(await models.ImportedRulesRecord.count(options)) > 0 &&
		(await models.Rulebook.count(options)) === 0;
	return isDeleted ? DELETED_RULEBOOK : undefined;
}

async function saveRulebook(
	attempt: Attempt,
	source: SourceRulebook,
	path: string,
): Promise<void> {
	const { context, profileId, jobId, signal } = attempt;
	const id = getImportedRulebookId(profileId, source);
	const fields = {
		id,
		name: source.name,
		createdAt: new Date(source.createdAt),
		pages: await runPdfTask(context, "countPages", path, signal),
		byteCount: (await stat(path)).size,
	};
	const placeholders = source.passages.map((passage) => ({
		...passage,
		position: getPlaceholderPosition(passage.position),
		heading: "",
		sentences: [],
		isAside: false,
	}));
	await attempt.saveChunk(async (scope) => {
		const { db, viewer, summary, counts } = scope;
		const { models, transaction } = db;
		const skipReason = await findSkipReason(scope, id);
		if (skipReason) return summary.skip(skipReason, source.name);

		const getGameId = await matchGames(scope, [source.game]);
		// A row with this id is a failed one.
		await models.Rulebook.destroy({ where: { id }, transaction });
		await storeRulebook(
			{ boss: context.boss, db },
			viewer,
			{ ...fields, gameId: getGameId(source.game) },
			path,
		);
		await insertChunks(db, id, JSON.stringify(placeholders));
		await models.RulesQuestion.update(
			{ rulebookId: id },
			{ where: { id: source.questionIds }, transaction },
		);
		await models.ImportedRulesRecord.upsert({ id, jobId }, { transaction });
		counts.rulebooks = (counts.rulebooks ?? 0) + 1;
	});
}

/** Applies the limits of an upload. A rulebook that is refused is named in the summary. */
export async function importRulebook(
	attempt: Attempt,
	archive: Archive,
	source: SourceRulebook,
): Promise<void> {
	try {
		await withTempFile(
			streamArchiveEntry(archive, source.file, limits.rulebookBytes),
			(path) => saveRulebook(attempt, source, path),
		);
	} catch (error) {
		if (!(error instanceof ApiError) || error.code === "stopped") throw error;
		attempt.summary.skip(
			SKIP_REASONS_BY_CODE[error.code] ?? UNREADABLE_RULEBOOK,
			source.name,
		);
	}
}
