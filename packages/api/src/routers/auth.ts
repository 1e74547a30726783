import { signInLimits } from "@lidlift/core/account/sign-in-limits";
import { authRoutes } from "@lidlift/core/routes/auth";
import { handle, type Endpoint } from "../http/endpoint";
import { findSession } from "../services/auth/identify";
import { mailSignInCode } from "../services/auth/mail-sign-in-code";
import {
	finishProviderSignIn,
	providerName,
	startProviderSignIn,
} from "../services/auth/provider-sign-in";
import { signInWithCode } from "../services/auth/sign-in-with-code";
import { signOut, signOutElsewhere } from "../services/auth/sign-out";
import { clientOf } from "../services/limits/client-of";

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
