import { setTimeout as sleep } from "node:timers/promises";
import type { Request as Incoming, Response } from "express";
import { ApiError } from "@lidlift/core/http/api-error";
import {
	APP_RETURN_URL,
	UNVERIFIED_ADDRESS,
} from "@lidlift/core/sign-in/provider-return";
import { authRoutes, type ProviderId } from "@lidlift/core/sign-in/routes";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import type { Context } from "../../context";
import { clientOf } from "../../rate-limits/client-of";
import { rateLimit } from "../../rate-limits/rate-limit";
import { forwardCookies } from "./credentials";
import { mailSignInCode } from "./mail-sign-in-code";
import { getProviderAuth } from "./provider-auth";
import { setLinkCookie, verifyLinkToken } from "./provider-link";

interface CallbackCall {
	context: Context;
	request: Incoming;
	response: Response;
}

const DISCOVERY_TIMEOUT_MS = 10_000;

const startsByClient = rateLimit({
	name: "provider-by-client",
	times: 20 * signInLimits.peoplePerClient,
	perMinutes: 60,
	excess: "Too many sign-ins were started from this network",
});

/** Sends the browser to the provider. It only ever comes back to the sign-in screen, which knows where `next` may lead. */
export async function startProviderSignIn(
	context: Context,
	client: string,
	{
		provider,
		from,
		next,
	}: { provider: ProviderId; from: "web" | "app"; next?: string },
	response: Response,
): Promise<void> {
	const auth = getProviderAuth(context, provider);
	await startsByClient.spend(context, client);
	const home = new URL(
		from === "app" ? APP_RETURN_URL : `${context.settings.PUBLIC_URL}/sign-in`,
	);
	if (next) home.searchParams.set("next", next);

	const started = await Promise.race([
		auth.api.signInSocial({
			body: {
				provider,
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
		home.searchParams.set("provider", provider);
		response.redirect(home.href);
	}
}

/** Apple's cross-site POST carries no SameSite=Lax state cookie. The GET that it is redirected to does. */
export function redirectFormPost(
	fields: Record<string, string>,
	response: Response,
): void {
	const query = new URLSearchParams(fields);
	response.redirect(303, `/api${authRoutes.finishAppleSignIn.path}?${query}`);
}

/** Mails a code to the address in `linkToken`, and gives the client what it needs to link the account with that code. */
async function startAddressConfirmation(
	{ context, request, response }: CallbackCall,
	linkToken: string,
	returnUrl: URL,
): Promise<void> {
	const link = await verifyLinkToken(context.settings, linkToken);
	if (!link) return;
	try {
		await mailSignInCode(context, clientOf(request), link.email);
	} catch (error) {
		// A rate limit or a mail failure: the sign-in screen names it when the user asks for a code there.
		if (error instanceof ApiError) return;
		throw error;
	}
	returnUrl.searchParams.set("codeSentTo", link.email);
	if (returnUrl.href.startsWith(APP_RETURN_URL))
		returnUrl.searchParams.set("linkToken", linkToken);
	else setLinkCookie(context.settings, response, linkToken);
}

/** The only request that reaches better-auth's own router. */
export async function finishProviderSignIn(
	call: CallbackCall,
	provider: ProviderId,
): Promise<void> {
	const { context, request, response } = call;
	const callbackUrl = new URL(request.originalUrl, context.settings.PUBLIC_URL);
	const { headers } = await getProviderAuth(context, provider).handler(
		new Request(callbackUrl, {
			headers: { cookie: request.headers.cookie ?? "" },
		}),
	);
	forwardCookies(headers, response);
	const returnUrl = new URL(
		headers.get("Location") ?? "/sign-in?error=failed",
		context.settings.PUBLIC_URL,
	);
	const query = returnUrl.searchParams;
	const linkToken = query.get("error_description");
	query.delete("error_description");
	if (query.has("error")) query.set("provider", provider);
	if (query.get("error") === UNVERIFIED_ADDRESS && linkToken)
		await startAddressConfirmation(call, linkToken, returnUrl);
	response.redirect(returnUrl.href);
}
