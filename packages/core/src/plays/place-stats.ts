import { foldName } from "../names";
import type { Play } from "./schemas";

export interface PlaceStats {
	/** The normalized name, shared by all spellings of the place. */
	key: string;
	/** The spelling in the first of the given plays. */
	name: string;
	spellings: Set<string>;
	playCount: number;
}

/** Returns one entry for each `Play.place`, in order of first occurrence in `plays`. */
export function groupPlaces(plays: readonly Play[]): PlaceStats[] {
	// Counting by spelling first calls foldName once for each spelling, not once for each play.
	const countsBySpelling = new Map<string, number>();
	for (const { place } of plays) {
		if (place)
			countsBySpelling.set(place, (countsBySpelling.get(place) ?? 0) + 1);
	}

	const statsByKey = new Map<string, PlaceStats>();
	for (const [name, playCount] of countsBySpelling) {
		const key = foldName(name);
		const stats = statsByKey.get(key) ?? {
			key,
			name,
			spellings: new Set(),
			playCount: 0,
		};
		stats.spellings.add(name);
		stats.playCount += playCount;
		statsByKey.set(key, stats);
	}
	return [...statsByKey.values()];
}

/** Sorted by `playCount` descending. */
export function getPlaceStats(plays: readonly Play[]): PlaceStats[] {
	return groupPlaces(plays).sort((a, b) => b.playCount - a.playCount);
}
