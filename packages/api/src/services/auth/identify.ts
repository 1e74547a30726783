import { Refusal } from "@lidlift/core/refusal";
import type { Profile } from "@lidlift/core/shapes/profile";
import { isAPIError } from "better-auth/api";
import type { Request, Response } from "express";
import type { Context } from "../../context";
import { findProfile } from "../profile/find-profile";
import { authOf } from "./auth";
import { credentialsOf, forwardCookies } from "./credentials";

export interface Session {
	/** Also the id of the person's profile. */
	userId: string;
	email: string;
	profile: Profile | null;
}

function signedOut(): Refusal {
	return new Refusal(401, "signed_out", "Sign in to continue");
}

export async function identify(
	context: Context,
	request: Request,
	response: Response,
): Promise<Session> {
	const { headers, response: found } = await authOf(context)
		.api.getSession({
			headers: credentialsOf(context.settings, request),
			returnHeaders: true,
		})
		.catch((error: unknown) => {
			// Any other failure, such as a database outage, must not sign anyone out.
			throw isAPIError(error) && error.statusCode === 401 ? signedOut() : error;
		});
	if (!found) throw signedOut();

	// A session in use is renewed once a day, and the cookie must last as long.
	forwardCookies(headers, response);
	const { id, email } = found.user;
	return { userId: id, email, profile: await findProfile(context.db, id) };
}
