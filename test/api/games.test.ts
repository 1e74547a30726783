import { describe, expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	playsOf,
	queued,
	shelfOf,
	shelve,
} from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const { createGame, updateGame, linkGame } = gameRoutes;
const { updatePersonal } = collectionRoutes;

describe("manual games", () => {
	test("take the last write for each fact", async () => {
		const ana = await server.newPerson();
		const params = await manualGame(ana, "Tafl", { minPlayers: 2 });
		await ana.call(
			updateGame,
			{ params, body: { name: "Hnefatafl" } },
			queued(1),
		);
		const game = await ana.call(
			updateGame,
			{ params, body: { name: "Old", year: 400 } },
			queued(5),
		);
		expect(game).toEqual({ ...params, name: "Hnefatafl", year: 400 });
		await expect(
			ana.call(updateGame, { params, body: { maxPlayers: 1 } }),
		).rejects.toMatchObject({ status: 400 });
	});

	test("are closed to a stranger who knows the id", async () => {
		const [ana, eve] = [await server.newPerson(), await server.newPerson()];
		const params = await manualGame(ana, "Secret prototype");
		const azul = await catalogGame(eve, "Azul");
		await shelve(ana, params);
		for (const attempt of [
			() => shelve(eve, params),
			() => logPlay(eve, params),
			() => logPlay(eve, azul, { expansionIds: [params.id] }),
			() => eve.call(updatePersonal, { params, body: { rating: 1 } }),
			() => eve.call(updateGame, { params, body: { name: "Mine" } }),
			() => eve.call(linkGame, { params, body: { gameId: azul.id } }),
		])
			await expect(attempt()).rejects.toMatchObject({ status: 404 });
		await expect(
			eve.call(createGame, { body: { id: params.id, name: "Mine" } }),
		).rejects.toMatchObject({ code: "id_taken" });
		expect(await shelfOf(ana)).toMatchObject([{ game: params }]);
	});

	test("open to a friend through an owned shelf or a tagged play, and stay their maker's", async () => {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		await befriend(ana, ben);
		const [owned, wished] = [
			await manualGame(ana, "Owned"),
			await manualGame(ana, "Wished"),
		];
		await shelve(ana, owned);
		await shelve(ana, wished, { status: "wishlist" });
		await expect(
			ben.call(updateGame, { params: owned, body: { name: "No" } }),
		).rejects.toMatchObject({ code: "not_your_game" });
		expect((await shelve(ben, owned, { status: "wishlist" })).game.isMine).toBe(
			false,
		);
		await expect(logPlay(ben, wished)).rejects.toMatchObject({ status: 404 });
		await logPlay(ana, wished, { participants: [{ profileId: ben.id }] });
		expect((await logPlay(ben, wished)).gameId).toBe(wished.id);
	});
});

test("personal data needs no shelf, and takes the last write for each field", async () => {
	const ana = await server.newPerson();
	const params = await catalogGame(ana, "Azul");
	await ana.call(updatePersonal, { params, body: { rating: 9 } }, queued(1));
	await ana.call(
		updatePersonal,
		{ params, body: { rating: 3, privateNote: "$1 coin lost" } },
		queued(5),
	);
	expect(await shelve(ana, params)).toMatchObject({
		rating: 9,
		favorite: false,
		privateNote: "$1 coin lost",
	});
});

describe("linking", () => {
	test("keeps the shelf item, plays, rating and note, and merges with what is there", async () => {
		const ana = await server.newPerson();
		const [manual, azul] = [
			await manualGame(ana, "Azull"),
			await catalogGame(ana, "Azul"),
		];
		await shelve(ana, manual, { tags: ["tiles"] });
		await shelve(ana, azul, { status: "wishlist", tags: ["gift"] });
		await ana.call(updatePersonal, {
			params: manual,
			body: { rating: 8, privateNote: "Mine" },
		});
		await ana.call(updatePersonal, {
			params: azul,
			body: { privateNote: "Wanted" },
		});
		await logPlay(ana, manual);
		expect(
			await ana.call(linkGame, { params: manual, body: { gameId: azul.id } }),
		).toEqual(azul);
		expect(await shelfOf(ana)).toMatchObject([
			{
				game: azul,
				status: "owned",
				tags: ["gift", "tiles"],
				rating: 8,
				privateNote: "Wanted\n\nMine",
			},
		]);
		expect(await playsOf(ana)).toMatchObject([{ gameId: azul.id }]);
	});

	test("sends expansions, and edits that were queued before it, to the catalog game", async () => {
		const ana = await server.newPerson();
		const wingspan = await catalogGame(ana, "Wingspan");
		const [manual, europe] = [
			await manualGame(ana, "Euro birds"),
			await catalogGame(ana, "Wingspan European"),
		];
		await shelve(ana, manual);
		await logPlay(ana, wingspan, { expansionIds: [manual.id] });
		await ana.call(linkGame, { params: manual, body: { gameId: europe.id } });
		await logPlay(ana, wingspan, { expansionIds: [manual.id, europe.id] });
		await ana.call(
			updatePersonal,
			{ params: manual, body: { rating: 7 } },
			queued(5),
		);
		expect((await playsOf(ana)).map((play) => play.expansionIds)).toEqual([
			[europe.id],
			[europe.id],
		]);
		expect(await shelfOf(ana)).toMatchObject([{ game: europe, rating: 7 }]);
	});

	test("goes only from one's manual game to the catalog", async () => {
		const ana = await server.newPerson();
		const [manual, azul] = [
			await manualGame(ana, "Tafl"),
			await catalogGame(ana, "Azul"),
		];
		await expect(
			ana.call(linkGame, { params: manual, body: { gameId: manual.id } }),
		).rejects.toMatchObject({ code: "not_in_catalog" });
		await expect(
			ana.call(linkGame, { params: azul, body: { gameId: azul.id } }),
		).rejects.toMatchObject({ code: "not_your_game" });
	});
});
