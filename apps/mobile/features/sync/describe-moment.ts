import { describeDay } from "@lidlift/core/days";
import dayjs from "dayjs";

/** "Today at 19:04". */
export function describeMoment(time: number): string {
	const moment = dayjs(time);
	return `${describeDay(moment.format("YYYY-MM-DD"))} at ${moment.format("HH:mm")}`;
}
