import type { Day } from "../days";
import type { Play } from "../shapes/play";

export interface PlayTally {
	playCount: number;
	lastPlayedOn: Day | null;
}

/** By game id, from plays that are newest first. An expansion counts each play that it was used in. */
export function tallyPlays(
	plays: readonly Pick<Play, "gameId" | "expansionIds" | "playedOn">[],
): Map<string, PlayTally> {
	const tallies = new Map<string, PlayTally>();
	for (const { gameId, expansionIds, playedOn } of plays) {
		for (const id of [gameId, ...expansionIds]) {
			const tally = tallies.get(id);
			if (tally) tally.playCount++;
			else tallies.set(id, { playCount: 1, lastPlayedOn: playedOn });
		}
	}
	return tallies;
}
