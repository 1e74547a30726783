import { uniqBy } from "es-toolkit";
import { collections } from "@lidlift/core/collection-registry";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import {
	changeRecord,
	getOwnerId,
	indexRecords,
} from "@lidlift/core/collections/records";
import type { Play } from "@lidlift/core/plays/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { ImportCorrectionRow } from "@lidlift/db/models/import-models";
import { readRecords, saveRecords } from "../../collections/repository";
import { insertPlays, lockPlays, updatePlays } from "../../plays/repository";
import type { JobScope } from "../chunk-scope";
import { redirectPlayGames } from "../games/redirect-play-games";
import {
	readKeyedPlays,
	saveKeyedPlays,
	saveUndoSnapshots,
} from "../plays/repository";
import { resolveImportedGuests } from "../plays/resolve-imported-guests";
import { saveRecordFills } from "../records/repository";
import { correctPlay, isCorrectable } from "./correct-play";

/** The source's version of each play in `rows`, except those whose game is gone. */
async function readSourcePlays(
	scope: JobScope,
	rows: ImportCorrectionRow[],
): Promise<{ row: ImportCorrectionRow; source: Play }[]> {
	const playRows = rows.filter(({ playId }) => playId);
	const sources = await redirectPlayGames(
		scope,
		playRows.map(({ fields }) => fields as Play),
	);
	return playRows.flatMap((row, index) => {
		const source = sources[index];
		return source ? { row, source } : [];
	});
}

async function applyToPlays(
	scope: JobScope,
	rows: ImportCorrectionRow[],
): Promise<ImportCorrectionRow[]> {
	const sources = await readSourcePlays(scope, rows);
	const plays = await lockPlays(
		scope.db,
		sources.map(({ row }) => row.recordKey),
	);
	const applicable = uniqBy(sources, ({ row }) => row.recordKey).flatMap(
		({ row, source }) => {
			const stored = plays.get(row.recordKey);
			return stored && isCorrectable(stored) ? { row, stored, source } : [];
		},
	);
	const corrected = applicable.map(({ stored, source }) =>
		correctPlay(stored, source),
	);
	await updatePlays(scope.db, await resolveImportedGuests(scope, corrected));
	await saveUndoSnapshots(
		scope,
		applicable.map(({ stored }) => stored),
	);
	return applicable.map(({ row }) => row);
}

async function applyToRecords(
	scope: JobScope,
	collection: Collection,
	rows: ImportCorrectionRow[],
): Promise<ImportCorrectionRow[]> {
	const { db, viewer } = scope;
	const ownerId = getOwnerId(collection, viewer);
	const records = indexRecords(
		collection,
		await readRecords(db, collection, {
			ownerId,
			ids: rows.map(({ recordKey }) => recordKey),
		}),
	);
	const applicable = rows.flatMap((row) => {
		const stored = records.get(row.recordKey);
		if (!stored || stored.deleted) return [];
		const record = changeRecord(
			collection,
			stored.record,
			row.fields as RecordFields,
		);
		const overwritesEdit = Object.keys(stored.stamps).some(
			(field) => record[field] !== stored.record[field],
		);
		return overwritesEdit ? [] : { row, stored, record };
	});
	await saveRecords(
		db,
		collection,
		applicable.map(({ stored, record }) => ({ ...stored, record })),
	);
	await saveRecordFills(
		scope,
		collection,
		applicable.map(({ stored, record }) => ({
			before: stored.record,
			after: record,
		})),
	);
	return applicable.map(({ row }) => row);
}

/** Returns the rows that it applied. It adds no timestamps, so an edit that is still queued on a device wins. */
export async function applyCorrections(
	scope: JobScope,
	rows: ImportCorrectionRow[],
): Promise<ImportCorrectionRow[]> {
	await scope.db.lock(`shelf:${getShelfId(scope.viewer)}`);
	const appliedRows = await applyToPlays(scope, rows);
	for (const collection of collections) {
		const collectionRows = rows.filter(
			(row) => row.collection === collection.name,
		);
		if (collectionRows.length > 0)
			appliedRows.push(
				...(await applyToRecords(scope, collection, collectionRows)),
			);
	}
	return appliedRows;
}

/** Imports the source's versions as new plays, and returns their rows. Skips those that another import has added since. */
export async function addSeparatePlays(
	scope: JobScope,
	rows: ImportCorrectionRow[],
): Promise<ImportCorrectionRow[]> {
	const sources = (await readSourcePlays(scope, rows)).map(
		({ row, source }) => ({ row, source, key: row.sourceKey as string }),
	);
	const keyed = await readKeyedPlays(
		scope,
		sources.map(({ key }) => key),
	);
	const additions = sources.filter(({ key }) => !keyed.has(key));
	await insertPlays(
		scope.db,
		await resolveImportedGuests(
			scope,
			additions.map(({ source }) => source),
		),
	);
	await saveKeyedPlays(
		scope,
		additions.map(({ key, source }) => ({
			key,
			playId: source.id,
			made: true,
		})),
	);
	return additions.map(({ row }) => row);
}
