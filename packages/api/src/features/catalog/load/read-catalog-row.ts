import {
	parseDecimal,
	parseLinkedId,
	parseMinutes,
	parseRange,
	parseWhole,
} from "@lidlift/core/csv/number-cells";
import { parseFlag, saysNothing } from "@lidlift/core/csv/word-cells";
import type { CatalogEntry } from "../catalog-entry";
import { cleanEntry } from "../clean-entry";
import type { CatalogField } from "./catalog-columns";

type Cell = (field: CatalogField) => string;

const FACT_COLUMNS = [
	["year", "year", "year"],
	["minPlayers", "minPlayers", "fewest players"],
	["maxPlayers", "maxPlayers", "most players"],
	["playMinutes", "minutes", "minutes"],
	["difficulty", "difficulty", "difficulty"],
] as const;

function isUnknown(text: string): boolean {
	return saysNothing(text) || parseDecimal(text) === 0;
}

/** Null for a row with no id, and NaN for one that can't be read. */
export function readId(cell: Cell): number | null {
	const text = cell("bggId") || cell("id");
	return isUnknown(text)
		? null
		: (parseLinkedId(text) ?? parseWhole(text) ?? NaN);
}

export function readCatalogRow(cell: Cell): {
	entry?: CatalogEntry;
	problems: string[];
} {
	if (!cell("name")) return { problems: ["left out, as it has no name"] };
	const players = parseRange(cell("players"));
	const baseExternalIds = (cell("baseIds").match(/\d+/g) ?? []).map(Number);
	const entry = cleanEntry({
		name: cell("name").normalize(),
		externalId: readId(cell),
		year: parseWhole(cell("year")),
		minPlayers: parseWhole(cell("minPlayers")) ?? players.min,
		maxPlayers: parseWhole(cell("maxPlayers")) ?? players.max,
		playMinutes: parseMinutes(cell("minutes")),
		difficulty: parseDecimal(cell("difficulty")),
		popularity: parseWhole(cell("popularity")),
		coverUrl: cell("cover") || null,
		alternateNames: cell("alternateNames").split("|").filter(Boolean),
		baseExternalIds,
		isExpansion:
			baseExternalIds.some(Boolean) ||
			/expansion/i.test(cell("expansion")) ||
			parseFlag(cell("expansion")),
	});
	if (!entry) return { problems: ["left out, as its name or id is not valid"] };
	const problems = FACT_COLUMNS.filter(
		([fact, field]) => entry[fact] === null && !isUnknown(cell(field)),
	).map(
		([, field, label]) =>
			`${label} "${cell(field).slice(0, 40)}" read as unknown`,
	);
	return { entry, problems };
}
