import { countDaysBetween, type Day } from "../days";
import type { ChallengeFields } from "./collection";
import type { ChallengeProgress } from "./progress";

export type ChallengeStatus = "active" | "upcoming" | "completed" | "ended";

export interface ChallengePace {
	status: ChallengeStatus;
	/** Null unless the challenge was completed by a dated play. */
	completedOn: Day | null;
	dayCount: number;
	/** Today included. */
	remainingDayCount: number;
	/** The progress from before the period. */
	initialCount: number;
	/** The progress minus that of an even pace at the end of yesterday. */
	lead: number;
}

function getStatus(
	{ startsOn, endsOn }: ChallengeFields,
	{ steps, targetCount }: ChallengeProgress,
	today: Day,
): ChallengeStatus {
	if (targetCount > 0 && steps.length === targetCount) return "completed";
	if (today < startsOn) return "upcoming";
	return today > endsOn ? "ended" : "active";
}

export function getChallengePace(
	challenge: ChallengeFields,
	progress: ChallengeProgress,
	today: Day,
): ChallengePace {
	const { startsOn, endsOn } = challenge;
	const { steps, targetCount } = progress;
	const status = getStatus(challenge, progress, today);
	const dayCount = countDaysBetween(startsOn, endsOn) + 1;
	const elapsedDayCount = Math.min(
		dayCount,
		Math.max(0, countDaysBetween(startsOn, today)),
	);
	const initialCount = steps.filter(
		({ playedOn }) => (playedOn ?? "") < startsOn,
	).length;
	const expectedCount =
		initialCount +
		Math.floor(((targetCount - initialCount) * elapsedDayCount) / dayCount);
	return {
		status,
		completedOn:
			status === "completed" ? (steps.at(-1)?.playedOn ?? null) : null,
		dayCount,
		remainingDayCount: dayCount - elapsedDayCount,
		initialCount,
		lead: steps.length - expectedCount,
	};
}
