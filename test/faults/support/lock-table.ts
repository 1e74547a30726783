import pg from "pg";
import { expect, onTestFinished } from "vitest";

/** Blocks writes to `tableName` until `release`, which suspends the server inside a transaction. ACCESS EXCLUSIVE also blocks reads. */
export async function lockTable(
	{ databaseUrl }: { databaseUrl: string },
	tableName: string,
	mode: "SHARE" | "ACCESS EXCLUSIVE" = "SHARE",
) {
	const client = new pg.Client({ connectionString: databaseUrl });
	await client.connect();
	onTestFinished(() => client.end());
	await client.query(`BEGIN; LOCK TABLE ${tableName} IN ${mode} MODE`);

	async function countBlockedQueries() {
		const { rowCount } = await client.query(
			"SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))",
		);
		return rowCount;
	}

	return {
		/** The connection that holds the lock. */
		client,
		countBlockedQueries,
		waitForBlockedWrite: async () => {
			await expect.poll(countBlockedQueries).toBeGreaterThan(0);
		},
		release: () => client.query("ROLLBACK"),
	};
}
