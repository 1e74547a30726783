import { campaigns } from "./campaigns/collection";
import { challenges } from "./challenges/collection";
import type { Collection, RecordOf } from "./collections/define-collection";
import { copies } from "./copies/collection";
import { wishes } from "./copies/wishes";
import { covers } from "./games/covers";
import { personal } from "./games/personal-data";
import { replacedNotes } from "./games/replaced-notes";
import { shelfDetails } from "./games/shelf-details";
import { guests } from "./guests/collection";
import { loans } from "./loans/collection";
import { gameNights } from "./nights/collection";
import { groups } from "./people/groups";

/** A collection follows the collections that it references. */
const registry = [
	personal,
	shelfDetails,
	guests,
	replacedNotes,
	copies,
	wishes,
	loans,
	groups,
	campaigns,
	covers,
	challenges,
	gameNights,
] as const;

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

export function getCollection(name: string): (typeof collections)[number] {
	const collection = collections.find((candidate) => candidate.name === name);
	if (!collection) throw new Error(`No collection is named "${name}"`);
	return collection;
}

export interface CollectionEdit {
	collection: (typeof collections)[number];
	action: "create" | "update" | "delete";
}

const ACTIONS = {
	id: ["create", "update", "delete"],
	gameId: ["update"],
} as const;

/** By edit name, such as "createGuest". */
export const collectionEdits: ReadonlyMap<string, CollectionEdit> = new Map(
	collections.flatMap((collection) =>
		ACTIONS[collection.key].map(
			(action) =>
				[action + collection.recordName, { collection, action }] as const,
		),
	),
);
