import { openLedger } from "@lidlift/core/records/ledger";
import { notYourPlay } from "@lidlift/core/records/refusals";
import { notFound } from "@lidlift/core/refusal";
import type { Edit } from "../edits/apply-once";
import { requireMember } from "../membership/is-member";
import { storePhoto } from "./store-photo";

/** Locks the logger's play, and says whether this edit is the last word on its photo. */
async function claimPhoto(
	{ db, viewer, stamp }: Edit,
	playId: string,
): Promise<boolean> {
	const { models, transaction } = db;
	const play = await models.Play.findOne({
		where: { id: playId, createdBy: viewer.id },
		lock: true,
		transaction,
	});
	if (!play) {
		const where = { playId, profileId: viewer.id };
		const seats = await models.PlayParticipant.count({ where, transaction });
		throw seats > 0 ? notYourPlay() : notFound("Play");
	}
	const ledger = openLedger(play.stamps, stamp);
	if (!ledger.claim("photo")) return false;
	await play.update({ stamps: ledger.stamps }, { transaction });
	return true;
}

export async function setPhoto(
	edit: Edit,
	playId: string,
	path: string,
): Promise<void> {
	if (!(await claimPhoto(edit, playId))) return;
	await requireMember(edit.db, edit.viewer, "Score photos are");
	await storePhoto(edit.db, playId, path);
}

/** Needs no membership, so that a lapse leaves nobody stuck with a photo. */
export async function removePhoto(edit: Edit, playId: string): Promise<void> {
	if (!(await claimPhoto(edit, playId))) return;
	await edit.db.query(
		`WITH removed AS (DELETE FROM play_photos WHERE play_id = $playId)
		UPDATE plays SET photo_id = NULL, revision = revision + 1 WHERE id = $playId`,
		{ playId },
	);
}
