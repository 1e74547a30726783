import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import type { Context } from "../../context";
import { createCounter } from "../../rate-limits/counter";

const { codesPerHour, triesPerCode } = signInLimits;

/** The most attempts that `grantAttempts` grants for one address in an hour. */
export const MAX_ATTEMPTS_PER_HOUR = 2 * codesPerHour * triesPerCode;

const attemptCounter = createCounter("code-attempts", 60);

/**
 * A mailed code grants `triesPerCode` attempts to the client that requested it, and as many to all other clients
 * together. So a user can change networks, and a stranger cannot use up the requester's attempts.
 */
export async function grantAttempts(
	context: Context,
	client: string,
	email: string,
): Promise<void> {
	await attemptCounter.reset(context, `${email} ${client}`);
	await attemptCounter.reset(context, email);
}

/** Resolves to false if `client` has no attempt left for `email`. */
export async function consumeAttempt(
	context: Context,
	client: string,
	email: string,
): Promise<boolean> {
	const requesterKey = `${email} ${client}`;
	const isRequester = await attemptCounter.has(context, requesterKey);
	const { count } = await attemptCounter.add(
		context,
		isRequester ? requesterKey : email,
		1,
	);
	return count <= triesPerCode;
}
