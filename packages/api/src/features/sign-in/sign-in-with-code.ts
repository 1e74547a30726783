import { isAPIError } from "better-auth/api";
import type { Response } from "express";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import type { Context } from "../../context";
import { rateLimit } from "../../rate-limits/rate-limit";
import { findProfile } from "../profile/repository";
import { authOf } from "./auth";
import { consumeAttempt, MAX_ATTEMPTS_PER_HOUR } from "./code-attempts";
import { forwardCookies } from "./credentials";
import { linkProviderAccount } from "./provider-link";

const { codeMinutes, peoplePerClient, triesPerCode } = signInLimits;

const triesByClient = rateLimit({
	name: "tries-by-client",
	times: MAX_ATTEMPTS_PER_HOUR * peoplePerClient,
	perMinutes: 60,
	excess: "Too many codes were tried from this network",
});

function toApiError(reason: string | undefined): ApiError {
	if (reason === "OTP_EXPIRED")
		return new ApiError(
			400,
			"code_expired",
			`That code is over ${codeMinutes} minutes old. Ask for a new one.`,
		);
	if (reason === "TOO_MANY_ATTEMPTS")
		return new ApiError(
			400,
			"code_spent",
			`A code allows ${triesPerCode} tries. Ask for a new one.`,
		);
	return new ApiError(
		400,
		"wrong_code",
		"That code isn't right. Check the latest email, or ask for a new one.",
	);
}

export async function signInWithCode(
	context: Context,
	client: string,
	{
		email,
		code,
		linkToken,
	}: { email: string; code: string; linkToken?: string },
	response: Response,
): Promise<{ token: string; profile: Profile | null }> {
	await triesByClient.spend(context, client);
	if (!(await consumeAttempt(context, client, email)))
		throw toApiError("TOO_MANY_ATTEMPTS");
	const { headers, response: signedIn } = await authOf(context)
		.api.signInEmailOTP({ body: { email, otp: code }, returnHeaders: true })
		.catch((error: unknown) => {
			throw isAPIError(error) && error.statusCode < 500
				? toApiError(error.body?.code)
				: error;
		});

	// The token in the body lacks the signature that we require.
	const token = headers.get("set-auth-token");
	if (!token) throw new Error("better-auth gave no signed token");
	if (linkToken) await linkProviderAccount(context, signedIn.user, linkToken);
	forwardCookies(headers, response);
	return { token, profile: await findProfile(context.db, signedIn.user.id) };
}
