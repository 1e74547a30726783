import type { Request, Response } from "express";
import type { Context } from "../../context";
import { authOf } from "./auth";
import { credentialsOf, forwardCookies } from "./credentials";

interface Exchange {
	context: Context;
	request: Request;
	response: Response;
}

export async function signOut({
	context,
	request,
	response,
}: Exchange): Promise<void> {
	const { headers } = await authOf(context).api.signOut({
		headers: credentialsOf(context.settings, request),
		returnHeaders: true,
	});
	forwardCookies(headers, response);
}

export async function signOutElsewhere({
	context,
	request,
}: Exchange): Promise<void> {
	await authOf(context).api.revokeOtherSessions({
		headers: credentialsOf(context.settings, request),
	});
}
