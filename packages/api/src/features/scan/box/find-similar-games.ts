import type { Game } from "@lidlift/core/games/schemas";
import { nameKey } from "@lidlift/core/names";
import type { Database } from "@lidlift/db/database";
import { searchGames } from "../../catalog/search/search-games";
import { GAME_COLUMNS } from "../../games/repository";
import type { TitleGuess } from "./guess-titles";

const MAX_QUERY_COUNT = 10;
const MIN_WORD_LENGTH = 4;
const POPULAR_NAME_COUNT = 2000;
const NEAREST_NAME_COUNT = 10;

/** Tolerates any number of misread letters, at the cost of comparing only the most popular names. */
function findNearestPopularGames(
	db: Database,
	viewerId: string,
	texts: string[],
): Promise<Game[]> {
	return db.query<Game>(
		`WITH popular AS MATERIALIZED (
			SELECT game_id, name_key FROM game_names ORDER BY weight DESC LIMIT ${POPULAR_NAME_COUNT}
		)
		SELECT ${GAME_COLUMNS} FROM games g WHERE g.id IN (
			SELECT nearest.game_id FROM unnest($keys::text[]) AS key, LATERAL (
				SELECT game_id FROM popular ORDER BY name_key <-> key LIMIT ${NEAREST_NAME_COUNT}
			) AS nearest
		)`,
		{ viewerId, keys: texts.slice(0, MAX_QUERY_COUNT).map(nameKey) },
	);
}

/** Includes single words, so that a title with one misread word is still found. */
function buildQueries(texts: string[]): string[] {
	const queries = texts.flatMap((text) => [
		text,
		...text.split(" ").filter((word) => word.length >= MIN_WORD_LENGTH),
	]);
	return [...new Set(queries)].slice(0, MAX_QUERY_COUNT);
}

/** Returns the unranked catalog games and own manual games that resemble any of `guesses`. */
export async function findSimilarGames(
	db: Database,
	viewerId: string,
	guesses: TitleGuess[],
): Promise<Game[]> {
	const texts = guesses.map((guess) => guess.text);
	const games = await findNearestPopularGames(db, viewerId, texts);
	for (const query of buildQueries(texts)) {
		games.push(...(await searchGames(db, viewerId, query)).games);
	}
	return [...new Map(games.map((game) => [game.id, game])).values()];
}
