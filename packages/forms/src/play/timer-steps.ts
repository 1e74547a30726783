import { limits } from "@lidlift/core/limits";
import type { PlayStep, PlayValues } from "./play-values";

const MINUTE_MS = 60_000;
const MAX_UNCONFIRMED_MINUTES = 8 * 60;

function toMinutes(elapsedMs: number): number {
	return Math.min(
		Math.max(Math.round(elapsedMs / MINUTE_MS), 1),
		limits.minutes,
	);
}

/** Resumes from the exact time of the last stop, or from `duration` if the user has typed another. */
export function startTimer(now: number): PlayStep {
	return ({ duration, timerElapsedMs }) => {
		const minutes = /^\d{1,6}$/.test(duration) ? Number(duration) : 0;
		const isResumed =
			timerElapsedMs !== null && toMinutes(timerElapsedMs) === minutes;
		const elapsedMs = isResumed ? timerElapsedMs : minutes * MINUTE_MS;
		return { timerStartedAt: now - elapsedMs, duration: "" };
	};
}

export function stopTimer(now: number): PlayStep {
	return ({ timerStartedAt }) => {
		if (timerStartedAt === null) return {};
		const timerElapsedMs = now - timerStartedAt;
		return {
			timerStartedAt: null,
			timerElapsedMs,
			duration: String(toMinutes(timerElapsedMs)),
		};
	};
}

/** The minutes on a running timer that has probably been forgotten, or else null. */
export function getOverdueMinutes(
	{ timerStartedAt }: PlayValues,
	now: number,
): number | null {
	const minutes = toMinutes(now - (timerStartedAt ?? now));
	return minutes > MAX_UNCONFIRMED_MINUTES ? minutes : null;
}
