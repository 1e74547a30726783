import { tagKey } from "../records/tags";
import type { GameFacts } from "../shapes/game";

export interface DifficultyRange {
	min: number;
	max: number;
}

/** A filter that is left out is off. Those that are on must all hold. */
export interface Filters {
	players?: number;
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

export function applyFilters<Item extends Filterable>(
	items: readonly Item[],
	{ players, maxMinutes, difficulty, tags = [] }: Filters,
	{ keepUnknownPlayers = false } = {},
): Filtered<Item> {
	const wantedTags = tags.map(tagKey);
	const unknownPlayers = keepUnknownPlayers || null;
	const result: Filtered<Item> = { matches: [], unknown: 0 };

	for (const item of items) {
		const { game } = item;
		const answers: Answer[] = [
			atMost(game.minPlayers, players) ?? unknownPlayers,
			atLeast(game.maxPlayers, players) ?? unknownPlayers,
			atMost(game.playMinutes, maxMinutes),
			atLeast(game.difficulty, difficulty?.min),
			atMost(game.difficulty, difficulty?.max),
			wantedTags.every((wanted) =>
				item.tags?.some((tag) => tagKey(tag) === wanted),
			),
		];
		if (answers.includes(false)) continue;
		if (answers.includes(null)) result.unknown++;
		else result.matches.push(item);
	}
	return result;
}
