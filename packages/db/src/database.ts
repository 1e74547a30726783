import pg from "pg";
import { QueryTypes, Sequelize, type Transaction } from "sequelize";
import { defineModels, type Models } from "./models/define-models";
import { PREPARE_PREFIX, PreparingClient } from "./preparing-client";

/** The pool, or one transaction on it. Services take either. */
export interface Database {
	sequelize: Sequelize;
	models: Models;
	/** Pass it to every model call: `{ transaction: db.transaction }`. */
	transaction: Transaction | undefined;
	/** SQL with `$name` parameters, for the reads and writes that are too large for model instances. */
	query<Row extends object>(
		sql: string,
		bind?: Record<string, unknown>,
	): Promise<Row[]>;
	/**
	 * For frequent reads: each connection parses and plans `sql` once, and keeps the statement,
	 * so `sql` must not vary with the input.
	 */
	prepared: Pick<Database, "query">;
	/** Starts a transaction, or carries on in the one that is open. */
	inTransaction<T>(work: (db: Database) => Promise<T>): Promise<T>;
	/** Holds a named lock, across all server processes, until the transaction ends. */
	lock(name: string): Promise<void>;
}

const SESSION_SETTINGS = [
	// JIT-compiling a large account's JSON queries takes seconds, and running them milliseconds.
	"SET jit = off",
	// The default of 4 models spinning disks. With it, the planner scans all plays or games to read one account's.
	"SET random_page_cost = 1.1",
].join("; ");

function scoped(
	sequelize: Sequelize,
	models: Models,
	transaction?: Transaction,
): Database {
	const db: Database = {
		sequelize,
		models,
		transaction,
		query: (sql, bind) =>
			sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT }),
		prepared: { query: (sql, bind) => db.query(PREPARE_PREFIX + sql, bind) },
		inTransaction: (work) =>
			transaction
				? work(db)
				: sequelize.transaction((started) =>
						work(scoped(sequelize, models, started)),
					),
		lock: async (name) => {
			await db.query(
				"SELECT pg_advisory_xact_lock(hashtextextended($name, 0))",
				{ name },
			);
		},
	};
	return db;
}

export function connectDatabase(url: string): Database {
	const sequelize = new Sequelize(url, {
		dialectModule: { ...pg, Client: PreparingClient },
		logging: false,
		pool: { max: 10 },
		define: { underscored: true, timestamps: false, freezeTableName: true },
		hooks: {
			async afterConnect(connection) {
				await (connection as pg.Client).query(SESSION_SETTINGS);
			},
		},
	});
	return scoped(sequelize, defineModels(sequelize));
}
