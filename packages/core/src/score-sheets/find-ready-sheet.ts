import type { PlayRule } from "../plays/schemas";
import {
	findStarterEntry,
	type GameIdentity,
} from "../starter/find-starter-entry";
import { parseTable, splitList } from "../starter/parse-table";
import { CATEGORY_TABLE, EXPANSION_CATEGORY_TABLE } from "./data/categories";
import { ROLE_TABLE } from "./data/roles";
import { ROUND_TABLE } from "./data/rounds";

/** How a game is scored. Model-compiled, which a screen that shows it must say. */
export interface ReadySheet {
	rule: PlayRule;
	/** Rows that add up to the total. Empty if the game has rounds, one total or no points. */
	categories: string[];
	/** Rows that the expansions add to a sheet that has categories. */
	expansionCategories: string[];
	/** Null unless the game is scored round by round. `count` is null if the number of rounds varies. */
	rounds: { count: number | null } | null;
	/** Of the game, then of the expansions. */
	roles: string[];
}

/** Maps each starter name in the `games` column to the row's `value`. */
function indexByGameName(table: string): Map<string, string> {
	return new Map(
		parseTable<"games" | "value">(table).flatMap(({ games, value }) =>
			splitList(games).map((name) => [name, value] as const),
		),
	);
}

const categoriesByName = indexByGameName(CATEGORY_TABLE);
const expansionCategoriesByName = indexByGameName(EXPANSION_CATEGORY_TABLE);
const roundCountsByName = indexByGameName(ROUND_TABLE);
const rolesByName = indexByGameName(ROLE_TABLE);

function collectValues(
	valuesByName: Map<string, string>,
	names: string[],
): string[] {
	const values = names.flatMap((name) =>
		splitList(valuesByName.get(name) ?? ""),
	);
	return [...new Set(values)];
}

/** Looks `game` up by BoardGameGeek id or name. Undefined for an expansion, and for a game outside the starter list. */
export function findReadySheet(
	game: GameIdentity,
	expansions: readonly GameIdentity[] = [],
): ReadySheet | undefined {
	const entry = findStarterEntry(game);
	if (!entry?.rule) return undefined;
	const expansionNames = expansions.flatMap(
		(expansion) => findStarterEntry(expansion)?.name ?? [],
	);
	const roundCount = roundCountsByName.get(entry.name);
	return {
		rule: entry.rule,
		categories: collectValues(categoriesByName, [entry.name]),
		expansionCategories: collectValues(
			expansionCategoriesByName,
			expansionNames,
		),
		rounds: roundCount
			? { count: roundCount === "varies" ? null : Number(roundCount) }
			: null,
		roles: collectValues(rolesByName, [entry.name, ...expansionNames]),
	};
}
