import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { countOutcomes } from "../support/count-outcomes";
import { createPeople } from "../support/create-people";
import { useTestServer } from "../support/use-test-server";

const SESSION_SECONDS = 90 * 24 * 3600;
const server = useTestServer();

const getSession = (headers: Record<string, string>) =>
	server.visitor.send(authRoutes.getSession, {}, { headers });

async function signInWithCookie() {
	const email = `${randomUUID()}@example.com`;
	await server.visitor.call(authRoutes.requestCode, { body: { email } });
	const { headers } = await server.visitor.send(authRoutes.createSession, {
		body: { email, code: server.mailbox.codeFor(email) },
	});
	const [setCookie = ""] = headers["set-cookie"] ?? [];
	return { setCookie, cookie: setCookie.split(";")[0] };
}

describe("bearer tokens", () => {
	test.for([
		{ signature: "no", suffix: "" },
		{ signature: "an invalid", suffix: `.${"A".repeat(43)}=` },
		{ signature: "a malformed", suffix: ".%" },
	])(
		"returns 401 for the stored token with $signature signature",
		async ({ suffix }) => {
			const { id } = await server.newPerson();
			const [{ token }] = await server.sql(
				`SELECT token FROM auth_sessions WHERE "userId" = $1`,
				[id],
			);
			await expect(
				getSession({ Authorization: `Bearer ${token}${suffix}` }),
			).rejects.toMatchObject({ status: 401 });
		},
	);

	test("returns 401 for an expired session", async () => {
		const person = await server.newPerson();
		await person.call(authRoutes.getSession, {});
		await server.sql(
			`UPDATE auth_sessions SET "expiresAt" = now() - interval '1 minute' WHERE "userId" = $1`,
			[person.id],
		);
		await expect(person.call(authRoutes.getSession, {})).rejects.toMatchObject({
			status: 401,
		});
	});

	test("renews the session of a verified token after a day", async () => {
		const person = await server.newPerson();
		await person.call(authRoutes.getSession, {});
		const [before] = await server.sql(
			`UPDATE auth_sessions SET "expiresAt" = "expiresAt" - interval '25 hours' WHERE "userId" = $1 RETURNING "expiresAt"`,
			[person.id],
		);
		await person.call(authRoutes.getSession, {});
		const [after] = await server.sql(
			`SELECT "expiresAt" FROM auth_sessions WHERE "userId" = $1`,
			[person.id],
		);
		expect(after.expiresAt - before.expiresAt).toBeGreaterThan(24 * 3_600_000);
	});

	test("returns the current profile for a verified token", async () => {
		const person = await server.newPerson();
		await person.call(authRoutes.getSession, {});
		const profile = await person.call(profileRoutes.saveProfile, {
			body: { handle: "verified", displayName: "Verified" },
		});
		expect((await person.call(authRoutes.getSession, {})).profile).toEqual(
			profile,
		);
	});
});

describe("the session cookie", () => {
	async function saveProfileFrom(origin: string | undefined) {
		const { cookie } = await signInWithCookie();
		return server.visitor.call(
			profileRoutes.saveProfile,
			{ body: { handle: "cookie", displayName: "Cookie" } },
			{ headers: { cookie, origin } },
		);
	}

	test("is HttpOnly and SameSite=Lax", async () => {
		expect((await signInWithCookie()).setCookie).toMatch(
			/HttpOnly.*SameSite=Lax/,
		);
	});

	test("authorizes a write from the app's origin", async () => {
		expect(await saveProfileFrom(server.url)).toMatchObject({
			handle: "cookie",
		});
	});

	test.for(["https://other.example", "http://127.0.0.1:1", "null", undefined])(
		"returns 403 for a write with Origin %s",
		async (origin) => {
			await expect(saveProfileFrom(origin)).rejects.toMatchObject({
				status: 403,
				code: "wrong_origin",
			});
		},
	);

	test("is renewed with its session", async () => {
		const { cookie } = await signInWithCookie();
		await server.sql(
			`UPDATE auth_sessions SET "expiresAt" = now() + interval '1 day'`,
		);
		const { headers } = await getSession({ cookie });
		expect(headers["set-cookie"]?.[0]).toContain(
			`${cookie}; Max-Age=${SESSION_SECONDS}`,
		);
	});
});

test.for([
	["GET", "get-session"],
	["GET", "list-sessions"],
	["POST", "sign-in/email-otp"],
	["POST", "sign-up/email"],
	["POST", "sign-in/social"],
	["POST", "email-otp/send-verification-otp"],
	["POST", "update-user"],
])("does not expose better-auth's %s /%s", async ([method, path]) => {
	const response = await fetch(`${server.url}/api/auth/${path}`, { method });
	expect(await response.json()).toEqual({
		code: "not_found",
		message: "Route not found",
	});
});

describe("PUT /profile", () => {
	test("accepts 1 of 2 concurrent claims of a handle, ignoring case", async () => {
		const [first, second] = await createPeople(server, 2);
		const requests = [
			first.call(profileRoutes.saveProfile, {
				body: { handle: "meeple", displayName: "First" },
			}),
			second.call(profileRoutes.saveProfile, {
				body: { handle: "@Meeple", displayName: "Second" },
			}),
		];
		expect(await countOutcomes(requests)).toEqual({ ok: 1, handle_taken: 1 });
	});

	test("changes only the handle and the display name", async () => {
		const person = await server.newPerson();
		const body = { handle: "renamed", displayName: "Zoë 🎲" };
		await person.call(profileRoutes.saveProfile, { body });
		expect((await person.call(authRoutes.getSession, {})).profile).toEqual({
			...person.profile,
			...body,
		});
	});
});
