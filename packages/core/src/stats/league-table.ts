import type { Party } from "../people/party-schema";
import type { Play } from "../plays/schemas";
import { playerKey, type Player } from "../plays/seats";
import { getWinChance } from "./play-facts";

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

type Tally = Omit<LeagueRow, "rank" | "margin">;

/** By player key. */
function tallyPlayers(plays: readonly Play[]): Map<string, Tally> {
	const tallies = new Map<string, Tally>();
	for (const play of plays) {
		const winChance = getWinChance(play) ?? 0;
		const keys = play.participants.map(playerKey);
		play.participants.forEach((player, index) => {
			const key = keys[index];
			// A player with two seats counts once.
			if (!key || keys.indexOf(key) < index) return;
			let tally = tallies.get(key);
			if (!tally) {
				tally = { key, player, playCount: 0, winCount: 0, expectedWinCount: 0 };
				tallies.set(key, tally);
			}
			tally.playCount++;
			tally.expectedWinCount += winChance;
			if (player.isWinner) tally.winCount++;
		});
	}
	return tallies;
}

export function getLeagueTable(
	plays: readonly Play[],
	memberKeys: readonly string[],
): LeagueTable {
	const leaguePlays = plays.filter(
		(play) => isGroupPlay(play, memberKeys) && getWinChance(play) !== null,
	);
	const talliesByKey = tallyPlayers(leaguePlays);
	const tallies = memberKeys
		.flatMap((key) => talliesByKey.get(key) ?? [])
		.map((tally) => ({
			...tally,
			margin: roundMargin(tally.winCount - tally.expectedWinCount),
		}))
		.sort((a, b) => b.margin - a.margin || b.winCount - a.winCount);
	return {
		playCount: leaguePlays.length,
		rows: tallies.map((tally) => ({
			...tally,
			rank: 1 + tallies.findIndex(({ margin }) => margin === tally.margin),
		})),
	};
}
