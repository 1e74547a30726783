import type { BrowserContext } from "@playwright/test";

export function addSessionCookie(
	context: BrowserContext,
	url: string,
	token: string,
): Promise<void> {
	return context.addCookies([
		{
			name: "lidlift.session_token",
			value: encodeURIComponent(token),
			url,
			httpOnly: true,
		},
	]);
}
