import type { Collection, RecordOf } from "./collections/define-collection";
import { personal } from "./games/personal-data";

/** A collection follows the collections that it references. */
const registry = [personal] as const;

export type RegisteredCollection = (typeof registry)[number];
export type CollectionName = RegisteredCollection["name"];

export const collections: readonly (Collection & { name: CollectionName })[] =
	registry;

/** The records of each collection, by key. */
export type CollectionMaps = {
	[C in RegisteredCollection as C["name"]]: ReadonlyMap<string, RecordOf<C>>;
};

/** Returns an object with one value for each collection's name. */
export function mapCollections<Value>(
	getValue: (collection: (typeof collections)[number]) => Value,
): Record<CollectionName, Value> {
	return Object.fromEntries(
		collections.map((collection) => [collection.name, getValue(collection)]),
	) as Record<CollectionName, Value>;
}
