import { createHash, randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { countOutcomes } from "../support/count-outcomes";
import type { TestServer } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const createEmail = () => `${randomUUID()}@example.com`;
const getWrongCode = (code: string) =>
	code === "000000" ? "111111" : "000000";

function requestCode(server: TestServer, email: string, clientIp = "10.0.0.1") {
	return server.visitor.call(
		authRoutes.requestCode,
		{ body: { email } },
		{ headers: { "X-Forwarded-For": clientIp } },
	);
}

describe("with TRUST_PROXY set", () => {
	const server = useTestServer();
	const submitCode = (email: string, code: string, clientIp = "10.0.0.1") =>
		server.visitor.call(
			authRoutes.createSession,
			{ body: { email, code } },
			{ headers: { "X-Forwarded-For": clientIp } },
		);

	async function receiveCode(email = createEmail()) {
		await requestCode(server, email);
		return { email, code: server.mailbox.codeFor(email) };
	}

	test("returns a token and a null profile for a new account", async () => {
		const { email, code } = await receiveCode();
		expect(await submitCode(email, code)).toEqual({
			token: expect.any(String),
			profile: null,
		});
	});

	test("ignores case and surrounding spaces in the address", async () => {
		const { email, code } = await receiveCode();
		expect(await submitCode(` ${email.toUpperCase()} `, code)).toHaveProperty(
			"token",
		);
	});

	test("accepts 1 of 10 concurrent uses of a code", async () => {
		const { email, code } = await receiveCode();
		const attempts = Array.from({ length: 10 }, () => submitCode(email, code));
		expect(await countOutcomes(attempts)).toEqual({
			ok: 1,
			wrong_code: 2,
			code_spent: 7,
		});
	});

	test("rejects a code that was sent to another address", async () => {
		const { code } = await receiveCode();
		await expect(submitCode(createEmail(), code)).rejects.toMatchObject({
			code: "wrong_code",
		});
	});

	test("rejects an earlier code after a later one was used", async () => {
		const earlier = await receiveCode();
		const later = await receiveCode(earlier.email);
		await submitCode(later.email, later.code);
		await expect(submitCode(earlier.email, earlier.code)).rejects.toMatchObject(
			{ code: "wrong_code" },
		);
	});

	test("rejects a code that is 10 minutes old", async () => {
		const { email, code } = await receiveCode();
		await server.sql(
			`UPDATE auth_verifications SET "expiresAt" = "expiresAt" - interval '10 minutes'`,
		);
		await expect(submitCode(email, code)).rejects.toMatchObject({
			code: "code_expired",
		});
	});

	test.for([
		{ wrongCount: 2, expected: "ok" },
		{ wrongCount: 3, expected: "code_spent" },
	])(
		"returns $expected for the correct code after $wrongCount wrong ones",
		async ({ wrongCount, expected }) => {
			const { email, code } = await receiveCode();
			for (let attempt = 0; attempt < wrongCount; attempt++)
				await expect(
					submitCode(email, getWrongCode(code)),
				).rejects.toMatchObject({ status: 400 });
			expect(await countOutcomes([submitCode(email, code)])).toEqual({
				[expected]: 1,
			});
		},
	);

	test("stores neither the address, the code nor an unkeyed hash of the code", async () => {
		const { email, code } = await receiveCode();
		const rows = await server.sql(
			"SELECT identifier, value FROM auth_verifications UNION ALL SELECT key, '' FROM rate_limits",
		);
		expect(rows.length).toBeGreaterThan(1);
		for (const secret of [
			email,
			code,
			createHash("sha256").update(code).digest("base64url"),
		])
			expect(JSON.stringify(rows)).not.toContain(secret);
	});

	test("sends at most 5 codes to an address, from any number of clients", async () => {
		const email = createEmail();
		const requests = Array.from({ length: 8 }, (_, index) =>
			requestCode(server, email, `10.9.0.${index}`),
		);
		expect(await countOutcomes(requests)).toEqual({ ok: 5, rate_limited: 3 });
		expect(server.mailbox.mails.filter(({ to }) => to === email)).toHaveLength(
			5,
		);
	});

	test("resets an address's limit after an hour", async () => {
		const email = createEmail();
		await Promise.all(
			Array.from({ length: 5 }, () => requestCode(server, email)),
		);
		await server.sql("UPDATE rate_limits SET expire = expire - 3600000");
		expect(await requestCode(server, email)).toEqual({ expiresInMinutes: 10 });
	});

	async function submitWrongCodesAsStrangers(email: string, code: string) {
		return countOutcomes(
			Array.from({ length: 32 }, (_, index) =>
				submitCode(email, getWrongCode(code), `10.8.0.${index}`),
			),
		);
	}

	test("allows 3 attempts in total to the clients that did not request the code", async () => {
		const { email, code } = await receiveCode();
		expect(await submitWrongCodesAsStrangers(email, code)).toEqual({
			wrong_code: 3,
			code_spent: 29,
		});
	});

	test("accepts the requester's code after strangers' wrong attempts", async () => {
		const { email, code } = await receiveCode();
		await submitWrongCodesAsStrangers(email, code);
		expect(await submitCode(email, code)).toHaveProperty("token");
	});

	test("accepts a new code from another network after strangers' wrong attempts", async () => {
		const earlier = await receiveCode();
		await submitWrongCodesAsStrangers(earlier.email, earlier.code);
		const { email, code } = await receiveCode(earlier.email);
		expect(await submitCode(email, code, "10.7.0.1")).toHaveProperty("token");
	});

	test("counts an IPv6 /64 prefix as one client", async () => {
		await server.sql("DELETE FROM rate_limits");
		await requestCode(server, createEmail(), "2001:db8:0:1::1");
		await server.sql("UPDATE rate_limits SET points = 250");
		await expect(
			requestCode(server, createEmail(), "2001:db8:0:1::2"),
		).rejects.toMatchObject({ status: 429 });
		expect(await requestCode(server, createEmail(), "2001:db8:0:2::1")).toEqual(
			{ expiresInMinutes: 10 },
		);
	});
});

describe("with TRUST_PROXY unset, after one client reached its limit", () => {
	const server = useTestServer({ settings: { TRUST_PROXY: "" } });
	beforeAll(async () => {
		await requestCode(server, createEmail(), "203.0.113.1");
		await server.sql("UPDATE rate_limits SET points = 250");
	});

	test("accepts another client behind the same private proxies", async () => {
		expect(
			await requestCode(server, createEmail(), "203.0.113.2, 10.0.0.1"),
		).toEqual({ expiresInMinutes: 10 });
	});

	test("ignores an address that the client prepended to X-Forwarded-For", async () => {
		await expect(
			requestCode(server, createEmail(), "203.0.113.3, 203.0.113.1"),
		).rejects.toMatchObject({ status: 429 });
	});
});

describe("with TRUST_PROXY=0", () => {
	const server = useTestServer({ settings: { TRUST_PROXY: "0" } });

	test("limits a client to 250 codes, ignoring X-Forwarded-For", async () => {
		const emails = Array.from({ length: 50 }, createEmail);
		for (let round = 0; round < 5; round++) {
			const requests = emails.map((email) =>
				requestCode(server, email, `10.0.${round}.1`),
			);
			expect(await countOutcomes(requests)).toEqual({ ok: 50 });
		}
		await expect(
			requestCode(server, createEmail(), "10.7.7.7"),
		).rejects.toMatchObject({ status: 429 });
	});
});

describe("with the SMTP server down", () => {
	const server = useTestServer();
	beforeAll(() => server.mailbox.close());

	test("returns 503 without counting the request against the address's limit", async () => {
		const email = createEmail();
		for (let attempt = 0; attempt < 6; attempt++)
			await expect(requestCode(server, email)).rejects.toMatchObject({
				status: 503,
				code: "mail_failed",
			});
	});
});
