import type { Game } from "@lidlift/core/games/schemas";
import { SEARCH_LIMIT } from "@lidlift/core/search/rank-names";
import {
	createPattern,
	listPatterns,
} from "@lidlift/core/search/search-patterns";
import {
	removeStopWords,
	searchTerms,
	type SearchTerms,
} from "@lidlift/core/search/search-terms";
import type { Database } from "@lidlift/db/database";
import {
	findSimilarManualGames,
	searchCatalog,
	searchManualGames,
} from "./search-repository";
import { correctTypos, findNearNames } from "./spelling-repository";

const OWN_GAMES_ON_TOP = 5;
const FEW_HITS = 10;

export interface SearchResult {
	games: Game[];
	/** No catalog game matched the query as typed, so the catalog results are approximate. */
	corrected: boolean;
}

function keyOf(game: Game): string {
	return searchTerms(game.name).key;
}

/** The viewer's manual games come first, except that an inexact one follows the exact matches that lead the catalog's. */
function mergeResults(own: Game[], catalog: Game[], key: string): Game[] {
	const isExact = (game: Game): boolean => keyOf(game) === key;
	const inexactIndex = catalog.findIndex((game) => !isExact(game));
	const games = new Set([
		...own.filter(isExact),
		...(inexactIndex === -1 ? catalog : catalog.slice(0, inexactIndex)),
		...own.toSpliced(OWN_GAMES_ON_TOP, 0, ...catalog),
	]);
	return [...games].slice(0, SEARCH_LIMIT);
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
	const near = await searchCatalog(db, viewerId, [createPattern([keys], keys)]);
	return near.filter(
		(game) =>
			keys.includes(keyOf(game)) && !hits.some(({ id }) => id === game.id),
	);
}

/** Tries `terms` as typed, then with typos corrected, then without stop words. */
async function searchCatalogWithFallbacks(
	db: Database,
	viewerId: string,
	terms: SearchTerms,
): Promise<SearchResult> {
	const { words, key } = terms;
	const matches = await searchCatalog(db, viewerId, listPatterns(terms));
	if (matches.length > 0) {
		const nearMisses =
			words.length === 1
				? await findNearMisses(db, viewerId, key, matches)
				: [];
		return { games: [...matches, ...nearMisses], corrected: false };
	}

	const fuzzyMatches = await searchCatalog(db, viewerId, [
		await correctTypos(db, terms),
	]);
	const reducedTerms = removeStopWords(terms);
	const isReduced = reducedTerms.key !== "" && reducedTerms.key !== key;
	if (fuzzyMatches.length > 0 || !isReduced)
		return { games: fuzzyMatches, corrected: true };

	const { games } = await searchCatalogWithFallbacks(
		db,
		viewerId,
		reducedTerms,
	);
	return { games, corrected: true };
}

/** Searches the catalog and the viewer's own manual games. */
export async function searchGames(
	db: Database,
	viewerId: string,
	text: string,
): Promise<SearchResult> {
	const terms = searchTerms(text);
	if (!terms.key) return { games: [], corrected: false };

	const [manualMatches, { games, corrected }] = await Promise.all([
		searchManualGames(db, viewerId, terms),
		searchCatalogWithFallbacks(db, viewerId, terms),
	]);
	const manualGames =
		corrected && manualMatches.length === 0
			? await findSimilarManualGames(db, viewerId, terms.key)
			: manualMatches;
	return { games: mergeResults(manualGames, games, terms.key), corrected };
}
