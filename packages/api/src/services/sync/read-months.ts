import { UNDATED } from "@lidlift/core/shapes/sync";
import type { Database } from "@lidlift/db/database";
import { jsonRows, selectJson } from "../../sql/json";
import {
	NEWEST_FIRST,
	NO_DAY,
	PLAY_COLUMNS,
	visiblePlays,
} from "../plays/visible-plays";
import { digestOf } from "./digest";

const PLAY_HASH = "uuid_hash_extended(p.id, p.revision)";

/** Summed by day first, because naming a month costs more than hashing a play. */
export const MONTH_DIGESTS = `
	SELECT CASE WHEN first_day = '${NO_DAY}' THEN '${UNDATED}' ELSE to_char(first_day, 'YYYY-MM') END AS month,
		${digestOf("hash")} AS digest, sum(plays) AS count
	FROM (
		SELECT date_trunc('month', sort_day::timestamp) AS first_day, sum(${PLAY_HASH}) AS hash, count(*) AS plays
		FROM (${visiblePlays()}) p GROUP BY sort_day
	) days
	GROUP BY first_day ORDER BY first_day DESC`;

const IN_MONTH = `FROM (${visiblePlays(
	"AND p.sort_day >= first_day AND p.sort_day < (first_day + interval '1 month')::date",
)}) p`;

const MONTHS = `
	SELECT month, (SELECT ${digestOf(PLAY_HASH)} ${IN_MONTH}) AS digest,
		${jsonRows(`SELECT ${PLAY_COLUMNS} ${IN_MONTH} ${NEWEST_FIRST}`)} AS plays
	FROM unnest($months::text[], $firstDays::date[]) AS asked (month, first_day)`;

export function readMonthsJson(
	db: Database,
	viewerId: string,
	months: readonly string[],
): Promise<string> {
	const firstDays = months.map((month) =>
		month === UNDATED ? NO_DAY : `${month}-01`,
	);
	return selectJson(db, `json_build_object('months', ${jsonRows(MONTHS)})`, {
		viewerId,
		months,
		firstDays,
	});
}
