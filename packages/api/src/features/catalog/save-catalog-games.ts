import { isDeepStrictEqual } from "node:util";
import { chunk } from "es-toolkit";
import type { Database } from "@lidlift/db/database";
import { insertRows } from "../../sql/bulk-repository";
import type { Authority, CatalogEntry } from "./catalog-entry";
import {
	linkBaseGames,
	readCandidates,
	type CatalogRow,
} from "./catalog-repository";
import { createEntryMatcher } from "./match-entry";
import { mergeEntry, rowFor } from "./merge-entry";
import { indexNames } from "./search/name-index-repository";

export interface SaveOutcome {
	added: number;
	updated: number;
	/** Entries that fit several games, and so changed none. */
	ambiguous: CatalogEntry[];
}

const BATCH_SIZE = 5_000;

async function saveBatch(
	db: Database,
	entries: CatalogEntry[],
	authority: Authority,
): Promise<SaveOutcome> {
	const matcher = createEntryMatcher(await readCandidates(db, entries));
	const changed = new Map<string, CatalogRow>();
	const saved: { gameId: string; entry: CatalogEntry }[] = [];
	const ambiguous: CatalogEntry[] = [];
	let added = 0;

	for (const entry of entries) {
		const matches = matcher.match(entry);
		if (matches.length > 1 && entry.externalId === null) {
			ambiguous.push(entry);
			continue;
		}
		const held = matches.length === 1 ? matches[0] : undefined;
		const next = held ? mergeEntry(held, entry, authority) : rowFor(entry);
		if (!isDeepStrictEqual(held, next)) {
			const row = Object.assign(held ?? next, next);
			matcher.remember(row);
			changed.set(row.id, row);
		}
		if (!held) added++;
		saved.push({ gameId: next.id, entry });
	}

	await insertRows(db, db.models.Game, [...changed.values()], {
		keyFields: ["id"],
	});
	const named = await indexNames(
		db,
		saved.map(({ gameId, entry }) => ({
			gameId,
			names: [entry.name, ...(entry.alternateNames ?? [])],
		})),
	);
	const linked = await linkBaseGames(
		db,
		saved.flatMap(({ gameId, entry: { baseExternalIds = [] } }) =>
			baseExternalIds.map((baseExternalId) => ({ gameId, baseExternalId })),
		),
	);
	const touched = new Set(changed.keys());
	for (const { gameId } of [...named, ...linked]) touched.add(gameId);
	return { added, updated: touched.size - added, ambiguous };
}

/** The one way into the shared catalog. Saving the same entries again changes nothing. */
export function saveCatalogGames(
	database: Database,
	entries: CatalogEntry[],
	authority: Authority,
): Promise<SaveOutcome> {
	// Base games go in before their expansions, and the better described of two namesakes chooses first.
	const turnOf = (entry: CatalogEntry): number =>
		(entry.baseExternalIds?.length ? 4 : 0) +
		(entry.externalId ? 0 : 2) +
		(entry.year ? 0 : 1);
	const ordered = entries.toSorted((a, b) => turnOf(a) - turnOf(b));

	return database.runExclusive("catalog", async (db) => {
		const total: SaveOutcome = { added: 0, updated: 0, ambiguous: [] };
		for (const batch of chunk(ordered, BATCH_SIZE)) {
			const { added, updated, ambiguous } = await saveBatch(
				db,
				batch,
				authority,
			);
			total.added += added;
			total.updated += updated;
			total.ambiguous.push(...ambiguous);
		}
		return total;
	});
}
