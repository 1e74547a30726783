import dayjs from "dayjs";
import { formatDate } from "./formats";
import { plural } from "./words";

/** A calendar date, "2027-04-16". It is text so that no time zone can move it. */
export type Day = string;

export const DAY_MS = 24 * 60 * 60_000;

const DAY_FORMAT = "YYYY-MM-DD";

export function today(): Day {
	return dayjs().format(DAY_FORMAT);
}

export function addToDay(
	day: Day,
	amount: number,
	unit: "day" | "month" | "year",
): Day {
	return dayjs(day).add(amount, unit).format(DAY_FORMAT);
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

/** "today", "5 days ago", "2 years ago". */
export function describeTimeSince(day: Day, now: Day = today()): string {
	for (const unit of ["year", "month", "week"] as const) {
		const count = dayjs(now).diff(day, unit);
		if (count >= 1) return `${plural(count, unit)} ago`;
	}
	const days = dayjs(now).diff(day, "day");
	if (days < 0) return `on ${describeDay(day, now)}`;
	return ["today", "yesterday"][days] ?? `${days} days ago`;
}
