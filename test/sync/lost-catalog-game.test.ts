import { expect, test } from "vitest";
import { waysOut } from "@lidlift/sync/queue/ways-out";
import { setUp } from "./support/set-up";

test("a play of a catalog game that the server lost can be saved with a manual game", async () => {
	const { server, app, azul, logPlay } = await setUp();
	await logPlay();
	server.world.games.delete(azul.id);
	await app.sync();

	await app.take(waysOut(app.backlog().refused[0]!, app.library())[0]!);
	await app.sync();

	const { games, plays } = app.library();
	expect(games.get(plays[0]!.gameId)).toMatchObject({
		name: "Azul",
		isMine: true,
	});
});
