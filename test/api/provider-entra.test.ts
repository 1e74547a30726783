import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { startProvider } from "@lidlift/dev-server/providers/start-provider";
import {
	enterMailedCode,
	fetchRedirect,
	finishCallback,
} from "../support/provider-sign-in";
import { startTestServer, type TestServer } from "../support/test-server";

const TENANT_ID = "9188040d-6c67-4c5b-b112-36a304b66dad";

let entra;
let server: TestServer;

beforeAll(async () => {
	// Microsoft's ID token claims reference: `sub` is opaque, `email` is optional and mutable, and there is no `email_verified`.
	entra = await startProvider({
		name: "Microsoft",
		issuerPath: `/${TENANT_ID}/v2.0`,
		getClaims: ({ subject, email, omitEmail }) => ({
			ver: "2.0",
			tid: TENANT_ID,
			sub: subject,
			email: omitEmail ? undefined : email,
		}),
	});
	server = await startTestServer({ settings: entra.settings });
});

afterAll(() => Promise.all([server.close(), entra.close()]));

async function signIn(identity, from = "web") {
	const start = await fetchRedirect(
		`${server.url}/api/auth/provider/start?from=${from}`,
	);
	const { location } = await fetchRedirect(
		`${start.location}&${new URLSearchParams(identity)}`,
	);
	return finishCallback(server, location.href, start.cookie);
}

function createIdentity(email = `${crypto.randomUUID()}@example.com`) {
	return { subject: crypto.randomUUID(), email };
}

async function createLinkedIdentity(email?: string) {
	const identity = createIdentity(email);
	await enterMailedCode(server, identity.email, await signIn(identity));
	return identity;
}

test("mails a code instead of opening a session at the first sign-in", async () => {
	const { location, session } = await signIn(createIdentity("New@Example.com"));
	expect(session).toBeNull();
	expect(location.searchParams.get("codeSentTo")).toBe("new@example.com");
	expect(server.mailbox.codeFor("new@example.com")).toMatch(/^\d{6}$/);
});

test("needs no code once the address is confirmed", async () => {
	const identity = await createLinkedIdentity();
	expect((await signIn(identity)).session?.email).toBe(identity.email);
});

test("links a confirmed address to its existing account", async () => {
	const { email, profile } = await server.newPerson();
	const identity = await createLinkedIdentity(email);
	expect((await signIn(identity)).session).toEqual({ email, profile });
});

test("links with the token from the app's deep link", async () => {
	const identity = createIdentity();
	const { location } = await signIn(identity, "app");
	const linkToken = location.searchParams.get("linkToken");
	await enterMailedCode(server, identity.email, { linkToken });
	expect((await signIn(identity)).session?.email).toBe(identity.email);
});

test("keeps the link token out of a browser's URL", async () => {
	const { location } = await signIn(createIdentity());
	expect([...location.searchParams.keys()].sort()).toEqual([
		"codeSentTo",
		"error",
		"provider",
	]);
});

test("opens the linked account when the email claim changes to another user's", async () => {
	const identity = await createLinkedIdentity();
	const otherUser = await server.newPerson();
	const { session } = await signIn({ ...identity, email: otherUser.email });
	expect(session?.email).toBe(identity.email);
});

test("does not link when the address's owner enters the code on another device", async () => {
	const identity = createIdentity();
	await signIn(identity);
	await enterMailedCode(server, identity.email);
	expect((await signIn(identity)).session).toBeNull();
});

test("does not link when the same browser signs in with another address", async () => {
	const identity = createIdentity();
	const { cookie } = await signIn(identity);
	const email = "next-user@example.com";
	await server.visitor.call(authRoutes.requestCode, { body: { email } });
	await enterMailedCode(server, email, { cookie });
	expect((await signIn(identity)).session).toBeNull();
});

test("does not link with an expired token", async () => {
	const identity = createIdentity();
	const { email } = identity;
	const { cookie } = await signIn(identity);
	vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 16 * 60_000 });
	onTestFinished(() => void vi.useRealTimers());
	await server.visitor.call(authRoutes.requestCode, { body: { email } });
	await enterMailedCode(server, email, { cookie });
	expect((await signIn(identity)).session).toBeNull();
});

test("mails an address no more codes than the hourly limit", async () => {
	const identity = createIdentity();
	for (let attempt = 0; attempt < 6; attempt++) await signIn(identity);
	expect(
		server.mailbox.mails.filter(({ to }) => to === identity.email),
	).toHaveLength(5);
});

test("returns an error for an account without an email claim", async () => {
	const { location, session } = await signIn({
		...createIdentity(),
		omitEmail: "1",
	});
	expect(session).toBeNull();
	expect(location.href).toContain("/sign-in?error=");
});
