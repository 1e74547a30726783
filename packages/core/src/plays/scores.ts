import { formatDecimal } from "../formats";
import type { Participant } from "./schemas";

export type CategoryScores = Participant["categoryScores"];

/** The one category of a play that is not scored by category. */
export const PLAIN_SCORE = "Score";

const DECIMALS = 6;

/** Adds as a person would: 0.1 + 0.2 is 0.3. */
export function sumScores(scores: readonly number[]): number {
	const sum = scores.reduce((total, score) => total + score, 0);
	if (Number.isInteger(sum)) return sum;
	// Adding 0 turns the −0 that rounding can leave into 0.
	return Number(sum.toFixed(DECIMALS)) + 0;
}

/** No score is null, not 0. */
export function totalOf(categoryScores: CategoryScores): number | null {
	const scores = Object.values(categoryScores);
	return scores.length === 0 ? null : sumScores(scores);
}

/** Safe for a category named "constructor". */
export function scoreIn(
	categoryScores: CategoryScores,
	category: string,
): number | null {
	return Object.hasOwn(categoryScores, category)
		? (categoryScores[category] ?? null)
		: null;
}

/** With a real minus sign. `parseScore` reads it back. */
export function formatScore(score: number): string {
	return formatDecimal(sumScores([score])).replace("-", "−");
}
