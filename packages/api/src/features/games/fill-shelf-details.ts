import { pickBy } from "es-toolkit";
import {
	buildRecord,
	indexRecords,
	type StoredRecord,
} from "@lidlift/core/collections/records";
import {
	PLAYER_RANGE_FIELDS,
	shelfDetails,
	type ShelfDetails,
} from "@lidlift/core/games/shelf-details";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { StoreEdit } from "../edits/apply-once";

export type DetailsByGameId = Map<string, Partial<ShelfDetails>>;

function isFillable({ record, stamps }: StoredRecord, field: string): boolean {
	const group = PLAYER_RANGE_FIELDS.some((name) => name === field)
		? PLAYER_RANGE_FIELDS
		: [field];
	return group.every((name) => record[name] === null && !stamps[name]);
}

/**
 * Writes `details` to the fields that are blank and were never edited, and returns what it wrote.
 * It adds no timestamp, so a queued edit wins. The caller holds the shelf's lock.
 */
export async function fillShelfDetails(
	{ store, viewer }: Pick<StoreEdit, "store" | "viewer">,
	details: DetailsByGameId,
): Promise<DetailsByGameId> {
	const written: DetailsByGameId = new Map();
	const entries = [...details].filter(
		([, fields]) => Object.keys(fields).length > 0,
	);
	if (entries.length === 0) return written;

	const ownerId = getShelfId(viewer);
	const stored = indexRecords(
		shelfDetails,
		await store.readRecords(shelfDetails, {
			ownerId,
			ids: entries.map(([gameId]) => gameId),
		}),
	);
	const rows: StoredRecord[] = [];
	for (const [gameId, fields] of entries) {
		const row = stored.get(gameId) ?? {
			record: buildRecord(shelfDetails, gameId),
			ownerId,
			profileId: viewer.id,
			stamps: {},
		};
		const filled = pickBy(fields, (_, field) => isFillable(row, field));
		if (Object.keys(filled).length === 0) continue;
		written.set(gameId, filled);
		rows.push({ ...row, record: { ...row.record, ...filled } });
	}
	await store.saveRecords(shelfDetails, rows);
	return written;
}
