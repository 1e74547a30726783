import dayjs from "dayjs";
import type { Day } from "../days";
import type { NightDetails } from "./schemas";

type NightTime = Pick<NightDetails, "startsAt" | "durationMin">;

/** In epoch milliseconds. */
export function getEndTime({ startsAt, durationMin }: NightTime): number {
	return dayjs(startsAt).add(durationMin, "minute").valueOf();
}

/** In the device's time zone. */
export function getStartDay({ startsAt }: Pick<NightTime, "startsAt">): Day {
	return dayjs(startsAt).format("YYYY-MM-DD");
}

export function isNightPast(night: NightTime, today: Day): boolean {
	return dayjs(getEndTime(night)).isBefore(today);
}

/** "Fri, 15 Jan 2027, 19:30 GMT", in the host's time zone. */
export function describeStartInHostZone({
	startsAt,
	timeZone,
}: Pick<NightDetails, "startsAt" | "timeZone">): string {
	return new Intl.DateTimeFormat("en-GB", {
		weekday: "short",
		day: "numeric",
		month: "short",
		year: "numeric",
		hour: "2-digit",
		minute: "2-digit",
		timeZoneName: "short",
		timeZone,
	}).format(new Date(startsAt));
}

/** The first day after both the night and `today` that falls on the night's weekday. */
export function getRepeatDay(
	night: Pick<NightTime, "startsAt">,
	today: Day,
): Day {
	const startDay = getStartDay(night);
	const elapsedWeekCount = Math.max(0, dayjs(today).diff(startDay, "week"));
	return dayjs(startDay)
		.add(elapsedWeekCount + 1, "week")
		.format("YYYY-MM-DD");
}
