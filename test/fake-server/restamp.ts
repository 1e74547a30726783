import {
	trackTimestamps,
	type TimestampTracker,
} from "@lidlift/core/edits/field-timestamps";
import type { Stamped } from "./world";

/** The row as an edit leaves it. The row itself is not touched. */
export function restamp<Row extends Stamped<unknown>>(
	row: Row,
	stamp: number,
	change: (value: Row["value"], timestamps: TimestampTracker) => Row["value"],
): Row {
	const timestamps = trackTimestamps(row.stamps, stamp);
	return {
		...row,
		value: change(row.value, timestamps),
		stamps: timestamps.stamps,
	};
}
