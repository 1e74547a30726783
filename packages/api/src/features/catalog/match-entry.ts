import { nameKey } from "@lidlift/core/names";
import { searchTerms } from "@lidlift/core/search/search-terms";
import type { CatalogEntry } from "./catalog-entry";
import type { CatalogRow } from "./catalog-repository";

export interface EntryMatcher {
	/** Call it again once a row has taken an id. */
	remember(row: CatalogRow): void;
	/** The games that the entry fits best: none for a new game, several if it is ambiguous. */
	match(entry: CatalogEntry): CatalogRow[];
}

/** Whether two games of one name can be the same game. */
function couldBe(row: CatalogRow, entry: CatalogEntry): boolean {
	if (row.externalId !== null && entry.externalId !== null) return false;
	if (row.baseExternalIds.length > 0 && entry.baseExternalIds?.length) {
		return entry.baseExternalIds.some((id) => row.baseExternalIds.includes(id));
	}
	if (row.year === null || entry.year == null) return true;
	// Sources date an expansion by its preview at a fair or by its release.
	return Math.abs(row.year - entry.year) <= (row.isExpansion ? 1 : 0);
}

function preferring<T>(all: T[], isBetter: (one: T) => boolean): T[] {
	return all.some(isBetter) ? all.filter(isBetter) : all;
}

export function createEntryMatcher(rows: CatalogRow[]): EntryMatcher {
	const byExternalId = new Map<number | null, CatalogRow>();
	const byName = new Map<string, Set<CatalogRow>>();

	function remember(row: CatalogRow): void {
		if (row.externalId !== null) byExternalId.set(row.externalId, row);
		for (const key of row.nameKeys) {
			byName.set(key, (byName.get(key) ?? new Set<CatalogRow>()).add(row));
		}
	}

	function match(entry: CatalogEntry): CatalogRow[] {
		const sameId = byExternalId.get(entry.externalId);
		if (sameId) return [sameId];
		const namesakes = [
			...(byName.get(searchTerms(entry.name).key) ?? []),
		].filter((row) => couldBe(row, entry));
		return preferring(
			preferring(namesakes, (row) => row.nameKey === nameKey(entry.name)),
			(row) => row.year === (entry.year ?? null),
		);
	}

	rows.forEach(remember);
	return { remember, match };
}
