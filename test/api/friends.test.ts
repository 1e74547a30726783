import { describe, expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { isSameGame } from "@lidlift/core/games/same-game";
import { SET_NAMES } from "@lidlift/core/sync/record-sets";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	playsOf,
	shelfOf,
	shelve,
} from "../support/records";
import { readSet } from "../support/sync";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const {
	acceptFriendRequest,
	declineFriendRequest,
	cancelFriendRequest,
	removeFriend,
	listFriends,
	getFriendShelf,
	searchPeople,
} = friendRoutes;

async function two() {
	return [
		await server.newPerson("Ana"),
		await server.newPerson("Ben"),
	] as const;
}

function ask(asker: TestPerson, { handle }: { handle: string }) {
	return asker.call(friendRoutes.sendFriendRequest, { body: { handle } });
}

async function overlap(viewer: TestPerson, { id }: TestPerson) {
	const { items } = await viewer.call(getFriendShelf, {
		params: { id },
		query: { overlap: "1" },
	});
	return items.map((item) => item.game.name);
}

describe("requests", () => {
	test("wait on both lists and the badge until the person asked accepts", async () => {
		const [ana, ben] = await two();
		const params = await ask(ana, { handle: `@${ben.handle.toUpperCase()}` });
		expect(await ask(ana, ben)).toEqual(params);
		expect((await ana.call(listFriends, {})).requests).toMatchObject([
			{ isMine: true, person: { id: ben.id } },
		]);
		expect((await ben.call(listFriends, {})).requests).toMatchObject([
			{ isMine: false, person: { id: ana.id } },
		]);
		const [account] = await readSet(ben, "account");
		expect(account.waitingRequests).toBe(1);

		await expect(
			ana.call(acceptFriendRequest, { params }),
		).rejects.toMatchObject({ status: 404 });
		expect(await ben.call(acceptFriendRequest, { params })).toEqual({
			...params,
			state: "accepted",
		});
		expect(await ana.call(listFriends, {})).toMatchObject({
			friends: [{ id: ben.id }],
			requests: [],
		});
		await expect(ask(ben, ana)).rejects.toMatchObject({
			code: "already_friends",
		});
	});

	test("that cross accept each other", async () => {
		const [ana, ben] = await two();
		const answers = await Promise.all([ask(ana, ben), ask(ben, ana)]);
		expect(answers.map(({ state }) => state).sort()).toEqual([
			"accepted",
			"pending",
		]);
		expect((await ana.call(listFriends, {})).friends).toHaveLength(1);
	});

	test("after a decline, start again only with the decliner", async () => {
		const [ana, ben] = await two();
		const params = await ask(ana, ben);
		await ben.call(declineFriendRequest, { params });
		await expect(
			ana.call(cancelFriendRequest, { params }),
		).rejects.toMatchObject({ status: 404 });
		await expect(
			ana.call(removeFriend, { params: { id: ben.id } }),
		).rejects.toMatchObject({ status: 403 });
		await expect(ask(ana, ben)).rejects.toMatchObject({ code: "declined" });
		expect(await ask(ben, ana)).toMatchObject({
			requesterId: ben.id,
			state: "pending",
		});
	});

	test("can be cancelled, and go to nobody unknown nor to oneself", async () => {
		const [ana, ben] = await two();
		await ana.call(cancelFriendRequest, { params: await ask(ana, ben) });
		expect((await ben.call(listFriends, {})).requests).toEqual([]);
		await expect(ask(ana, ana)).rejects.toMatchObject({ status: 400 });
		await expect(ask(ana, { handle: "nobody" })).rejects.toMatchObject({
			message: "Nobody has the handle @nobody",
		});
	});
});

test("search finds the start of a handle, taking no wildcards", async () => {
	const ana = await server.newPerson({ handle: "zed_a" });
	await server.newPerson({ handle: "zed" });
	const found = async (handle: string) =>
		(await ana.call(searchPeople, { query: { handle } })).people.map(
			(person) => person.handle,
		);
	expect(await found(" @ZED")).toEqual(["zed", "zed_a"]);
	for (const typed of ["z", "%%", "z_d"])
		expect(await found(typed)).toEqual([]);
});

describe("the overlap", () => {
	test("goes by id, and by folded name for manual games only", async () => {
		const [ana, ben] = await two();
		await befriend(ana, ben);
		for (const name of ["Café Intl.", "ハイキュー", "将棋"])
			await shelve(ana, await manualGame(ana, name));
		for (const name of ["cafe intl", "バイキュー", "囲碁"])
			await shelve(ben, await manualGame(ben, name));
		await shelve(ana, await catalogGame(ana, "Dune", 1979));
		await shelve(ben, await catalogGame(ana, "Dune", 2019));
		const [azul, root] = [
			await catalogGame(ana, "Azul"),
			await catalogGame(ana, "Root"),
		];
		for (const person of [ana, ben]) await shelve(person, azul);
		await shelve(ana, root, { status: "wishlist" });
		await shelve(ben, root);
		expect(await overlap(ana, ben)).toEqual(["Azul", "cafe intl"]);
		expect(await overlap(ben, ana)).toEqual(["Azul", "Café Intl."]);
		expect((await ana.call(listFriends, {})).friends).toMatchObject([
			{ gamesInCommon: 2 },
		]);
	});

	test("agrees with the app's rule for every kind of pair", async () => {
		const [ana, ben] = await two();
		await befriend(ana, ben);
		// The bits of n choose: each side's manual and id, then whether ids and names differ.
		await server.sql(
			`WITH made AS (
				SELECT gen_random_uuid() AS id, owner, n >> side & 1 = 1 AS is_manual,
					'g' || n || repeat('x', side * (n >> 5 & 1)) AS name,
					CASE WHEN n >> (2 + side) & 1 = 1 THEN 9000000 + 2 * n + side * (n >> 4 & 1) END AS external_id
				FROM generate_series(0, 63) n, (VALUES (0, $1::uuid), (1, $2::uuid)) sides (side, owner)
			), saved AS (
				INSERT INTO games (id, name, name_key, is_manual, external_id)
				SELECT id, name, name, is_manual, external_id FROM made ON CONFLICT DO NOTHING RETURNING id
			)
			INSERT INTO shelf_items (owner_profile_id, game_id, status) SELECT owner, id, 'owned' FROM made JOIN saved USING (id)`,
			[ana.id, ben.id],
		);
		const mine = await shelfOf(ana);
		const expected = (await shelfOf(ben)).filter(({ game }) =>
			mine.some((item) => isSameGame(item.game, game)),
		);
		expect(expected.length).toBeGreaterThan(20);
		expect(await overlap(ana, ben)).toEqual(
			expected.map(({ game }) => game.name).sort(),
		);
	});
});

describe("privacy", () => {
	test.each<[string, (ana: TestPerson, ben: TestPerson) => Promise<unknown>]>([
		["strangers", async () => {}],
		["pending friends", ask],
		[
			"declined friends",
			async (ana, ben) =>
				ben.call(declineFriendRequest, { params: await ask(ana, ben) }),
		],
		[
			"removed friends",
			(ana, ben) =>
				befriend(ana, ben).then(() =>
					ben.call(removeFriend, { params: { id: ana.id } }),
				),
		],
	])("%s can neither see a shelf nor tag", async (_, relate) => {
		const [ana, ben] = await two();
		const azul = await catalogGame(ana, "Azul");
		await relate(ana, ben);
		for (const [one, other] of [
			[ana, ben],
			[ben, ana],
		] as const) {
			const refusal = { status: 403, code: "not_friends" };
			await expect(
				one.call(getFriendShelf, { params: { id: other.id }, query: {} }),
			).rejects.toMatchObject(refusal);
			await expect(
				logPlay(one, azul, { participants: [{ profileId: other.id }] }),
			).rejects.toMatchObject(refusal);
		}
	});

	test("no reply to a friend holds a wishlist, rating, private note or e-mail address", async () => {
		const [ana, ben] = await two();
		await befriend(ana, ben);
		const [azul, root] = [
			await catalogGame(ana, "Azul"),
			await catalogGame(ana, "Root"),
		];
		await shelve(ana, azul, { tags: ["tiles"] });
		await shelve(ana, root, { status: "wishlist" });
		await ana.call(collectionRoutes.updatePersonal, {
			params: azul,
			body: { rating: 3, privateNote: "Ben cheats" },
		});
		await logPlay(ana, root);
		await logPlay(ana, azul, { participants: [{ profileId: ben.id }] });

		const shelf = await ben.call(getFriendShelf, {
			params: { id: ana.id },
			query: {},
		});
		expect(shelf).toEqual({
			items: [
				{
					game: { ...azul, originalName: null },
					tags: ["tiles"],
					isForTrade: false,
					isAway: false,
				},
			],
		});
		const replies = JSON.stringify([
			await ben.call(listFriends, {}),
			await ben.call(searchPeople, { query: { handle: ana.handle } }),
			await Promise.all(SET_NAMES.map((name) => readSet(ben, name))),
			await playsOf(ben),
		]);
		for (const secret of [root.id, "rating", "Ben cheats", ana.email])
			expect(replies).not.toContain(secret);
	});
});
