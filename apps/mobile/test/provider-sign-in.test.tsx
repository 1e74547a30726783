import { fireEvent, screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { closeApp, renderApp, server } from "./support/render-app";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

async function signInWithProvider(returnQuery, providerName = "Acme ID") {
	server.answer(authRoutes.getProvider, () => ({
		name: "Acme ID",
		hasApple: true,
	}));
	server.answer(authRoutes.peekSession, ({ email, viewer }) => ({
		session: { email, profile: viewer },
	}));
	jest.mocked(openAuthSessionAsync).mockResolvedValue({
		type: "success",
		url: `lidlift://sign-in?${returnQuery}`,
	});
	await renderApp("/");
	fireEvent.press(
		await screen.findByRole("button", { name: `Sign in with ${providerName}` }),
	);
}

test("stores the token from the provider's deep link in the keychain", async () => {
	const { token } = server.newPerson("Ana");
	const cookie = `lidlift.session_token=${token}; HttpOnly`;
	await signInWithProvider(`cookie=${encodeURIComponent(cookie)}`);

	await screen.findByText("Add your first game");
	expect(await getItemAsync("session-token")).toBe(token);
});

test("explains an unverified address", async () => {
	await signInWithProvider("error=unverified_address");
	expect(await screen.findByText(/Acme ID hasn't verified/)).toBeOnTheScreen();
});

test("starts Apple's sign-in from its own button", async () => {
	await signInWithProvider("error=unreachable", "Apple");
	await screen.findByText(/Signing in with Apple didn't work/);
	expect(jest.mocked(openAuthSessionAsync).mock.lastCall[0]).toContain(
		"provider=apple",
	);
});

describe("confirming an address", () => {
	const RETURN_QUERY =
		"error=unverified_address&codeSentTo=ana@example.com&linkToken=signed";

	/** Resolves to the body of the request that the code starts. */
	async function enterCode() {
		const { token, profile } = server.newPerson();
		const createSession = jest.fn(() => ({ token, profile }));
		server.answer(authRoutes.createSession, createSession);
		fireEvent.changeText(await screen.findByLabelText("Code"), "123456");
		await screen.findByText("Add your first game");
		return createSession.mock.lastCall[0].body;
	}

	test("sends the link token with the code, also after the app was killed", async () => {
		await signInWithProvider(RETURN_QUERY);
		await screen.findByLabelText("Code");
		await closeApp();
		await renderApp("/");
		expect(await enterCode()).toEqual({
			email: "ana@example.com",
			code: "123456",
			linkToken: "signed",
		});
	});

	test("ignores a link token in a link that opened the app", async () => {
		await renderApp(`/sign-in?${RETURN_QUERY}`);
		expect(await enterCode()).not.toHaveProperty("linkToken");
	});
});
