import { groupByGameId } from "../copies/copy-index";
import type { Play } from "../plays/schemas";
import type { PlayTally } from "../shelf/play-tallies";
import { getPlayerOutcome, hasPlayer } from "../stats/play-facts";
import { getOtherPlayerStats, listPlayerPlays } from "../stats/player-stats";

export interface HeadToHeadRecord {
	playCount: number;
	/** The viewer won and the opponent did not. */
	myWinCount: number;
	theirWinCount: number;
	/** Both won: a tie, one team, or a co-operative win. */
	sharedWinCount: number;
}

export interface HeadToHead extends HeadToHeadRecord {
	/** Sorted by play count, descending. */
	games: (HeadToHeadRecord & { gameId: string })[];
}

function countWins(
	plays: readonly Play[],
	viewerId: string,
	opponentKey: string,
): HeadToHeadRecord {
	const record = {
		playCount: plays.length,
		myWinCount: 0,
		theirWinCount: 0,
		sharedWinCount: 0,
	};
	for (const play of plays) {
		const hasViewerWon = getPlayerOutcome(play, viewerId) === "win";
		const hasOpponentWon = getPlayerOutcome(play, opponentKey) === "win";
		if (hasViewerWon && hasOpponentWon) record.sharedWinCount++;
		else if (hasViewerWon) record.myWinCount++;
		else if (hasOpponentWon) record.theirWinCount++;
	}
	return record;
}

function listSharedPlays(
	plays: readonly Play[],
	viewerId: string,
	opponentKey: string,
): Play[] {
	return listPlayerPlays(plays, opponentKey).filter((play) =>
		hasPlayer(play, viewerId),
	);
}

/** Covers the plays in which both are participants, whoever logged them. */
export function getHeadToHead(
	plays: readonly Play[],
	viewerId: string,
	opponentKey: string,
): HeadToHead {
	const sharedPlays = listSharedPlays(plays, viewerId, opponentKey);
	const games = [...groupByGameId(sharedPlays)]
		.map(([gameId, gamePlays]) => ({
			gameId,
			...countWins(gamePlays, viewerId, opponentKey),
		}))
		.sort((a, b) => b.playCount - a.playCount);
	return { ...countWins(sharedPlays, viewerId, opponentKey), games };
}

/** The plays that the viewer shared with each profile, by profile id. `plays` must be newest first. */
export function tallySharedPlays(
	plays: readonly Play[],
	viewerId: string,
): Map<string, PlayTally> {
	const tallies = new Map<string, PlayTally>();
	for (const {
		player: { profileId },
	} of getOtherPlayerStats(plays, viewerId)) {
		if (profileId === null) continue;
		const sharedPlays = listSharedPlays(plays, viewerId, profileId);
		if (sharedPlays[0])
			tallies.set(profileId, {
				playCount: sharedPlays.length,
				lastPlayedOn: sharedPlays[0].playedOn,
			});
	}
	return tallies;
}
