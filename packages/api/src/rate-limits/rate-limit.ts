import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "@lidlift/core/http/api-error";
import { plural } from "@lidlift/core/words";
import { oncePerServer, type Context } from "../context";
import { keyedHash } from "../keyed-hash";

interface Allowance {
	name: string;
	times: number;
	perMinutes: number;
	/** Begins the refusal, as in "Too many wrong codes". */
	excess: string;
}

/** Both calls take a connection of their own, so make them outside any transaction. */
interface RateLimit {
	/** Counts one use, and refuses with a 429 once the allowance is spent. */
	spend(context: Context, key: string): Promise<void>;
	refund(context: Context, key: string): Promise<void>;
}

/** Kept in PostgreSQL, for all server processes. Keys are hashed, so the table names nobody. */
export function rateLimit({
	name,
	times,
	perMinutes,
	excess,
}: Allowance): RateLimit {
	const limiterOf = oncePerServer(
		({ db }) =>
			new RateLimiterPostgres({
				storeClient: db.sequelize,
				storeType: "sequelize",
				tableName: "rate_limits",
				tableCreated: true,
				keyPrefix: name,
				points: times,
				duration: perMinutes * 60,
			}),
	);

	return {
		async spend(context, key) {
			try {
				await limiterOf(context).consume(keyedHash(context.settings, key));
			} catch (error) {
				if (!(error instanceof RateLimiterRes)) throw error;
				const minutes = Math.max(1, Math.ceil(error.msBeforeNext / 60_000));
				throw new ApiError(
					429,
					"rate_limited",
					`${excess}. Try again in ${plural(minutes, "minute")}.`,
				);
			}
		},
		async refund(context, key) {
			await limiterOf(context).reward(keyedHash(context.settings, key));
		},
	};
}
