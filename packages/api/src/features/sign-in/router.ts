import { authRoutes } from "@lidlift/core/sign-in/routes";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import { handle, type Endpoint } from "../../http/endpoint";
import { clientOf } from "../../rate-limits/client-of";
import { findSession } from "./identify";
import { mailSignInCode } from "./mail-sign-in-code";
import {
	finishProviderSignIn,
	providerName,
	startProviderSignIn,
} from "./provider-sign-in";
import { signInWithCode } from "./sign-in-with-code";
import { signOut, signOutElsewhere } from "./sign-out";

export const authRouter: Endpoint[] = [
	handle(authRoutes.requestCode, async ({ context, request, body }) => {
		await mailSignInCode(context, clientOf(request), body.email);
		return { expiresInMinutes: signInLimits.codeMinutes };
	}),
	handle(authRoutes.createSession, ({ context, request, body, response }) =>
		signInWithCode(context, clientOf(request), body, response),
	),
	handle(authRoutes.getSession, async ({ session: { email, profile } }) => ({
		email,
		profile,
	})),
	handle(authRoutes.peekSession, async ({ context, request, response }) => {
		const found = await findSession(context, request, response);
		return { session: found && { email: found.email, profile: found.profile } };
	}),
	handle(authRoutes.getProvider, async ({ context }) => ({
		name: providerName(context.settings),
	})),
	handle(
		authRoutes.startProviderSignIn,
		({ context, request, query, response }) =>
			startProviderSignIn(context, clientOf(request), query, response),
	),
	handle(authRoutes.finishProviderSignIn, ({ context, request, response }) =>
		finishProviderSignIn(context, request, response),
	),
	handle(authRoutes.endSession, signOut),
	handle(authRoutes.endOtherSessions, signOutElsewhere),
];
