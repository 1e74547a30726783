import { copies } from "@lidlift/core/copies/collection";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { readRecordPageJson } from "../collections/repository";

const OWNED_STATUSES = "('owned', 'forTrade')";

function matchGame(alias: string): string {
	return `shelf_id = ${alias}.shelf_id AND game_id = ${alias}.game_id`;
}

/** Core's `applyShelfStatus`, for the copy `record`. OFFSET 0 keeps PostgreSQL from hashing every shelf's rows. */
const COPY_STATUS = `CASE
	WHEN NOT EXISTS (SELECT FROM shelf_items WHERE ${matchGame("record")} AND status = 'owned' AND NOT removed OFFSET 0)
		THEN CASE WHEN record.status IN ${OWNED_STATUSES} THEN 'previouslyOwned' ELSE record.status END
	WHEN record.status = 'preordered'
		AND NOT EXISTS (SELECT FROM copies WHERE ${matchGame("record")} AND NOT deleted AND status IN ${OWNED_STATUSES} OFFSET 0)
		THEN 'owned'
	ELSE record.status END`;

const IS_OF_ITEM = `${matchGame("item")} AND NOT deleted`;

/** All that someone outside the household may learn from the copies and loans of the shelf item `item`. `isAway` is core's `findAwayGameIds`. */
export const AVAILABILITY_COLUMNS = `
	EXISTS (SELECT FROM copies WHERE ${IS_OF_ITEM} AND status = 'forTrade') AS "isForTrade",
	(SELECT count(*) > 0 AND count(*) >= (SELECT count(*) FROM copies record WHERE ${IS_OF_ITEM} AND ${COPY_STATUS} IN ${OWNED_STATUSES})
		FROM loans WHERE ${IS_OF_ITEM} AND returned_on IS NULL) AS "isAway"`;

/** With the statuses that the app shows. Devices pull the stored ones instead, and derive these after applying their queue. */
export function readCopyPageJson(
	db: Database,
	viewer: Profile,
	cursor?: string,
): Promise<string> {
	return readRecordPageJson(db, viewer, copies, cursor, {
		status: COPY_STATUS,
	});
}
