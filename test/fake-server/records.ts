import {
	collections,
	type CollectionName,
} from "@lidlift/core/collection-registry";
import type { Collection } from "@lidlift/core/collections/define-collection";
import { getOwnerId } from "@lidlift/core/collections/records";
import { listReferencedIds } from "@lidlift/core/collections/references";
import type { Caller } from "./handle";
import type { World } from "./world";

export function getTable(world: World, { name }: Collection) {
	return world.records[name as CollectionName];
}

/** The viewer's undeleted records. */
export function listRecords({ world, viewer }: Caller, collection: Collection) {
	const rows = getTable(world, collection).of(getOwnerId(collection, viewer));
	return [...rows.values()]
		.filter(({ deleted }) => !deleted)
		.map(({ record }) => record);
}

/** The games that the records of a profile or shelf reference. */
export function listRecordGameIds(world: World, ownerId: string) {
	return collections.flatMap((collection) =>
		[...getTable(world, collection).of(ownerId).values()].flatMap(
			({ record }) => listReferencedIds(record, collection.references, "games"),
		),
	);
}
