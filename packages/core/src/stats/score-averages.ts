import { hasResult, hasWon } from "../plays/results";
import { isRoundSheet } from "../plays/round-sheet";
import type { Play } from "../plays/schemas";
import { PLAIN_SCORE, scoreIn } from "../plays/scores";
import { sidesOf } from "../plays/sides";
import { getAverageScore, getMedian } from "./averages";
import { getRecordKind, type RecordKind } from "./personal-bests";

export interface CategoryAverage {
	category: string;
	ownAverage: number | null;
	winnerAverage: number | null;
}

/** The best total among the winning sides. Null if no winner has a score. */
export function getWinningScore(play: Play): number | null {
	if (!hasResult(play)) return null;
	const totals = sidesOf(play.participants)
		.filter(hasWon)
		.flatMap(({ total }) => total ?? []);
	if (totals.length === 0) return null;
	return play.rule === "lowest" ? Math.min(...totals) : Math.max(...totals);
}

/** The median winning score in the plays of `kind`, which one outlier does not move. */
export function getUsualWinningScore(
	plays: readonly Play[],
	kind: RecordKind,
): number | null {
	const scores = plays
		.filter((play) => getRecordKind(play) === kind)
		.flatMap((play) => getWinningScore(play) ?? []);
	return scores.length > 0 ? getMedian(scores) : null;
}

/** Covers finished plays, in the row order of the first sheet. A blank score is omitted, not counted as 0. */
export function getCategoryAverages(
	plays: readonly Play[],
	profileId: string,
): CategoryAverage[] {
	const rows = new Map<
		string,
		{ category: string; ownScores: number[]; winnerScores: number[] }
	>();
	for (const play of plays) {
		if (play.unfinished || isRoundSheet(play.categories)) continue;
		for (const category of play.categories) {
			if (category === PLAIN_SCORE) continue;
			const key = category.toLowerCase();
			const row = rows.get(key) ?? {
				category,
				ownScores: [],
				winnerScores: [],
			};
			rows.set(key, row);
			for (const participant of play.participants) {
				const score = scoreIn(participant.categoryScores, category);
				if (score === null) continue;
				if (participant.profileId === profileId) row.ownScores.push(score);
				if (participant.isWinner) row.winnerScores.push(score);
			}
		}
	}
	return [...rows.values()]
		.filter((row) => row.ownScores.length + row.winnerScores.length > 0)
		.map(({ category, ownScores, winnerScores }) => ({
			category,
			ownAverage: ownScores.length > 0 ? getAverageScore(ownScores) : null,
			winnerAverage:
				winnerScores.length > 0 ? getAverageScore(winnerScores) : null,
		}));
}
