import dayjs from "dayjs";

/** "6 February 2027". A renewal is often a year away, so the year is always there. */
export function describeDate(instant: string): string {
	return dayjs(instant).format("D MMMM YYYY");
}
