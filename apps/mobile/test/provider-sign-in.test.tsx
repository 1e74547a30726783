import { fireEvent, screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { renderApp, server } from "./support/render-app";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

async function signInWithProvider(returnQuery) {
	server.answer(authRoutes.getProvider, () => ({ name: "Acme ID" }));
	server.answer(authRoutes.peekSession, ({ email, viewer }) => ({
		session: { email, profile: viewer },
	}));
	jest.mocked(openAuthSessionAsync).mockResolvedValue({
		type: "success",
		url: `lidlift://sign-in?${returnQuery}`,
	});
	await renderApp("/");
	fireEvent.press(
		await screen.findByRole("button", { name: "Sign in with Acme ID" }),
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
