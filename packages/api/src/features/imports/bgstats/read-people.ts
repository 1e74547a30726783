import { groupBy } from "es-toolkit";
import { guests } from "@lidlift/core/guests/collection";
import { guestKey } from "@lidlift/core/guests/guest-index";
import type {
	SourceParticipant,
	SourceRecord,
} from "@lidlift/core/imports/batch";
import { groups } from "@lidlift/core/people/groups";
import { deriveId } from "../derive-id";
import { createOccurrenceCounter } from "../occurrence-counter";
import type { BgStatsExport } from "./export-shape";

/** By the file's local player id. */
export type PlayersByRefId = Map<
	string,
	Pick<SourceParticipant, "who" | "name" | "guestId"> & { uuid: string }
>;

/** The preview lists and merges people by name, so a second Chris becomes "Chris (2)". */
export function readPlayers({
	players,
	userInfo,
}: BgStatsExport): PlayersByRefId {
	const countOccurrence = createOccurrenceCounter();
	const playersByRefId: PlayersByRefId = new Map();
	for (const { id, uuid, name, isAnonymous } of players.toSorted(
		(a, b) => Number(a.id) - Number(b.id),
	)) {
		const who =
			id === userInfo?.meRefId ? "me" : isAnonymous ? "anonymous" : "guest";
		const isNamedGuest = who === "guest" && name.trim() !== "";
		const count = isNamedGuest ? countOccurrence(guestKey(name)) : 1;
		const uniqueName = count > 1 ? `${name} (${count})` : name;
		playersByRefId.set(id, {
			who,
			uuid,
			name: uniqueName,
			guestId: isNamedGuest
				? deriveId("bgstats player", uuid.toLowerCase() || uniqueName)
				: undefined,
		});
	}
	return playersByRefId;
}

export function readGuests(
	{ players }: BgStatsExport,
	playersByRefId: PlayersByRefId,
): SourceRecord[] {
	return players.flatMap(({ id, metaData }) => {
		const { guestId, name } = playersByRefId.get(id) ?? {};
		if (!guestId) return [];
		return {
			collection: guests.name,
			fields: { id: guestId, name, isBot: metaData?.isNpc ?? false },
		};
	});
}

/** One group for each tag that is on a player. */
export function readGroups(
	{ players, tags }: BgStatsExport,
	playersByRefId: PlayersByRefId,
): SourceRecord[] {
	const memberships = groupBy(
		players.flatMap(({ id, tags: playerTags }) =>
			playerTags.map(({ tagRefId }) => ({
				tagRefId,
				...playersByRefId.get(id),
			})),
		),
		({ tagRefId }) => `tag ${tagRefId}`,
	);
	return tags.flatMap(({ id, uuid, name, isInternal }) => {
		const members = memberships[`tag ${id}`];
		if (isInternal || !members) return [];
		return {
			collection: groups.name,
			fields: {
				id: deriveId("bgstats tag", uuid.toLowerCase() || name),
				name,
				profileIds: members.some(({ who }) => who === "me") ? ["me"] : [],
				guestIds: members.flatMap(({ guestId }) => guestId ?? []),
			},
		};
	});
}
