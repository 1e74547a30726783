import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { addEventListener, getLinkingURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { createHousehold } from "@lidlift/test/support/households";
import { shelve } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { closeApp, renderApp, server } from "./support/render-app";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
	...jest.requireActual("expo-linking"),
	createURL: (path) => `lidlift://${path}`,
	getLinkingURL: jest.fn(),
	addEventListener: jest.fn(),
}));

let ana;

beforeEach(() => {
	ana = server.newPerson("Ana");
	server.newPerson({ displayName: "Ben", handle: "ben" });
});

describe("a deep link", () => {
	const FRIEND_LINK = "lidlift://u/ben";

	function launchByLink(url, options) {
		jest.mocked(getLinkingURL).mockReturnValue(url);
		jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
		return renderApp(undefined, options);
	}

	function deliverLink(url) {
		const [, listener] = jest.mocked(addEventListener).mock.lastCall;
		return listener({ url });
	}

	test.each([FRIEND_LINK, "https://games.example/u/ben"])(
		"%s launches the app on its screen",
		async (url) => {
			await launchByLink(url, { as: ana });
			expect(await screen.findByText(/^Add @ben/)).toBeOnTheScreen();
		},
	);

	test("has a way back to the tabs", async () => {
		await launchByLink(FRIEND_LINK, { as: ana });
		await pressButton("Back");
		expect(
			await screen.findByRole("heading", { name: "Friends" }),
		).toBeOnTheScreen();
	});

	test("passes its parameters to the running app", async () => {
		const { inviteCode } = await createHousehold(server.newPerson("Cleo"));
		await launchByLink(null, { as: ana });
		await act(() => deliverLink(`lidlift://household?code=${inviteCode}`));
		expect(await screen.findByDisplayValue(inviteCode)).toBeOnTheScreen();
	});

	test("opens after sign-in with a mailed code", async () => {
		await launchByLink(FRIEND_LINK);
		fireEvent.changeText(await screen.findByLabelText("Email"), ana.email);
		await pressButton("Send code");
		fireEvent.changeText(
			await screen.findByLabelText("Code"),
			server.mailbox.codeFor(ana.email),
		);
		expect(await screen.findByText(/^Add @ben/)).toBeOnTheScreen();
	});

	test("opens after sign-in with the provider", async () => {
		server.answer(authRoutes.getProvider, () => ({ name: "Acme ID" }));
		server.answer(authRoutes.peekSession, ({ email, viewer }) => ({
			session: { email, profile: viewer },
		}));
		jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
			const url = `lidlift://sign-in?cookie=${encodeURIComponent(`session_token=${ana.token}`)}`;
			// Android's browser returns through an intent, which the router receives too.
			if (Platform.OS === "android") await deliverLink(url);
			return { type: "success", url };
		});
		await launchByLink(FRIEND_LINK);
		await pressButton("Sign in with Acme ID");
		expect(await screen.findByText(/^Add @ben/)).toBeOnTheScreen();
	});
});

describe("after the process is killed", () => {
	const flushWrites = () =>
		act(() => new Promise((resolve) => setTimeout(resolve)));

	/** Unlike `closeApp`, discards whatever unmounting would store or send. */
	async function killApp() {
		const reconnect = server.disconnect();
		await flushWrites();
		const entries = await AsyncStorage.multiGet(
			await AsyncStorage.getAllKeys(),
		);
		await closeApp();
		await flushWrites();
		await AsyncStorage.clear();
		await AsyncStorage.multiSet(entries);
		reconnect();
	}

	const openLogPlay = () =>
		renderApp(`/log-play?gameId=${server.game("Azul").id}`, { as: ana });

	async function continueDraft() {
		await renderApp("/log-play");
		fireEvent.press(await screen.findByText("Continue Azul"));
	}

	test("a timer includes the time that the app was not running", async () => {
		await openLogPlay();
		const button = await screen.findByRole("button", { name: "Start timer" });
		const startTime = Date.now() - 45 * 60_000;
		const nowSpy = jest.spyOn(Date, "now").mockReturnValue(startTime);
		fireEvent.press(button);
		await killApp();
		nowSpy.mockRestore();

		await continueDraft();
		expect(
			await screen.findByLabelText(/^Stop timer at 4[5-9]:/),
		).toBeOnTheScreen();
	});

	test("a half-typed play note is restored", async () => {
		await openLogPlay();
		fireEvent.changeText(
			await screen.findByLabelText("Notes"),
			"Jon forgot th",
		);
		await killApp();

		await continueDraft();
		expect(await screen.findByDisplayValue("Jon forgot th")).toBeOnTheScreen();
	});

	test("a half-typed private note is restored", async () => {
		const azul = server.game("Azul");
		await shelve(ana, azul);
		await renderApp(`/games/${azul.id}`, { as: ana });
		fireEvent.changeText(
			await screen.findByLabelText("Private note"),
			"One tile is mi",
		);
		await killApp();

		await renderApp(`/games/${azul.id}`);
		expect(await screen.findByDisplayValue("One tile is mi")).toBeOnTheScreen();
	});
});
