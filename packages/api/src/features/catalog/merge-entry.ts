import { randomUUID } from "node:crypto";
import { nameKey } from "@lidlift/core/names";
import { searchTerms } from "../../../../core/src/search/search-terms";
import type { Authority, CatalogEntry } from "./catalog-entry";
import type { CatalogRow } from "./catalog-repository";

export function rowFor(entry: CatalogEntry): CatalogRow {
	return {
		id: randomUUID(),
		externalId: entry.externalId,
		name: entry.name,
		nameKey: nameKey(entry.name),
		year: entry.year ?? null,
		minPlayers: entry.minPlayers ?? null,
		maxPlayers: entry.maxPlayers ?? null,
		playMinutes: entry.playMinutes ?? null,
		difficulty: entry.difficulty ?? null,
		designers: entry.designers ?? null,
		minAge: entry.minAge ?? null,
		bestPlayerCounts: entry.bestPlayerCounts ?? null,
		recommendedPlayerCounts: entry.recommendedPlayerCounts ?? null,
		coverUrl: entry.coverUrl ?? null,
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
		year: pick(row.year, entry.year),
		playMinutes: pick(row.playMinutes, entry.playMinutes),
		difficulty: pick(row.difficulty, entry.difficulty),
		designers: pick(row.designers, entry.designers),
		minAge: pick(row.minAge, entry.minAge),
		bestPlayerCounts: pick(row.bestPlayerCounts, entry.bestPlayerCounts),
		recommendedPlayerCounts: pick(
			row.recommendedPlayerCounts,
			entry.recommendedPlayerCounts,
		),
		coverUrl: pick(row.coverUrl, entry.coverUrl),
		isExpansion: pick(row.isExpansion, entry.isExpansion),
		popularity: pick(row.popularity || null, entry.popularity) ?? 0,
	};
}
