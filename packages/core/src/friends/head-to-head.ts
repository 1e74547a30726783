import { outcomeFor } from "../plays/results";
import type { Play } from "../plays/schemas";
import type { PlayTally } from "../shelf/play-tallies";

export interface HeadToHeadRecord {
	playCount: number;
	/** The viewer won and the friend did not. */
	myWinCount: number;
	theirWinCount: number;
	/** Both won: a tie, one team, or a co-operative win. */
	sharedWinCount: number;
}

export interface HeadToHead extends HeadToHeadRecord {
	/** Sorted by play count, descending. */
	games: (HeadToHeadRecord & { gameId: string })[];
}

function hasParticipant(play: Play, profileId: string): boolean {
	return play.participants.some((seat) => seat.profileId === profileId);
}

function countWins(
	plays: readonly Play[],
	viewerId: string,
	friendId: string,
): HeadToHeadRecord {
	const record = {
		playCount: plays.length,
		myWinCount: 0,
		theirWinCount: 0,
		sharedWinCount: 0,
	};
	for (const play of plays) {
		const hasViewerWon = outcomeFor(play, viewerId) === "win";
		const hasFriendWon = outcomeFor(play, friendId) === "win";
		if (hasViewerWon && hasFriendWon) record.sharedWinCount++;
		else if (hasViewerWon) record.myWinCount++;
		else if (hasFriendWon) record.theirWinCount++;
	}
	return record;
}

/** Covers the plays in which both are participants, whoever logged them. */
export function getHeadToHead(
	plays: readonly Play[],
	viewerId: string,
	friendId: string,
): HeadToHead {
	const sharedPlays = plays.filter(
		(play) => hasParticipant(play, viewerId) && hasParticipant(play, friendId),
	);
	const playsByGame = new Map<string, Play[]>();
	for (const play of sharedPlays) {
		const gamePlays = playsByGame.get(play.gameId) ?? [];
		gamePlays.push(play);
		playsByGame.set(play.gameId, gamePlays);
	}
	const games = [...playsByGame]
		.map(([gameId, gamePlays]) => ({
			gameId,
			...countWins(gamePlays, viewerId, friendId),
		}))
		.sort((a, b) => b.playCount - a.playCount);
	return { ...countWins(sharedPlays, viewerId, friendId), games };
}

/** The plays that the viewer shared with each profile, by profile id. `plays` must be newest first. */
export function tallySharedPlays(
	plays: readonly Play[],
	viewerId: string,
): Map<string, PlayTally> {
	const tallies = new Map<string, PlayTally>();
	for (const play of plays) {
		if (!hasParticipant(play, viewerId)) continue;
		for (const { profileId } of play.participants) {
			if (profileId === null || profileId === viewerId) continue;
			const tally = tallies.get(profileId);
			if (tally) tally.playCount++;
			else
				tallies.set(profileId, { playCount: 1, lastPlayedOn: play.playedOn });
		}
	}
	return tallies;
}
