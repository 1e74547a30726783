import type { Day } from "../days";
import type { Library } from "../library";
import { getBotIds } from "../people/bots";
import type { Play } from "../plays/schemas";
import { busiestCount, countPlaysBy, getDailyActivity } from "./activity";
import {
	firstDayOf,
	kindOf,
	periodAround,
	shiftPeriod,
	type Period,
} from "./period";
import { periodStats, type PeriodStats } from "./period-stats";
import { getOtherPlayerStats, type PlayerStats } from "./player-stats";

export interface Review extends PeriodStats {
	/** Without the viewer, bots and anonymous players. The most plays first. */
	people: PlayerStats[];
	playedDayCount: number;
	maxDailyPlayCount: number;
	/** The most consecutive days with a play. */
	maxStreakDayCount: number;
	/** The plays of each month of a year, or of each day of a month. */
	timeline: { startsOn: Day; count: number }[];
}

const MONTH_COUNT = 12;

/** `period` is a month or a year. */
export function computeReview(
	library: Pick<Library, "account" | "guests" | "plays">,
	period: Period,
): Review {
	const viewerId = library.account.profile.id;
	const stats = periodStats(library.plays, viewerId, period);
	const botIds = getBotIds(library);
	const days = getDailyActivity(
		stats.plays,
		firstDayOf(period),
		firstDayOf(shiftPeriod(period, 1)),
	);

	let streakDayCount = 0;
	let maxStreakDayCount = 0;
	for (const { count } of days) {
		streakDayCount = count > 0 ? streakDayCount + 1 : 0;
		maxStreakDayCount = Math.max(maxStreakDayCount, streakDayCount);
	}

	return {
		...stats,
		people: getOtherPlayerStats(stats.plays, viewerId).filter(
			({ key }) => !botIds.has(key),
		),
		playedDayCount: days.filter(({ count }) => count > 0).length,
		maxDailyPlayCount: busiestCount(days),
		maxStreakDayCount,
		timeline:
			kindOf(period) === "year"
				? listMonthCounts(stats.plays, period)
				: days.map(({ day, count }) => ({ startsOn: day, count })),
	};
}

function listMonthCounts(
	plays: readonly Play[],
	year: Period,
): Review["timeline"] {
	const counts = countPlaysBy(plays, (day) => periodAround(day, "month"));
	return Array.from({ length: MONTH_COUNT }, (_, index) => {
		const month = shiftPeriod(`${year}-01`, index);
		return { startsOn: firstDayOf(month), count: counts.get(month) ?? 0 };
	});
}

/** Each year that has a play, followed by its months that have one. `plays` and the result are newest first. */
export function listReviewPeriods(plays: readonly Play[]): Period[] {
	const months = countPlaysBy(plays, (day) => periodAround(day, "month"));
	return [
		...new Set(
			[...months.keys()].flatMap((month) => [
				periodAround(month, "year"),
				month,
			]),
		),
	];
}
