import ical, { ICalEventStatus } from "ical-generator";
import { getEndTime } from "@lidlift/core/nights/night-time";
import type { NightDetails } from "@lidlift/core/nights/schemas";
import { RawReply } from "../../http/raw-reply";
import { toSingleLine } from "../../to-single-line";

/** Times are in UTC, which a calendar shows in its own time zone. */
export function createCalendarFile(night: NightDetails, url: string): RawReply {
	const calendar = ical({
		prodId: { company: "Lidlift", product: "Game nights" },
	});
	calendar.createEvent({
		id: night.id,
		// A calendar replaces its copy of an event only if the sequence is higher.
		sequence: Math.floor(Date.now() / 60_000),
		start: new Date(night.startsAt),
		end: new Date(getEndTime(night)),
		summary: toSingleLine(night.title),
		location: toSingleLine(night.place ?? "") || null,
		description: url,
		url,
		status: night.isCancelled
			? ICalEventStatus.CANCELLED
			: ICalEventStatus.CONFIRMED,
	});
	return new RawReply(calendar.toString(), "game-night.ics");
}
