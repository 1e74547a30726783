import { DataTypes, Op, type WhereOptions } from "sequelize";
import {
	collections,
	type CollectionName,
} from "@lidlift/core/collection-registry";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import type { StoredRecord } from "@lidlift/core/collections/records";
import { listReferencePaths } from "@lidlift/core/collections/references";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { getCollectionTable } from "@lidlift/db/models/collection-tables";
import {
	insertRows,
	selectFields,
	toColumnName,
} from "../../sql/bulk-repository";
import { readPageJson } from "../../sql/page-repository";

interface RecordQuery {
	/** Selects a record as devices see it. */
	columns: string;
	/** The record's key, a uuid. */
	key: string;
	/** FROM and WHERE clauses for the viewer's undeleted records, as `record`. Binds `$viewerId` or `$shelfId`. */
	source: string;
}

/** `derivedFields` has an SQL expression for each field that is not read from its column. */
export function getRecordQuery(
	collection: Collection,
	derivedFields: Record<string, string> = {},
): RecordQuery {
	const { key, scope } = collection;
	const { tableName, columns } = getCollectionTable(collection);
	const isOwn =
		scope === "shelf"
			? "record.shelf_id = $shelfId"
			: "record.profile_id = $viewerId";
	return {
		columns: [key, ...Object.keys(columns)]
			.map((field) =>
				field in derivedFields
					? `${derivedFields[field]} AS "${field}"`
					: selectFields("record", [field]),
			)
			.join(", "),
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
	.flatMap(({ tableName, column, ownerColumn, isArray }) => {
		const select = `SELECT ${isArray ? `unnest(${column})` : column} FROM ${tableName} WHERE ${ownerColumn}`;
		// One equality for each owner. With IN, the planner scans the whole table while few shelves have records.
		return ownerColumn === "shelf_id"
			? [
					`${select} = $shelfId`,
					`${select} = $viewerId AND $viewerId::uuid <> $shelfId::uuid`,
				]
			: [`${select} = $viewerId`];
	})
	.join(" UNION ALL ");

/** Selects the `id` of the owner of each record that references the game `g`. */
export const RECORD_OWNER_IDS = gameColumns
	.map(
		({ tableName, column, ownerColumn, isArray }) =>
			`SELECT ${ownerColumn} AS id FROM ${tableName} WHERE ${column} ${isArray ? "@> ARRAY[g.id]" : "= g.id"}`,
	)
	.join(" UNION ALL ");

export interface RecordFilter {
	ownerId?: string;
	/** Only the records that have one of these ids as their key, in `mergedIds`, or in a reference to `target`. */
	ids?: readonly string[];
	target?: string;
}

function getModel(db: Database, { name }: Collection) {
	return db.models.collections[name as CollectionName];
}

function getOwnerField({ scope }: Collection): string {
	return scope === "shelf" ? "shelfId" : "profileId";
}

function matchIds(
	collection: Collection,
	path: string,
	ids: readonly string[],
): WhereOptions[] {
	const [field = "", nestedField] = path.split(".");
	if (nestedField)
		return ids.map((id) => ({
			[field]: { [Op.contains]: [{ [nestedField]: id }] },
		}));
	const isArray =
		getCollectionTable(collection).columns[field] instanceof DataTypes.ARRAY;
	return [{ [field]: isArray ? { [Op.overlap]: ids } : ids }];
}

/** Includes deleted records. With `ids`, it locks the rows until the transaction ends. */
export async function readRecords(
	db: Database,
	collection: Collection,
	{ ownerId, ids, target = "" }: RecordFilter,
): Promise<StoredRecord[]> {
	const paths = listReferencePaths(collection.references, target);
	if (ownerId) paths.push(collection.key);
	if (ownerId && "mergedIds" in collection.defaults) paths.push("mergedIds");
	const rows = (await getModel(db, collection).findAll({
		where: {
			...(ownerId && { [getOwnerField(collection)]: ownerId }),
			...(ids && {
				[Op.or]: paths.flatMap((path) => matchIds(collection, path, ids)),
			}),
		},
		transaction: db.transaction,
		lock: ids !== undefined,
		raw: true,
	})) as unknown as RecordFields[];
	return rows.map(
		({ profileId, shelfId, stamps, deleted, importJobId, ...record }) =>
			({
				record,
				ownerId: shelfId ?? profileId,
				profileId,
				stamps,
				deleted,
				importJobId,
			}) as StoredRecord,
	);
}

export function countRecords(
	db: Database,
	collection: Collection,
	ownerId: string,
): Promise<number> {
	return getModel(db, collection).count({
		where: { [getOwnerField(collection)]: ownerId },
		transaction: db.transaction,
	});
}

export function saveRecords(
	db: Database,
	collection: Collection,
	records: readonly StoredRecord[],
): Promise<void> {
	const ownerField = getOwnerField(collection);
	const rows = records.map(
		({
			record,
			ownerId,
			profileId,
			stamps,
			deleted = false,
			importJobId = null,
		}) => ({
			...record,
			profileId,
			[ownerField]: ownerId,
			stamps,
			deleted,
			importJobId,
		}),
	);
	return insertRows(db, getModel(db, collection), rows, {
		keyFields: [ownerField, collection.key],
	});
}

/** Removes the rows, unlike a delete edit. */
export async function deleteRecords(
	db: Database,
	collection: Collection,
	ownerId: string,
	keys: readonly string[],
): Promise<void> {
	if (keys.length === 0) return;
	await getModel(db, collection).destroy({
		where: { [getOwnerField(collection)]: ownerId, [collection.key]: keys },
		transaction: db.transaction,
	});
}

export function readRecordPageJson(
	db: Database,
	viewer: Profile,
	collection: Collection,
	cursor?: string,
	derivedFields?: Record<string, string>,
): Promise<string> {
	const { columns, key, source } = getRecordQuery(collection, derivedFields);
	return readPageJson(
		db,
		{ listName: collection.name, columns, source, sortKey: `${key}::text` },
		{ viewerId: viewer.id, shelfId: getShelfId(viewer), cursor },
	);
}
