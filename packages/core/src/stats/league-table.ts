import type { Party } from "../people/party-schema";
import type { Play } from "../plays/schemas";
import { playerKey, type Player } from "../plays/seats";
import { findParticipant, getWinChance } from "./play-facts";

export interface LeagueRow {
	key: string;
	player: Player;
	/** Rows with equal `margin` share a rank. */
	rank: number;
	playCount: number;
	winCount: number;
	expectedWinCount: number;
	/** `winCount` − `expectedWinCount`, rounded to one decimal place. */
	margin: number;
}

export interface LeagueTable {
	playCount: number;
	/** Sorted by `margin` descending. Members with no play are omitted. */
	rows: LeagueRow[];
}

export function listMemberKeys(
	{ profileIds, guestIds }: Party,
	botIds: ReadonlySet<string>,
): string[] {
	return [...new Set([...profileIds, ...guestIds])].filter(
		(id) => !botIds.has(id),
	);
}

/** True if at least two members took part, so that an absence or a visitor does not exclude an evening. */
export function isGroupPlay(
	play: Play,
	memberKeys: readonly string[],
): boolean {
	let firstMemberKey: string | undefined;
	for (const participant of play.participants) {
		const key = playerKey(participant);
		if (key === null || !memberKeys.includes(key)) continue;
		firstMemberKey ??= key;
		if (key !== firstMemberKey) return true;
	}
	return false;
}

/** Rounds halves away from zero, so that +0.25 and −0.25 stay opposites. */
function roundMargin(margin: number): number {
	// The first rounding removes the error of summing thirds; adding 0 turns −0 into 0.
	const tenths = Number((Math.abs(margin) * 10).toFixed(6));
	return (Math.sign(margin) * Math.round(tenths)) / 10 + 0;
}

function tallyMember(
	plays: readonly Play[],
	key: string,
): Omit<LeagueRow, "rank"> | undefined {
	const tally = { playCount: 0, winCount: 0, expectedWinCount: 0 };
	let player: Player | undefined;
	for (const play of plays) {
		const participant = findParticipant(play, key);
		if (!participant) continue;
		player ??= participant;
		tally.playCount++;
		tally.expectedWinCount += getWinChance(play) ?? 0;
		if (participant.isWinner) tally.winCount++;
	}
	const margin = roundMargin(tally.winCount - tally.expectedWinCount);
	return player && { key, player, ...tally, margin };
}

export function getLeagueTable(
	plays: readonly Play[],
	memberKeys: readonly string[],
): LeagueTable {
	const leaguePlays = plays.filter(
		(play) => isGroupPlay(play, memberKeys) && getWinChance(play) !== null,
	);
	const tallies = memberKeys
		.flatMap((key) => tallyMember(leaguePlays, key) ?? [])
		.sort((a, b) => b.margin - a.margin || b.winCount - a.winCount);
	return {
		playCount: leaguePlays.length,
		rows: tallies.map((tally) => ({
			...tally,
			rank: 1 + tallies.findIndex(({ margin }) => margin === tally.margin),
		})),
	};
}
