import type { GameFacts } from "../games/schemas";
import { roundDifficulty } from "./describe-facts";
import { tagKey } from "./tags";

export interface DifficultyRange {
	min: number;
	max: number;
}

/** A filter that is left out is off. Those that are on must all hold. */
export interface Filters {
	players?: number;
	/** One of the player counts that the game is best with. */
	bestAt?: number;
	maxMinutes?: number;
	difficulty?: DifficultyRange;
	tags?: readonly string[];
}

interface Filterable {
	game: GameFacts;
	tags?: readonly string[];
}

interface Filtered<Item> {
	matches: Item[];
	/** How many were left out only because a value that a filter needs is not known. */
	unknown: number;
}

/** Null where the game doesn't say. */
type Answer = boolean | null;

/** Three-valued AND. */
function combineAnswers(a: Answer, b: Answer): Answer {
	return a === false || b === false ? false : a && b;
}

function isInRange(value: number | null, min: number, max: number): Answer {
	return value === null ? null : value >= min && value <= max;
}

/** A range with one bound is open at the other end, as its label ("2+") says. */
function fitsPlayerCount(
	{ minPlayers, maxPlayers }: GameFacts,
	playerCount: number,
): Answer {
	if (minPlayers === null && maxPlayers === null) return null;
	return (
		playerCount >= (minPlayers ?? 1) && playerCount <= (maxPlayers ?? Infinity)
	);
}

export interface FilterOptions {
	keepUnknownPlayers?: boolean;
}

/** Checks every filter but the tags. Compares each value as it is displayed. */
export function matchFacts(
	game: GameFacts,
	{ players, bestAt, maxMinutes, difficulty }: Filters,
	options?: FilterOptions,
): Answer {
	let answer: Answer = true;
	if (players !== undefined)
		answer =
			fitsPlayerCount(game, players) ?? (options?.keepUnknownPlayers || null);
	if (bestAt !== undefined)
		answer = combineAnswers(
			answer,
			game.bestPlayerCounts?.includes(bestAt) ?? null,
		);
	if (maxMinutes !== undefined)
		answer = combineAnswers(answer, isInRange(game.playMinutes, 0, maxMinutes));
	if (difficulty) {
		const shownDifficulty = game.difficulty && roundDifficulty(game.difficulty);
		answer = combineAnswers(
			answer,
			isInRange(shownDifficulty, difficulty.min, difficulty.max),
		);
	}
	return answer;
}

/** Returns `items` itself when there are no `tags`. */
export function filterByTags<Item extends Filterable>(
	items: readonly Item[],
	tags: readonly string[] = [],
): readonly Item[] {
	if (tags.length === 0) return items;
	const keys = tags.map(tagKey);
	return items.filter((item) =>
		keys.every((key) => item.tags?.some((tag) => tagKey(tag) === key)),
	);
}

export function applyFilters<Item extends Filterable>(
	items: readonly Item[],
	filters: Filters,
	options?: FilterOptions,
): Filtered<Item> {
	const result: Filtered<Item> = { matches: [], unknown: 0 };
	for (const item of filterByTags(items, filters.tags)) {
		const answer = matchFacts(item.game, filters, options);
		if (answer) result.matches.push(item);
		else if (answer === null) result.unknown++;
	}
	return result;
}
