import { RateLimiterPostgres } from "rate-limiter-flexible";
import { oncePerServer, type Context } from "../context";
import { keyedHash } from "../keyed-hash";

/** Each call takes a connection of its own, so make it outside any transaction. */
interface Counter {
	add(
		context: Context,
		key: string,
		amount: number,
	): Promise<{ count: number; expiresInMs: number }>;
	has(context: Context, key: string): Promise<boolean>;
	/** Starts a new window with a count of 0. */
	reset(context: Context, key: string): Promise<unknown>;
}

/** Fixed-window counts in PostgreSQL, shared by all server processes. Keys are hashed, so the table identifies nobody. */
export function createCounter(name: string, windowMinutes: number): Counter {
	const duration = windowMinutes * 60;
	const getStore = oncePerServer(
		({ db }) =>
			new RateLimiterPostgres({
				storeClient: db.sequelize,
				storeType: "sequelize",
				tableName: "rate_limits",
				tableCreated: true,
				keyPrefix: name,
				points: 0,
				duration,
			}),
	);
	return {
		async add(context, key, amount) {
			const { consumedPoints, msBeforeNext } = await getStore(context).penalty(
				keyedHash(context.settings, key),
				amount,
			);
			return { count: consumedPoints, expiresInMs: msBeforeNext };
		},
		has: async (context, key) =>
			(await getStore(context).get(keyedHash(context.settings, key))) !== null,
		reset: (context, key) =>
			getStore(context).set(keyedHash(context.settings, key), 0, duration),
	};
}
