import { hash } from "node:crypto";
import type pg from "pg";
import type { Sequelize } from "sequelize";

interface PreparedStatement {
	name: string;
	/** The SQL with positional parameters. */
	text: string;
	parameterNames: string[];
}

const PARAMETER_NAME = /(?<=\$)\w+/g;

const statementsBySql = new Map<string, PreparedStatement>();

function createStatement(sql: string): PreparedStatement {
	const parameterNames = [...new Set(sql.match(PARAMETER_NAME))];
	const text = sql.replace(PARAMETER_NAME, (name) =>
		String(parameterNames.indexOf(name) + 1),
	);
	return { name: hash("sha1", sql), text, parameterNames };
}

/** Sequelize has no named statements, so this passes one to the driver, on a connection from Sequelize's pool. */
export async function runPreparedQuery<Row extends object>(
	{ connectionManager }: Sequelize,
	sql: string,
	bind: Record<string, unknown> = {},
): Promise<Row[]> {
	const statement = statementsBySql.get(sql) ?? createStatement(sql);
	statementsBySql.set(sql, statement);
	const { name, text, parameterNames } = statement;
	const values = parameterNames.map((parameterName) => bind[parameterName]);

	const client = (await connectionManager.getConnection({
		type: "read",
	})) as pg.Client;
	try {
		return (await client.query<Row>({ name, text, values })).rows;
	} finally {
		connectionManager.releaseConnection(client);
	}
}
