import { z } from "zod";
import { freeText, nothing } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { profile } from "../profile/schemas";

const NOT_AN_ADDRESS = "Enter an email address, such as you@example.com";
const NOT_A_CODE = "Enter the six digits from the email";

export const email = z
	.string(NOT_AN_ADDRESS)
	.trim()
	.toLowerCase()
	.max(254, NOT_AN_ADDRESS)
	.pipe(z.email(NOT_AN_ADDRESS));

export const signInCode = z
	.string(NOT_A_CODE)
	.trim()
	.regex(/^\d{6}$/, NOT_A_CODE);

const providerId = z.enum(["oidc", "apple"]);

export type ProviderId = z.output<typeof providerId>;

const session = z.object({ email: z.string(), profile: profile.nullable() });

export const authRoutes = {
	requestCode: defineRoute({
		method: "post",
		path: "/auth/code",
		summary: "Mail a six-digit sign-in code",
		access: "public",
		body: z.object({ email }),
		response: z.object({ expiresInMinutes: z.int() }),
	}),
	createSession: defineRoute({
		method: "post",
		path: "/auth/session",
		summary: "Trade a mailed code for a session token",
		access: "public",
		body: z.object({
			email,
			code: signInCode,
			linkToken: freeText("The link token", 4000).optional(),
		}),
		response: z.object({ token: z.string(), profile: profile.nullable() }),
	}),
	getSession: defineRoute({
		method: "get",
		path: "/auth/session",
		summary: "Who is signed in",
		access: "session",
		response: session,
	}),
	peekSession: defineRoute({
		method: "get",
		path: "/auth/status",
		summary: "Who is signed in, if anyone is",
		access: "public",
		response: z.object({ session: session.nullable() }),
	}),
	getProvider: defineRoute({
		method: "get",
		path: "/auth/provider",
		summary:
			"The name of the OpenID Connect provider, and whether Apple is set up",
		access: "public",
		response: z.object({ name: z.string().nullable(), hasApple: z.boolean() }),
	}),
	startProviderSignIn: defineRoute({
		method: "get",
		path: "/auth/provider/start",
		summary: "Redirect a browser to the sign-in provider",
		access: "public",
		status: 302,
		query: z.object({
			provider: providerId.default("oidc"),
			from: z.enum(["web", "app"]).default("web"),
			next: freeText("The page to open", 2000).optional(),
		}),
		response: nothing,
	}),
	finishProviderSignIn: defineRoute({
		method: "get",
		path: "/auth/callback/oidc",
		summary: "Where the sign-in provider sends the browser back to",
		access: "public",
		status: 302,
		response: nothing,
	}),
	receiveAppleForm: defineRoute({
		method: "post",
		path: "/auth/callback/apple",
		summary: "Where Apple posts the result of a sign-in",
		access: "public",
		status: 303,
		form: true,
		body: z.object({
			code: freeText("The code", 1000).optional(),
			state: freeText("The state", 200).optional(),
			error: freeText("The error", 200).optional(),
		}),
		response: nothing,
	}),
	finishAppleSignIn: defineRoute({
		method: "get",
		path: "/auth/callback/apple",
		summary: "Finish a sign-in with Apple",
		access: "public",
		status: 302,
		response: nothing,
	}),
	endSession: defineRoute({
		method: "delete",
		path: "/auth/session",
		summary: "Sign out here",
		access: "session",
		response: nothing,
	}),
	endOtherSessions: defineRoute({
		method: "delete",
		path: "/auth/other-sessions",
		summary: "Sign out on every other device",
		access: "session",
		response: nothing,
	}),
};
