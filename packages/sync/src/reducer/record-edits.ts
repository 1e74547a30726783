import {
	collections,
	type CollectionName,
} from "@lidlift/core/collection-registry";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import {
	buildRecord,
	changeRecord,
	getRecordKey,
	redirectRecords,
	type Redirection,
} from "@lidlift/core/collections/records";
import { listReferencedIds } from "@lidlift/core/collections/references";
import { notFound } from "@lidlift/core/http/api-error";
import type { RecordEdit } from "../queue/subjects";
import { requireGame, requireShelf, type LocalLibrary } from "./local-library";

export function writeRecords(
	library: LocalLibrary,
	collection: Collection,
	written: readonly RecordFields[],
	deletedKeys: readonly string[] = [],
): LocalLibrary {
	const records = new Map<string, RecordFields>(
		library[collection.name as CollectionName],
	);
	for (const key of deletedKeys) records.delete(key);
	for (const record of written)
		records.set(getRecordKey(collection, record), record);
	return { ...library, [collection.name]: records };
}

/** The reducer of every collection's create, update and delete. */
export function applyRecordEdit(
	library: LocalLibrary,
	{ collection, action, key, fields }: RecordEdit,
	shelfId: string,
): LocalLibrary {
	if (collection.scope === "shelf") requireShelf(library, shelfId);
	if (action === "delete") return writeRecords(library, collection, [], [key]);
	const existing = library[collection.name].get(key);
	// After a lost response, the snapshot may have the record in a later state.
	if (existing && action === "create") return library;
	if (!existing && action === "update" && collection.key === "id")
		throw notFound(collection.recordName);
	const record = existing
		? changeRecord(collection, existing, fields)
		: buildRecord(collection, key, fields);
	for (const id of listReferencedIds(record, collection.references, "games"))
		requireGame(library, id);
	return writeRecords(library, collection, [record]);
}

export function redirectCollections(
	library: LocalLibrary,
	redirection: Redirection,
): LocalLibrary {
	return collections.reduce((updated, collection) => {
		const rows = [...library[collection.name].values()].map((record) => ({
			record,
		}));
		const written = redirectRecords(collection, rows, redirection).map(
			({ record }) => record,
		);
		return writeRecords(
			updated,
			collection,
			written,
			Object.keys(redirection.redirects),
		);
	}, library);
}
