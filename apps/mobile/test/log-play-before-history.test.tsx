import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { logPlay } from "@lidlift/test/support/records";
import { lastSavedPlayId } from "@/features/plays/last-saved-play";
import { getLogPlayHref } from "@/features/plays/log/log-play-href";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

/** Holds the requests for the plays set until the returned function is called. */
function delayPlays() {
	const { adapter } = server;
	let releasePlays;
	const released = new Promise((resolve) => (releasePlays = resolve));
	server.adapter = async (config) => {
		if (config.url.includes("/sets/plays/")) await released;
		return adapter(config);
	};
	return releasePlays;
}

let releasePlays;

beforeEach(async () => {
	const ana = server.newPerson("Ana");
	const game = server.addGame({ name: "Ferryman" });
	await logPlay(ana, game, {
		rule: "lowest",
		categories: ["Tolls", "Fines"],
		participants: [
			{ profileId: ana.id, categoryScores: { Tolls: 3, Fines: 1 } },
		],
	});
	releasePlays = delayPlays();
	await renderApp(getLogPlayHref({ gameId: game.id }), { as: ana });
	await screen.findByRole("button", { name: "Save play" });
});
afterEach(() => releasePlays());

test("the form takes the game's usual sheet when the older plays arrive", async () => {
	releasePlays();
	expect(await screen.findByText("Tolls")).toBeOnTheScreen();
	expect(screen.getByText("Lowest wins")).toBeOnTheScreen();
});

test("a starter game that was never played takes its ready sheet when the plays arrive", async () => {
	const game = server.addGame({ name: "No Thanks!" });
	act(() => router.push(getLogPlayHref({ gameId: game.id })));
	await screen.findByText("No Thanks!");
	releasePlays();
	expect(await screen.findByText("Lowest wins")).toBeOnTheScreen();
});

test("no score cell is shown before the sheet is known", () => {
	expect(screen.queryByLabelText(/ for You$/)).toBeNull();
});

test("a note typed before the older plays arrive is kept", async () => {
	fireEvent.changeText(screen.getByLabelText("Notes"), "Close game");
	releasePlays();
	await screen.findByText("Tolls");
	expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Close game");
});

test("the usual sheet alone does not start a draft", async () => {
	releasePlays();
	await screen.findByText("Tolls");
	await pressButton("Close");
	await screen.findByRole("radio", { name: "History" });
	expect(screen.queryByText(/Not saved yet/)).toBeNull();
});

test("a draft that was closed before the older plays arrived resumes with the usual sheet", async () => {
	fireEvent.changeText(screen.getByLabelText("Notes"), "Close game");
	await pressButton("Close");
	releasePlays();

	fireEvent.press(await screen.findByText("Continue Ferryman"));

	expect(await screen.findByText("Tolls")).toBeOnTheScreen();
});

test("a draft edit of a queued play resumes before the older plays arrive", async () => {
	const openEditor = () =>
		act(() => router.push(`/log-play?playId=${lastSavedPlayId.get()}`));
	await pressButton("Save play");
	await screen.findByRole("heading", { name: "Plays" });
	openEditor();
	fireEvent.changeText(await screen.findByLabelText("Notes"), "Half-typed");
	await pressButton("Close");
	await screen.findByText("Continue Ferryman");

	openEditor();

	expect(await screen.findByLabelText("Notes")).toHaveDisplayValue(
		"Half-typed",
	);
});
