import { listShelfCopies } from "../friends/shelf-copies";
import type { Library } from "../library";
import type { PublicProfile } from "../profile/schemas";
import { countHeads, listAttendees, type Reply } from "./attendees";
import type { NightPlan } from "./collection";
import type { Night, NightDetails } from "./schemas";
import { buildShortlist } from "./shortlist";

export function toNightDetails({
	id,
	title,
	startsAt,
	timeZone,
	durationMin,
	place,
	isCancelled,
}: NightDetails): NightDetails {
	return { id, title, startsAt, timeZone, durationMin, place, isCancelled };
}

/** The host's view of a night that this device has never fetched, such as one planned offline. */
export function buildLocalNight(plan: NightPlan, library: Library): Night {
	const host = library.account.profile;
	const toReply = (profile: PublicProfile): Reply => ({
		id: profile.id,
		profile,
		name: profile.displayName,
		answer: profile === host ? "yes" : null,
		votedGameIds: [],
		suggestedGameIds: [],
	});
	const friends = plan.profileIds
		.filter((id) => id !== host.id)
		.flatMap((id) => library.people.get(id) ?? []);
	const replies = [host, ...friends].map(toReply);
	const attendees = listAttendees(
		host.id,
		replies,
		plan.guestIds.flatMap((id) => library.guests.get(id) ?? []),
	);
	const headCount = countHeads(attendees);
	const shortlist = buildShortlist({
		plannedGameIds: plan.gameIds,
		replies,
		headCount,
		games: library.games,
		shelves: [{ ownerId: host.id, items: listShelfCopies(library, "owned") }],
		redirects: {},
	});
	return {
		...toNightDetails(plan),
		attendees,
		headCount,
		shortlist,
		viewerAttendeeId: host.id,
		url: null,
	};
}

/** The `fetched` shortlist, with the games that the host has since added to or removed from `plan`. */
export function mergeLocalShortlist(
	fetched: Night,
	plan: NightPlan,
	library: Library,
): Night["shortlist"] {
	const planned = buildLocalNight(plan, library).shortlist.map(
		(local) =>
			fetched.shortlist.find(({ game }) => game.id === local.game.id) ?? local,
	);
	const suggested = fetched.shortlist.filter(
		({ game, suggesterId }) => suggesterId && !plan.gameIds.includes(game.id),
	);
	return [...planned, ...suggested];
}
