import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { manualGame, shelfOf, shelve } from "@lidlift/test/support/records";
import { pressControl } from "./support/press-button";
import { goOffline, renderApp, server } from "./support/render-app";

test("the first game is found by name and shelved, but not twice", async () => {
	const ana = server.newPerson("Ana");
	await renderApp("/", { as: ana });
	await pressControl("link", "Search");
	fireEvent.changeText(await screen.findByLabelText("Search games"), "azul");
	await pressControl("button", "Add Azul to your shelf");
	await screen.findByText("Added Azul to your shelf");
	await pressControl("button", "Add Azul to your shelf");
	await screen.findByText("Already on your shelf");
	await pressControl("button", "Close");

	expect(await screen.findByText("1 game")).toBeOnTheScreen();
	await waitFor(async () =>
		expect(await shelfOf(ana)).toMatchObject([{ game: { name: "Azul" } }]),
	);
});

test("a filter narrows the shelf and counts what it can't judge", async () => {
	const ana = server.newPerson("Ana");
	await shelve(
		ana,
		await manualGame(ana, "Duel", { minPlayers: 2, maxPlayers: 2 }),
	);
	await shelve(
		ana,
		await manualGame(ana, "Feast", { minPlayers: 3, maxPlayers: 6 }),
	);
	await shelve(ana, await manualGame(ana, "Mystery"));
	await renderApp("/", { as: ana });
	await screen.findByText("Duel");

	await pressControl("button", "Players");
	await pressControl("radio", "4 players");
	expect(await screen.findByText("1 of 3 games")).toBeOnTheScreen();
	expect(
		screen.getByText("1 game left out: player count unknown"),
	).toBeOnTheScreen();
	expect(screen.getByText("Feast")).toBeOnTheScreen();
	expect(screen.queryByText("Duel")).toBeNull();
});

test("holding a row starts a selection, which can be moved to the wishlist", async () => {
	const ana = server.newPerson("Ana");
	await shelve(ana, server.game("Azul"));
	await renderApp("/", { as: ana });
	fireEvent(await screen.findByText("Azul"), "longPress");
	await screen.findByText("1 selected");
	await pressControl("button", "Move to wishlist");
	await waitFor(async () =>
		expect(await shelfOf(ana)).toMatchObject([{ status: "wishlist" }]),
	);
});

test("a game is rated, starred and noted offline, and an expansion wished for", async () => {
	const ana = server.newPerson("Ana");
	const wingspan = server.game("Wingspan");
	await shelve(ana, wingspan);
	await renderApp(`/games/${wingspan.id}`, { as: ana });
	await pressControl("button", /that you don't own/);
	const reconnect = goOffline();

	await pressControl("radio", "9");
	await pressControl("checkbox", "Favorite");
	await pressControl("button", "Add to wishlist: European Expansion");
	fireEvent.changeText(
		screen.getByLabelText("Private note"),
		"One egg is missing",
	);
	await pressControl("button", "Back");
	await screen.findByLabelText("Rated 9");
	reconnect();

	await waitFor(async () => {
		const items = await shelfOf(ana);
		expect(items.map(({ status }) => status).sort()).toEqual([
			"owned",
			"wishlist",
		]);
		expect(items.find(({ gameId }) => gameId === wingspan.id)).toMatchObject({
			rating: 9,
			favorite: true,
			privateNote: "One egg is missing",
		});
	});
});

test("a modal's close request, as from Android's Back, closes the sheet", async () => {
	const ana = server.newPerson("Ana");
	await shelve(ana, server.game("Azul"));
	await renderApp("/", { as: ana });
	await pressControl("button", "Players");
	await screen.findByText("How many players?");

	fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

	expect(screen.queryByText("How many players?")).toBeNull();
});

test("a dialog over a sheet is a second native modal on Android only", async () => {
	const ana = server.newPerson("Ana");
	const game = await manualGame(ana, "Garden");
	await shelve(ana, game);
	await renderApp(`/games/${game.id}`, { as: ana });
	await pressControl("button", "Game options");
	await pressControl("button", "Edit details");
	fireEvent.changeText(await screen.findByLabelText("Minutes"), "25");
	await pressControl("button", "Close");
	await screen.findByText("Discard what you typed?");

	const expectedCount = Platform.OS === "ios" ? 1 : 2;
	expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(expectedCount);
});
