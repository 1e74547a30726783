import { guestsShareAPlay } from "@lidlift/core/edits/errors";
import type { GuestRename } from "@lidlift/core/plays/rename-guest";
import type { Database } from "@lidlift/db/database";

/** Core's `renameGuest`, for all of a logger's plays and pending offers. */
export async function renameParticipants(
	db: Database,
	loggerId: string,
	{ source, target }: Pick<GuestRename, "source" | "target">,
): Promise<void> {
	const { transaction, models } = db;
	const guestIds = [source.guestId, target.guestId] as string[];
	const guest = {
		guestId: target.guestId,
		guestName: String(target.guestName),
	};
	const [sharedPlay] = await db.query(
		`WITH matched AS (
			SELECT participant.*, p.deleted FROM play_participants participant JOIN plays p ON p.id = play_id
			WHERE guest_id = ANY ($guestIds::uuid[]) AND p.created_by = $loggerId ORDER BY p.id FOR UPDATE
		), renamed AS (
			UPDATE play_participants SET guest_id = $guestId, guest_name = $guestName
			WHERE (play_id, id) IN (SELECT play_id, id FROM matched WHERE (guest_id, guest_name) <> ($guestId, $guestName))
			RETURNING play_id
		), revised AS (
			UPDATE plays SET revision = revision + 1 WHERE id IN (TABLE renamed)
		)
		SELECT play_id FROM matched WHERE NOT deleted GROUP BY play_id HAVING count(DISTINCT guest_id) > 1 LIMIT 1`,
		{ loggerId, guestIds, ...guest },
	);
	if (sharedPlay)
		throw guestsShareAPlay(String(source.guestName), guest.guestName);
	await models.PlayOffer.update(guest, {
		where: { loggerId, guestId: guestIds },
		transaction,
	});
}

/** Includes deleted plays, which can be restored. */
export async function listGuestPlayIds(
	db: Database,
	loggerId: string,
	guestId: string,
): Promise<string[]> {
	const participants = await db.models.PlayParticipant.findAll({
		attributes: ["playId"],
		where: { guestId },
		include: {
			association: "play",
			attributes: [],
			where: { createdBy: loggerId },
		},
		transaction: db.transaction,
		raw: true,
	});
	return participants.map(({ playId }) => playId);
}
