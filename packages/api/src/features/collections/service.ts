import { randomUUID } from "node:crypto";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import {
	buildRecord,
	changeRecord,
	checkRecordCount,
	getOwnerId,
	indexRecords,
	type StoredRecord,
} from "@lidlift/core/collections/records";
import {
	recordArrival,
	trackTimestamps,
} from "@lidlift/core/edits/field-timestamps";
import { personal } from "@lidlift/core/games/personal-data";
import { notFound } from "@lidlift/core/http/api-error";
import type { StoreEdit } from "../edits/apply-once";
import { lockShelf } from "../edits/lock-shelf";
import { keepReplacedNote } from "./keep-replaced-note";
import { resolveReferences } from "./references";

/** The validated request of a collection's edit route. A create has no `params`, and a delete no `body`. */
export interface RecordInput {
	params: { id: string };
	body: RecordFields;
}

async function lockRecord(
	edit: StoreEdit,
	collection: Collection,
	requestedKey: string,
): Promise<StoredRecord | undefined> {
	const { store, viewer } = edit;
	if (collection.scope === "shelf") await lockShelf(edit);
	const ownerId = getOwnerId(collection, viewer);
	const key =
		collection.key === "id"
			? requestedKey
			: (await store.requireVisibleGame(viewer, requestedKey)).id;
	const rows = await store.readRecords(collection, { ownerId, ids: [key] });
	const stored = indexRecords(collection, rows).get(key);
	if (stored || collection.key === "id") return stored;
	return {
		record: { gameId: key, ...collection.defaults },
		ownerId,
		profileId: viewer.id,
		stamps: {},
	};
}

async function saveRecord(
	{ store, receivedAt }: StoreEdit,
	collection: Collection,
	stored: StoredRecord,
): Promise<RecordFields> {
	const stamps = recordArrival(stored.stamps, receivedAt);
	await store.saveRecords(collection, [
		{ ...stored, stamps, importJobId: null },
	]);
	return stored.record;
}

/** Idempotent for an id that exists. With the id of a deleted record, it undoes the deletion. */
export async function createRecord(
	edit: StoreEdit,
	collection: Collection,
	{ body }: Pick<RecordInput, "body">,
): Promise<RecordFields> {
	const { store, viewer } = edit;
	const id = (body.id as string | undefined) ?? randomUUID();
	const existing = await lockRecord(edit, collection, id);
	const timestamps = trackTimestamps(existing?.stamps, edit.stamp);
	if (existing && !(existing.deleted && timestamps.claim("deleted")))
		return existing.record;

	const ownerId = getOwnerId(collection, viewer);
	if (!existing)
		checkRecordCount(
			collection,
			(await store.countRecords(collection, ownerId)) + 1,
		);
	const fields = await resolveReferences(
		edit,
		body,
		collection.references,
		existing?.record,
	);
	return saveRecord(edit, collection, {
		record: buildRecord(collection, id, fields),
		ownerId,
		profileId: existing?.profileId ?? viewer.id,
		stamps: timestamps.stamps,
	});
}

export async function updateRecord(
	edit: StoreEdit,
	collection: Collection,
	{ params, body }: RecordInput,
): Promise<RecordFields> {
	const stored = await lockRecord(edit, collection, params.id);
	// A queued edit could not know of the deletion. It is accepted, and the record stays deleted.
	if (!stored || (stored.deleted && !edit.wasQueued))
		throw notFound(collection.recordName);
	const change = await resolveReferences(
		edit,
		body,
		collection.references,
		stored.record,
	);
	const timestamps = trackTimestamps(stored.stamps, edit.stamp);
	const record = changeRecord(collection, stored.record, change, timestamps);
	if (collection.name === personal.name)
		await keepReplacedNote(edit, {
			gameId: record.gameId as string,
			playId: null,
			previous: stored.record.privateNote as string,
			requested: change.privateNote as string | undefined,
			result: record.privateNote as string,
		});
	return saveRecord(edit, collection, {
		...stored,
		record,
		stamps: timestamps.stamps,
	});
}

export async function deleteRecord(
	edit: StoreEdit,
	collection: Collection,
	{ params }: Pick<RecordInput, "params">,
): Promise<void> {
	const stored = await lockRecord(edit, collection, params.id);
	if (!stored) throw notFound(collection.recordName);
	const timestamps = trackTimestamps(stored.stamps, edit.stamp);
	// Deleting a record that has since been merged must not delete the one that it was merged into.
	if (stored.record.id !== params.id || !timestamps.claim("deleted")) return;
	await saveRecord(edit, collection, {
		...stored,
		deleted: true,
		stamps: timestamps.stamps,
	});
}

export const recordActions = {
	create: createRecord,
	update: updateRecord,
	delete: deleteRecord,
};
