import pg from "pg";
import { QueryTypes, Sequelize, type Transaction } from "sequelize";
import { createLimiter, type Limiter } from "./create-limiter";
import { defineModels, type Models } from "./models/define-models";
import { CONNECT_TIMEOUT_MS } from "./monitor-connections";
import { createPreparedQuery, type Query } from "./prepared-query";
import { addQueryTimeout } from "./query-timeout";

/** The pool, or one transaction on it. Services take either. */
export interface Database {
	sequelize: Sequelize;
	models: Models;
	/** Pass it to every model call: `{ transaction: db.transaction }`. */
	transaction: Transaction | undefined;
	/** SQL with `$name` parameters, for the reads and writes that are too large for model instances. */
	query: Query;
	/**
	 * For frequent reads: each connection parses and plans `sql` once, and keeps the statement,
	 * so `sql` must not vary with the input. In a transaction it equals `query`.
	 */
	prepared: Pick<Database, "query">;
	/** Starts a transaction, or carries on in the one that is open. */
	inTransaction<T>(work: (db: Database) => Promise<T>): Promise<T>;
	/** Holds a named lock, across all server processes, until the transaction ends. */
	lock(name: string): Promise<void>;
	/** A transaction that starts with `lock(name)`. Use it for a lock that all accounts share: its waiters hold no connection. */
	runExclusive<T>(name: string, work: (db: Database) => Promise<T>): Promise<T>;
}

interface Pool extends Pick<Database, "sequelize" | "models"> {
	runPrepared: Query;
	limitTransactions: Limiter;
	limitLockHolders: Limiter;
}

const POOL_SIZE = 11;
/** A transaction holds its connection while it waits for a lock, so the rest of the pool is reserved for single queries. */
const MAX_TRANSACTIONS = 7;
const ACQUIRE_TIMEOUT_MS = 20_000;

const SESSION_SETTINGS = [
	// JIT-compiling a large account's JSON queries takes seconds, and running them milliseconds.
	"SET jit = off",
	// The default of 4 models spinning disks. With it, the planner scans all plays or games to read one account's.
	"SET random_page_cost = 1.1",
	// Releases the locks of a transaction whose client disconnected while packets were being dropped.
	"SET idle_in_transaction_session_timeout = '25s'",
].join("; ");

function createScope(pool: Pool, transaction?: Transaction): Database {
	const { sequelize, models, limitTransactions, limitLockHolders } = pool;
	const query: Query = (sql, bind) =>
		sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });
	const db: Database = {
		sequelize,
		models,
		transaction,
		query,
		prepared: { query: transaction ? query : pool.runPrepared },
		inTransaction(work) {
			if (transaction) return work(db);
			return limitTransactions("pool", () =>
				sequelize.transaction((started) => work(createScope(pool, started))),
			);
		},
		async lock(name) {
			await db.query(
				"SELECT pg_advisory_xact_lock(hashtextextended($name, 0))",
				{ name },
			);
		},
		runExclusive(name, work) {
			const runLocked = () =>
				db.inTransaction(async (lockedDb) => {
					await lockedDb.lock(name);
					return work(lockedDb);
				});
			// An open transaction must wait in PostgreSQL, which can detect a deadlock.
			return transaction ? runLocked() : limitLockHolders(name, runLocked);
		},
	};
	return db;
}

export function connectDatabase(
	url: string,
	{ query_timeout: queryTimeoutMs, ...clientOptions }: pg.ClientConfig = {},
): Database {
	const sequelize = new Sequelize(url, {
		dialectModule: pg,
		dialectOptions: {
			connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
			...clientOptions,
		},
		logging: false,
		pool: { max: POOL_SIZE, acquire: ACQUIRE_TIMEOUT_MS },
		define: { underscored: true, timestamps: false, freezeTableName: true },
		hooks: {
			async afterConnect(connection) {
				await (connection as pg.Client).query(SESSION_SETTINGS);
			},
		},
	});
	addQueryTimeout(sequelize, queryTimeoutMs);
	return createScope({
		sequelize,
		models: defineModels(sequelize),
		runPrepared: createPreparedQuery(sequelize, queryTimeoutMs),
		limitTransactions: createLimiter(MAX_TRANSACTIONS),
		limitLockHolders: createLimiter(1),
	});
}
