import { Transaction } from "sequelize";
import { FORMER_PLAYER } from "@lidlift/core/account/former-player";
import type { Database } from "@lidlift/db/database";
import { retryConflicts } from "../edits/retry-conflicts";
import { leaveHousehold } from "../household/leave-household";
import { lockAccount } from "../profile/lock-account";
import { deleteUnusedGames } from "./delete-unused-games";
import { recordDeletion } from "./deleted-accounts";

async function vacateSeats(db: Database, id: string): Promise<void> {
	// The play before its seats, as an edit locks them.
	await db.query(
		`UPDATE plays SET revision = revision + 1
		WHERE id IN (SELECT play_id FROM play_participants WHERE profile_id = $id)`,
		{ id },
	);
	await db.query(
		`UPDATE play_participants
		SET profile_id = NULL, tagged_by = NULL, hides_notes = false, guest_name = $name, is_anonymous = true
		WHERE profile_id = $id`,
		{ id, name: FORMER_PLAYER },
	);
}

/** Removes the JSON values that contain `id`, which no foreign key covers. Must run before `vacateSeats`. */
async function deleteJsonReferences(db: Database, id: string): Promise<void> {
	await db.query(
		"UPDATE applied_edits SET outcome = NULL, mentioned_ids = '{}' WHERE mentioned_ids @> ARRAY[$id::uuid] AND profile_id <> $id",
		{ id },
	);
	// Undoing an import skips a play whose tagged participants have changed, so it needs none of these rows.
	await db.query(
		"DELETE FROM filled_plays WHERE play_id IN (SELECT play_id FROM play_participants WHERE profile_id = $id)",
		{ id },
	);
}

async function deleteProfile(db: Database, id: string): Promise<void> {
	const { transaction, models } = db;
	const profile = await models.Profile.findByPk(id, {
		transaction,
		lock: Transaction.LOCK.NO_KEY_UPDATE,
	});
	if (!profile) return;
	if (profile.householdId) await leaveHousehold(db, id);

	// The stronger lock keeps anyone from tagging them from here on.
	await profile.reload({ transaction, lock: Transaction.LOCK.UPDATE });
	await models.Play.destroy({ where: { createdBy: id }, transaction });
	await deleteJsonReferences(db, id);
	await vacateSeats(db, id);
	await profile.destroy({ transaction });
	await deleteUnusedGames(db);
	await recordDeletion(db, id);
}

/** All or nothing. Whatever else is the person's own goes by cascade. */
export function deleteAccount(database: Database, id: string): Promise<void> {
	return retryConflicts(() =>
		database.inTransaction(async (db) => {
			// Two friends' deletions would each wait for the other's plays.
			await db.lock("account-deletion");
			await lockAccount(db, id);
			await deleteProfile(db, id);
			await db.query("DELETE FROM auth_users WHERE id = $id", { id });
		}),
	);
}
