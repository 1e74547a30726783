import type { Game } from "@lidlift/core/games/schemas";
import { nameKey } from "@lidlift/core/names";
import type { Database } from "@lidlift/db/database";
import { searchGames } from "../../catalog/search/search-games";
import { findNearestPopularGames } from "../repository";
import type { TitleGuess } from "./guess-titles";

const MAX_QUERY_COUNT = 10;
const MIN_WORD_LENGTH = 4;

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
	const games = await findNearestPopularGames(
		db,
		viewerId,
		texts.slice(0, MAX_QUERY_COUNT).map(nameKey),
	);
	for (const query of buildQueries(texts)) {
		games.push(...(await searchGames(db, viewerId, query)).games);
	}
	return [...new Map(games.map((game) => [game.id, game])).values()];
}
