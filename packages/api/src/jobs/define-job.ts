import type { Queue, SendOptions } from "pg-boss";
import { QueryTypes } from "sequelize";
import type { Database } from "@lidlift/db/database";
import type { Context } from "../context";

/** Background work. It is started again after a crash, so `run` must be safe to repeat. */
export interface Job<Data extends object> {
	name: string;
	queue?: Omit<Queue, "name">;
	/** How many may run at once in one server process. */
	concurrency?: number;
	/** A cron expression, for work that starts by itself. */
	schedule?: string;
	run(
		context: Context,
		data: Data,
		attempt: { signal: AbortSignal; isLast: boolean },
	): Promise<void>;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueue<Data extends object>(
	{ boss, db }: { boss: Context["boss"]; db: Database },
	job: Pick<Job<Data>, "name">,
	data: Data,
	options: SendOptions = {},
): Promise<void> {
	await boss.send(job.name, data, {
		...options,
		db: {
			executeSql: async (sql, bind) => ({
				// eslint-disable-next-line no-restricted-syntax -- The SQL is pg-boss's.
				rows: await db.sequelize.query(sql, {
					bind,
					transaction: db.transaction,
					type: QueryTypes.SELECT,
				}),
			}),
		},
	});
}
