import { collections, getCollection } from "@lidlift/core/collection-registry";
import type { Collection } from "@lidlift/core/collections/define-collection";
import {
	getOwnerId,
	getRecordKey,
	indexRecords,
	redirectRecords,
	type Redirection,
} from "@lidlift/core/collections/records";
import {
	listReferencedIds,
	listReferencePaths,
	mapReferences,
	type References,
} from "@lidlift/core/collections/references";
import { notFound } from "@lidlift/core/http/api-error";
import type { EditStore } from "../../edit-store";
import type { StoreEdit } from "../edits/apply-once";

function listReferringCollections(target: string): Collection[] {
	return collections.filter(
		({ references }) => listReferencePaths(references, target).length > 0,
	);
}

/** Maps each of `ids` that the viewer may reference to its current id. Throws for a game that they cannot see. */
export async function resolveIds(
	{ store, viewer }: Pick<StoreEdit, "store" | "viewer">,
	target: string,
	ids: readonly string[],
): Promise<Map<string, string>> {
	if (ids.length === 0) return new Map();
	if (target === "games") {
		const games = await store.resolveVisibleGames(viewer, ids);
		return new Map([...games].map(([id, game]) => [id, game.id]));
	}
	if (target === "people") {
		const profileIds = [
			...(await store.listMemberIds(viewer)),
			...(await store.listFriendIds(viewer.id)),
		];
		return new Map(profileIds.map((id) => [id, id]));
	}
	const collection = getCollection(target);
	const rows = await store.readRecords(collection, {
		ownerId: getOwnerId(collection, viewer),
		ids,
	});
	return new Map(
		[...indexRecords(collection, rows)].map(([id, { record }]) => [
			id,
			getRecordKey(collection, record),
		]),
	);
}

/** Returns `fields` with current ids. Throws 404 for an id that the viewer may not reference, unless `previous` has it already. */
export async function resolveReferences<Fields extends object>(
	edit: StoreEdit,
	fields: Fields,
	references: References = {},
	previous: object = {},
): Promise<Fields> {
	const idsByTarget = new Map<string, Map<string, string>>();
	for (const target of new Set(Object.values(references))) {
		const previousIds = listReferencedIds(previous, references, target);
		const resolvedIds = await resolveIds(
			edit,
			target,
			listReferencedIds(fields, references, target),
		);
		idsByTarget.set(
			target,
			new Map([...previousIds.map((id) => [id, id] as const), ...resolvedIds]),
		);
	}
	return mapReferences(fields, references, ({ target, id }) => {
		const currentId = idsByTarget.get(target)?.get(id);
		if (currentId) return currentId;
		throw notFound(
			target === "people" ? "Person" : getCollection(target).recordName,
		);
	});
}

/** Rewrites the references in the records of one profile or shelf. */
export async function redirectReferences(
	store: EditStore,
	ownerId: string,
	redirection: Redirection,
): Promise<void> {
	const { target, redirects } = redirection;
	const ids = Object.entries(redirects).flat();
	for (const collection of listReferringCollections(target)) {
		const rows = await store.readRecords(collection, { ownerId, ids, target });
		if (rows.length === 0) continue;
		await store.saveRecords(
			collection,
			redirectRecords(collection, rows, redirection),
		);
		await store.deleteRecords(collection, ownerId, Object.keys(redirects));
	}
}

/** Removes a deleted account's id from everyone's records. */
export async function removePersonReferences(
	store: EditStore,
	profileId: string,
): Promise<void> {
	for (const collection of listReferringCollections("people")) {
		const rows = await store.readRecords(collection, {
			ids: [profileId],
			target: "people",
		});
		await store.saveRecords(
			collection,
			rows.map((row) => ({
				...row,
				record: mapReferences(row.record, collection.references, ({ id }) =>
					id === profileId ? null : id,
				),
			})),
		);
	}
}
