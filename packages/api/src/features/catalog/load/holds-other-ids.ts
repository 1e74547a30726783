import type { Database } from "@lidlift/db/database";
import type { CatalogEntry } from "../catalog-entry";
import { searchTerms } from "../search/search-terms";

/** A column headed just "ID" is often a file's own numbering. Believing it would rename our games. */
export async function holdsOtherIds(
	db: Database,
	entries: CatalogEntry[],
): Promise<boolean> {
	const known = await db.query<{ agrees: boolean }>(
		`SELECT EXISTS (SELECT FROM game_names WHERE game_id = g.id AND name_key = given.key) AS agrees
		FROM unnest($ids::integer[], $keys::text[]) AS given (id, key)
		JOIN games g ON g.external_id = given.id AND NOT g.is_manual`,
		{
			ids: entries.map((entry) => entry.externalId),
			keys: entries.map((entry) => searchTerms(entry.name).key),
		},
	);
	const agreeing = known.filter((game) => game.agrees).length;
	const countsRows = entries.every(
		(entry, index) => entry.externalId === index + 1,
	);
	return (
		(countsRows && agreeing === 0) || known.length - agreeing > agreeing + 1
	);
}
