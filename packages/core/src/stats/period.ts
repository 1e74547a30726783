import { addToDay, type Day } from "../days";
import { formatDate } from "../formats";

/** A month ("2027-04"), a year ("2027"), all time ("") or an inclusive range ("2027-04-16..2027-05-02"). */
export type Period = string;

const ALL_TIME: Period = "";
const RANGE_SEPARATOR = "..";
const DAY_LENGTH = 10;

/** The periods that are a prefix of their days' text. */
export type PeriodKind = "month" | "year" | "all";

const lengths: Record<PeriodKind, number> = { month: 7, year: 4, all: 0 };

export function createRange(firstDay: Day, lastDay: Day): Period {
	return firstDay + RANGE_SEPARATOR + lastDay;
}

function isValidDay(text: string): boolean {
	return /^(19|20|21)\d\d-/.test(text) && addToDay(text, 0, "day") === text;
}

/** Returns all time if `text` is not a valid month, year or range. */
export function readPeriod(text: string): Period {
	if (/^(19|20|21)\d\d(-(0[1-9]|1[0-2]))?$/.test(text)) return text;
	const [firstDay = "", lastDay = ""] = text.split(RANGE_SEPARATOR);
	return isValidDay(firstDay) && isValidDay(lastDay) && firstDay <= lastDay
		? createRange(firstDay, lastDay)
		: ALL_TIME;
}

export function kindOf(period: Period): PeriodKind | "range" {
	if (period === ALL_TIME) return "all";
	if (period.length > lengths.month) return "range";
	return period.length === lengths.year ? "year" : "month";
}

export function periodAround(day: Day, kind: PeriodKind): Period {
	return day.slice(0, lengths[kind]);
}

/** An undated play belongs to all time alone. */
export function inPeriod(day: Day | null, period: Period): boolean {
	if (kindOf(period) !== "range") return (day ?? "").startsWith(period);
	return (
		day !== null &&
		day >= period.slice(0, DAY_LENGTH) &&
		day <= period.slice(-DAY_LENGTH)
	);
}

/** `period` must not be all time. */
export function getLastDay(period: Period): Day {
	return kindOf(period) === "range"
		? period.slice(-DAY_LENGTH)
		: addToDay(firstDayOf(shiftPeriod(period, 1)), -1, "day");
}

export function firstDayOf(period: Period): Day {
	return `${period}-01-01`.slice(0, DAY_LENGTH);
}

export function shiftPeriod(period: Period, steps: number): Period {
	const kind = kindOf(period);
	if (kind === "all" || kind === "range") return period;
	return periodAround(addToDay(firstDayOf(period), steps, kind), kind);
}

export function describePeriod(period: Period): string {
	if (kindOf(period) === "range")
		return [...new Set(period.split(RANGE_SEPARATOR))]
			.map((day) => formatDate(day, "medium"))
			.join(" – ");
	if (kindOf(period) === "month")
		return formatDate(firstDayOf(period), "monthAndYear");
	return period || "All time";
}
