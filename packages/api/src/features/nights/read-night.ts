import { uniq } from "es-toolkit";
import type { GameRedirects } from "@lidlift/core/games/redirects";
import type { GuestRecord } from "@lidlift/core/guests/collection";
import { byId } from "@lidlift/core/index-rows";
import {
	countHeads,
	listAttendees,
	redactAttendees,
	type Reply,
} from "@lidlift/core/nights/attendees";
import { toNightDetails } from "@lidlift/core/nights/local-night";
import type {
	Attendee,
	Night,
	ShortlistEntry,
} from "@lidlift/core/nights/schemas";
import { buildShortlist } from "@lidlift/core/nights/shortlist";
import { toPublicProfile, type Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import type { NightReplyRow } from "@lidlift/db/models/night-models";
import { readRedirects } from "../games/redirect-repository";
import { readGames } from "../games/repository";
import { listFriendIds } from "../visibility/repository";
import { findActiveLink, type NightScope } from "./night-link";
import { listBlockedPairIds, listRelatedShelfItems } from "./repository";
import type { StoredNight } from "./stored-night";

type ReplyWithShelf = Reply & { shelfId: string | null };

/** Everything about a night, before it is redacted for a viewer. */
interface NightState {
	attendees: Attendee[];
	headCount: number;
	shortlist: ShortlistEntry[];
	redirects: GameRedirects;
}

function toReply(
	row: Pick<NightReplyRow, "id" | "answer"> & Partial<NightReplyRow>,
	profile: Profile | null,
): ReplyWithShelf {
	return {
		id: row.id,
		answer: row.answer,
		name: profile?.displayName ?? row.name ?? "",
		votedGameIds: row.votedGameIds ?? [],
		suggestedGameIds: row.suggestedGameIds ?? [],
		profile: profile && toPublicProfile(profile),
		shelfId: profile && getShelfId(profile),
	};
}

/** The host first. The host has a row only after voting, so their attendee id is the night's. */
async function readReplies(
	db: Database,
	{ key, host }: StoredNight,
): Promise<ReplyWithShelf[]> {
	const rows = await db.models.NightReply.findAll({
		where: key,
		include: ["profile"],
		order: ["createdAt", "id"],
		transaction: db.transaction,
	});
	const blockedIds = await listBlockedPairIds(db, host.id);
	const hostRow = rows.find(({ profileId }) => profileId === host.id);
	return [
		toReply({ ...hostRow?.get(), id: key.nightId, answer: "yes" }, host),
		...rows
			.filter(
				(row) => row !== hostRow && !blockedIds.includes(row.profileId ?? ""),
			)
			.map((row) => toReply(row, row.get("profile") as Profile | null)),
	];
}

async function readExpectedGuests(
	db: Database,
	{ host, plan }: StoredNight,
): Promise<GuestRecord[]> {
	const rows = await db.models.collections.guests.findAll({
		where: { profileId: host.id, id: plan.guestIds, deleted: false },
		order: ["name"],
		transaction: db.transaction,
	});
	return rows.map((row) => row.get() as GuestRecord);
}

export async function readNightState(
	db: Database,
	night: StoredNight,
): Promise<NightState> {
	const { plan, host } = night;
	const replies = await readReplies(db, night);
	const attendees = listAttendees(
		host.id,
		replies,
		await readExpectedGuests(db, night),
	);
	const headCount = countHeads(attendees);

	// Someone who only followed the link has not shared their shelf with the host.
	const sharingIds = [host.id, ...(await listFriendIds(db, host.id))];
	const owners = replies.filter(
		({ profile }) => profile && sharingIds.includes(profile.id),
	);
	const storedGameIds = uniq([
		...plan.gameIds,
		...replies.flatMap((reply) => [
			...reply.suggestedGameIds,
			...reply.votedGameIds,
		]),
	]);
	const ownerIds = owners.flatMap(({ profile }) => profile?.id ?? []);
	// The host's are last, so they override a friend's.
	const redirects = {
		...(await readRedirects(db, ownerIds, storedGameIds)),
		...(await readRedirects(db, host.id, storedGameIds)),
	};
	const gameIds = [...storedGameIds, ...Object.values(redirects)];
	const items = await listRelatedShelfItems(db, {
		shelfIds: owners.flatMap(({ shelfId }) => shelfId ?? []),
		gameIds,
	});

	const shortlist = buildShortlist({
		plannedGameIds: plan.gameIds,
		replies,
		headCount,
		redirects,
		games: byId(await readGames(db, host.id, gameIds)),
		shelves: owners.map((owner) => ({
			ownerId: owner.id,
			items: items.filter(({ shelfId }) => shelfId === owner.shelfId),
		})),
	});
	return { attendees, headCount, shortlist, redirects };
}

/** `profileId` is null for a visitor who is not signed in. */
export async function readNight(
	db: Database,
	night: StoredNight,
	profileId: string | null,
): Promise<Night> {
	const { attendees, headCount, shortlist } = await readNightState(db, night);
	const friendIds = profileId ? await listFriendIds(db, profileId) : [];
	return {
		...toNightDetails(night.plan),
		attendees: redactAttendees(attendees, { profileId, friendIds }),
		headCount,
		shortlist,
		viewerAttendeeId:
			attendees.find(({ profile }) => profile?.id === profileId)?.id ?? null,
		url: null,
	};
}

/** `readNight`, with the link if the viewer is the host. */
export async function readNightInApp(
	scope: NightScope,
	night: StoredNight,
	viewerId: string,
): Promise<Night> {
	const link =
		viewerId === night.host.id ? await findActiveLink(scope, night) : null;
	return {
		...(await readNight(scope.db, night, viewerId)),
		url: link?.url ?? null,
	};
}
