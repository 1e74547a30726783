import { nameKey } from "@lidlift/core/names";
import { STARTER_ENTRIES_BY_ID } from "@lidlift/core/starter/starter-games";
import type { Database } from "@lidlift/db/database";

/**
 * Maps the starter ids among `ids` to catalog ids. A game is found by its BoardGameGeek id, and an expansion by its
 * name and base game: a renamed game keeps its earlier names in `game_names`.
 */
export async function resolveStarterIds(
	db: Database,
	ids: readonly string[],
): Promise<Map<string, string | null>> {
	const entries = ids.flatMap((id) => {
		const entry = STARTER_ENTRIES_BY_ID.get(id);
		if (!entry) return [];
		const { externalId, baseExternalIds } = entry;
		return { id, externalId, baseExternalIds, key: nameKey(entry.name) };
	});
	if (entries.length === 0) return new Map();
	const rows = await db.query<{ id: string; gameId: string | null }>(
		`SELECT entry.id, coalesce(
			(SELECT g.id FROM games g WHERE g.external_id = entry."externalId" AND NOT g.is_manual),
			(
				SELECT n.game_id FROM game_names n
				JOIN game_expansions link ON link.expansion_id = n.game_id
				JOIN games base ON base.id = link.base_id
				WHERE n.name_key = entry.key AND base.external_id = ANY (entry."baseExternalIds")
				ORDER BY link.position LIMIT 1
			)
		) AS "gameId"
		FROM json_to_recordset($entries) AS entry (id uuid, "externalId" integer, "baseExternalIds" integer[], key text)`,
		{ entries: JSON.stringify(entries) },
	);
	return new Map(rows.map(({ id, gameId }) => [id, gameId]));
}
