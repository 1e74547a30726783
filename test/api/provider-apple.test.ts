import { expect, onTestFinished, test, vi } from "vitest";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { fetchRedirect, finishCallback } from "../support/provider-sign-in";
import { startTestServer } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });

function startSignIn(target = server) {
	return fetchRedirect(`${target.url}/api/auth/provider/start?provider=apple`);
}

/** Posts without cookies, as a browser does across sites. Returns the redirect's URL. */
async function postForm(fields, target = server) {
	const { headers } = await fetch(`${target.url}/api/auth/callback/apple`, {
		method: "POST",
		body: new URLSearchParams(fields),
		redirect: "manual",
	});
	return target.url + headers.get("Location");
}

async function authorizeAtApple(identity: string, target = server) {
	const start = await startSignIn(target);
	const page = await (await fetch(`${start.location}&${identity}`)).text();
	const fields = Array.from(
		page.matchAll(/name="(\w+)" value="([^"]*)"/g),
		([, name, value]) => [name, value],
	);
	return { callbackUrl: await postForm(fields, target), cookie: start.cookie };
}

async function signIn(email: string, target = server) {
	const { callbackUrl, cookie } = await authorizeAtApple(
		`email=${email}&verified=on`,
		target,
	);
	return finishCallback(target, callbackUrl, cookie);
}

async function startOwnServer(settings = {}) {
	const ownServer = await startTestServer({ standIns: true, settings });
	onTestFinished(ownServer.close);
	return ownServer;
}

test("opens the account of a verified address after a form post", async () => {
	const { email, profile } = await server.newPerson();
	expect((await signIn(email)).session).toEqual({ email, profile });
});

test("signs a new client secret after the longest lifetime that Apple allows", async () => {
	await signIn("first@example.com");
	vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 200 * 86_400_000 });
	onTestFinished(() => void vi.useRealTimers());
	expect((await signIn("later@example.com")).session).not.toBeNull();
});

test('asks for a mailed code when email_verified is the string "false"', async () => {
	const { callbackUrl, cookie } = await authorizeAtApple(
		"email=pupil@example.com",
	);
	const { location, session } = await finishCallback(
		server,
		callbackUrl,
		cookie,
	);
	expect(session).toBeNull();
	expect(location.searchParams.get("codeSentTo")).toBe("pupil@example.com");
});

test("rejects a form post in a browser that did not start the sign-in", async () => {
	const { callbackUrl } = await authorizeAtApple(
		"email=other@example.com&verified=on",
	);
	expect((await finishCallback(server, callbackUrl)).session).toBeNull();
});

test("returns to the sign-in screen when the user cancels", async () => {
	const { location, cookie } = await startSignIn();
	const callbackUrl = await postForm({
		error: "user_cancelled_authorize",
		state: location.searchParams.get("state"),
	});
	expect((await fetchRedirect(callbackUrl, cookie)).location.href).toBe(
		`${server.url}/sign-in?error=user_cancelled_authorize&provider=apple`,
	);
});

test("opens no session when Apple rejects the client secret", async () => {
	const ownServer = await startOwnServer({ APPLE_KEY_ID: "WRONGKEY01" });
	expect((await signIn("ana@example.com", ownServer)).session).toBeNull();
});

test("revokes the refresh token when the account is deleted", async () => {
	const ana = await server.newPerson();
	const listEmails = () => [
		...server.standIns.apple.emailsByRefreshToken.values(),
	];
	await signIn(ana.email);
	expect(listEmails()).toContain(ana.email);

	await ana.call(profileRoutes.deleteAccount, {});
	expect(listEmails()).not.toContain(ana.email);
});

test("deletes the account while Apple is unreachable", async () => {
	const ownServer = await startOwnServer();
	const ana = await ownServer.newPerson();
	await signIn(ana.email, ownServer);
	await ownServer.standIns.apple.close();

	await ana.call(profileRoutes.deleteAccount, {});
	expect(await ownServer.sql("SELECT FROM auth_users")).toEqual([]);
});
