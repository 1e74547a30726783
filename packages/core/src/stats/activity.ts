import dayjs from "dayjs";
import { countDaysBetween, DAY_MS, type Day } from "../days";
import type { Play } from "../plays/schemas";

export interface ActiveDay {
	day: Day;
	count: number;
	/** From 0, the week of the first day. */
	week: number;
	/** Monday is 0. */
	weekday: number;
}

export type HeatLevel = 0 | 1 | 2 | 3;

/** Dated plays, counted by whatever `keyOf` makes of their day. */
export function countPlaysBy(
	plays: readonly Play[],
	keyOf: (day: Day) => string,
): Map<string, number> {
	const counts = new Map<string, number>();
	for (const { playedOn } of plays) {
		if (playedOn === null) continue;
		const key = keyOf(playedOn);
		counts.set(key, (counts.get(key) ?? 0) + 1);
	}
	return counts;
}

/** Returns every day from `from` (inclusive) to `until` (exclusive). `plays` must be newest first. */
export function getDailyActivity(
	plays: readonly Play[],
	from: Day,
	until: Day,
): ActiveDay[] {
	const endIndex = plays.findIndex(({ playedOn }) => (playedOn ?? "") < from);
	const playsSinceFrom = endIndex === -1 ? plays : plays.slice(0, endIndex);
	const counts = countPlaysBy(playsSinceFrom, (day) => day);
	const days: ActiveDay[] = [];
	const firstWeekday = (dayjs(from).day() + 6) % 7;
	// In UTC, where every day has the same length.
	const startTime = Date.parse(from);
	const dayCount = countDaysBetween(from, until);
	for (let index = 0; index < dayCount; index++) {
		const day = new Date(startTime + index * DAY_MS).toISOString().slice(0, 10);
		days.push({
			day,
			count: counts.get(day) ?? 0,
			week: Math.floor((firstWeekday + index) / 7),
			weekday: (firstWeekday + index) % 7,
		});
	}
	return days;
}

/** By square root, so that one convention weekend doesn't wash out every usual evening. */
export function heatLevel(count: number, busiest: number): HeatLevel {
	if (count === 0) return 0;
	return Math.max(
		1,
		Math.ceil(3 * Math.sqrt((count - 1) / Math.max(busiest, 3))),
	) as HeatLevel;
}

export function busiestCount(days: readonly { count: number }[]): number {
	return Math.max(0, ...days.map(({ count }) => count));
}
