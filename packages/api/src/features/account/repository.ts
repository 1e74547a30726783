import { hash } from "node:crypto";
import { Op } from "sequelize";
import { FORMER_PLAYER } from "@lidlift/core/account/former-player";
import type { Database } from "@lidlift/db/database";
import { IS_REPLACED, IS_UNUSED } from "../games/reference-repository";
import { revisePlay } from "../plays/repository";

const MAKERLESS = `SELECT id FROM games g WHERE id = ANY ($ids::uuid[]) AND created_by IS NULL AND NOT ${IS_REPLACED}`;

/** A manual game outlives its maker only while someone else uses it. */
export async function deleteUnusedGames(
	db: Database,
	ids: string[],
): Promise<void> {
	// Waits for plays that are being logged with these games: `expansion_ids` has no foreign key.
	await db.query(`${MAKERLESS} ORDER BY id FOR UPDATE`, { ids });
	await db.query(
		`DELETE FROM shelf_items
		WHERE game_id IN (${MAKERLESS}) AND removed AND household_id IS NOT NULL AND contributions = '{}'`,
		{ ids },
	);
	await db.query(
		`DELETE FROM games g WHERE g.id IN (${MAKERLESS}) AND ${IS_UNUSED}`,
		{ ids },
	);
}

/** Removes the JSON values that contain `id`, which no foreign key covers. Must run before `anonymizeParticipants`. */
export async function deleteJsonReferences(
	db: Database,
	id: string,
): Promise<void> {
	await db.models.AppliedEdit.update(
		{ outcome: null, mentionedIds: [] },
		{
			where: {
				mentionedIds: { [Op.contains]: [id] },
				profileId: { [Op.ne]: id },
			},
			transaction: db.transaction,
		},
	);
	// Undoing an import skips a play whose tagged participants have changed, so it needs none of these rows.
	await db.query(
		"DELETE FROM filled_plays WHERE play_id IN (SELECT play_id FROM play_participants WHERE profile_id = $id)",
		{ id },
	);
}

export async function anonymizeParticipants(
	db: Database,
	profileId: string,
): Promise<void> {
	const options = { where: { profileId }, transaction: db.transaction };
	const participants = await db.models.PlayParticipant.findAll({
		...options,
		attributes: ["playId"],
		raw: true,
	});
	// Plays before participants, the order in which an edit locks them.
	await revisePlay(
		db,
		participants.map(({ playId }) => playId),
	);
	await db.models.PlayParticipant.update(
		{
			profileId: null,
			taggedBy: null,
			hidesNotes: false,
			guestName: FORMER_PLAYER,
			isAnonymous: true,
		},
		options,
	);
}

function hashAccountId(id: string): Buffer {
	return hash("sha256", Buffer.from(id.replaceAll("-", ""), "hex"), "buffer");
}

export async function recordDeletion(db: Database, id: string): Promise<void> {
	await db.models.DeletedAccount.create(
		{ idHash: hashAccountId(id) },
		{ transaction: db.transaction },
	);
}

/** False for an unknown id: after a restore from an older backup, devices must keep their unsent edits. */
export async function isAccountDeleted(
	db: Database,
	id: string,
): Promise<boolean> {
	return (
		(await db.models.DeletedAccount.count({
			where: { idHash: hashAccountId(id) },
		})) > 0
	);
}
