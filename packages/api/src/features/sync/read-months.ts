import { UNDATED } from "@lidlift/core/sync/schemas";
import type { Database } from "@lidlift/db/database";
import { jsonRows, selectJson } from "../../sql/json";
import { NEWEST_FIRST, NO_DAY, PLAY_COLUMNS } from "../plays/repository";
import { visiblePlays } from "../visibility/repository";
import { digestOf } from "./digest";

// Unfriending hides notes without a write to the play, and devices must drop their copy.
const PLAY_HASH =
	"uuid_hash_extended(p.id, CASE WHEN p.hides_notes THEN -p.revision ELSE p.revision END)";

/** Summed by day first, because naming a month costs more than hashing a play. */
export const MONTH_DIGESTS = `
	SELECT CASE WHEN first_day = '${NO_DAY}' THEN '${UNDATED}' ELSE to_char(first_day, 'YYYY-MM') END AS month,
		${digestOf("hash")} AS digest, sum(plays) AS count
	FROM (
		SELECT date_trunc('month', sort_day::timestamp) AS first_day, sum(${PLAY_HASH}) AS hash, count(*) AS plays
		FROM (${visiblePlays()}) p GROUP BY sort_day
	) days
	GROUP BY first_day ORDER BY first_day DESC`;

const PLAYS_IN_RANGE = visiblePlays(
	"AND p.sort_day >= $minFirstDay::date AND p.sort_day < ($maxFirstDay::date + interval '1 month')::date",
);

const PLAY_JSON = `(SELECT to_json(play) FROM (SELECT ${PLAY_COLUMNS}) play)`;

/** One pass for all months: tagged plays have no index by date, so a subquery per month would reread every tag. */
const MONTHS = `
	SELECT month, ${digestOf(PLAY_HASH)} AS digest,
		coalesce(json_agg(${PLAY_JSON} ${NEWEST_FIRST}) FILTER (WHERE p.id IS NOT NULL), '[]') AS plays
	FROM unnest($months::text[], $firstDays::date[]) WITH ORDINALITY AS requested (month, first_day, month_index)
	LEFT JOIN (${PLAYS_IN_RANGE}) p ON date_trunc('month', p.sort_day::timestamp)::date = first_day
	GROUP BY month_index, month ORDER BY month_index`;

export function readMonthsJson(
	db: Database,
	viewerId: string,
	months: readonly string[],
): Promise<string> {
	const firstDays = months.map((month) =>
		month === UNDATED ? NO_DAY : `${month}-01`,
	);
	const sortedFirstDays = firstDays.toSorted();
	return selectJson(db, `json_build_object('months', ${jsonRows(MONTHS)})`, {
		viewerId,
		months,
		firstDays,
		minFirstDay: sortedFirstDays[0] ?? null,
		maxFirstDay: sortedFirstDays.at(-1) ?? null,
	});
}
