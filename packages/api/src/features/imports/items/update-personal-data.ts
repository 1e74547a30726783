import {
	indexRecords,
	type StoredRecord,
} from "@lidlift/core/collections/records";
import { personal } from "@lidlift/core/games/personal-data";
import { getExactRating, toRatingFields } from "@lidlift/core/games/ratings";
import { readRecords, saveRecords } from "../../collections/repository";
import type { ChunkScope } from "../chunk-scope";
import {
	offerRecordCorrections,
	type MatchedRecord,
} from "../corrections/offer-corrections";
import type { CleanItem } from "../prepare/clean-item";
import { saveRecordFills, type RecordChange } from "../records/repository";
import type { Written } from "./fill-item";

export interface ReimportedRow {
	gameId: string;
	row: CleanItem;
	/** What earlier imports from the same kind of source wrote for the game. */
	earlierWrite: Written;
}

/** 1.0 rounded imported ratings to whole numbers. */
function isRoundedFrom(storedRating: number, sourceRating: number): boolean {
	return (
		storedRating !== sourceRating && storedRating === Math.round(sourceRating)
	);
}

/** For imported ratings and notes that were never edited: restores a rating's decimal, and offers any other change as a correction. */
export async function updateImportedPersonalData(
	scope: ChunkScope,
	rows: ReimportedRow[],
): Promise<void> {
	if (rows.length === 0) return;
	const { db, viewer, summary } = scope;
	const storedRows = indexRecords(
		personal,
		await readRecords(db, personal, {
			ownerId: viewer.id,
			ids: rows.map(({ gameId }) => gameId),
		}),
	);
	const restoredRows: StoredRecord[] = [];
	const changes: RecordChange[] = [];
	const matches: MatchedRecord[] = [];
	for (const { gameId, row, earlierWrite } of rows) {
		const stored = storedRows.get(gameId);
		if (!stored) continue;
		const { stamps } = stored;
		const storedRating = getExactRating(stored.record);
		const sourceRating =
			earlierWrite.rating && !stamps.rating ? row.rating : null;
		const sourceNote =
			earlierWrite.privateNote && !stamps.privateNote ? row.privateNote : "";
		const isRounded =
			storedRating && sourceRating && isRoundedFrom(storedRating, sourceRating);
		const record = {
			...stored.record,
			...toRatingFields(isRounded ? sourceRating : storedRating),
		};
		if (isRounded) {
			restoredRows.push({ ...stored, record });
			changes.push({ before: stored.record, after: record });
			summary.remark(
				"Ratings that an earlier import rounded got their decimals back.",
			);
		}
		matches.push({
			stored: record,
			source: { exactRating: sourceRating, privateNote: sourceNote },
		});
	}
	await saveRecords(db, personal, restoredRows);
	await saveRecordFills(scope, personal, changes);
	await offerRecordCorrections(scope, personal, matches);
}
