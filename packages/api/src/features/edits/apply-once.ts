import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { createEditStore, type EditStore } from "../../edit-store";
import { lockProfile } from "../profile/lock-profile";

export interface EditMarks {
	id?: string;
	stamp?: number;
	shelfId?: string;
	baseNoteHash?: number;
}

/** One write in progress, as services see it. */
export interface StoreEdit {
	store: EditStore;
	/** As they are now, locked until the transaction ends. */
	viewer: Profile;
	stamp: number;
	/** Server time, in Unix milliseconds. */
	receivedAt: number;
	/** The edit came from a device's queue, where it may have waited for long. */
	wasQueued: boolean;
	intendedShelfId: string | undefined;
	baseNoteHash?: number;
}

export interface Edit extends StoreEdit {
	/** The transaction that `store` runs in. */
	db: Database;
}

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

function findMentionedIds(outcome: unknown): string[] {
	return [...new Set(JSON.stringify(outcome ?? null).match(UUID_PATTERN))];
}

/** Records the edit's id in the same transaction as its work, and answers a repeat with the first outcome. */
export function applyOnce(
	database: Database,
	profileId: string,
	{ id, stamp = Infinity, shelfId, baseNoteHash }: EditMarks,
	work: (edit: Edit) => Promise<unknown>,
): Promise<unknown> {
	return database.inTransaction(async (db) => {
		const { transaction, models } = db;
		const viewer = await lockProfile(db, profileId);
		const earlier =
			id &&
			(await models.AppliedEdit.findOne({
				where: { profileId, id },
				transaction,
			}));
		if (earlier) return earlier.outcome ?? undefined;

		const outcome = await work({
			db,
			store: createEditStore(db),
			receivedAt: Date.now(),
			viewer,
			// A fast clock must not outvote the edits that really come later.
			stamp: Math.min(stamp, Date.now()),
			wasQueued: id !== undefined,
			intendedShelfId: shelfId,
			baseNoteHash,
		});
		if (id)
			await models.AppliedEdit.create(
				{ profileId, id, outcome, mentionedIds: findMentionedIds(outcome) },
				{ transaction },
			);
		return outcome;
	});
}
