import { randomUUID } from "node:crypto";
import {
	checkRecordCount,
	indexRecords,
	type StoredRecord,
} from "@lidlift/core/collections/records";
import { guests, type GuestRecord } from "@lidlift/core/guests/collection";
import { GuestIndex } from "@lidlift/core/guests/guest-index";
import {
	planGuestRename,
	type GuestRenameInput,
} from "@lidlift/core/plays/rename-guest";
import { toGuestPlayer, type Player } from "@lidlift/core/plays/seats";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { redirectReferences } from "../collections/references";
import { updateRecord, type RecordInput } from "../collections/service";
import type { StoreEdit } from "../edits/apply-once";

export function indexGuests(rows: readonly StoredRecord[]): GuestIndex {
	return new GuestIndex(
		rows
			.filter(({ deleted }) => !deleted)
			.map(({ record }) => record as GuestRecord),
	);
}

/** Applies `GuestIndex.resolvePlayer` to every participant, and saves the guests that this creates. */
export async function resolveGuests<
	Input extends { participants?: Partial<Player>[] },
>(
	{ store, viewer }: Pick<StoreEdit, "store" | "viewer">,
	plays: Input[],
	{
		adoptsId = false,
		importJobId,
	}: { adoptsId?: boolean; importJobId?: string },
): Promise<Input[]> {
	const hasGuests = plays.some(({ participants }) =>
		participants?.some(({ guestId, guestName }) => guestId ?? guestName),
	);
	if (!hasGuests) return plays;
	const rows = await store.readRecords(guests, { ownerId: viewer.id });
	const index = indexGuests(rows);
	const resolved = plays.map((play) => ({
		...play,
		participants: play.participants?.map((player) =>
			index.resolvePlayer(player, { createId: randomUUID, adoptsId }),
		),
	}));

	const stored = indexRecords(guests, rows);
	const changed = [...index.changed.values()];
	checkRecordCount(
		guests,
		rows.length + changed.filter(({ id }) => !stored.has(id)).length,
	);
	const newRow = {
		ownerId: viewer.id,
		profileId: viewer.id,
		stamps: {},
		importJobId,
	};
	await store.saveRecords(
		guests,
		changed.map((record) => ({
			...(stored.get(record.id) ?? newRow),
			record,
			deleted: false,
		})),
	);
	return resolved;
}

/** Participants hold a copy of their guest's name, so a new name is written to them too. */
export async function updateGuest(
	edit: StoreEdit,
	input: RecordInput,
	mergedGuest?: Player,
): Promise<GuestRecord> {
	const guest = (await updateRecord(edit, guests, input)) as GuestRecord;
	const target = toGuestPlayer(guest);
	if (input.body.name)
		await edit.store.renameParticipants(edit.viewer.id, {
			source: mergedGuest ?? target,
			target,
		});
	return guest;
}

export async function renameOrMergeGuest(
	edit: StoreEdit,
	input: GuestRenameInput,
): Promise<void> {
	const { store, viewer } = edit;
	const index = indexGuests(
		await store.readRecords(guests, { ownerId: viewer.id }),
	);
	const { source, record, redirects } = planGuestRename(index, input);
	if (!record) return;
	const mergedIds = Object.keys(redirects);
	if (mergedIds.length > 0) {
		await store.lock(`shelf:${getShelfId(viewer)}`);
		for (const ownerId of new Set([viewer.id, getShelfId(viewer)]))
			await redirectReferences(store, ownerId, {
				target: guests.name,
				redirects,
			});
		await store.deleteRecords(guests, viewer.id, mergedIds);
		// The list extends the stored one, so it must not lose to an edit with a later timestamp.
		await updateRecord({ ...edit, stamp: edit.receivedAt }, guests, {
			params: record,
			body: { mergedIds: record.mergedIds },
		});
	}
	await updateGuest(
		edit,
		{ params: record, body: { name: record.name } },
		source,
	);
}
