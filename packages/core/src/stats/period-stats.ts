import type { Play } from "../plays/schemas";
import { plural } from "../words";
import { firstDayOf, inPeriod, type Period } from "./period";
import { winRecord, type WinRecord } from "./win-record";

export interface GameCount {
	gameId: string;
	playCount: number;
}

export interface PeriodStats extends WinRecord {
	plays: Play[];
	/** Of the plays that have a duration. None is guessed from the box. */
	minutes: number;
	/** Most played first. */
	games: GameCount[];
	/** Games first played in the period. */
	newGames: number;
	newGameIds: string[];
	/** The largest n for which n games were each played n times. */
	hIndex: number;
	fives: GameCount[];
	tens: GameCount[];
}

/** From plays that are newest first. */
export function periodStats(
	allPlays: readonly Play[],
	profileId: string,
	period: Period,
): PeriodStats {
	const plays: Play[] = [];
	const counts = new Map<string, number>();
	const playedBefore = new Set<string>();
	const firstDay = firstDayOf(period);
	for (const play of allPlays) {
		if (inPeriod(play.playedOn, period)) {
			plays.push(play);
			counts.set(play.gameId, (counts.get(play.gameId) ?? 0) + 1);
		} else if ((play.playedOn ?? "") < firstDay) {
			playedBefore.add(play.gameId);
		}
	}
	const games = [...counts]
		.map(([gameId, playCount]) => ({ gameId, playCount }))
		.sort((a, b) => b.playCount - a.playCount);
	const newGameIds = [...counts.keys()].filter((id) => !playedBefore.has(id));

	return {
		plays,
		minutes: plays.reduce((sum, play) => sum + (play.durationMin ?? 0), 0),
		games,
		newGames: newGameIds.length,
		newGameIds,
		hIndex: games.filter(({ playCount }, rank) => playCount > rank).length,
		fives: games.filter(({ playCount }) => playCount >= 5 && playCount < 10),
		tens: games.filter(({ playCount }) => playCount >= 10),
		...winRecord(plays, profileId),
	};
}

/** The fewest further plays that would raise the H-index by one. */
export function playsToNextHIndex({ games, hIndex }: PeriodStats): number {
	const next = hIndex + 1;
	const counted = games
		.slice(0, next)
		.reduce((sum, game) => sum + Math.min(game.playCount, next), 0);
	return next * next - counted;
}

/** The games with at least `hIndex` plays. There can be more than `hIndex` of them. */
export function listHIndexGames({ games, hIndex }: PeriodStats): GameCount[] {
	return games.filter(({ playCount }) => playCount >= hIndex);
}

/** "7 games played at least once". */
export function describeHIndex(stats: PeriodStats): string {
	const frequency = stats.hIndex === 1 ? "once" : `${stats.hIndex} times each`;
	return `${plural(listHIndexGames(stats).length, "game")} played at least ${frequency}`;
}
