import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { ScrollView } from "react-native";
import { logPlay, manualGame, shelve } from "@lidlift/test/support/records";
import { currentToast } from "@lidlift/ui/lib/toast";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

let ana;

beforeEach(async () => {
	ana = server.newPerson("Ana");
	await shelve(ana, server.game("Azul"));
});

function findAncestor(element, predicate) {
	return predicate(element) ? element : findAncestor(element.parent, predicate);
}

describe("pull to refresh", () => {
	function getRefreshProps(element) {
		return findAncestor(element, ({ type }) => type === ScrollView).props
			.refreshControl?.props;
	}

	/** Pulls the list that contains `text`, and waits for its spinner to stop. */
	async function pullList(text) {
		const getProps = () => getRefreshProps(screen.getByText(text));
		act(() => getProps().onRefresh());
		expect(getProps().refreshing).toBe(true);
		await waitFor(() => expect(getProps().refreshing).toBe(false));
		// The replica notifies screens in a task of its own.
		await act(() => new Promise((resolve) => setTimeout(resolve)));
	}

	test.each([
		["the shelf", "/", shelve],
		["History", "/plays", logPlay],
	])("%s shows another device's change", async (_name, url, addRecord) => {
		await addRecord(ana, server.game("Pandemic"));
		await renderApp(url, { as: ana });
		await screen.findByText("Pandemic");
		await addRecord(ana, server.game("CATAN"));
		await pullList("Pandemic");
		expect(screen.getByText("CATAN")).toBeOnTheScreen();
	});

	test("Friends shows a new friend", async () => {
		server.befriend(ana, server.newPerson("Ben"));
		await renderApp("/friends", { as: ana });
		await screen.findByText("Ben");
		server.befriend(ana, server.newPerson("Cleo"));
		await pullList("Ben");
		expect(screen.getByText("Cleo")).toBeOnTheScreen();
	});

	test("reports a failed connection", async () => {
		await renderApp("/", { as: ana });
		await screen.findByText("Azul");
		server.disconnect();
		await pullList("Azul");
		expect(currentToast.get()?.message).toBe("You're offline");
	});

	test("is disabled in the play form", async () => {
		await renderApp(`/log-play?gameId=${server.game("Azul").id}`, { as: ana });
		expect(
			getRefreshProps(await screen.findByLabelText("Score for You")),
		).toBeUndefined();
	});
});

describe("dragging a sheet's header", () => {
	function dragHeader(distance, durationMs) {
		const { props } = findAncestor(
			screen.getByLabelText("Close"),
			({ props }) => props.onResponderMove && !props.accessible,
		);
		const end = {
			nativeEvent: { pageY: 400 + distance, timestamp: durationMs },
		};
		act(() => {
			props.onResponderGrant({ nativeEvent: { pageY: 400, timestamp: 0 } });
			props.onResponderMove(end);
			jest.useFakeTimers();
			props.onResponderRelease(end);
			jest.runAllTimers();
			jest.useRealTimers();
		});
	}

	test.each([
		{
			gesture: "a long drag closes it",
			distance: 150,
			durationMs: 600,
			isOpen: false,
		},
		{
			gesture: "a flick closes it",
			distance: 40,
			durationMs: 80,
			isOpen: false,
		},
		{
			gesture: "a short drag leaves it open",
			distance: 40,
			durationMs: 600,
			isOpen: true,
		},
	])("$gesture", async ({ distance, durationMs, isOpen }) => {
		await renderApp("/", { as: ana });
		await pressButton("Shelf options");
		dragHeader(distance, durationMs);
		expect(screen.queryByLabelText("Close") !== null).toBe(isOpen);
	});

	test("asks before unsaved input is discarded", async () => {
		const game = await manualGame(ana, "Duel");
		await shelve(ana, game);
		await renderApp(`/games/${game.id}`, { as: ana });
		await pressButton("Game options");
		await pressButton("Edit details");
		fireEvent.changeText(await screen.findByLabelText("Year"), "2020");
		dragHeader(150, 600);
		expect(
			await screen.findByText("Discard what you typed?"),
		).toBeOnTheScreen();
	});
});

test("a screen opens with its content, not a skeleton", async () => {
	await renderApp("/", { as: ana });
	await screen.findByText("Azul");
	act(() => router.push("/household"));
	expect(screen.getByText("Your table")).toBeOnTheScreen();
});
