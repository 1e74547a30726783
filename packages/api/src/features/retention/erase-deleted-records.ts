import { DataTypes, type DataType } from "sequelize";
import { collections } from "@lidlift/core/collection-registry";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import type { Database } from "@lidlift/db/database";
import { getCollectionTable } from "@lidlift/db/models/collection-tables";
import type { Job } from "../../jobs/define-job";
import { clearEditOutcomes, eraseRecords } from "./repository";

/** For the fields without a default. A required reference has none, because its column has a foreign key. */
const BLANK_VALUES = new Map<DataType, unknown>([
	[DataTypes.TEXT, ""],
	[DataTypes.DATEONLY, "1970-01-01"],
]);

function getBlankFields(collection: Collection): RecordFields {
	const { name, defaults, references = {}, retainedFields = [] } = collection;
	const blankFields: RecordFields = {};
	for (const [field, type] of Object.entries(
		getCollectionTable(collection).columns,
	)) {
		if (retainedFields.includes(field)) continue;
		if (field in defaults) blankFields[field] = defaults[field];
		else if (BLANK_VALUES.has(type))
			blankFields[field] = BLANK_VALUES.get(type);
		else if (!(field in references))
			throw new Error(
				`${name}.${field} has neither a default nor a blank value`,
			);
	}
	return blankFields;
}

/** Keeps each row with its id and timestamps, so that references stay valid and neither a late edit nor an import restores the record. */
export async function eraseDeletedRecords(database: Database): Promise<void> {
	for (const collection of collections.filter(({ key }) => key === "id"))
		await database.inTransaction(async (db) => {
			const ids = await eraseRecords(
				db,
				collection,
				getBlankFields(collection),
			);
			await clearEditOutcomes(db, ids);
		});
}

export const eraseDeletedRecordsJob: Job<object> = {
	name: "erase-deleted-records",
	// Daily, because it scans each collection's table.
	schedule: "37 3 * * *",
	run: ({ db }) => eraseDeletedRecords(db),
};
