import { isAPIError } from "better-auth/api";
import type { Request, Response } from "express";
import { ApiError } from "@lidlift/core/http/api-error";
import { PROFILE_HEADER } from "@lidlift/core/http/headers";
import type { Context } from "../../context";
import { findProfile } from "../profile/repository";
import { authOf } from "./auth";
import { credentialsOf, forwardCookies } from "./credentials";
import type { Session } from "./session";
import {
	findVerifiedSession,
	saveVerifiedCredentials,
} from "./verified-credentials";

export async function findSession(
	context: Context,
	request: Request,
	response: Response,
): Promise<Session | null> {
	const credentials = credentialsOf(context.settings, request);
	const verifiedSession = await findVerifiedSession(context, credentials);
	if (verifiedSession) return verifiedSession;

	const found = await authOf(context)
		.api.getSession({ headers: credentials, returnHeaders: true })
		.catch((error: unknown) => {
			if (isAPIError(error) && error.statusCode === 401) return null;
			// Any other failure, such as a database outage, must not sign anyone out.
			throw error;
		});
	if (!found?.response) return null;

	// A session in use is renewed once a day, and the cookie must last as long.
	forwardCookies(found.headers, response);
	saveVerifiedCredentials(context, credentials, found.response.session.id);
	const { id, email } = found.response.user;
	return { userId: id, email, profile: await findProfile(context.db, id) };
}

export async function identify(
	context: Context,
	request: Request,
	response: Response,
): Promise<Session> {
	const session = await findSession(context, request, response);
	const expectedId = request.get(PROFILE_HEADER);
	if (!session || (expectedId && expectedId !== session.profile?.id))
		throw new ApiError(401, "signed_out", "Sign in to continue");
	return session;
}
