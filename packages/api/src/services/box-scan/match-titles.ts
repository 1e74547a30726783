import { nameKey } from "@lidlift/core/names";
import type { Game } from "@lidlift/core/shapes/game";
import type { Database } from "@lidlift/db/database";
import { searchGames } from "../catalog/search/search-games";
import type { TitleGuess } from "./guess-titles";

export interface TitleMatch {
	game: Game;
	/** From 0 to 1, where 1 is an exact match with the most prominent text. */
	score: number;
}

const MAX_MATCH_COUNT = 5;
const MAX_QUERY_COUNT = 30;
const MIN_SIMILARITY = 0.4;
const ALTERNATE_NAME_WEIGHT = 0.95;
/** For a name without its subtitle, which is often printed too small to read. */
const MAIN_TITLE_WEIGHT = 0.85;

function getBigrams(name: string): Set<string> {
	const letters = [" ", ...nameKey(name), " "];
	return new Set(
		letters.slice(1).map((letter, index) => letters[index] + letter),
	);
}

/** The Dice coefficient, from 0 to 1. One misread letter changes at most two bigrams. */
function getSimilarity(a: Set<string>, b: Set<string>): number {
	const sharedCount = [...a].filter((bigram) => b.has(bigram)).length;
	return (2 * sharedCount) / (a.size + b.size);
}

/** Includes single words and their prefixes, so that a title with a misread word is still found. */
function buildQueries(guesses: TitleGuess[]): string[] {
	const queries = guesses.flatMap(({ text }) => {
		const words = text.split(" ").filter((word) => word.length >= 4);
		return [text, ...words, ...words.map((word) => word.slice(0, 4))];
	});
	return [...new Set(queries)].slice(0, MAX_QUERY_COUNT);
}

function createNameScorer(guesses: TitleGuess[]): (name: string) => number {
	const weightedGuesses = guesses.map(({ text, prominence }) => ({
		bigrams: getBigrams(text),
		weight: 0.5 + prominence / 2,
	}));
	return (name) => {
		const nameBigrams = getBigrams(name);
		const scores = weightedGuesses.map(({ bigrams, weight }) => {
			const similarity = getSimilarity(nameBigrams, bigrams);
			return similarity < MIN_SIMILARITY ? 0 : similarity * weight;
		});
		return Math.max(0, ...scores);
	};
}

/** Returns the games whose primary or alternate names best match `guesses`, highest score first. */
export async function matchTitles(
	db: Database,
	viewerId: string,
	guesses: TitleGuess[],
): Promise<TitleMatch[]> {
	const gamesById = new Map<string, Game>();
	for (const query of buildQueries(guesses)) {
		const { games } = await searchGames(db, viewerId, query);
		for (const game of games) gamesById.set(game.id, game);
	}
	const alternateNames = await db.query<{ id: string; name: string }>(
		"SELECT game_id AS id, name_key AS name FROM game_names WHERE game_id = ANY($ids::uuid[])",
		{ ids: [...gamesById.keys()] },
	);

	const scoreName = createNameScorer(guesses);
	const matches = [...gamesById.values()].map((game) => ({
		game,
		score: Math.max(
			scoreName(game.name),
			scoreName(game.name.replace(/:.*/, "")) * MAIN_TITLE_WEIGHT,
			...alternateNames
				.filter(({ id }) => id === game.id)
				.map(({ name }) => scoreName(name) * ALTERNATE_NAME_WEIGHT),
		),
	}));
	const bestScore = Math.max(0, ...matches.map((match) => match.score));
	return matches
		.filter((match) => match.score > bestScore / 2)
		.sort(
			(a, b) => b.score - a.score || b.game.name.length - a.game.name.length,
		)
		.slice(0, MAX_MATCH_COUNT);
}
