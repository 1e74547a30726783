import type { Database } from "@lidlift/db/database";
import { isDeepStrictEqual } from "node:util";
import { lockPlays, savePlays, type HeldPlay } from "../plays/held-plays";
import { CHUNK_SIZE } from "../turn";
import type { Undoing } from "./undoing";

// A play is the person's own once they have edited it, changed its photo or tagged a friend.
const IS_UNTOUCHED = `
	p.stamps - 'deleted' = '{}' AND p.photo_id IS NOT DISTINCT FROM released.photo_id
	AND NOT EXISTS (SELECT FROM play_participants WHERE play_id = p.id AND tagged_by IS NOT NULL)`;

export async function removeMadePlays({ db, jobId }: Undoing): Promise<number> {
	const released = await db.query(
		`UPDATE imported_plays SET job_id = NULL
		WHERE ctid = ANY (ARRAY(SELECT ctid FROM imported_plays WHERE job_id = $jobId LIMIT ${CHUNK_SIZE}))
		RETURNING play_id, made, photo_id`,
		{ jobId },
	);
	await db.query(
		`DELETE FROM plays p USING json_to_recordset($released) AS released (play_id uuid, made boolean, photo_id uuid)
		WHERE p.id = released.play_id AND released.made AND (p.deleted OR ${IS_UNTOUCHED})`,
		{ released: JSON.stringify(released) },
	);
	return released.length;
}

async function removeAddedSeats(
	db: Database,
	restored: HeldPlay[],
): Promise<void> {
	await db.models.PlayParticipant.destroy({
		where: {
			playId: restored
				.filter((play) => play.participants.length === 0)
				.map((play) => play.id),
		},
		transaction: db.transaction,
	});
}

function friendsIn({ participants, createdBy }: HeldPlay): string[] {
	return participants.flatMap(({ profileId }) =>
		profileId && profileId !== createdBy ? profileId : [],
	);
}

export async function restoreFilledPlays({
	db,
	jobId,
}: Undoing): Promise<number> {
	const rows = await db.query<{ before: HeldPlay }>(
		`DELETE FROM filled_plays
		WHERE ctid = ANY (ARRAY(SELECT ctid FROM filled_plays WHERE job_id = $jobId LIMIT ${CHUNK_SIZE}))
		RETURNING before`,
		{ jobId },
	);
	const plays = await lockPlays(
		db,
		rows.map(({ before }) => before.id),
	);
	const restored = rows.flatMap(({ before }) => {
		const now = plays.get(before.id);
		if (
			!now ||
			!isDeepStrictEqual(
				[now.stamps, friendsIn(now)],
				[before.stamps, friendsIn(before)],
			)
		)
			return [];
		// Its games may have been linked since.
		return {
			...before,
			gameId: now.gameId,
			expansionIds: before.expansionIds.length > 0 ? now.expansionIds : [],
		};
	});
	await savePlays(db, restored);
	await removeAddedSeats(db, restored);
	return rows.length;
}
