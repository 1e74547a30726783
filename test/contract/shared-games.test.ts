import { beforeEach, describe, expect, test } from "vitest";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { householdRoutes } from "@lidlift/core/household/routes";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { EAN_13, findBarcode, linkBarcode } from "../support/barcodes";
import { createPeople } from "../support/create-people";
import {
	createHousehold,
	joinHousehold,
	leaveHousehold,
} from "../support/households";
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
import { describeBothServers } from "./support/both-servers";

const updateGame = (person, params, body) =>
	person.call(gameRoutes.updateGame, { params, body });
const updatePersonal = (person, params, body) =>
	person.call(collectionRoutes.updatePersonal, { params, body });
const removeFriend = (person, { id }) =>
	person.call(friendRoutes.removeFriend, { params: { id } });

async function linkToAzul(person, params, keepRating?) {
	const { id: gameId } = await catalogGame(person, "Azul");
	return person.call(gameRoutes.linkGame, {
		params,
		body: { gameId, keepRating },
	});
}

async function readRecords(person) {
	return { items: await shelfOf(person), plays: await playsOf(person) };
}

const CHANGES = [
	["rename", (person, game) => updateGame(person, game, { name: "Azul" })],
	["link", (person, game) => linkToAzul(person, game)],
] as const;

describeBothServers((server) => {
	let ana, maker, game;
	beforeEach(async () => {
		[ana, maker] = await createPeople(server, 2);
		game = await manualGame(maker, "Kitchen Chess");
		await shelve(maker, game);
	});

	describe("a manual game whose maker has left the household", () => {
		beforeEach(async () => {
			await createHousehold(ana, maker);
			await updatePersonal(ana, game, { rating: 10, privateNote: "Great" });
			for (const person of [ana, maker]) await logPlay(person, game);
			await leaveHousehold(maker);
		});

		test.each(CHANGES)(
			"is unchanged for the household by the maker's %s",
			async (_name, change) => {
				const expected = await readRecords(ana);
				await change(maker, game);
				expect(await readRecords(ana)).toEqual(expected);
			},
		);

		test.each(CHANGES)(
			"is unchanged for the maker by the household's %s",
			async (_name, change) => {
				const expected = await readRecords(maker);
				await change(ana, game);
				expect(await readRecords(maker)).toEqual(expected);
			},
		);

		test.each(CHANGES)(
			"keeps the editor's rating and plays through a %s",
			async (_name, change) => {
				const { id } = await change(ana, game);
				expect(await readRecords(ana)).toMatchObject({
					items: [
						{ game: { id, name: "Azul" }, rating: 10, privateNote: "Great" },
					],
					plays: [{ gameId: id }],
				});
			},
		);

		test("applies an edit that has the old id to the editor's copy", async () => {
			const copy = await updateGame(ana, game, { name: "Chess" });
			expect(await updateGame(ana, game, { year: 1999 })).toEqual({
				...copy,
				year: 1999,
			});
		});

		test("is edited in place once the maker's account is deleted", async () => {
			await maker.call(profileRoutes.deleteAccount, {});
			expect(await updateGame(ana, game, { name: "Chess" })).toMatchObject({
				id: game.id,
				name: "Chess",
			});
		});

		test("is in the maker's search once after their edit", async () => {
			const copy = await updateGame(maker, game, { year: 1999 });
			const { games } = await maker.call(catalogRoutes.searchGames, {
				query: { q: game.name },
			});
			expect(games.filter(({ isManual }) => isManual)).toEqual([copy]);
		});

		async function rejoinHousehold() {
			const { inviteCode } = await ana.call(householdRoutes.renewInvite, {});
			await joinHousehold(maker, inviteCode);
		}

		test("can be rated by a maker who linked it and rejoined", async () => {
			await linkToAzul(maker, game);
			await rejoinHousehold();
			expect(await updatePersonal(maker, game, { rating: 4 })).toMatchObject({
				gameId: game.id,
			});
		});

		test("merges with the edited copy that the maker brings back", async () => {
			await updateGame(maker, game, { year: 1999 });
			await rejoinHousehold();
			expect(await shelfOf(ana)).toMatchObject([
				{ game: { year: 1999 }, rating: 10 },
			]);
		});
	});

	test("a housemate edits a manual game on the shared shelf for everyone", async () => {
		await createHousehold(ana, maker);
		await updateGame(ana, game, { name: "Chess" });
		expect(await shelfOf(maker)).toMatchObject([
			{ game: { id: game.id, name: "Chess" } },
		]);
	});

	test.each(CHANGES)(
		"an ex-friend's %s changes neither a play nor its game",
		async (_name, change) => {
			await befriend(ana, maker);
			await logPlay(ana, await catalogGame(ana, "CATAN"), {
				expansionIds: [game.id],
			});
			await removeFriend(ana, maker);
			await change(maker, game);
			expect(await playsOf(ana)).toMatchObject([{ expansionIds: [game.id] }]);
			expect(
				await ana.call(catalogRoutes.getGame, { params: game }),
			).toMatchObject({ name: "Kitchen Chess" });
		},
	);

	test.each(CHANGES)(
		"a friend who only sees a manual game can't %s it",
		async (_name, change) => {
			await befriend(ana, maker);
			await expect(change(ana, game)).rejects.toMatchObject({
				code: "not_your_game",
			});
		},
	);

	describe("two members' manual games with one normalized name", () => {
		test("become one item on joining, with the joiner's facts, rating and plays", async () => {
			const duplicate = await manualGame(ana, "kitchen-chess", {
				playMinutes: 20,
			});
			await shelve(ana, duplicate, { tags: ["quick"] });
			await updatePersonal(ana, duplicate, { rating: 7 });
			await logPlay(ana, duplicate);
			await createHousehold(maker, ana);
			expect(await readRecords(ana)).toMatchObject({
				items: [
					{
						game: { id: game.id, playMinutes: 20 },
						tags: ["quick"],
						rating: 7,
					},
				],
				plays: [{ gameId: game.id }],
			});
		});

		test("go back to each member with their own status", async () => {
			await shelve(ana, await manualGame(ana, "Kitchen Chess"), {
				status: "wishlist",
			});
			await createHousehold(maker, ana);
			await leaveHousehold(ana);
			expect(await shelfOf(ana)).toMatchObject([{ status: "wishlist" }]);
		});

		test("become one item when the second is added offline", async () => {
			await createHousehold(maker, ana);
			const { id: gameId } = await manualGame(ana, "KITCHEN CHESS");
			await ana.call(shelfRoutes.addToShelf, { body: { gameId } }, queued());
			expect(await shelfOf(ana)).toMatchObject([{ gameId: game.id }]);
		});

		test("stay apart when their years differ", async () => {
			await updateGame(maker, game, { year: 1979 });
			await shelve(ana, await manualGame(ana, "Kitchen Chess", { year: 2019 }));
			await createHousehold(maker, ana);
			expect(await shelfOf(ana)).toHaveLength(2);
		});
	});

	describe("linking a game rated 6 to a game rated 3", () => {
		beforeEach(async () => {
			await updatePersonal(maker, game, { rating: 6 });
			await updatePersonal(maker, await catalogGame(maker, "Azul"), {
				rating: 3,
			});
		});

		test.each([
			["manual", 6],
			["catalog", 3],
		])("keeps the %s rating when asked to", async (keepRating, rating) => {
			await linkToAzul(maker, game, keepRating);
			expect(await shelfOf(maker)).toMatchObject([{ rating, privateNote: "" }]);
		});

		test("keeps both ratings of a housemate, who was not asked", async () => {
			await createHousehold(ana, maker);
			await linkToAzul(ana, game, "catalog");
			expect(await shelfOf(maker)).toMatchObject([
				{ rating: 6, privateNote: expect.stringContaining("Also rated 3") },
			]);
		});
	});

	test("linking gives the manual game's barcode to the catalog game", async () => {
		await linkBarcode(maker, game, EAN_13);
		await linkToAzul(maker, game);
		for (const person of [maker, ana])
			expect(await findBarcode(person, EAN_13)).toMatchObject({ name: "Azul" });
	});

	describe("unfriending", () => {
		beforeEach(async () => {
			await befriend(ana, maker);
			await logPlay(maker, game, {
				notes: "Close",
				participants: [{ profileId: ana.id }],
			});
		});

		test("keeps a tagged play and hides its notes", async () => {
			await removeFriend(maker, ana);
			expect(await playsOf(ana)).toMatchObject([{ notes: null }]);
		});

		test("changes the digest of the tagged person's plays", async () => {
			const before = await ana.call(syncRoutes.getManifest, {});
			await removeFriend(maker, ana);
			const after = await ana.call(syncRoutes.getManifest, {});
			expect(after.sets.plays.digest).not.toBe(before.sets.plays.digest);
		});
	});
});
