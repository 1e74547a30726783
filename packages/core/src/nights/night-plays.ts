import { addToDay } from "../days";
import type { Library } from "../library";
import type { Play } from "../plays/schemas";
import {
	isSamePlayer,
	profilePlayer,
	toGuestPlayer,
	type Player,
} from "../plays/seats";
import { getEndTime, getStartDay } from "./night-time";
import type { Attendee, Night } from "./schemas";

const EARLY_START_MS = 60 * 60_000;
const OVERRUN_MS = 4 * 60 * 60_000;

/** Only friends can be tagged, so anyone else plays as a guest. */
export function toNightPlayer(
	{ profile, guestId, name }: Attendee,
	{ account, people }: Pick<Library, "account" | "people">,
): Player {
	const canTag =
		profile &&
		(profile.id === account.profile.id || people.get(profile.id)?.isFriend);
	return canTag
		? profilePlayer(profile.id)
		: toGuestPlayer({ id: guestId, name });
}

/** The viewer's plays of the night's day, or past its midnight, that have its place or, from its start, another attendee. Oldest first. */
export function listNightPlays(
	night: Night,
	library: Pick<Library, "account" | "people" | "plays">,
): Play[] {
	const startDay = getStartDay(night);
	const nextDay = addToDay(startDay, 1, "day");
	const otherPlayers = night.attendees
		.filter(
			({ id, answer }) => id !== night.viewerAttendeeId && answer !== "no",
		)
		.map((attendee) => toNightPlayer(attendee, library));

	const isDuringNight = ({ playedOn, loggedAt }: Play) =>
		playedOn === startDay ||
		(playedOn === nextDay &&
			Date.parse(loggedAt) <= getEndTime(night) + OVERRUN_MS);
	const isAtPlace = ({ place, participants }: Play) =>
		place !== null && place === night.place && participants.length > 1;
	const isWithAttendee = ({ loggedAt, participants }: Play) =>
		Date.parse(loggedAt) >= Date.parse(night.startsAt) - EARLY_START_MS &&
		participants.some((participant) =>
			otherPlayers.some((player) => isSamePlayer(player, participant)),
		);

	return library.plays
		.filter(
			(play) =>
				isDuringNight(play) && (isAtPlace(play) || isWithAttendee(play)),
		)
		.reverse();
}
