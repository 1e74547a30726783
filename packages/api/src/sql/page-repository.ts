import type { Database } from "@lidlift/db/database";

interface PageQuery {
	/** The list's key in the response. */
	listName: string;
	columns: string;
	/** FROM and WHERE clauses. */
	source: string;
	/** A text expression that is unique for each row. It orders the rows, and is the cursor. */
	sortKey: string;
	withClause?: string;
	/** Added to the response, beside the list. */
	otherFields?: Record<string, unknown>;
}

export const MAX_RESPONSE_BYTES = 4_000_000;
const MAX_ROW_COUNT = 10_000;
/** Reserved in a page for the cursor and the JSON around the list. */
export const ENVELOPE_BYTES = 1000;

/** JSON with the rows after `cursor` that fit in one response, and `nextCursor` if more follow. */
export async function readPageJson(
	db: Database,
	{
		listName,
		columns,
		source,
		sortKey,
		withClause = "",
		otherFields = {},
	}: PageQuery,
	{ cursor = "", ...bind }: Record<string, unknown>,
): Promise<string> {
	const otherJson = Object.entries(otherFields)
		.map(([name, value]) => `"${name}":${JSON.stringify(value)},`)
		.join("");
	const [page] = await db.prepared.query<{
		elements: string | null;
		nextCursor: string | null;
	}>(
		`${withClause}
		SELECT string_agg(json, ',') FILTER (WHERE fits) AS elements,
			CASE WHEN NOT bool_and(fits) THEN max(sort_key) FILTER (WHERE fits) END AS "nextCursor"
		FROM (
			SELECT json, sort_key, count(*) OVER running = 1
				OR count(*) OVER running <= ${MAX_ROW_COUNT} AND sum(octet_length(json) + 1) OVER running <= $maxListBytes::int AS fits
			FROM (
				SELECT to_json(element)::text AS json, sort_key
				FROM (
					SELECT (SELECT selected FROM (SELECT ${columns}) selected) AS element, (${sortKey}) COLLATE "C" AS sort_key
					${source} AND ($cursor = '' OR (${sortKey}) COLLATE "C" > $cursor)
					ORDER BY sort_key LIMIT ${MAX_ROW_COUNT + 1}
				) sorted OFFSET 0
			) serialized
			WINDOW running AS (ROWS UNBOUNDED PRECEDING)
		) measured`,
		{
			...bind,
			cursor,
			maxListBytes:
				MAX_RESPONSE_BYTES - ENVELOPE_BYTES - Buffer.byteLength(otherJson),
		},
	);
	const cursorJson = page?.nextCursor
		? `,"nextCursor":${JSON.stringify(page.nextCursor)}`
		: "";
	return `{${otherJson}"${listName}":[${page?.elements ?? ""}]${cursorJson}}`;
}
