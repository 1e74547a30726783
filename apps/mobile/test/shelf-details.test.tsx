import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { manualGame, shelfOf, shelve } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

function waitForShelf(person, expectedItems) {
	return waitFor(async () =>
		expect(await shelfOf(person)).toMatchObject(expectedItems),
	);
}

async function selectGames(...gameNames) {
	const ana = server.newPerson("Ana");
	for (const name of gameNames) await shelve(ana, server.game(name));
	await renderApp("/", { as: ana });
	fireEvent(await screen.findByText(gameNames[0]), "longPress");
	if (gameNames.length > 1) await pressButton("Select all");
	await screen.findByText(`${gameNames.length} selected`);
	return ana;
}

test("bulk Remove skips a selected game that a filter hides", async () => {
	const ana = await selectGames("Azul", "CATAN");
	await pressButton("Players");
	fireEvent.press(await screen.findByRole("radio", { name: "2 players" }));
	await screen.findByText("1 selected");
	await pressButton("Remove");
	await waitForShelf(ana, [{ game: { name: "CATAN" } }]);
});

test("a comma separates typed tags", async () => {
	const ana = await selectGames("Azul");
	await pressButton("Tag");
	fireEvent.changeText(
		await screen.findByLabelText("New tag"),
		"family, party,",
	);
	await pressButton("Add");
	await waitForShelf(ana, [{ tags: ["family", "party"] }]);
});

test("a catalog game that is added beside a manual namesake can be linked to it", async () => {
	const ana = server.newPerson("Ana");
	await shelve(ana, await manualGame(ana, "AZUL"));
	await renderApp("/add-game?q=azul", { as: ana });
	await pressButton("Add Azul to your shelf");
	await pressButton("Link them");
	await pressButton("Link");
	await waitForShelf(ana, [{ game: { name: "Azul", isManual: false } }]);
});
