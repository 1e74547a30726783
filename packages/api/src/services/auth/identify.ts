import { Refusal } from "@lidlift/core/refusal";
import type { Profile } from "@lidlift/core/shapes/profile";
import type { Request, Response } from "express";
import type { Context } from "../../context";

export interface Session {
	/** Also the id of the person's profile. */
	userId: string;
	email: string;
	profile: Profile | null;
}

export async function identify(
	_context: Context,
	_request: Request,
	_response: Response,
): Promise<Session> {
	throw new Refusal(401, "signed_out", "Sign in to continue");
}
