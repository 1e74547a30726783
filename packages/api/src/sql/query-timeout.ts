import type { Client } from "pg";
import type { Database } from "@lidlift/db/database";

/**
 * Closes the connection of a query that takes longer than `timeoutMs`, which fails the query.
 * It replaces pg's `query_timeout`, whose callback keeps every result in memory until a full garbage collection.
 */
export function addQueryTimeout(
	{ sequelize }: Database,
	timeoutMs: number,
): void {
	const timers = new WeakMap<object, NodeJS.Timeout>();
	sequelize.addHook("beforeQuery", (_options, query) => {
		const client = query.connection as Client;
		timers.set(
			query,
			setTimeout(() => void client.end(), timeoutMs),
		);
	});
	sequelize.addHook("afterQuery", (_options, query) =>
		clearTimeout(timers.get(query)),
	);
}
