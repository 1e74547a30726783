import type { PlayRule } from "../plays/schemas";
import { EXPANSION_TABLE } from "./data/expansions";
import { GAME_TABLE } from "./data/games";
import { parseTable, splitList } from "./parse-table";

export interface StarterEntry {
	name: string;
	externalId: number | null;
	year: number;
	minPlayers: number;
	maxPlayers: number;
	bestPlayerCounts: number[] | null;
	playMinutes: number | null;
	difficulty: number | null;
	isExpansion: boolean;
	/** On the scale of a count of ratings. */
	popularity: number;
	alternateNames: string[];
	baseExternalIds: number[];
	/** Null for an expansion. */
	rule: PlayRule | null;
}

type StarterRow = Record<
	"name" | "year" | "players" | "minutes" | "otherNames",
	string
> &
	Partial<
		Record<
			"bestAt" | "difficulty" | "fame" | "bggId" | "rule" | "baseBggIds",
			string
		>
	>;

/** Indexed by `fame`. Expansions have grade 0. */
const POPULARITY_BY_FAME = [2_000, 8_000, 20_000, 45_000, 90_000];

function toStarterEntry(row: StarterRow, index: number): StarterEntry {
	const [minPlayers, maxPlayers] = row.players.split("-");
	return {
		name: row.name,
		externalId: Number(row.bggId) || null,
		year: Number(row.year),
		minPlayers: Number(minPlayers),
		maxPlayers: Number(maxPlayers),
		bestPlayerCounts: row.bestAt ? splitList(row.bestAt).map(Number) : null,
		playMinutes: Number(row.minutes) || null,
		difficulty: Number(row.difficulty) || null,
		isExpansion: Boolean(row.baseBggIds),
		popularity: (POPULARITY_BY_FAME[Number(row.fame ?? 0)] ?? 0) - index,
		alternateNames: splitList(row.otherNames),
		baseExternalIds: splitList(row.baseBggIds ?? "").map(Number),
		rule: (row.rule as PlayRule | undefined) ?? null,
	};
}

/** Games, most popular first, then expansions. The app reaches this module only through `import()`. */
export const STARTER_ENTRIES: readonly StarterEntry[] = [
	GAME_TABLE,
	EXPANSION_TABLE,
].flatMap((table) => parseTable<keyof StarterRow>(table).map(toStarterEntry));
