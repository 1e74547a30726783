import { Transaction } from "sequelize";
import type { Database } from "@lidlift/db/database";
import { createEditStore } from "../../edit-store";
import { removePersonReferences } from "../collections/references";
import { retryConflicts } from "../edits/retry-conflicts";
import { recountVotes } from "../games/barcode-repository";
import { listManualGameIds } from "../games/reference-repository";
import { leaveHousehold } from "../household/service";
import { lockAccount } from "../profile/repository";
import {
	anonymizeParticipants,
	deleteJsonReferences,
	deleteUnusedGames,
	recordDeletion,
} from "./repository";

async function deleteProfile(db: Database, id: string): Promise<void> {
	const { transaction, models } = db;
	const profile = await models.Profile.findByPk(id, {
		transaction,
		lock: Transaction.LOCK.NO_KEY_UPDATE,
	});
	if (!profile) return;
	const sharedGameIds = profile.householdId
		? await listManualGameIds(db, profile.householdId)
		: [];
	if (profile.householdId) await leaveHousehold(db, id);

	// The stronger lock keeps anyone from tagging them from here on.
	await profile.reload({ transaction, lock: Transaction.LOCK.UPDATE });
	const gameIds = await listManualGameIds(db, id);
	const votes = await models.BarcodeVote.findAll({
		where: { profileId: id },
		transaction,
	});
	await models.Play.destroy({ where: { createdBy: id }, transaction });
	await deleteJsonReferences(db, id);
	await removePersonReferences(createEditStore(db), id);
	await anonymizeParticipants(db, id);
	await profile.destroy({ transaction });
	await deleteUnusedGames(db, [...sharedGameIds, ...gameIds]);
	await recountVotes(
		db,
		votes.map(({ code }) => code),
	);
	await recordDeletion(db, id);
}

/** All or nothing. Whatever else is the person's own goes by cascade. */
export function deleteAccount(database: Database, id: string): Promise<void> {
	return retryConflicts(() =>
		// Two friends' deletions would each wait for the other's plays.
		database.runExclusive("account-deletion", async (db) => {
			await lockAccount(db, id);
			await deleteProfile(db, id);
			await db.models.AuthUser.destroy({
				where: { id },
				transaction: db.transaction,
			});
		}),
	);
}
