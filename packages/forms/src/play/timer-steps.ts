import { limits } from "@lidlift/core/limits";
import type { PlayStep } from "./play-values";

const MINUTE_MS = 60_000;

/** Carries on from the minutes that are filled in, so stopping is also pausing. */
export function startTimer(now: number): PlayStep {
	return ({ duration }) => {
		const minutes = /^\d{1,6}$/.test(duration) ? Number(duration) : 0;
		return { timerStartedAt: now - minutes * MINUTE_MS, duration: "" };
	};
}

export function stopTimer(now: number): PlayStep {
	return ({ timerStartedAt }) => {
		if (timerStartedAt === null) return {};
		const minutes = Math.round((now - timerStartedAt) / MINUTE_MS);
		return {
			timerStartedAt: null,
			duration: String(Math.min(Math.max(minutes, 1), limits.minutes)),
		};
	};
}
