import { authRoutes } from "@lidlift/core/sign-in/routes";
import type { TestServer } from "./test-server";

/** Requests `url` without following the redirect. */
export async function fetchRedirect(url: string, cookie = "") {
	const { headers } = await fetch(url, {
		redirect: "manual",
		headers: { cookie },
	});
	return {
		location: new URL(headers.get("Location") ?? "", url),
		cookie: headers
			.getSetCookie()
			.map((header) => header.split(";")[0])
			.join("; "),
	};
}

/** Requests `callbackUrl`, and returns its redirect with the session that its cookies open, if any. */
export async function finishCallback(
	server: TestServer,
	callbackUrl: string,
	stateCookie?: string,
) {
	const redirect = await fetchRedirect(callbackUrl, stateCookie);
	const { session } = await server.visitor.call(
		authRoutes.peekSession,
		{},
		{ headers: { cookie: redirect.cookie } },
	);
	return { ...redirect, session };
}

/** Signs in with the code that was last mailed to `email`. */
export function enterMailedCode(
	server: TestServer,
	email: string,
	{ cookie = "", linkToken }: { cookie?: string; linkToken?: string } = {},
) {
	return server.visitor.call(
		authRoutes.createSession,
		{ body: { email, code: server.mailbox.codeFor(email), linkToken } },
		{ headers: { cookie } },
	);
}
