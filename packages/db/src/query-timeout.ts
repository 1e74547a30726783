import type pg from "pg";
import type { Sequelize } from "sequelize";

/**
 * Closes `client` after `timeoutMs`, which fails its query. The caller clears the timer when the query ends.
 * It replaces pg's `query_timeout`, whose callback keeps every result in memory until a full garbage collection.
 */
export function startQueryTimer(
	client: pg.Client,
	timeoutMs: number | undefined,
): NodeJS.Timeout | undefined {
	return timeoutMs ? setTimeout(() => void client.end(), timeoutMs) : undefined;
}

export function addQueryTimeout(
	sequelize: Sequelize,
	timeoutMs: number | undefined,
): void {
	const timers = new WeakMap<object, NodeJS.Timeout | undefined>();
	sequelize.addHook("beforeQuery", (_options, query) => {
		timers.set(
			query,
			startQueryTimer(query.connection as pg.Client, timeoutMs),
		);
	});
	sequelize.addHook("afterQuery", (_options, query) =>
		clearTimeout(timers.get(query)),
	);
}
