import { fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { routeTable } from "@lidlift/core/route-table";
import { createLink, logPlay, shelve } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

async function createTaggedPlay() {
	const ana = server.newPerson("Ana");
	const ben = server.newPerson("Ben");
	server.befriend(ana, ben);
	const play = await logPlay(ben, server.game("Azul"), {
		participants: [{ profileId: ben.id }, { profileId: ana.id }],
	});
	return { ana, ben, play };
}

test("a shelf link opens without a session", async () => {
	const ana = server.newPerson("Ana");
	await shelve(ana, server.game("Azul"));
	const { token } = await createLink(ana, "shelf");

	await renderApp(`/s/${token}`);
	expect(await screen.findByText("Ana's shelf")).toBeTruthy();
	expect(await screen.findByRole("button", { name: /Azul/ })).toBeTruthy();
});

test("a friend link names its owner on the sign-in screen", async () => {
	const ana = server.newPerson("Ana Silva");
	const { token } = await createLink(ana, "friend");

	await renderApp(`/u/${ana.handle}?invite=${token}`);
	expect(
		await screen.findByText("Ana Silva invites you to be friends"),
	).toBeTruthy();
});

test("a new link goes to the system share sheet", async () => {
	const share = jest
		.spyOn(Share, "share")
		.mockResolvedValue({ action: "sharedAction" });
	const ana = server.newPerson("Ana");
	await renderApp("/links", { as: ana });
	await pressButton("Create: Shelf link");
	await pressButton("Share link");

	const { links } = await ana.call(routeTable.listShareLinks, {});
	expect(share).toHaveBeenCalledWith({
		message: `My board games: ${links[0].url}`,
	});
});

test("a tag in What's new opens the play", async () => {
	const { ana } = await createTaggedPlay();
	await renderApp("/whats-new", { as: ana });
	fireEvent.press(await screen.findByText("Ben tagged you in Azul"));
	expect(await screen.findByRole("button", { name: "Remove me" })).toBeTruthy();
});

test("a tagged play's menu blocks its logger", async () => {
	const { ana, ben, play } = await createTaggedPlay();
	await renderApp(`/plays/${play.id}`, { as: ana });
	await pressButton("More");
	await pressButton("Block Ben");
	await pressButton("Block");
	await screen.findByText("Blocked Ben");

	const { people } = await ana.call(routeTable.listBlockedPeople, {});
	expect(people).toMatchObject([{ id: ben.id }]);
});
