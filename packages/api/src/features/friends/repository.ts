import { Op } from "sequelize";
import {
	handlePrefix,
	PEOPLE_PER_SEARCH,
} from "@lidlift/core/friends/friendships";
import type { FriendList } from "@lidlift/core/friends/schemas";
import { getPlayerField } from "@lidlift/core/plays/participant-records";
import type { Play } from "@lidlift/core/plays/schemas";
import {
	toPublicProfile,
	type PublicProfile,
} from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { PlayOfferRow } from "@lidlift/db/models/friend-models";
import { PLAY_COLUMNS } from "../plays/repository";
import { PUBLIC_COLUMNS, visiblePlays } from "../visibility/repository";

export async function searchPeople(
	db: Database,
	viewerId: string,
	typed: string,
): Promise<PublicProfile[]> {
	const prefix = handlePrefix(typed);
	if (!prefix) return [];
	return db.query<PublicProfile>(
		`SELECT ${PUBLIC_COLUMNS} FROM profiles WHERE starts_with(handle COLLATE "C", $prefix)
			AND id NOT IN (SELECT blocker_id FROM blocks WHERE blocked_id = $viewerId)
		ORDER BY handle COLLATE "C" LIMIT ${PEOPLE_PER_SEARCH}`,
		{ prefix, viewerId },
	);
}

function getViewerSide(
	row: { get(association: string): unknown },
	viewerId: string,
) {
	const isMine = (row.get("sender") as PublicProfile).id === viewerId;
	const person = row.get(isMine ? "recipient" : "sender") as PublicProfile;
	return { isMine, person: toPublicProfile(person) };
}

/** The friend requests and offers of plays that the viewer sent or has yet to answer. */
export async function listPending(
	{ models }: Database,
	viewerId: string,
): Promise<Omit<FriendList, "friends">> {
	const [requests, offers] = await Promise.all([
		models.Friendship.findAll({
			where: {
				state: "pending",
				[Op.or]: { requesterId: viewerId, addresseeId: viewerId },
			},
			include: ["sender", "recipient"],
			order: ["id"],
		}),
		models.PlayOffer.findAll({
			where: { [Op.or]: { loggerId: viewerId, friendId: viewerId } },
			include: ["sender", "recipient"],
			order: ["id"],
		}),
	]);
	return {
		requests: requests.map((row) => ({
			id: row.id,
			...getViewerSide(row, viewerId),
		})),
		offers: offers.map((row) => ({
			id: row.id,
			...getViewerSide(row, viewerId),
			guestName: row.guestName,
			playCount: row.playIds.length,
		})),
	};
}

/** The id of the guest's participant, by play id, in each play that the friend neither is in nor has left. */
export async function findOfferableParticipants(
	db: Database,
	{
		loggerId,
		friendId,
		guestId,
	}: Pick<PlayOfferRow, "loggerId" | "friendId" | "guestId">,
): Promise<Map<string, string>> {
	const rows = await db.query<{ playId: string; id: string }>(
		`SELECT DISTINCT ON (p.id) p.id AS "playId", participant.id
		FROM play_participants participant JOIN plays p ON p.id = participant.play_id
		WHERE participant.guest_id = $guestId AND p.created_by = $loggerId AND NOT p.deleted
			AND NOT EXISTS (SELECT FROM play_participants WHERE play_id = p.id AND profile_id = $friendId)
			AND NOT EXISTS (SELECT FROM play_departures WHERE play_id = p.id AND profile_id = $friendId)
		ORDER BY p.id, participant.position`,
		{ loggerId, friendId, guestId },
	);
	return new Map(rows.map(({ playId, id }) => [playId, id]));
}

/** The friend's plays and the offered ones, on the days that both have a play. */
export async function listPlaysOnSharedDays(
	db: Database,
	{
		loggerId,
		friendId,
		playIds,
	}: Pick<PlayOfferRow, "loggerId" | "friendId" | "playIds">,
): Promise<{ existing: Play[]; offered: Play[] }> {
	const readPlays = (condition: string, bind: object) =>
		db.query<Play>(
			`SELECT ${PLAY_COLUMNS} FROM (${visiblePlays(condition)}) p`,
			{ playIds, ...bind },
		);
	const existing = await readPlays(
		"AND p.sort_day IN (SELECT played_on FROM plays WHERE id = ANY ($playIds::uuid[]))",
		{ viewerId: friendId },
	);
	const offered = await readPlays(
		"AND p.id = ANY ($playIds::uuid[]) AND p.played_on = ANY ($days::date[])",
		{
			viewerId: loggerId,
			days: [...new Set(existing.map((play) => play.playedOn))],
		},
	);
	return { existing, offered };
}

/** Makes the friend these participants, given by play id, without access to the notes and photos. */
export async function transferParticipants(
	db: Database,
	{ loggerId, friendId }: PlayOfferRow,
	participantIds: Map<string, string>,
): Promise<void> {
	const transfers = [...participantIds].map(([playId, participantId]) => ({
		playId,
		participantId,
		stamp: { [getPlayerField(participantId)]: Date.now() },
	}));
	await db.query(
		`WITH transfer AS (
			SELECT * FROM jsonb_to_recordset($transfers) AS given ("playId" uuid, "participantId" uuid, stamp jsonb)
		), transferred AS (
			UPDATE play_participants
			SET profile_id = $friendId, tagged_by = $loggerId, guest_id = NULL, guest_name = NULL, hides_notes = true
			FROM transfer WHERE play_id = "playId" AND id = "participantId"
		)
		UPDATE plays SET revision = revision + 1, stamps = stamps || stamp FROM transfer WHERE id = "playId"`,
		{ loggerId, friendId, transfers: JSON.stringify(transfers) },
	);
}
