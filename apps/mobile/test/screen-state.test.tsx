import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { ScrollView } from "react-native";
import { gameRoutes } from "@lidlift/core/games/routes";
import { profileRoutes } from "@lidlift/core/profile/routes";
import {
	logPlay,
	manualGame,
	shelfOf,
	shelve,
} from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { closeApp, goOffline, renderApp, server } from "./support/render-app";

const TAB_TITLES = ["Shelf", "Plays", "Friends", "Rules", "You"];

/** Emits the event that the native tab bar sends for a tap. */
async function selectTab(title) {
	const tab = screen.UNSAFE_root.findAll(
		({ props }) => props.screenKey && props.title === title,
	)[0];
	const host = screen.UNSAFE_root.findAll(
		({ props }) => props.onTabSelected,
	)[0];
	await act(async () =>
		host.props.onTabSelected({
			nativeEvent: {
				selectedScreenKey: tab.props.screenKey,
				provenance: 0,
				actionOrigin: "user",
				isNativeAction: true,
			},
		}),
	);
}

function getScrollViewAround(text) {
	let element = screen.getByText(text);
	while (element.type !== ScrollView) element = element.parent;
	return element;
}

// A native scroll view keeps its offset unless it is remounted or scrolled by the app.
describe.each([
	{ title: "Shelf", url: "/?q=azul", summary: "1 of 2 games" },
	{ title: "Plays", url: "/plays?q=azul", summary: "1 of 2 plays" },
])("the filtered and scrolled $title tab", ({ title, url, summary }) => {
	let scrollView;

	beforeEach(async () => {
		const ana = server.newPerson();
		for (const game of [server.game("Azul"), await manualGame(ana, "Duel")]) {
			await shelve(ana, game);
			await logPlay(ana, game);
		}
		await renderApp(url, { as: ana });
		await screen.findByText(summary);
		fireEvent.scroll(getScrollViewAround(summary), {
			nativeEvent: { contentOffset: { x: 0, y: 40 } },
		});
		scrollView = getScrollViewAround(summary).instance;
		scrollView.scrollTo.mockClear();
	});

	async function expectListUnchanged() {
		await screen.findByText(summary);
		expect(getScrollViewAround(summary).instance === scrollView).toBe(true);
		expect(scrollView.scrollTo.mock.contexts.includes(scrollView)).toBe(false);
	}

	test("is unchanged after a visit to every tab", async () => {
		for (const otherTitle of TAB_TITLES) await selectTab(otherTitle);
		expect(router.canGoBack()).toBe(true);
		await selectTab(title);
		await expectListUnchanged();
	});

	test("is unchanged after Back from another screen", async () => {
		act(() => router.push("/settings"));
		await screen.findByLabelText("Handle");
		await pressButton("Back");
		await expectListUnchanged();
	});
});

test("the code step survives a restart", async () => {
	await renderApp("/");
	fireEvent.changeText(
		await screen.findByLabelText("Email"),
		"ana@example.com",
	);
	await pressButton("Send code");
	await screen.findByLabelText("Code");
	await closeApp();
	await renderApp("/");

	expect(await screen.findByText(/code to ana@example.com/)).toBeOnTheScreen();
});

describe("a stored draft of a private note", () => {
	async function openGameWithDraft(draft) {
		const ana = server.newPerson();
		const azul = server.game("Azul");
		await shelve(ana, azul);
		const key = `text-draft/${ana.id}/private-note/${azul.id}`;
		await AsyncStorage.setItem(key, JSON.stringify(draft));
		await renderApp(`/games/${azul.id}`, { as: ana });
		await waitFor(async () =>
			expect(await AsyncStorage.getItem(key)).toBeNull(),
		);
	}

	test("is restored and saved", async () => {
		await openGameWithDraft({ text: "Lent to Jon", savedText: "" });
		expect(screen.getByLabelText("Private note")).toHaveDisplayValue(
			"Lent to Jon",
		);
	});

	test("is dropped if the note has changed since", async () => {
		await openGameWithDraft({ text: "Lent to Jon", savedText: "Lent" });
		expect(screen.getByLabelText("Private note")).toHaveDisplayValue("");
	});
});

describe("Edit details with a changed year", () => {
	let ana;
	let game;

	beforeEach(async () => {
		ana = server.newPerson();
		game = await manualGame(ana, "Duel");
		await shelve(ana, game);
		await renderApp("/", { as: ana });
		fireEvent.press(await screen.findByText("Duel"));
		await pressButton("Game options");
		await pressButton(/Edit details/);
		fireEvent.changeText(await screen.findByLabelText("Year"), "2020");
	});

	test("keeps a rename from another device", async () => {
		await ana.call(gameRoutes.updateGame, {
			params: { id: game.id },
			body: { name: "Feast" },
		});
		// Reconnecting triggers a sync.
		const reconnect = goOffline();
		reconnect();
		await screen.findAllByText("Feast", { includeHiddenElements: true });
		await pressButton("Save");

		await waitFor(async () =>
			expect(await shelfOf(ana)).toMatchObject([
				{ game: { name: "Feast", year: 2020 } },
			]),
		);
	});

	test("asks before a navigation discards it", async () => {
		act(() => router.back());
		await pressButton("Keep editing");
		expect(screen.getByLabelText("Year")).toHaveDisplayValue("2020");
	});

	test("resumes the navigation after Discard", async () => {
		act(() => router.back());
		await pressButton("Discard");
		await waitFor(() => expect(router.canDismiss()).toBe(false));
	});
});

test("saving a new name keeps a handle from another device", async () => {
	const ana = server.newPerson();
	await renderApp("/settings", { as: ana });
	fireEvent.changeText(await screen.findByLabelText("Display name"), "Anna");
	await ana.call(profileRoutes.saveProfile, { body: { handle: "meeple" } });
	await pressButton("Save profile");
	await screen.findByText("Profile saved");

	expect(server.world.profiles.get(ana.id)).toMatchObject({
		displayName: "Anna",
		handle: "meeple",
	});
});
