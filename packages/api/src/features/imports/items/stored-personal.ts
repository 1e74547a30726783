import type { FieldTimestamps } from "@lidlift/core/edits/field-timestamps";
import {
	personal,
	type PersonalGameData,
} from "@lidlift/core/games/personal-data";
import { getExactRating, toRatingFields } from "@lidlift/core/games/ratings";
import { byGameId } from "@lidlift/core/index-rows";
import type { Database } from "@lidlift/db/database";
import { readRecords, saveRecords } from "../../collections/repository";

/** `rating` is the exact one, as it is everywhere in an import. */
export type StoredPersonal = Omit<PersonalGameData, "exactRating"> & {
	stamps: FieldTimestamps;
};

/** By game id, locked until the transaction ends. */
export async function lockPersonal(
	db: Database,
	ownerId: string,
	gameIds: string[],
): Promise<Map<string, StoredPersonal>> {
	const rows = await readRecords(db, personal, { ownerId, ids: gameIds });
	return byGameId(
		rows.map(({ record, stamps }) => ({
			...(record as PersonalGameData),
			rating: getExactRating(record),
			stamps,
		})),
	);
}

/** Adds no timestamp, so an edit that is still queued on a device wins over what was imported. */
export function savePersonal(
	db: Database,
	profileId: string,
	rows: StoredPersonal[],
): Promise<void> {
	return saveRecords(
		db,
		personal,
		rows.map(({ stamps, ...record }) => ({
			record: { ...record, ...toRatingFields(record.rating) },
			stamps,
			profileId,
			ownerId: profileId,
		})),
	);
}
