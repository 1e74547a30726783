import { expect, test } from "vitest";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { createHousehold } from "../support/households";
import {
	befriend,
	logPlay,
	manualGame,
	playsOf,
	shelve,
} from "../support/records";
import { readSet } from "../support/sync";
import { describeBothServers, findGame } from "./support/both-servers";

const getFriendList = (person) => person.call(friendRoutes.listFriends, {});

const sendRequest = (sender, { handle }) =>
	sender.call(friendRoutes.sendFriendRequest, { body: { handle } });

async function getShelfNames(viewer, { id }, query = {}) {
	const { items } = await viewer.call(friendRoutes.getFriendShelf, {
		params: { id },
		query,
	});
	return items.map(({ game }) => game.name);
}

describeBothServers((server) => {
	async function createStrangers() {
		return {
			ana: await server.newPerson("Ana"),
			ben: await server.newPerson("Ben"),
		};
	}

	async function createFriends() {
		const { ana, ben } = await createStrangers();
		await befriend(ana, ben);
		return { ana, ben, azul: await findGame(ana, "Azul") };
	}

	async function createOffer() {
		const { ana, ben, azul } = await createFriends();
		await logPlay(ana, azul, {
			notes: "Close game",
			participants: [{ profileId: ana.id }, { guestName: "Benny" }],
		});
		const offer = await ana.call(friendRoutes.offerPlays, {
			params: { id: ben.id },
			body: { guestName: "benny" },
		});
		return { ana, ben, azul, params: { id: offer.id } };
	}

	test("finds a profile by a case-insensitive handle prefix", async () => {
		const zoe = await server.newPerson({ handle: "zoe_plays" });
		const { people } = await zoe.call(friendRoutes.searchPeople, {
			query: { handle: "@ZOE" },
		});
		expect(people).toMatchObject([{ id: zoe.id }]);
	});

	test("lists a pending request for its sender and its recipient", async () => {
		const { ana, ben } = await createStrangers();
		await sendRequest(ana, ben);
		expect((await getFriendList(ana)).requests).toMatchObject([
			{ isMine: true, person: { id: ben.id } },
		]);
		expect((await getFriendList(ben)).requests).toMatchObject([
			{ isMine: false, person: { id: ana.id } },
		]);
	});

	test("accepts crossed requests", async () => {
		const { ana, ben } = await createStrangers();
		await sendRequest(ana, ben);
		expect(await sendRequest(ben, ana)).toMatchObject({ state: "accepted" });
	});

	test("deletes a cancelled request", async () => {
		const { ana, ben } = await createStrangers();
		await ana.call(friendRoutes.cancelFriendRequest, {
			params: await sendRequest(ana, ben),
		});
		expect((await getFriendList(ben)).requests).toEqual([]);
	});

	test("returns 403 for a repeat of a declined request", async () => {
		const { ana, ben } = await createStrangers();
		await ben.call(friendRoutes.declineFriendRequest, {
			params: await sendRequest(ana, ben),
		});
		await expect(sendRequest(ana, ben)).rejects.toMatchObject({
			status: 403,
			code: "declined",
		});
	});

	test("omits wishlisted games from a friend's shelf", async () => {
		const { ana, ben, azul } = await createFriends();
		await shelve(ben, azul);
		await shelve(ben, await findGame(ben, "Wingspan"), { status: "wishlist" });
		expect(await getShelfNames(ana, ben)).toEqual(["Azul"]);
	});

	test("returns the household's shelf for a friend in a household", async () => {
		const { ana, ben, azul } = await createFriends();
		const housemate = await server.newPerson("Cy");
		await shelve(housemate, azul);
		await createHousehold(housemate, ben);
		expect(await getShelfNames(ana, ben)).toEqual(["Azul"]);
	});

	test("computes the overlap by id and by normalized manual name", async () => {
		const { ana, ben, azul } = await createFriends();
		await shelve(ana, azul);
		await shelve(ana, await manualGame(ana, "Café Intl."));
		await shelve(ben, azul);
		await shelve(ben, await manualGame(ben, "cafe intl"));
		await shelve(ben, await findGame(ben, "Wingspan"));
		expect(await getShelfNames(ana, ben, { overlap: "1" })).toEqual([
			"Azul",
			"cafe intl",
		]);
		expect((await getFriendList(ana)).friends).toMatchObject([
			{ gameCount: 3, gamesInCommon: 2 },
		]);
	});

	test("returns 403 for the shelf of a removed friend", async () => {
		const { ana, ben } = await createFriends();
		await ben.call(friendRoutes.removeFriend, { params: { id: ana.id } });
		await expect(getShelfNames(ana, ben)).rejects.toMatchObject({
			status: 403,
			code: "not_friends",
		});
	});

	test("counts a received offer in waitingRequests", async () => {
		const { ben } = await createOffer();
		const [account] = await readSet(ben, "account");
		expect(account.waitingRequests).toBe(1);
	});

	test("adds the plays of an accepted offer without their notes", async () => {
		const { ana, ben, params } = await createOffer();
		await ben.call(friendRoutes.acceptOffer, { params });
		expect(await playsOf(ben)).toMatchObject([
			{ notes: null, taggedBy: { id: ana.id } },
		]);
	});

	test("skips an offered play that the recipient has logged too", async () => {
		const { ben, azul, params } = await createOffer();
		await logPlay(ben, azul, {
			participants: [{ profileId: ben.id }, { guestName: "Ana" }],
		});
		expect(await ben.call(friendRoutes.acceptOffer, { params })).toEqual({
			added: 0,
			alreadyLogged: 1,
		});
	});

	test("deletes a declined offer", async () => {
		const { ana, ben, params } = await createOffer();
		expect((await getFriendList(ana)).offers).toMatchObject([
			{ isMine: true, playCount: 1 },
		]);
		await ben.call(friendRoutes.dropOffer, { params });
		expect((await getFriendList(ana)).offers).toEqual([]);
	});
});
