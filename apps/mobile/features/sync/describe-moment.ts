import dayjs from "dayjs";
import { describeDay, type Day } from "@lidlift/core/days";

/** "Today at 19:04". */
export function describeMoment(time: number, today: Day): string {
	const moment = dayjs(time);
	return `${describeDay(moment.format("YYYY-MM-DD"), today)} at ${moment.format("HH:mm")}`;
}
