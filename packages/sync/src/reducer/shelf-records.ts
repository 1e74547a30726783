import type { ShelfRecord } from "@lidlift/core/shelf/shelf-records";
import type { LocalLibrary } from "./local-library";

export function shelfRecordOf(
	{ shelf, removed }: LocalLibrary,
	gameId: string,
): ShelfRecord | undefined {
	const entry = shelf.get(gameId) ?? removed.get(gameId);
	return entry && { ...entry, removed: !shelf.has(gameId) };
}

export function withShelfRecords(
	library: LocalLibrary,
	records: readonly ShelfRecord[],
): LocalLibrary {
	const shelf = new Map(library.shelf);
	const removed = new Map(library.removed);
	for (const { removed: isRemoved, ...entry } of records) {
		(isRemoved ? shelf : removed).delete(entry.gameId);
		(isRemoved ? removed : shelf).set(entry.gameId, entry);
	}
	return { ...library, shelf, removed };
}
