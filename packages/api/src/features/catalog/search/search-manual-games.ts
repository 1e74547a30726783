import type { Game } from "@lidlift/core/games/schemas";
import type { Database } from "@lidlift/db/database";
import { GAME_COLUMNS } from "../../games/game-columns";
import { searchTerms, type SearchTerms } from "./search-terms";

const OWN_GAMES = `SELECT ${GAME_COLUMNS} FROM games g
	WHERE g.created_by = $viewerId AND g.is_manual`;

export async function searchManualGames(
	db: Database,
	viewerId: string,
	{ words, key }: SearchTerms,
): Promise<Game[]> {
	const containing = await db.prepared.query<Game>(
		`${OWN_GAMES} AND g.name_key LIKE ALL ($patterns::text[])
		ORDER BY g.name_key ^@ $key DESC, length(g.name_key), g.name LIMIT 100`,
		{
			viewerId,
			key,
			patterns: words.map((word) => `%${word.replace(/[%_\\]/g, "\\$&")}%`),
		},
	);
	// The stored key has no spaces, so where a word begins can only be seen here.
	return containing.filter((game) => {
		const name = searchTerms(game.name);
		return (
			name.key.startsWith(key) ||
			words.every((typed) => name.words.some((word) => word.startsWith(typed)))
		);
	});
}

export function findSimilarManualGames(
	db: Database,
	viewerId: string,
	key: string,
): Promise<Game[]> {
	const closeness = "similarity(left(g.name_key, length($key) + 1), $key)";
	return db.query<Game>(
		`${OWN_GAMES} AND ${closeness} >= 0.45 ORDER BY ${closeness} DESC LIMIT 5`,
		{ viewerId, key },
	);
}
