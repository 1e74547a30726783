import { describe, expect, test } from "vitest";
import { buildManualGame } from "../games/game-records";
import { buildPlay } from "../plays/play-records";
import {
	filterOverlapGames,
	parseFriendShelfView,
	serializeFriendShelfView,
} from "./friend-shelf-view";
import { createGameHistoryLookup } from "./game-history";
import { getHeadToHead, tallySharedPlays } from "./head-to-head";
import { findLookAlikes } from "./look-alikes";
import { compareShelves, countRegions } from "./overlap";
import { listTonightGames, poolShelves } from "./tonight";

let nextId = 0;
const createId = () => `id-${nextId++}`;

function createManualGame(name, facts = {}) {
	return { ...buildManualGame({ id: createId(), name }), ...facts };
}

function createCatalogGame(name, facts = {}) {
	return createManualGame(name, {
		isManual: false,
		minPlayers: 2,
		maxPlayers: 4,
		playMinutes: 45,
		...facts,
	});
}

function createPlay(participants, { loggerId = "me", ...fields } = {}) {
	return buildPlay(
		{ gameId: "azul", playedOn: "2026-04-16", participants, ...fields },
		{ profileId: loggerId, stamp: 0 },
		createId,
	);
}

const createShelf = (games) => games.map((game) => ({ game, tags: [] }));
const getNames = (items) => items.map(({ game }) => game.name);

function compareGames(mine, theirs, myWishlist = []) {
	return compareShelves({
		mine: createShelf(mine),
		theirs: createShelf(theirs),
		myWishlist: createShelf(myWishlist),
	});
}

const [azul, catan, root] = ["Azul", "Catan", "Root"].map((name) =>
	createCatalogGame(name),
);

describe("compareShelves", () => {
	test("assigns each game to one region", () => {
		expect(compareGames([azul, catan], [catan, root])).toMatchObject([
			{ game: azul, region: "mine" },
			{ game: catan, region: "both" },
			{ game: root, region: "theirs" },
		]);
	});

	test("matches manual games by normalized name", () => {
		const items = compareGames(
			[createManualGame("Café Intl.")],
			[createManualGame("cafe intl")],
		);
		expect(items).toMatchObject([
			{ game: { name: "Café Intl." }, region: "both" },
		]);
	});

	test("keeps two catalog games with one name apart", () => {
		const items = compareGames(
			[createCatalogGame("Dune")],
			[createCatalogGame("Dune")],
		);
		expect(countRegions(items)).toEqual({ mine: 1, both: 0, theirs: 1 });
	});

	test("keeps two different Japanese names apart", () => {
		const items = compareGames(
			[createManualGame("将棋")],
			[createManualGame("囲碁")],
		);
		expect(countRegions(items).both).toBe(0);
	});

	test("fills a manual copy's unknown facts from the friend's copy", () => {
		const myCopy = createManualGame("azul");
		expect(compareGames([myCopy], [azul])).toMatchObject([
			{ game: { id: myCopy.id, playMinutes: 45 } },
		]);
	});

	test("lists a manual game once when it matches two catalog games", () => {
		const items = compareGames(
			[createManualGame("Dune")],
			[createCatalogGame("Dune"), createCatalogGame("Dune")],
		);
		expect(new Set(items.map(({ game }) => game.id)).size).toBe(2);
	});

	test("marks the friend's games that are on the viewer's wishlist", () => {
		const items = compareGames([], [azul, root], [createManualGame("root")]);
		expect(getNames(items.filter((item) => item.isWishlisted))).toEqual([
			"Root",
		]);
	});
});

describe("FriendShelfView", () => {
	const items = compareGames(
		[],
		[
			azul,
			createManualGame("Homemade"),
			createCatalogGame("Werewolf", { minPlayers: 8, maxPlayers: 24 }),
		],
	);
	const getVisibleNames = (params) =>
		getNames(filterOverlapGames(items, parseFriendShelfView(params)).matches);

	test("defaults to 2 players and keeps unknown player counts", () => {
		expect(getVisibleNames({})).toEqual(["Azul", "Homemade"]);
	});

	test("excludes unknown player counts once the filter is set", () => {
		expect(getVisibleNames({ players: "2" })).toEqual(["Azul"]);
	});

	test("does not restore the default after the player filter is cleared", () => {
		const params = serializeFriendShelfView({
			...parseFriendShelfView({}),
			filters: {},
			hasDefaultPlayers: false,
		});
		expect(getVisibleNames(params)).toEqual(["Azul", "Homemade", "Werewolf"]);
	});
});

describe("listTonightGames", () => {
	const createExpansion = (name, facts = {}) =>
		createCatalogGame(name, {
			isExpansion: true,
			baseGameIds: [catan.id],
			maxPlayers: 6,
			...facts,
		});

	function listGames(
		gamesByOwner,
		filters,
		{ plays = [], favorites = [] } = {},
	) {
		const pool = poolShelves(
			Object.entries(gamesByOwner).map(([ownerId, games]) => ({
				ownerId,
				items: createShelf(games),
			})),
		);
		const getHistory = createGameHistoryLookup({
			plays,
			games: new Map(pool.map(({ game }) => [game.id, game])),
			personal: new Map(favorites.map(({ id }) => [id, { favorite: true }])),
		});
		return listTonightGames(pool, {
			filters,
			getHistory,
			viewerId: "me",
			today: "2026-04-16",
		});
	}

	test("lists a game once, with all of its owners", () => {
		const { games } = listGames(
			{ me: [azul], ben: [createManualGame("azul"), root] },
			{ players: 2 },
		);
		expect(games).toMatchObject([
			{ game: azul, ownerIds: ["me", "ben"] },
			{ game: root, ownerIds: ["ben"] },
		]);
	});

	test("applies the player count and the time limit together", () => {
		const duel = createCatalogGame("Duel", { maxPlayers: 2 });
		const epic = createCatalogGame("Epic", { playMinutes: 240 });
		const { games } = listGames(
			{ me: [azul, duel, epic] },
			{ players: 3, maxMinutes: 60 },
		);
		expect(getNames(games)).toEqual(["Azul"]);
	});

	test("counts the games that lack a filtered value", () => {
		const result = listGames(
			{ me: [createManualGame("Homemade")] },
			{ players: 2 },
		);
		expect(result).toEqual({ games: [], unknownCount: 1 });
	});

	test("names the expansion that a game needs, even from another shelf", () => {
		const extension = createExpansion("Catan: 5-6 Players");
		const { games } = listGames(
			{ me: [catan], ben: [extension] },
			{ players: 5 },
		);
		expect(games).toMatchObject([
			{
				game: { id: catan.id, maxPlayers: 6 },
				requiredExpansion: { game: extension, ownerIds: ["ben"] },
			},
		]);
	});

	test("prefers the expansion on the base game's shelf when two fit", () => {
		const myExpansion = createExpansion("Catan: Z");
		const { games } = listGames(
			{ me: [catan, myExpansion], ben: [createExpansion("Catan: A")] },
			{ players: 5 },
		);
		expect(games).toMatchObject([{ requiredExpansion: { game: myExpansion } }]);
	});

	test("requires no expansion when the base game fits", () => {
		const { games } = listGames(
			{ me: [catan, createExpansion("Catan: 5-6 Players")] },
			{ players: 4 },
		);
		expect(games.map((item) => item.requiredExpansion)).toEqual([undefined]);
	});

	test("applies the time limit to the expanded game", () => {
		const extension = createExpansion("Catan: 5-6 Players", {
			playMinutes: 120,
		});
		expect(
			listGames({ me: [catan, extension] }, { players: 5, maxMinutes: 60 })
				.games,
		).toEqual([]);
	});

	test("does not let an expansion shorten its base game", () => {
		const base = { ...catan, playMinutes: 120 };
		const expansion = createExpansion("Catan: 5-6 Players", {
			playMinutes: 90,
		});
		const { games } = listGames({ me: [base, expansion] }, { players: 5 });
		expect(games).toMatchObject([{ game: { playMinutes: 120 } }]);
	});

	test("omits an expansion whose base game nobody owns", () => {
		expect(
			listGames({ me: [createExpansion("Catan: 5-6 Players")] }, { players: 5 })
				.games,
		).toEqual([]);
	});

	test("orders favorites, long-unplayed, never-played and recent games", () => {
		const wingspan = createCatalogGame("Wingspan");
		const plays = [
			createPlay([], { gameId: azul.id, playedOn: "2026-04-01" }),
			createPlay([], { gameId: root.id, playedOn: "2024-01-01" }),
		];
		const { games } = listGames(
			{ me: [azul, catan, root, wingspan] },
			{ players: 2 },
			{ plays, favorites: [wingspan] },
		);
		expect(getNames(games)).toEqual(["Wingspan", "Root", "Catan", "Azul"]);
	});
});

describe("getHeadToHead", () => {
	const createResult = (winnerIds, fields = {}) =>
		createPlay(
			["me", "ben", "cy"].map((profileId) => ({
				profileId,
				isWinner: winnerIds.includes(profileId),
			})),
			fields,
		);

	test("counts sole wins apart from shared wins", () => {
		const plays = [["me"], ["me", "cy"], ["ben"], ["me", "ben"], ["cy"]].map(
			(winnerIds) => createResult(winnerIds),
		);
		expect(getHeadToHead(plays, "me", "ben")).toMatchObject({
			playCount: 5,
			myWinCount: 2,
			theirWinCount: 1,
			sharedWinCount: 1,
		});
	});

	test("counts no win for an unfinished play", () => {
		const plays = [createResult(["me"], { unfinished: true })];
		expect(getHeadToHead(plays, "me", "ben")).toMatchObject({
			playCount: 1,
			myWinCount: 0,
		});
	});

	test("sorts the per-game records by play count", () => {
		const plays = ["root", "azul", "azul"].map((gameId) =>
			createResult(["ben"], { gameId }),
		);
		expect(getHeadToHead(plays, "me", "ben").games).toMatchObject([
			{ gameId: "azul", theirWinCount: 2 },
			{ gameId: "root", theirWinCount: 1 },
		]);
	});
});

test("tallySharedPlays ignores a play that the viewer only logged", () => {
	const plays = [
		createPlay([{ profileId: "ben" }], { playedOn: "2026-04-16" }),
		createPlay([{ profileId: "me" }, { profileId: "ben" }], {
			playedOn: "2026-03-01",
		}),
	];
	expect(tallySharedPlays(plays, "me").get("ben")).toEqual({
		playCount: 1,
		lastPlayedOn: "2026-03-01",
	});
});

describe("findLookAlikes", () => {
	const library = {
		games: new Map(),
		people: new Map([
			["ben", { id: "ben", handle: "b_okoro", displayName: "Ben Okoro" }],
		]),
	};
	const tagged = createPlay([{ profileId: "ben" }, { profileId: "me" }], {
		loggerId: "ben",
	});
	const createOwnPlay = (opponent, fields = {}) =>
		createPlay([{ profileId: "me" }, opponent], fields);

	test.each([
		["a tag", { profileId: "ben" }],
		["a guest with the same first name", { guestName: "ben" }],
		["an anonymous seat", { guestName: "Anonymous", isAnonymous: true }],
	])("pairs a play that has the friend as %s", (_, opponent) => {
		const own = createOwnPlay(opponent);
		expect(findLookAlikes([tagged, own], "me", library).get(own.id)).toEqual({
			tagged,
			own,
		});
	});

	test.each([
		["game", { profileId: "ben" }, { gameId: "root" }],
		["day", { profileId: "ben" }, { playedOn: "2026-04-15" }],
		["opponent", { guestName: "Benedict" }, {}],
	])("does not pair a play with another %s", (_, opponent, fields) => {
		const own = createOwnPlay(opponent, fields);
		expect(findLookAlikes([tagged, own], "me", library).size).toBe(0);
	});
});
