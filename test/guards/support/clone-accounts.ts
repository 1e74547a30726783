import type { TestServer } from "../../support/test-server";

interface Column {
	name: string;
	type: string;
	isUnique: boolean;
}

const LIST_TABLES = `
	SELECT t.relname AS name, json_agg(json_build_object(
		'name', quote_ident(attname),
		'type', atttypid::regtype::text,
		'isUnique', EXISTS (
			SELECT FROM pg_constraint WHERE conrelid = t.oid AND contype IN ('p', 'u') AND conkey = ARRAY[attnum]
		)
	)) AS columns
	FROM pg_class t JOIN pg_attribute ON attrelid = t.oid
	WHERE t.relkind = 'r' AND t.relnamespace = 'public'::regnamespace
		AND attnum > 0 AND NOT attisdropped AND attgenerated = '' AND attidentity = ''
	GROUP BY t.relname HAVING bool_or(atttypid = 'uuid'::regtype)`;

/** All clones share the catalog, as real accounts do. */
const CATALOG_IDS = "SELECT id FROM games WHERE NOT is_manual";

function selectClonedId(id: string) {
	return `CASE WHEN ${id} IN (${CATALOG_IDS}) THEN ${id} ELSE md5(${id}::text || clone_index)::uuid END`;
}

function selectClonedValue({ name, type, isUnique }: Column) {
	if (type === "uuid") return selectClonedId(name);
	if (type === "uuid[]")
		return `ARRAY(SELECT ${selectClonedId("element")} FROM unnest(${name}) element)`;
	return type === "text" && isUnique ? `${name} || clone_index` : name;
}

function buildInsert(tableName: string, columns: Column[]) {
	const isAccountRow = columns
		.filter(({ type }) => type === "uuid")
		.map(({ name }) => `${name} NOT IN (${CATALOG_IDS})`)
		.join(" OR ");
	return `INSERT INTO ${tableName} (${columns.map(({ name }) => name).join()})
		SELECT ${columns.map(selectClonedValue).join()}
		FROM ${tableName}, generate_series(1, $1::int) clone_index WHERE ${isAccountRow}
		ON CONFLICT DO NOTHING RETURNING '${tableName}' AS name`;
}

/** Copies every account's rows `cloneCount` times under new ids, in all tables. Resolves to the tables that grew. */
export async function cloneAccounts(server: TestServer, cloneCount: number) {
	const tables = await server.sql(LIST_TABLES);
	const inserts = tables.map(
		({ name, columns }) => `cloned_${name} AS (${buildInsert(name, columns)})`,
	);
	// In one statement, foreign keys are checked at its end, so the order of the tables does not matter.
	const grownTables = await server.sql(
		`WITH ${inserts.join()} ${tables.map(({ name }) => `SELECT name FROM cloned_${name}`).join(" UNION ")}`,
		[cloneCount],
	);
	return new Set<string>(grownTables.map(({ name }) => name));
}
