import { Utils, type Model, type ModelStatic } from "sequelize";
import type { Database } from "@lidlift/db/database";

export function toColumnName(field: string): string {
	return Utils.underscoredIf(field, true);
}

function quoteColumn(field: string): string {
	return `"${toColumnName(field)}"`;
}

/** A select list that reads each field from its column in `alias`. */
export function selectFields(alias: string, fields: readonly string[]): string {
	return fields
		.map((field) => `${alias}.${quoteColumn(field)} AS "${field}"`)
		.join(", ");
}

interface Upsert {
	/** The fields of the unique index that identifies a row. */
	keyFields: readonly string[];
	/** SQL expressions, by field, for the columns that an existing row does not take from the new one. */
	overrides?: Record<string, string>;
}

/**
 * Writes any number of rows in one statement, without the model instances that `bulkCreate` builds.
 * It writes the fields of the first row that `model` has.
 */
export async function insertRows(
	db: Database,
	model: ModelStatic<Model>,
	rows: readonly object[],
	upsert?: Upsert,
): Promise<void> {
	const [firstRow] = rows;
	if (!firstRow) return;
	const attributes = Object.entries(model.getAttributes()).filter(
		([field]) => field in firstRow,
	);
	const fields = attributes.map(([field]) => field);
	await db.query(
		`INSERT INTO ${model.tableName} AS existing (${fields.map(quoteColumn).join()})
		SELECT * FROM json_to_recordset($rows) AS given (${attributes.map(([field, { type }]) => `"${field}" ${String(type)}`).join()})
		${upsert ? getConflictClause(fields, upsert) : ""}`,
		{ rows: JSON.stringify(rows) },
	);
}

function getConflictClause(
	fields: readonly string[],
	{ keyFields, overrides }: Upsert,
): string {
	const updatedFields = new Set([...fields, ...Object.keys(overrides ?? {})]);
	const assignments = [...updatedFields]
		.filter((field) => !keyFields.includes(field))
		.map(
			(field) =>
				`${quoteColumn(field)} = ${overrides?.[field] ?? `excluded.${quoteColumn(field)}`}`,
		);
	return `ON CONFLICT (${keyFields.map(quoteColumn).join()}) DO UPDATE SET ${assignments.join()}`;
}
