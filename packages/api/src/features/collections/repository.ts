import { DataTypes } from "sequelize";
import { collections } from "@lidlift/core/collection-registry";
import type { Collection } from "@lidlift/core/collections/define-collection";
import { listReferencePaths } from "@lidlift/core/collections/references";
import { getCollectionTable } from "@lidlift/db/models/collection-tables";
import { selectFields, toColumnName } from "../../sql/bulk-repository";

interface RecordQuery {
	/** Selects a record as devices see it. */
	columns: string;
	/** The record's key, a uuid. */
	key: string;
	/** FROM and WHERE clauses for the viewer's undeleted records, as `record`. Binds `$viewerId` or `$shelfId`. */
	source: string;
}

export function getRecordQuery(collection: Collection): RecordQuery {
	const { key, scope } = collection;
	const { tableName, columns } = getCollectionTable(collection);
	const isOwn =
		scope === "shelf"
			? "record.shelf_id = $shelfId"
			: "record.profile_id = $viewerId";
	return {
		columns: selectFields("record", [key, ...Object.keys(columns)]),
		key: `record.${toColumnName(key)}`,
		source: `FROM ${tableName} record WHERE ${isOwn} ${key === "id" ? "AND NOT record.deleted" : ""}`,
	};
}

/** Every column of a collection that holds game ids. */
const gameColumns = collections.flatMap((collection) => {
	const { tableName, columns } = getCollectionTable(collection);
	return listReferencePaths(collection.references, "games").map((field) => ({
		tableName,
		column: toColumnName(field),
		ownerColumn: collection.scope === "shelf" ? "shelf_id" : "profile_id",
		isArray: columns[field] instanceof DataTypes.ARRAY,
	}));
});

/** Selects the id of each game that the viewer's records reference. Binds `$viewerId` and `$shelfId`. */
export const RECORD_GAME_IDS = gameColumns
	.map(
		({ tableName, column, ownerColumn, isArray }) =>
			`SELECT ${isArray ? `unnest(${column})` : column} FROM ${tableName} WHERE ${ownerColumn} IN ($viewerId, $shelfId)`,
	)
	.join(" UNION ALL ");

/** Selects the `id` of the owner of each record that references the game `g`. */
export const RECORD_OWNER_IDS = gameColumns
	.map(
		({ tableName, column, ownerColumn, isArray }) =>
			`SELECT ${ownerColumn} AS id FROM ${tableName} WHERE ${column} ${isArray ? "@> ARRAY[g.id]" : "= g.id"}`,
	)
	.join(" UNION ALL ");
