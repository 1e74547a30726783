import { hash } from "node:crypto";
import type pg from "pg";
import type { Sequelize } from "sequelize";
import { startQueryTimer } from "./query-timeout";

interface Statement {
	name: string;
	/** The SQL with `$1` for the first of `parameterNames`, and so on. */
	text: string;
	parameterNames: string[];
}

export type Query = <Row extends object>(
	sql: string,
	bind?: Record<string, unknown>,
) => Promise<Row[]>;

const PARAMETER_NAME = /(?<=\$)\w+/g;

const statementsBySql = new Map<string, Statement>();

function getStatement(sql: string): Statement {
	const cached = statementsBySql.get(sql);
	if (cached) return cached;
	const parameterNames = [...new Set(sql.match(PARAMETER_NAME))];
	const text = sql.replace(PARAMETER_NAME, (name) =>
		String(parameterNames.indexOf(name) + 1),
	);
	const statement = { name: hash("sha1", sql), text, parameterNames };
	statementsBySql.set(sql, statement);
	return statement;
}

/**
 * Runs named statements through pg, on the connections of Sequelize's pool.
 * Sequelize cannot name a statement, and it rewrites the parameters on every call, which the load benchmark shows.
 */
export function createPreparedQuery(
	{ connectionManager }: Sequelize,
	timeoutMs: number | undefined,
): Query {
	return async (sql, bind = {}) => {
		const { name, text, parameterNames } = getStatement(sql);
		const values = parameterNames.map((parameterName) => {
			if (bind[parameterName] === undefined)
				throw new Error(`Bind parameter "$${parameterName}" has no value`);
			return bind[parameterName];
		});
		const client = (await connectionManager.getConnection({
			type: "read",
		})) as pg.Client;
		const timer = startQueryTimer(client, timeoutMs);
		try {
			// pg's own promise has a callback that V8 allocates in the old generation, which keeps the rows until a full collection.
			return await new Promise((resolve, reject) =>
				client.query({ name, text, values }, (error, result) =>
					error ? reject(error) : resolve(result.rows),
				),
			);
		} finally {
			clearTimeout(timer);
			connectionManager.releaseConnection(client);
		}
	};
}
