import type { Day } from "../days";
import { memoizeByIdentity } from "../memoize-by-identity";
import type { Play } from "../plays/schemas";

export interface PlayTally {
	playCount: number;
	lastPlayedOn: Day | null;
}

function computeTallies(
	plays: readonly Pick<Play, "gameId" | "expansionIds" | "playedOn">[],
): ReadonlyMap<string, Readonly<PlayTally>> {
	const tallies = new Map<string, PlayTally>();

	function countPlay(gameId: string, playedOn: Day | null): void {
		const tally = tallies.get(gameId);
		if (tally) tally.playCount++;
		else tallies.set(gameId, { playCount: 1, lastPlayedOn: playedOn });
	}

	for (const { gameId, expansionIds, playedOn } of plays) {
		countPlay(gameId, playedOn);
		for (const expansionId of expansionIds) countPlay(expansionId, playedOn);
	}
	return tallies;
}

/** By game id, from plays that are newest first. An expansion counts each play that it was used in. */
export const tallyPlays = memoizeByIdentity(computeTallies);
