import { chunk } from "es-toolkit";
import { searchTerms } from "@lidlift/core/search/search-terms";
import type { Database } from "@lidlift/db/database";
import type { CatalogEntry } from "../catalog/catalog-entry";
import { readCandidates } from "../catalog/catalog-repository";
import { cleanEntry } from "../catalog/clean-entry";
import { saveCatalogGames } from "../catalog/save-catalog-games";
import type { Asker } from "./client/ask-bgg";
import { IDS_PER_CALL, lookUpGames } from "./look-up-games";

/** The new ids whose name is that of a catalog game with no id, where the year doesn't settle it. */
async function findDoubtfulIds(
	db: Database,
	entries: CatalogEntry[],
): Promise<number[]> {
	const rows = await readCandidates(db, entries);
	const knownIds = new Set(rows.map((row) => row.externalId));
	const unnumbered = rows.filter((row) => row.externalId === null);
	const doubtful = entries.filter(({ externalId, name, year }) => {
		const { key } = searchTerms(name);
		return (
			!knownIds.has(externalId) &&
			unnumbered.some((row) => row.nameKeys.includes(key) && row.year !== year)
		);
	});
	return [...new Set(doubtful.flatMap((entry) => entry.externalId ?? []))];
}

/**
 * Puts the games that a collection, play log or search names into the catalog. Those give no base
 * game, and an edition's year at best, so whatever might double a starter game is looked up first.
 */
export async function saveMentionedGames(
	asker: Asker,
	mentions: CatalogEntry[],
): Promise<void> {
	const { db } = asker.context;
	const entries = mentions.flatMap(
		(game) => (game.externalId && cleanEntry(game)) || [],
	);
	const doubtful = await findDoubtfulIds(db, entries);
	for (const ids of chunk(doubtful, IDS_PER_CALL))
		await lookUpGames(asker, ids);
	// Where the look-up gave nothing, the name alone decides.
	const withoutDoubtfulYears = entries.map((entry) =>
		doubtful.includes(entry.externalId ?? 0) ? { ...entry, year: null } : entry,
	);
	await saveCatalogGames(db, withoutDoubtfulYears, "fill");
}
