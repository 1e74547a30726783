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

/**
 * Wraps `summarize` so that saving a play does not cause another pass over the history. When plays were only
 * added in front of the previous argument, it receives those and the previous summary, which it must not mutate.
 */
export function summarizeIncrementally<Summary>(
	summarize: (plays: readonly Play[], earlierSummary?: Summary) => Summary,
): (plays: readonly Play[]) => Summary {
	let previous: { plays: readonly Play[]; summary: Summary } | undefined;
	return (plays) => {
		const addedPlays = previous && findAddedPlays(previous.plays, plays);
		const summary = addedPlays
			? summarize(addedPlays, previous?.summary)
			: summarize(plays);
		previous = { plays, summary };
		return summary;
	};
}
