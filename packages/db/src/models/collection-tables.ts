import type { CollectionName } from "@lidlift/core/collection-registry";
import type { Collection } from "@lidlift/core/collections/define-collection";
import type { CollectionTable } from "./collection-table";
import { personalTable } from "./personal-game-data";

const tables: Record<CollectionName, CollectionTable> = {
	personal: personalTable,
};

export function getCollectionTable({ name }: Collection): CollectionTable {
	return tables[name as CollectionName];
}
