import { expect, test } from "vitest";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { describeBothServers, findGame } from "./support/both-servers";
import { queued } from "./support/queued";

const { createGame, updateGame, linkGame } = gameRoutes;
const { updatePersonal } = collectionRoutes;

describeBothServers((server) => {
	test("a game lists its expansions", async () => {
		const ana = await server.newPerson();
		const { id } = await findGame(ana, "Wingspan");
		const { expansions } = await ana.call(catalogRoutes.getGame, {
			params: { id },
		});
		expect(expansions).toContainEqual(
			expect.objectContaining({
				name: "Wingspan: European Expansion",
				expansionOfId: id,
				isExpansion: true,
			}),
		);
	});

	test("a manual game is its maker's alone", async () => {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		const { id } = await ana.call(createGame, {
			body: { name: "Kitchen Chess" },
		});

		expect(await findGame(ana, "Kitchen Chess")).toMatchObject({
			id,
			isMine: true,
			minPlayers: null,
		});
		expect(await findGame(ben, "Kitchen Chess")).toBeUndefined();
		await expect(
			ben.call(updateGame, { params: { id }, body: { name: "Mine" } }),
		).rejects.toMatchObject({ status: 404 });
		await expect(
			ben.call(createGame, { body: { id, name: "Mine" } }),
		).rejects.toMatchObject({ code: "id_taken" });
	});

	test("a catalog game can't be changed, and a manual one only within the rules", async () => {
		const ana = await server.newPerson();
		const azul = await findGame(ana, "Azul");
		const own = await ana.call(createGame, {
			body: { name: "Duel", maxPlayers: 2 },
		});
		const body = { minPlayers: 3 };
		await expect(
			ana.call(updateGame, { params: azul, body }),
		).rejects.toMatchObject({ code: "not_your_game" });
		await expect(
			ana.call(updateGame, { params: own, body }),
		).rejects.toMatchObject({ status: 400 });
	});

	test("linking keeps the shelf item, rating and plays, also those queued before the link", async () => {
		const ana = await server.newPerson();
		const azul = await findGame(ana, "Azul");
		const { id } = await ana.call(createGame, { body: { name: "Asul" } });
		const play = { gameId: id, playedOn: "2026-03-01" };
		await ana.call(shelfRoutes.addToShelf, {
			body: { gameId: id, tags: ["tiles"] },
		});
		await ana.call(updatePersonal, { params: { id }, body: { rating: 8 } });
		await ana.call(playRoutes.createPlay, { body: play });
		await ana.call(linkGame, { params: { id }, body: { gameId: azul.id } });
		await ana.call(playRoutes.createPlay, { body: play }, queued(1000));

		expect((await ana.call(shelfRoutes.getShelf, {})).items).toMatchObject([
			{ game: azul, tags: ["tiles"], rating: 8 },
		]);
		expect(
			(await ana.call(playRoutes.listPlays, { query: {} })).plays,
		).toMatchObject([{ gameId: azul.id }, { gameId: azul.id }]);
	});

	test("removing a duplicate after it was linked keeps the catalog game", async () => {
		const ana = await server.newPerson();
		const azul = await findGame(ana, "Azul");
		const { id } = await ana.call(createGame, { body: { name: "Asul" } });
		for (const gameId of [azul.id, id])
			await ana.call(shelfRoutes.addToShelf, { body: { gameId } });
		await ana.call(linkGame, { params: { id }, body: { gameId: azul.id } });

		await ana.call(shelfRoutes.updateShelf, {
			body: { gameIds: [id], removed: true },
		});

		expect((await ana.call(shelfRoutes.getShelf, {})).items).toMatchObject([
			{ game: azul },
		]);
	});

	test("removing the only copy after it was linked removes the catalog game", async () => {
		const ana = await server.newPerson();
		const azul = await findGame(ana, "Azul");
		const { id } = await ana.call(createGame, { body: { name: "Asul" } });
		await ana.call(shelfRoutes.addToShelf, { body: { gameId: id } });
		await ana.call(linkGame, { params: { id }, body: { gameId: azul.id } });

		await ana.call(shelfRoutes.updateShelf, {
			body: { gameIds: [id], removed: true },
		});

		expect((await ana.call(shelfRoutes.getShelf, {})).items).toEqual([]);
	});

	test("a repeated edit is answered as the first time, and changes nothing", async () => {
		const ana = await server.newPerson();
		const params = await findGame(ana, "Azul");
		const once = queued(1000);
		const first = await ana.call(
			updatePersonal,
			{ params, body: { rating: 5 } },
			once,
		);
		await ana.call(
			updatePersonal,
			{ params, body: { rating: 9 } },
			queued(1000),
		);

		expect(
			await ana.call(updatePersonal, { params, body: { rating: 5 } }, once),
		).toEqual(first);
		expect(await ana.call(updatePersonal, { params, body: {} })).toMatchObject({
			rating: 9,
		});
	});

	test("a stamp from the future counts as now", async () => {
		const ana = await server.newPerson();
		const params = await findGame(ana, "Azul");
		await ana.call(
			updatePersonal,
			{ params, body: { rating: 2 } },
			queued(Date.now() * 2),
		);
		expect(
			await ana.call(updatePersonal, { params, body: { rating: 7 } }),
		).toMatchObject({ rating: 7 });
	});
});
