import { memoizeByIdentity } from "../memoize-by-identity";
import { hasResult } from "../plays/results";
import type { Participant, Play } from "../plays/schemas";
import { playerKey, type Player } from "../plays/seats";
import { beats, getRecordKind, type RecordKind } from "./personal-bests";
import type { WinRecord } from "./win-record";

export interface PlayerStats extends WinRecord {
	key: string;
	player: Player;
	playCount: number;
	plays: Play[];
}

function computePlayerStats(plays: readonly Play[]): readonly PlayerStats[] {
	const statsByKey = new Map<string, PlayerStats>();
	for (const play of plays) {
		const isDecided = hasResult(play);
		for (const player of play.participants) {
			const key = playerKey(player);
			if (key === null) continue;
			let stats = statsByKey.get(key);
			if (!stats) {
				stats = { key, player, playCount: 0, plays: [], wins: 0, losses: 0 };
				statsByKey.set(key, stats);
			}
			stats.playCount++;
			// Two guests in one play can have the same name.
			if (stats.plays.at(-1) !== play) stats.plays.push(play);
			if (isDecided && player.isWinner) stats.wins++;
			if (isDecided && !player.isWinner) stats.losses++;
		}
	}
	return [...statsByKey.values()].sort((a, b) => b.playCount - a.playCount);
}

/** Returns one entry for each named player, sorted by `playCount` descending. */
export const getPlayerStats = memoizeByIdentity(computePlayerStats);

/** The plays with a participant whose player key is `key`, in the order of `plays`. */
export function listPlayerPlays(
	plays: readonly Play[],
	key: string,
): readonly Play[] {
	return getPlayerStats(plays).find((stats) => stats.key === key)?.plays ?? [];
}

export function getOtherPlayerStats(
	plays: readonly Play[],
	profileId: string,
): PlayerStats[] {
	return getPlayerStats(plays).filter(({ key }) => key !== profileId);
}

/** Returns each player's best total in the finished plays of `kind`, by player key. */
export function getBestTotals(
	plays: readonly Play[],
	kind: RecordKind,
): Map<string, number> {
	const participants: Participant[] = plays
		.filter((play) => !play.unfinished && getRecordKind(play) === kind)
		.flatMap((play) => play.participants);
	const bestTotals = new Map<string, number>();
	for (const participant of participants) {
		const key = playerKey(participant);
		if (key === null || participant.total === null) continue;
		const bestTotal = bestTotals.get(key);
		if (bestTotal === undefined || beats(participant.total, bestTotal, kind))
			bestTotals.set(key, participant.total);
	}
	return bestTotals;
}
