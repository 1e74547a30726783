import type { Database } from "@lidlift/db/database";

/** Searches every row of every table, the job queue's included. */
export async function findTablesContaining(db: Database, text: string) {
	const tables = await db.query<{ name: string }>(
		"SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
	);
	const matches = [];
	for (const { name } of tables) {
		const rows = await db.query(
			`SELECT 1 FROM ${name} AS record WHERE strpos(record::text, $text) > 0 LIMIT 1`,
			{ text },
		);
		if (rows.length > 0) matches.push(name);
	}
	return matches;
}
