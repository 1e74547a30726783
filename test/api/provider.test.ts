import type { ServerResponse } from "node:http";
import { describe, expect, onTestFinished, test } from "vitest";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { listenLocally } from "@lidlift/dev-server/listen-locally";
import { fetchRedirect, finishCallback } from "../support/provider-sign-in";
import { startTestServer } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

describe("with a provider", () => {
	const server = useTestServer({ standIns: true });

	async function getSession(headers: Record<string, string>) {
		return (await server.visitor.call(authRoutes.peekSession, {}, { headers }))
			.session;
	}

	async function authorizeAtProvider(
		email: string,
		{ isVerified = true, query = "" } = {},
	) {
		const start = await fetchRedirect(
			`${server.url}/api/auth/provider/start?${query}`,
		);
		const { location } = await fetchRedirect(
			`${start.location}&email=${email}${isVerified ? "&verified=on" : ""}`,
		);
		return { callbackUrl: location.href, stateCookie: start.cookie };
	}

	async function signIn(email: string, options = {}) {
		const { callbackUrl, stateCookie } = await authorizeAtProvider(
			email,
			options,
		);
		return finishCallback(server, callbackUrl, stateCookie);
	}

	async function expectCallbackToFail(
		callbackUrl: string,
		stateCookie?: string,
	) {
		const { location, cookie } = await fetchRedirect(callbackUrl, stateCookie);
		expect(location.href).toContain("/sign-in?error=");
		expect(await getSession({ cookie })).toBeNull();
	}

	test("returns the provider's name", async () => {
		expect(await server.visitor.call(authRoutes.getProvider, {})).toEqual({
			name: "Local ID",
			hasApple: true,
		});
	});

	test("creates an account for a new verified address", async () => {
		expect((await signIn("new@example.com")).session).toEqual({
			email: "new@example.com",
			profile: null,
		});
	});

	test("opens a provider-created account with a mailed code", async () => {
		const email = "both@example.com";
		await signIn(email);
		const { profile } = await server.newPerson({ email });
		expect((await signIn(email)).session).toEqual({ email, profile });
	});

	test("links a verified address to the existing account", async () => {
		const { email, profile } = await server.newPerson();
		expect((await signIn(email.toUpperCase())).session).toEqual({
			email,
			profile,
		});
	});

	test("opens an account by the provider link that version 1 stored", async () => {
		const { id, email, profile } = await server.newPerson();
		const subject = "renamed@example.com";
		await server.sql(
			`INSERT INTO auth_provider_accounts (id, "providerId", "accountId", "userId", "createdAt", "updatedAt")
			VALUES (gen_random_uuid(), 'oidc', $1, $2, now(), now())`,
			[`${server.context.settings.OIDC_ISSUER} ${subject}`, id],
		);
		expect((await signIn(subject)).session).toEqual({ email, profile });
	});

	test("does not link an unverified address to the existing account", async () => {
		const { email } = await server.newPerson();
		const { location, session } = await signIn(email, { isVerified: false });
		expect(location.searchParams.get("error")).toBe("unverified_address");
		expect(session).toBeNull();
	});

	test("creates no account for an unverified address", async () => {
		const { location } = await signIn("unverified@example.com", {
			isVerified: false,
		});
		expect(location.searchParams.get("error")).toBe("unverified_address");
		expect(
			await server.sql(
				"SELECT FROM auth_users WHERE email = 'unverified@example.com'",
			),
		).toEqual([]);
	});

	test("passes a bearer token in the app's deep link when from=app", async () => {
		const { email, profile } = await server.newPerson();
		const { location } = await signIn(email, { query: "from=app" });
		expect(location.href).toMatch(/^lidlift:\/\/sign-in\?/);
		const token =
			location.searchParams
				.get("cookie")
				?.match(/session_token=([^;]+)/)?.[1] ?? "";
		expect(
			await getSession({
				Authorization: `Bearer ${decodeURIComponent(token)}`,
			}),
		).toEqual({ email, profile });
	});

	test("redirects to /sign-in when next is an external URL", async () => {
		const { location } = await signIn("redirect@example.com", {
			query: "next=https://other.example",
		});
		expect(location.origin + location.pathname).toBe(`${server.url}/sign-in`);
	});

	test("rejects a callback without the state cookie", async () => {
		const { callbackUrl } = await authorizeAtProvider("state@example.com");
		await expectCallbackToFail(callbackUrl);
	});

	test("rejects a repeated callback", async () => {
		const { callbackUrl, stateCookie } =
			await authorizeAtProvider("repeat@example.com");
		await fetchRedirect(callbackUrl, stateCookie);
		await expectCallbackToFail(callbackUrl, stateCookie);
	});

	test("rejects a callback without parameters", async () => {
		await expectCallbackToFail(`${server.url}/api/auth/callback/oidc`);
	});
});

describe("without a provider", () => {
	const server = useTestServer();

	test("returns a null name", async () => {
		expect(await server.visitor.call(authRoutes.getProvider, {})).toEqual({
			name: null,
			hasApple: false,
		});
	});

	test("returns 404 for the start route", async () => {
		await expect(
			server.visitor.call(authRoutes.startProviderSignIn, { query: {} }),
		).rejects.toMatchObject({ status: 404 });
	});
});

describe("with a failing provider", () => {
	async function startServerWithProvider(
		respond: (response: ServerResponse) => void,
	) {
		const provider = await listenLocally((_request, response) =>
			respond(response),
		);
		const server = await startTestServer({
			standIns: true,
			settings: { OIDC_ISSUER: provider.url },
		});
		onTestFinished(() => provider.close().then(server.close));
		return server;
	}

	test("redirects to /sign-in with an error when discovery returns 500", async () => {
		const server = await startServerWithProvider((response) =>
			response.writeHead(500).end(),
		);
		const { location } = await fetchRedirect(
			`${server.url}/api/auth/provider/start`,
		);
		expect(location.href).toBe(
			`${server.url}/sign-in?error=unreachable&provider=oidc`,
		);
	});

	test("signs in with a mailed code while discovery is pending", async () => {
		const pendingResponses: ServerResponse[] = [];
		const server = await startServerWithProvider((response) =>
			pendingResponses.push(response),
		);
		void fetchRedirect(`${server.url}/api/auth/provider/start`).catch(
			() => undefined,
		);
		await expect.poll(() => pendingResponses).toHaveLength(1);
		expect(await server.newPerson("Ana")).toMatchObject({ displayName: "Ana" });
	});
});
