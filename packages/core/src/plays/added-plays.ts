import type { Play } from "./schemas";

/** The plays that were added in front of `previousPlays` to make `plays`. Undefined if anything else changed. */
export function findAddedPlays(
	previousPlays: readonly Play[],
	plays: readonly Play[],
): Play[] | undefined {
	const addedCount = plays.length - previousPlays.length;
	const hasOnlyAdditions = previousPlays.every(
		(play, index) => play === plays[addedCount + index],
	);
	return hasOnlyAdditions ? plays.slice(0, addedCount) : undefined;
}
