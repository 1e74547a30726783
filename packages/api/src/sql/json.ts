import type { Database } from "@lidlift/db/database";

/** A time as `Date#toISOString` writes it, so that times compare as text. */
export function isoTime(column: string): string {
	return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A query's rows, in its order, as one JSON array. */
export function jsonRows(query: string): string {
	return `array_to_json(ARRAY(SELECT listed FROM (${query}) listed))`;
}

/** JSON as PostgreSQL wrote it. Sending it on unparsed keeps large answers off the event loop. */
export async function selectJson(
	db: Pick<Database, "query">,
	expression: string,
	bind: Record<string, unknown>,
): Promise<string> {
	const [row] = await db.query<{ json: string }>(
		`SELECT (${expression})::text AS json`,
		bind,
	);
	return row?.json ?? "null";
}
