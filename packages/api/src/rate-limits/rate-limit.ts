import { ApiError } from "@lidlift/core/http/api-error";
import { plural } from "@lidlift/core/words";
import type { Context } from "../context";
import { createCounter } from "./counter";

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

export function rateLimit({
	name,
	times,
	perMinutes,
	excess,
}: Allowance): RateLimit {
	const counter = createCounter(name, perMinutes);
	return {
		async spend(context, key) {
			const { count, expiresInMs } = await counter.add(context, key, 1);
			if (count <= times) return;
			const minutes = Math.max(1, Math.ceil(expiresInMs / 60_000));
			throw new ApiError(
				429,
				"rate_limited",
				`${excess}. Try again in ${plural(minutes, "minute")}.`,
			);
		},
		async refund(context, key) {
			await counter.add(context, key, -1);
		},
	};
}
