import { partition, pick } from "es-toolkit";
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

type Row = Record<string, unknown>;

/**
 * Serializes `rows` and returns the function that writes them: in one statement, without the model instances that
 * `bulkCreate` builds. It writes the fields of the first row that `model` has.
 */
export function prepareInsert(
	model: ModelStatic<Model>,
	rows: readonly object[],
	upsert?: Upsert,
): (db: Database) => Promise<void> {
	const [firstRow, ...otherRows] = rows as readonly Row[];
	if (!firstRow) return () => Promise.resolve();
	const attributes = model.getAttributes();
	const fields = Object.keys(attributes).filter((field) => field in firstRow);
	// PostgreSQL's time to parse JSON grows with its keys, so a value that every row has is sent once.
	// A record needs at least one column, so the first field is always sent with each row.
	const [rowFields, sharedFields] = partition(
		fields,
		(field) =>
			field === fields[0] ||
			otherRows.some((row) => row[field] !== firstRow[field]),
	);
	const declareColumns = (names: string[]): string =>
		names.map((name) => `"${name}" ${String(attributes[name]?.type)}`).join();
	const values = fields.map(
		(field) => `${rowFields.includes(field) ? "given" : "shared"}."${field}"`,
	);
	const sql = `
		INSERT INTO ${model.tableName} AS existing (${fields.map(quoteColumn).join()})
		SELECT ${values.join()}
		FROM json_to_record($shared) AS shared (${declareColumns(fields)}),
			json_to_recordset($rows) AS given (${declareColumns(rowFields)})
		${upsert ? getConflictClause(fields, upsert) : ""}`;
	const bind = {
		shared: JSON.stringify(pick(firstRow, sharedFields)),
		rows: JSON.stringify(rows.map((row) => pick(row as Row, rowFields))),
	};
	return async (db) => {
		await db.query(sql, bind);
	};
}

export function insertRows(
	db: Database,
	model: ModelStatic<Model>,
	rows: readonly object[],
	upsert?: Upsert,
): Promise<void> {
	return prepareInsert(model, rows, upsert)(db);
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
