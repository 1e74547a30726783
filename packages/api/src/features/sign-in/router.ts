import { authRoutes } from "@lidlift/core/sign-in/routes";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import { handle, type Endpoint } from "../../http/endpoint";
import { clientOf } from "../../rate-limits/client-of";
import { findSession } from "./identify";
import { mailSignInCode } from "./mail-sign-in-code";
import { getOidcName } from "./provider-config";
import { readLinkCookie } from "./provider-link";
import {
	finishProviderSignIn,
	redirectFormPost,
	startProviderSignIn,
} from "./provider-sign-in";
import { signInWithCode } from "./sign-in-with-code";
import { signOut, signOutElsewhere } from "./sign-out";

export const authRouter: Endpoint[] = [
	handle(authRoutes.requestCode, async ({ context, request, body }) => {
		await mailSignInCode(context, clientOf(request), body.email);
		return { expiresInMinutes: signInLimits.codeMinutes };
	}),
	handle(authRoutes.createSession, ({ context, request, body, response }) => {
		const linkToken =
			body.linkToken ?? readLinkCookie(context.settings, request);
		return signInWithCode(
			context,
			clientOf(request),
			{ ...body, linkToken },
			response,
		);
	}),
	handle(authRoutes.getSession, async ({ session: { email, profile } }) => ({
		email,
		profile,
	})),
	handle(authRoutes.peekSession, async ({ context, request, response }) => {
		const found = await findSession(context, request, response);
		return { session: found && { email: found.email, profile: found.profile } };
	}),
	handle(authRoutes.getProvider, async ({ context }) => ({
		name: getOidcName(context.settings),
		hasApple: Boolean(context.settings.APPLE_CLIENT_ID),
	})),
	handle(
		authRoutes.startProviderSignIn,
		({ context, request, query, response }) =>
			startProviderSignIn(context, clientOf(request), query, response),
	),
	handle(authRoutes.finishProviderSignIn, (call) =>
		finishProviderSignIn(call, "oidc"),
	),
	handle(authRoutes.finishAppleSignIn, (call) =>
		finishProviderSignIn(call, "apple"),
	),
	handle(authRoutes.receiveAppleForm, async ({ body, response }) =>
		redirectFormPost(body, response),
	),
	handle(authRoutes.endSession, signOut),
	handle(authRoutes.endOtherSessions, signOutElsewhere),
];
