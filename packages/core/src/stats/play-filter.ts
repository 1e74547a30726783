/** Values are strings, as in the URL query. An empty one matches every play. */
export const EMPTY_FILTER = {
	/** A `Period`. */
	period: "",
	/** A list of game ids, of which a play must use one. */
	game: "",
	/** A list of player keys, all of which must be in a play. */
	player: "",
	playerCount: "",
	/** This, `tag`, `variant` and `role` are keys from `getLabelKey`. */
	place: "",
	tag: "",
	variant: "",
	/** A `PlayMode`. */
	mode: "",

	// Only a link from a figure sets the remaining fields.
	group: "",
	role: "",
	/** Restricts `role` to this player key. */
	rolePlayer: "",
	turnOrder: "",
	/** A score category, in lower case. */
	category: "",
	winner: "",
	loser: "",
	/** A `PlaySubset`. */
	subset: "",
};

export type PlayFilter = typeof EMPTY_FILTER;
export type FilterField = keyof PlayFilter;
export const FILTER_FIELDS = Object.keys(EMPTY_FILTER) as FilterField[];

export type PlaySubset =
	| "decided"
	| "contested"
	| "timed"
	| "ownScore"
	| "winningScore"
	| "newGames"
	| "hIndex"
	| "owned";

export function splitList(list = ""): string[] {
	return list === "" ? [] : list.split(",");
}

export function joinList(values: readonly string[]): string {
	return [...new Set(values)].join(",");
}

export function isFilterActive(filter: Partial<PlayFilter>): boolean {
	return FILTER_FIELDS.some((field) => filter[field]);
}

/** Adds the players of `changes` to those of `filter`, and replaces its other fields. */
export function narrowFilter(
	filter: Partial<PlayFilter>,
	changes: Partial<PlayFilter>,
): Partial<PlayFilter> {
	const player = joinList([
		...splitList(filter.player),
		...splitList(changes.player),
	]);
	return { ...filter, ...changes, player };
}
