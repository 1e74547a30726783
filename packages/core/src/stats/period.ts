import { addToDay, type Day } from "../days";
import { formatDate } from "../formats";

/** A month ("2027-04"), a year ("2027") or all time (""): always the start of its days' text. */
export type Period = string;

const ALL_TIME: Period = "";

export type PeriodKind = "month" | "year" | "all";

const lengths: Record<PeriodKind, number> = { month: 7, year: 4, all: 0 };

/** Anything that is no month or year is all time. */
export function readPeriod(text: string): Period {
	return /^(19|20|21)\d\d(-(0[1-9]|1[0-2]))?$/.test(text) ? text : ALL_TIME;
}

export function kindOf(period: Period): PeriodKind {
	if (period === ALL_TIME) return "all";
	return period.length === lengths.year ? "year" : "month";
}

export function periodAround(day: Day, kind: PeriodKind): Period {
	return day.slice(0, lengths[kind]);
}

/** An undated play belongs to all time alone. */
export function inPeriod(day: Day | null, period: Period): boolean {
	return (day ?? "").startsWith(period);
}

export function firstDayOf(period: Period): Day {
	return `${period}-01-01`.slice(0, 10);
}

export function shiftPeriod(period: Period, steps: number): Period {
	const kind = kindOf(period);
	if (kind === "all") return period;
	return periodAround(addToDay(firstDayOf(period), steps, kind), kind);
}

export function describePeriod(period: Period): string {
	if (kindOf(period) === "month")
		return formatDate(firstDayOf(period), "monthAndYear");
	return period || "All time";
}
