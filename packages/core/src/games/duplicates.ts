import { INDEPENDENT_FIELDS } from "./apply-shelf-details";
import type { GameRedirects } from "./redirects";
import { indexGames } from "./same-game";
import type { Game, GameFacts } from "./schemas";
import { PLAYER_RANGE_FIELDS } from "./shelf-details";

export interface DuplicateGame {
	duplicate: Game;
	/** The game that is on the shelf already, and that replaces `duplicate`. */
	original: Game;
}

// The player range is copied whole, because one bound from each game could contradict the other.
const FACT_GROUPS = [
	PLAYER_RANGE_FIELDS,
	...INDEPENDENT_FIELDS.flatMap((field) =>
		field === "coverUrl" ? [] : [[field]],
	),
];

/** Pairs each of `addedGames` with the manual game of the same normalized name in `shelfGames`. Different years tell namesakes apart. */
export function findDuplicateGames(
	addedGames: readonly Game[],
	shelfGames: readonly Game[],
): DuplicateGame[] {
	const addedIds = new Set(addedGames.map(({ id }) => id));
	const shelfIds = new Set(shelfGames.map(({ id }) => id));
	const index = indexGames(
		shelfGames
			.filter(({ id, isManual }) => isManual && !addedIds.has(id))
			.map((game) => ({ game })),
	);
	return addedGames
		.filter(({ id, isManual }) => isManual && !shelfIds.has(id))
		.flatMap((duplicate) => {
			const match = index
				.matches(duplicate)
				.find(({ game }) => areYearsCompatible(game.year, duplicate.year));
			return match ? { duplicate, original: match.game } : [];
		});
}

export function areYearsCompatible(
	a: number | null,
	b: number | null,
): boolean {
	return a === null || b === null || a === b;
}

/** The facts and BoardGameGeek id that only `duplicate` has, or undefined if there are none. */
export function findMissingFacts({
	duplicate,
	original,
}: DuplicateGame): Partial<Game> | undefined {
	const entries = [...FACT_GROUPS, ["externalId"] as const]
		.filter((fields) => fields.every((field) => original[field] === null))
		.flat()
		.filter((field) => duplicate[field] !== null)
		.map((field) => [field, duplicate[field]] as const);
	return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** The facts of `duplicate` for which `original` has other values. */
export function findConflictingFacts({
	duplicate,
	original,
}: DuplicateGame): Partial<GameFacts> {
	const fields = FACT_GROUPS.filter(
		(group) =>
			group.some((field) => duplicate[field] !== null) &&
			group.some((field) => original[field] !== null) &&
			group.some(
				(field) => String(duplicate[field]) !== String(original[field]),
			),
	).flat();
	return Object.fromEntries(fields.map((field) => [field, duplicate[field]]));
}

export function toRedirects(
	duplicates: readonly DuplicateGame[],
): GameRedirects {
	return Object.fromEntries(
		duplicates.map(({ duplicate, original }) => [duplicate.id, original.id]),
	);
}
