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

function atMost(value: number | null, limit?: number): Answer {
	return limit === undefined || (value === null ? null : value <= limit);
}

function atLeast(value: number | null, limit?: number): Answer {
	return limit === undefined || (value === null ? null : value >= limit);
}

/** A range with one bound is open at the other end, as its label ("2+") says. */
function fitsPlayerCount(
	{ minPlayers, maxPlayers }: GameFacts,
	playerCount?: number,
): Answer {
	if (playerCount === undefined) return true;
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
	const shownDifficulty = game.difficulty && roundDifficulty(game.difficulty);
	const answers: Answer[] = [
		fitsPlayerCount(game, players) ?? (options?.keepUnknownPlayers || null),
		bestAt === undefined || (game.bestPlayerCounts?.includes(bestAt) ?? null),
		atMost(game.playMinutes, maxMinutes),
		atLeast(shownDifficulty, difficulty?.min),
		atMost(shownDifficulty, difficulty?.max),
	];
	if (answers.includes(false)) return false;
	return answers.includes(null) ? null : true;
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
