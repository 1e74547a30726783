import { setTimeout as sleep } from "node:timers/promises";
import type { Request as Incoming, Response } from "express";
import {
	APP_RETURN_URL,
	UNVERIFIED_ADDRESS,
} from "@lidlift/core/sign-in/provider-return";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import type { Settings } from "@lidlift/env/settings";
import type { Context } from "../../context";
import { rateLimit } from "../../rate-limits/rate-limit";
import { forwardCookies } from "./credentials";
import { PROVIDER_ID, providerAuthOf } from "./provider-auth";

const DISCOVERY_TIMEOUT_MS = 10_000;

const startsByClient = rateLimit({
	name: "provider-by-client",
	times: 20 * signInLimits.peoplePerClient,
	perMinutes: 60,
	excess: "Too many sign-ins were started from this network",
});

export function providerName({
	OIDC_ISSUER,
	OIDC_NAME,
}: Settings): string | null {
	return OIDC_ISSUER ? (OIDC_NAME ?? new URL(OIDC_ISSUER).hostname) : null;
}

/** Sends the browser to the provider. It only ever comes back to the sign-in screen, which knows where `next` may lead. */
export async function startProviderSignIn(
	context: Context,
	client: string,
	{ from, next }: { from: "web" | "app"; next?: string },
	response: Response,
): Promise<void> {
	const auth = providerAuthOf(context);
	await startsByClient.spend(context, client);
	const home = new URL(
		from === "app" ? APP_RETURN_URL : `${context.settings.PUBLIC_URL}/sign-in`,
	);
	if (next) home.searchParams.set("next", next);

	const started = await Promise.race([
		auth.api.signInSocial({
			body: {
				provider: PROVIDER_ID,
				callbackURL: home.href,
				errorCallbackURL: home.href,
			},
			returnHeaders: true,
		}),
		sleep(DISCOVERY_TIMEOUT_MS, undefined, { ref: false }),
	]).catch((error: unknown) =>
		context.log.warn({ err: error }, "sign-in provider not reached"),
	);

	if (started?.response.url) {
		forwardCookies(started.headers, response);
		response.redirect(started.response.url);
	} else {
		home.searchParams.set("error", "unreachable");
		response.redirect(home.href);
	}
}

/** The only request that reaches better-auth's own router. */
export async function finishProviderSignIn(
	context: Context,
	request: Incoming,
	response: Response,
): Promise<void> {
	const callbackUrl = new URL(request.originalUrl, context.settings.PUBLIC_URL);
	const { headers } = await providerAuthOf(context).handler(
		new Request(callbackUrl, {
			headers: { cookie: request.headers.cookie ?? "" },
		}),
	);
	forwardCookies(headers, response);
	const returnUrl = new URL(
		headers.get("Location") ?? "/sign-in?error=failed",
		context.settings.PUBLIC_URL,
	);
	// For an existing account, better-auth rejects an unverified address with its own code, before validateUserInfo runs.
	if (returnUrl.searchParams.get("error") === "account_not_linked")
		returnUrl.searchParams.set("error", UNVERIFIED_ADDRESS);
	response.redirect(returnUrl.href);
}
