import { randomUUID } from "node:crypto";
import {
	INDEPENDENT_FIELDS,
	pickMissingFacts,
} from "@lidlift/core/games/apply-shelf-details";
import { UNKNOWN_FACTS } from "@lidlift/core/games/game-records";
import { nameKey } from "@lidlift/core/names";
import { searchTerms } from "@lidlift/core/search/search-terms";
import type { Authority, CatalogEntry } from "./catalog-entry";
import type { CatalogRow } from "./catalog-repository";

export function rowFor(entry: CatalogEntry): CatalogRow {
	return {
		id: randomUUID(),
		externalId: entry.externalId,
		name: entry.name,
		nameKey: nameKey(entry.name),
		...UNKNOWN_FACTS,
		...pickMissingFacts(entry),
		isExpansion: entry.isExpansion ?? false,
		popularity: entry.popularity ?? 0,
		nameKeys: [searchTerms(entry.name).key],
		baseExternalIds: entry.baseExternalIds ?? [],
	};
}

/** No source ever blanks a value, and only one that gives the game's id can rename it. */
export function mergeEntry(
	row: CatalogRow,
	entry: CatalogEntry,
	authority: Authority,
): CatalogRow {
	function pick<T>(held: T, given: T | null | undefined): T {
		return (authority === "replace" || held === null ? given : null) ?? held;
	}
	const name = entry.externalId ? pick(row.name, entry.name) : row.name;
	const minPlayers = pick(row.minPlayers, entry.minPlayers);
	const maxPlayers = pick(row.maxPlayers, entry.maxPlayers);
	const isRange = (minPlayers ?? 0) <= (maxPlayers ?? Infinity);
	return {
		...row,
		...(isRange && { minPlayers, maxPlayers }),
		externalId: row.externalId ?? entry.externalId,
		name,
		nameKey: nameKey(name),
		...Object.fromEntries(
			INDEPENDENT_FIELDS.map((field) => [
				field,
				pick(row[field], entry[field]),
			]),
		),
		isExpansion: pick(row.isExpansion, entry.isExpansion),
		popularity: pick(row.popularity || null, entry.popularity) ?? 0,
	};
}
