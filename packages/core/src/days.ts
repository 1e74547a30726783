import dayjs from "dayjs";
import { formatDate } from "./formats";
import { plural } from "./words";

/** A calendar date, "2027-04-16". It is text so that no time zone can move it. */
export type Day = string;

export const DAY_MS = 24 * 60 * 60_000;

const DAY_FORMAT = "YYYY-MM-DD";

/** Without dayjs, because every list row asks on each render. */
export function today(): Day {
	const now = new Date();
	const localTime = now.getTime() - now.getTimezoneOffset() * 60_000;
	return new Date(localTime).toISOString().slice(0, 10);
}

export function addToDay(
	day: Day,
	amount: number,
	unit: "day" | "month" | "year",
): Day {
	return dayjs(day).add(amount, unit).format(DAY_FORMAT);
}

/** `Date.parse` reads a `Day` as UTC, where every day has the same length. */
export function countDaysBetween(from: Day, to: Day): number {
	return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** "Today", "Yesterday", "Sat 2 January", and with the year once it is another. */
export function describeDay(day: Day | null, now: Day = today()): string {
	if (day === null) return "No date";
	if (day === now) return "Today";
	if (day === addToDay(now, -1, "day")) return "Yesterday";
	const sameYear = day.slice(0, 4) === now.slice(0, 4);
	return formatDate(day, sameYear ? "weekday" : "weekdayWithYear");
}

/** "Today at 19:04". */
export function describeMoment(time: number, now: Day): string {
	return `${describeDay(dayjs(time).format(DAY_FORMAT), now)} at ${formatDate(time, "time")}`;
}

/** A month from 31 January is complete on the last day of February. */
function countWholeMonths(from: Date, to: Date): number {
	const isLastDay = new Date(to.getTime() + DAY_MS).getUTCDate() === 1;
	const isPartial = to.getUTCDate() < from.getUTCDate() && !isLastDay;
	const years = to.getUTCFullYear() - from.getUTCFullYear();
	return (
		years * 12 + to.getUTCMonth() - from.getUTCMonth() - (isPartial ? 1 : 0)
	);
}

/** "today", "5 days ago", "2 years ago". Without dayjs, whose `diff` is slow for a screen of rows. */
export function describeTimeSince(day: Day, now: Day = today()): string {
	const months = countWholeMonths(new Date(day), new Date(now));
	if (months >= 12) return `${plural(Math.floor(months / 12), "year")} ago`;
	if (months >= 1) return `${plural(months, "month")} ago`;
	const days = countDaysBetween(day, now);
	if (days >= 7) return `${plural(Math.floor(days / 7), "week")} ago`;
	if (days < 0) return `on ${describeDay(day, now)}`;
	return ["today", "yesterday"][days] ?? `${days} days ago`;
}
