import { nameKey } from "@lidlift/core/names";
import type { Game } from "@lidlift/core/shapes/game";
import type { Database } from "@lidlift/db/database";
import { searchGames } from "../catalog/search/search-games";
import type { TitleGuess } from "./guess-titles";

const MOST_CANDIDATES = 5;
const MOST_SEARCHES = 30;
const LEAST_LIKENESS = 0.4;

function letterPairs(name: string): Set<string> {
	const letters = [" ", ...nameKey(name), " "];
	return new Set(letters.slice(1).map((letter, at) => letters[at] + letter));
}

/** Dice's coefficient, from 0 to 1. A misread letter costs two pairs and no more. */
function likeness(a: Set<string>, b: Set<string>): number {
	const shared = [...a].filter((pair) => b.has(pair)).length;
	return (2 * shared) / (a.size + b.size);
}

/** A title with a misread word is still found by its other words, or by the start of one. */
function searchesFor(guesses: TitleGuess[]): string[] {
	const searches = guesses.flatMap(({ text }) => {
		const words = text.split(" ").filter((word) => word.length >= 4);
		return [text, ...words, ...words.map((word) => word.slice(0, 4))];
	});
	return [...new Set(searches)].slice(0, MOST_SEARCHES);
}

/** The games whose names, local titles included, are most like what was read. */
export async function matchTitles(
	db: Database,
	viewerId: string,
	guesses: TitleGuess[],
): Promise<Game[]> {
	const found = new Map<string, Game>();
	for (const text of searchesFor(guesses)) {
		const { games } = await searchGames(db, viewerId, text);
		for (const game of games) found.set(game.id, game);
	}
	const otherNames = await db.query<{ id: string; name: string }>(
		"SELECT game_id AS id, name_key AS name FROM game_names WHERE game_id = ANY($ids::uuid[])",
		{ ids: [...found.keys()] },
	);

	const read = guesses.map(({ text, prominence }) => ({
		pairs: letterPairs(text),
		weight: 0.5 + prominence / 2,
	}));
	const fits = new Map<string, number>();
	function weigh(id: string, name: string, share = 1): void {
		const named = letterPairs(name);
		for (const { pairs, weight } of read) {
			const alike = likeness(named, pairs);
			if (alike < LEAST_LIKENESS) continue;
			fits.set(id, Math.max(fits.get(id) ?? 0, alike * weight * share));
		}
	}
	for (const { id, name } of otherNames) weigh(id, name, 0.95);
	for (const { id, name } of found.values()) {
		weigh(id, name);
		// A subtitle is often printed too small to read.
		weigh(id, name.replace(/:.*/, ""), 0.85);
	}

	const fitOf = (game: Game): number => fits.get(game.id) ?? 0;
	const best = Math.max(0, ...fits.values());
	return [...found.values()]
		.filter((game) => fitOf(game) > best / 2)
		.sort((a, b) => fitOf(b) - fitOf(a) || b.name.length - a.name.length)
		.slice(0, MOST_CANDIDATES);
}
