import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { befriend, shelve } from "@lidlift/test/support/records";
import { manipulatorContext } from "./support/mock-image-manipulator";
import { pressButton } from "./support/press-button";
import { goOffline, renderApp, server } from "./support/render-app";

jest.mock("expo-image-manipulator", () =>
	jest.requireActual("./support/mock-image-manipulator"),
);
jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: async () => ({
		assets: [{ uri: "file:///lid.jpg" }],
	}),
}));

let ana;

beforeEach(async () => {
	ana = server.newPerson("Ana");
	await befriend(ana, server.newPerson("Ben"));
	await shelve(ana, server.game("Azul"));
});

const openGame = () =>
	renderApp(`/games/${server.game("Azul").id}`, { as: ana });

test("lends a game to a friend in three taps, offline", async () => {
	await openGame();
	await screen.findByText("Lend");
	const reconnect = goOffline();
	await pressButton("Lend");
	await pressButton(/Ben/);
	await pressButton("Lend to Ben");
	await screen.findByRole("button", { name: "Returned" });
	reconnect();
	await waitFor(async () =>
		expect(
			(await ana.call(collectionRoutes.listLoans, {})).loans,
		).toMatchObject([{ borrowerName: "Ben", dueOn: null, returnedOn: null }]),
	);
});

test("shows an invalid price's error and keeps the text", async () => {
	await openGame();
	await pressButton("Add price, edition, place");
	fireEvent.changeText(screen.getByLabelText("Price paid"), "cheap");
	await pressButton("Save");
	expect(
		await screen.findByText("Enter an amount, such as 45.50"),
	).toBeOnTheScreen();
	expect(screen.getByDisplayValue("cheap")).toBeOnTheScreen();
});

test("a new copy of a removed game leaves the old one previously owned", async () => {
	const gameId = server.game("Azul").id;
	await ana.call(collectionRoutes.createCopy, { body: { gameId } });
	await ana.call(shelfRoutes.updateShelf, {
		body: { gameIds: [gameId], removed: true },
	});
	await openGame();
	await pressButton("Add another copy");
	fireEvent.press(await screen.findByText("Owned"));
	await pressButton("Save");
	await waitFor(async () =>
		expect(
			(await ana.call(collectionRoutes.listCopies, {})).copies,
		).toMatchObject([{ status: "previouslyOwned" }, { status: "owned" }]),
	);
});

test("crops a cover photo with a pinch", async () => {
	await openGame();
	await pressButton("Change cover");
	await pressButton("Choose photo");
	const frame = await screen.findByLabelText("Cropped photo");
	const createPinch = (radius) => ({
		nativeEvent: {
			touches: [
				{ pageX: 200 - radius, pageY: 300 },
				{ pageX: 200 + radius, pageY: 300 },
			],
		},
	});
	fireEvent(frame, "responderStart", createPinch(40));
	fireEvent(frame, "responderMove", createPinch(80));
	await pressButton("Use as cover");
	await waitFor(() =>
		expect(manipulatorContext.crop).toHaveBeenCalledWith({
			originX: 1250,
			originY: 750,
			width: 1500,
			height: 1500,
		}),
	);
});

test("caches an uploaded cover on disk, with the session's token", async () => {
	const prefetch = jest.spyOn(Image, "prefetch").mockResolvedValue(true);
	await openGame();
	await pressButton("Change cover");
	await pressButton("Choose photo");
	await pressButton("Use as cover");
	await waitFor(() =>
		expect(prefetch).toHaveBeenCalledWith(
			expect.stringContaining("/api/cover-photos/"),
			{
				cachePolicy: "disk",
				headers: { Authorization: `Bearer ${ana.token}` },
			},
		),
	);
});
