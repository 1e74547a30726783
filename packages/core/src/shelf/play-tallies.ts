import type { Day } from "../days";
import { memoizeByIdentity } from "../memoize-by-identity";
import { summarizeIncrementally } from "../plays/added-plays";
import type { Play } from "../plays/schemas";

export interface PlayTally {
	playCount: number;
	lastPlayedOn: Day | null;
}

export type PlayTallies = ReadonlyMap<string, Readonly<PlayTally>>;

function computeTallies(
	plays: readonly Play[],
	earlierTallies?: PlayTallies,
): PlayTallies {
	const tallies = new Map<string, PlayTally>();

	function countPlay(gameId: string, playedOn: Day | null): void {
		const tally = tallies.get(gameId);
		if (tally) tally.playCount++;
		else tallies.set(gameId, { playCount: 1, lastPlayedOn: playedOn });
	}

	plays.forEach(({ gameId, expansionIds, playedOn }) => {
		countPlay(gameId, playedOn);
		expansionIds.forEach((expansionId) => countPlay(expansionId, playedOn));
	});
	earlierTallies?.forEach((earlierTally, gameId) => {
		const tally = tallies.get(gameId);
		if (tally) tally.playCount += earlierTally.playCount;
		else tallies.set(gameId, earlierTally);
	});
	return tallies;
}

/** By game id, from plays that are newest first. An expansion counts each play that it was used in. */
export const tallyPlays = memoizeByIdentity(
	summarizeIncrementally(computeTallies),
);
