import type { Request, Response } from "express";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Settings } from "@lidlift/env/settings";

function isFromOurPage(settings: Settings, request: Request): boolean {
	const origin = request.get("Origin") ?? "";
	return (
		origin === settings.PUBLIC_URL ||
		origin === `${new URL(settings.PUBLIC_URL).protocol}//${request.host}`
	);
}

/** The token or else the cookie, and no other header, for better-auth to read. */
export function credentialsOf(settings: Settings, request: Request): Headers {
	const { authorization, cookie } = request.headers;
	if (authorization && /^bearer /i.test(authorization))
		return new Headers({ authorization });
	if (!cookie) return new Headers();

	// A browser adds the cookie to requests that other sites make, too.
	const isRead = request.method === "GET" || request.method === "HEAD";
	if (!isRead && !isFromOurPage(settings, request))
		throw new ApiError(
			403,
			"wrong_origin",
			"This request did not come from Lidlift's own page",
		);
	return new Headers({ cookie });
}

export function forwardCookies(headers: Headers, response: Response): void {
	for (const cookie of headers.getSetCookie())
		response.append("Set-Cookie", cookie);
}
