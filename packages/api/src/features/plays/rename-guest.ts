import { guestsShareAPlay } from "@lidlift/core/edits/errors";
import type { Edit } from "../edits/apply-once";
import { renameOfferedGuest } from "../friends/offers";
import { GUEST_SEATS, spellingsOf } from "./guest-seats";

/** The rule of core's `renameGuest`, for thousands of plays in one statement. */
export async function renameGuestEverywhere(
	{ db, viewer }: Edit,
	{ from, to }: { from: string; to: string },
): Promise<void> {
	const renamed = await spellingsOf(db, viewer.id, from);
	const joined = (await spellingsOf(db, viewer.id, to)).filter(
		(name) => !renamed.includes(name),
	);
	const bind = { loggerId: viewer.id, renamed, joined, to };

	const shared = await db.query(
		`SELECT p.id ${GUEST_SEATS} AND NOT p.deleted AND seat.guest_name = ANY ($joined::text[])
		AND EXISTS (
			SELECT FROM play_participants
			WHERE play_id = p.id AND NOT is_anonymous AND guest_name = ANY ($renamed::text[])
		) LIMIT 1`,
		bind,
	);
	if (shared.length > 0) throw guestsShareAPlay(from, to);

	await renameOfferedGuest(db, viewer.id, { from, to });
	await db.query(
		`WITH chosen AS (
			SELECT seat.play_id, seat.id ${GUEST_SEATS}
			AND seat.guest_name = ANY ($renamed::text[] || $joined::text[]) AND seat.guest_name <> $to
			FOR UPDATE
		), respelled AS (
			UPDATE play_participants SET guest_name = $to WHERE (play_id, id) IN (TABLE chosen)
		)
		UPDATE plays SET revision = revision + 1 WHERE id IN (SELECT play_id FROM chosen)`,
		bind,
	);
}
