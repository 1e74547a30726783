import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { invalid } from "@lidlift/core/http/api-error";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { logPlay, shelve } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { goOffline, renderApp, server } from "./support/render-app";

function createFriends() {
	const [ana, ben] = [server.newPerson("Ana"), server.newPerson("Ben")];
	server.befriend(ana, ben);
	return { ana, ben };
}

test("a friend's page counts the games that a filter hides", async () => {
	const { ana, ben } = createFriends();
	await shelve(ben, server.game("Azul"));
	await shelve(ben, server.game("CATAN"));
	await renderApp(`/friends/${ben.id}`, { as: ana });
	expect(await screen.findByText("1 of 2 games Ben owns")).toBeOnTheScreen();
});

describe("removing a duplicate play", () => {
	async function openRemovalDialog() {
		const { ana, ben } = createFriends();
		const participants = [{ profileId: ana.id }, { profileId: ben.id }];
		const own = await logPlay(ana, server.game("Azul"), { participants });
		const tagged = await logPlay(ben, server.game("Azul"), { participants });
		await renderApp(`/plays/${own.id}`, { as: ana });
		await pressButton("Keep Ben's");
		return { ben, tagged };
	}

	test("reports the deletion once the server accepts it", async () => {
		await openRemovalDialog();
		await pressButton("Delete mine");
		expect(await screen.findByText("Play deleted")).toBeOnTheScreen();
	});

	test("reports the server's refusal", async () => {
		const { ben, tagged } = await openRemovalDialog();
		await ben.call(playRoutes.deletePlay, { params: { id: tagged.id } });
		await pressButton("Delete mine");
		expect(await screen.findByText(/so this one stays/)).toBeOnTheScreen();
	});

	test("reports a pending removal offline", async () => {
		await openRemovalDialog();
		goOffline();
		await pressButton("Delete mine");
		expect(
			await screen.findByText(/will be removed when you sync/),
		).toBeOnTheScreen();
	});
});

test("a queued edit that the server refuses is reported", async () => {
	await renderApp("/add-game?q=azul", { as: server.newPerson("Ana") });
	server.refuse(invalid("Invalid game"), { route: shelfRoutes.addToShelf });
	await pressButton("Add Azul to your shelf");
	expect(
		await screen.findByText("A change didn't go through"),
	).toBeOnTheScreen();
});

test('"That handle is taken" disappears when the suggested handle changes', async () => {
	server.newPerson({ handle: "ana" });
	await renderApp("/");
	fireEvent.changeText(
		await screen.findByLabelText("Email"),
		"new@example.com",
	);
	await pressButton("Send code");
	fireEvent.changeText(
		await screen.findByLabelText("Code"),
		server.mailbox.codeFor("new@example.com"),
	);
	fireEvent.changeText(await screen.findByLabelText("Display name"), "Ana");
	await pressButton("Continue");
	await screen.findByText("That handle is taken");

	fireEvent.changeText(screen.getByLabelText("Display name"), "Ana Lee");

	await waitFor(() =>
		expect(screen.queryByText("That handle is taken")).toBeNull(),
	);
});
