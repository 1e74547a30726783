import { isDeepStrictEqual } from "node:util";
import type { Database } from "@lidlift/db/database";
import { FILLED_FIELD_GROUPS } from "../plays/fill-play";
import { lockPlays, type HeldPlay } from "../plays/held-plays";
import { updatePlays } from "../plays/save-plays";
import { CHUNK_SIZE } from "../turn";
import type { Undoing } from "./undoing";

/** A row of `filled_plays`: a play as it was before a job filled its blanks. */
interface Fill {
	jobId: string;
	before: HeldPlay;
}

function takeFills({ db, jobId }: Undoing): Promise<Fill[]> {
	return db.query<Fill>(
		`DELETE FROM filled_plays
		WHERE ctid = ANY (ARRAY(SELECT ctid FROM filled_plays WHERE job_id = $jobId LIMIT ${CHUNK_SIZE}))
		RETURNING job_id AS "jobId", before`,
		{ jobId },
	);
}

/** Oldest first. */
function readLaterFills(
	{ db, jobId }: Undoing,
	playIds: string[],
): Promise<Fill[]> {
	return db.query<Fill>(
		`SELECT job_id AS "jobId", before FROM filled_plays JOIN import_jobs job ON job.id = job_id
		WHERE play_id = ANY ($playIds::uuid[]) AND job.created_at > (SELECT created_at FROM import_jobs WHERE id = $jobId)
		ORDER BY job.created_at`,
		{ jobId, playIds },
	);
}

async function updateFills(db: Database, fills: Fill[]): Promise<void> {
	await db.query(
		`UPDATE filled_plays SET before = given.before
		FROM jsonb_to_recordset($fills) AS given ("jobId" uuid, before jsonb)
		WHERE job_id = given."jobId" AND play_id = (given.before ->> 'id')::uuid`,
		{ fills: JSON.stringify(fills) },
	);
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

function getFriendIds({ participants, createdBy }: HeldPlay): string[] {
	return participants.flatMap(({ profileId }) =>
		profileId && profileId !== createdBy ? profileId : [],
	);
}

function isEditedSince(before: HeldPlay, current: HeldPlay): boolean {
	return (
		!isDeepStrictEqual(current.stamps, before.stamps) ||
		!isDeepStrictEqual(getFriendIds(current), getFriendIds(before))
	);
}

/** Reverts the change from `before` to `after` in `play`, except in the field groups that have changed again. */
function revertFill(
	play: HeldPlay,
	before: HeldPlay,
	after: HeldPlay,
): HeldPlay {
	const fields = FILLED_FIELD_GROUPS.filter((group) =>
		group.every((field) => isDeepStrictEqual(play[field], after[field])),
	).flat();
	const reverted = {
		...play,
		...Object.fromEntries(fields.map((field) => [field, before[field]])),
	};
	// The job did not fill a non-empty list, and its games may have been linked since.
	if (before.expansionIds.length > 0) reverted.expansionIds = play.expansionIds;
	return reverted;
}

export async function restoreFilledPlays(undoing: Undoing): Promise<number> {
	const { db } = undoing;
	const fills = await takeFills(undoing);
	const playIds = fills.map(({ before }) => before.id);
	const plays = await lockPlays(db, playIds);
	const allLaterFills = await readLaterFills(undoing, playIds);

	const restoredPlays: HeldPlay[] = [];
	const rebasedFills: Fill[] = [];
	for (const { before } of fills) {
		const current = plays.get(before.id);
		if (!current || isEditedSince(before, current)) continue;
		const laterFills = allLaterFills.filter(
			(fill) => fill.before.id === before.id,
		);
		const after = laterFills[0]?.before ?? current;
		restoredPlays.push(revertFill(current, before, after));
		// Otherwise undoing a later job would restore this job's values.
		for (const fill of laterFills)
			rebasedFills.push({
				...fill,
				before: revertFill(fill.before, before, after),
			});
	}
	await updatePlays(db, restoredPlays);
	await removeAddedSeats(db, restoredPlays);
	await updateFills(db, rebasedFills);
	return fills.length;
}
