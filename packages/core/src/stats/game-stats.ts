import type { Play } from "../plays/schemas";
import { PLAIN_SCORE, scoreIn } from "../plays/scores";
import { getAverageScore, getMean } from "./averages";
import {
	beats,
	ownScore,
	type OwnScore,
	type RecordKind,
} from "./personal-bests";
import { winRecord, type WinRecord } from "./win-record";

export interface CategoryBest {
	category: string;
	score: number;
	play: Play;
}

export interface ScoreStats {
	kind: RecordKind;
	/** Oldest first. */
	scores: OwnScore[];
	best: OwnScore;
	average: number;
	categoryBests: CategoryBest[];
}

export interface GameStats extends WinRecord {
	/** Newest first. */
	plays: Play[];
	/** Of finished plays that have a duration. */
	averageMinutes: number | null;
	/** One for each kind of record that the person has, since the two can't be averaged together. */
	scoring: ScoreStats[];
}

export function usesGame(play: Play, gameId: string): boolean {
	return play.gameId === gameId || play.expansionIds.includes(gameId);
}

function categoryBestsOf(scores: readonly OwnScore[]): CategoryBest[] {
	const bests = new Map<string, CategoryBest>();
	for (const { play, seat, kind } of scores) {
		for (const category of play.categories) {
			const score = scoreIn(seat.categoryScores, category);
			if (score === null || category === PLAIN_SCORE) continue;
			const key = category.toLowerCase();
			const best = bests.get(key);
			if (!best || beats(score, best.score, kind))
				bests.set(key, { category, score, play });
		}
	}
	return [...bests.values()];
}

function scoreStatsOf(
	kind: RecordKind,
	allScores: readonly OwnScore[],
): ScoreStats[] {
	const scores = allScores.filter((score) => score.kind === kind);
	if (scores.length === 0) return [];
	return [
		{
			kind,
			scores,
			best: scores.reduce((best, score) =>
				beats(score.total, best.total, kind) ? score : best,
			),
			average: getAverageScore(scores.map(({ total }) => total)),
			categoryBests: categoryBestsOf(scores),
		},
	];
}

/** From plays that are newest first. */
export function gameStats(
	allPlays: readonly Play[],
	profileId: string,
	gameId: string,
): GameStats {
	const plays = allPlays.filter((play) => usesGame(play, gameId));
	const scores = plays
		.flatMap((play) => ownScore(play, profileId) ?? [])
		.reverse();
	const lengths = plays.flatMap((play) =>
		play.unfinished ? [] : (play.durationMin ?? []),
	);
	return {
		plays,
		averageMinutes: lengths.length > 0 ? Math.round(getMean(lengths)) : null,
		scoring: [
			...scoreStatsOf("highest", scores),
			...scoreStatsOf("lowest", scores),
		],
		...winRecord(plays, profileId),
	};
}
