import type { Game } from "@lidlift/core/shapes/game";
import type { Database } from "@lidlift/db/database";
import { correctTypos, findNearNames } from "./correct-typos";
import { SEARCH_LIMIT, searchCatalog } from "./search-catalog";
import {
	findSimilarManualGames,
	searchManualGames,
} from "./search-manual-games";
import { searchTerms } from "./search-terms";

const OWN_GAMES_ON_TOP = 5;
const FEW_HITS = 10;

export interface SearchResult {
	games: Game[];
	/** Nothing matched as typed, so these are guesses. */
	corrected: boolean;
}

function keyOf(game: Game): string {
	return searchTerms(game.name).key;
}

function blend(own: Game[], catalog: Game[], key: string): Game[] {
	const exactness = (game: Game): number => Number(keyOf(game) === key);
	return own
		.toSpliced(OWN_GAMES_ON_TOP, 0, ...catalog)
		.sort((a, b) => exactness(b) - exactness(a))
		.slice(0, SEARCH_LIMIT);
}

/** In a large catalog, some obscure name begins with nearly any mistyped word. That must not hide the game that was meant. */
async function findNearMisses(
	db: Database,
	viewerId: string,
	key: string,
	hits: Game[],
): Promise<Game[]> {
	if (key.length < 5 || hits.length > FEW_HITS || hits.map(keyOf).includes(key))
		return [];
	const keys = await findNearNames(db, key);
	if (keys.length === 0) return [];
	const near = await searchCatalog(db, viewerId, { spellings: [keys], keys });
	return near.filter(
		(game) =>
			keys.includes(keyOf(game)) && !hits.some(({ id }) => id === game.id),
	);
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
	if (games.length > 0) {
		const near =
			words.length === 1 ? await findNearMisses(db, viewerId, key, games) : [];
		return { games: [...games, ...near], corrected: false };
	}

	const [own, meant] = await Promise.all([
		findSimilarManualGames(db, viewerId, key),
		correctTypos(db, terms),
	]);
	const guesses = await searchCatalog(db, viewerId, meant);
	return { games: blend(own, guesses, key), corrected: true };
}
