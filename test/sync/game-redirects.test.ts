import { expect, test } from "vitest";
import { findCurrentGame } from "@lidlift/core/games/redirects";
import { befriend, logPlay, manualGame, shelve } from "../support/records";
import { setUp } from "./support/set-up";

/** Ana renames a friend's manual game, which gives her a copy with a new id. */
async function renameFriendsGame() {
	const { server, ana, app } = await setUp();
	const ben = server.newPerson("Ben");
	await befriend(ana, ben);
	const game = await manualGame(ben, "Kitchen Chess");
	await logPlay(ben, game, { participants: [{ profileId: ana.id }] });
	await shelve(ana, game);
	await app.sync();
	await app.edit("updateGame", { params: game, body: { name: "Chess" } });
	await app.sync();
	return { library: app.library(), originalId: game.id };
}

test("a replaced game's id resolves to its copy", async () => {
	const { library, originalId } = await renameFriendsGame();
	expect(findCurrentGame(library, originalId)).toMatchObject({ name: "Chess" });
});

test("a tagged play counts towards the copy of its game", async () => {
	const { library } = await renameFriendsGame();
	expect(library.plays.map(({ gameId }) => gameId)).toEqual([
		...library.shelf.keys(),
	]);
});
