import type { Game } from "@lidlift/core/shapes/game";
import type { Database } from "@lidlift/db/database";
import { correctTypos } from "./correct-typos";
import { SEARCH_LIMIT, searchCatalog } from "./search-catalog";
import {
	findSimilarManualGames,
	searchManualGames,
} from "./search-manual-games";
import { searchTerms } from "./search-terms";

const OWN_GAMES_ON_TOP = 5;

export interface SearchResult {
	games: Game[];
	/** Nothing matched as typed, so these are guesses. */
	corrected: boolean;
}

function blend(own: Game[], catalog: Game[], key: string): Game[] {
	const exactness = (game: Game): number =>
		Number(searchTerms(game.name).key === key);
	return own
		.toSpliced(OWN_GAMES_ON_TOP, 0, ...catalog)
		.sort((a, b) => exactness(b) - exactness(a))
		.slice(0, SEARCH_LIMIT);
}

/** Searches the catalog and the viewer's own manual games. */
export async function searchGames(
	db: Database,
	viewerId: string,
	text: string,
): Promise<SearchResult> {
	const terms = searchTerms(text);
	const { words, key } = terms;
	if (!key) return { games: [], corrected: false };

	const spellings = [...new Set(words)].map((word) => [word]);
	const hits = await Promise.all([
		searchManualGames(db, viewerId, terms),
		searchCatalog(db, viewerId, { spellings, keys: [key] }),
	]);
	const games = blend(...hits, key);
	if (games.length > 0) return { games, corrected: false };

	const [own, meant] = await Promise.all([
		findSimilarManualGames(db, viewerId, key),
		correctTypos(db, words),
	]);
	const guesses = await searchCatalog(db, viewerId, meant);
	return { games: blend(own, guesses, key), corrected: true };
}
