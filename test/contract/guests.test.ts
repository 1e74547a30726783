import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { guests } from "@lidlift/core/guests/collection";
import { guestsOf } from "@lidlift/core/plays/guests";
import { anotherRound } from "@lidlift/core/plays/rounds";
import { routeTable as routes } from "@lidlift/core/route-table";
import { getPlayerStats } from "@lidlift/core/stats/player-stats";
import { listRecords } from "../support/collection-samples";
import { befriend, logPlay, playsOf } from "../support/records";
import { describeBothServers, findGame } from "./support/both-servers";

async function logWith(logger, ...participants) {
	const play = await logPlay(logger, await findGame(logger, "Azul"), {
		participants,
	});
	return play.participants[0];
}

async function listGuestNames(person) {
	return (await listRecords(person, guests)).map(({ name }) => name).sort();
}

function renameGuest(person, from: string, to: string) {
	return person.call(routes.renameGuest, { body: { from, to } });
}

describeBothServers((server) => {
	/** Ana and her friend Maya each have a guest named Jon, and Maya tagged Ana in the play with hers. */
	async function setUpNamesakes() {
		const [ana, maya] = [await server.newPerson(), await server.newPerson()];
		await befriend(ana, maya);
		const ownJon = await logWith(ana, { guestName: "Jon" });
		const mayasJon = await logWith(
			maya,
			{ guestName: "Jon" },
			{ profileId: ana.id },
		);
		const countPlays = async ({ guestId }) =>
			getPlayerStats(await playsOf(ana)).find(({ key }) => key === guestId)
				?.playCount;
		return { ana, maya, ownJon, mayasJon, countPlays };
	}

	test("a name alone finds the guest, whatever its case and accents", async () => {
		const ana = await server.newPerson();
		const { guestId } = await logWith(ana, { guestName: "Zoë" });
		expect(await logWith(ana, { guestName: "zoe" })).toMatchObject({
			guestId,
			guestName: "zoe",
		});
		expect(await listGuestNames(ana)).toEqual(["Zoë"]);
	});

	test("a draft from before a rename gets the new name", async () => {
		const ana = await server.newPerson();
		const { guestId } = await logWith(ana, { guestName: "Jon" });
		await renameGuest(ana, "Jon", "Jonathan");
		expect(await logWith(ana, { guestId, guestName: "Jon" })).toMatchObject({
			guestId,
			guestName: "Jonathan",
		});
		expect(await listGuestNames(ana)).toEqual(["Jonathan"]);
	});

	test("a draft from before a merge gets the remaining guest", async () => {
		const ana = await server.newPerson();
		const jon = await logWith(ana, { guestName: "Jon" });
		const { guestId } = await logWith(ana, { guestName: "Jonathan" });
		await renameGuest(ana, "Jon", "Jonathan");
		expect(
			await logWith(ana, { guestId: jon.guestId, guestName: "Jon" }),
		).toMatchObject({ guestId });
		expect(await listGuestNames(ana)).toEqual(["Jonathan"]);
	});

	test("a refused merge changes neither guest", async () => {
		const ana = await server.newPerson();
		await logWith(ana, { guestName: "Jon" }, { guestName: "Jonathan" });
		await expect(renameGuest(ana, "Jon", "Jonathan")).rejects.toMatchObject({
			status: 409,
		});
		expect(await listGuestNames(ana)).toEqual(["Jon", "Jonathan"]);
	});

	test("a guest that two offline devices created is one guest under both ids", async () => {
		const ana = await server.newPerson();
		const [firstId, secondId] = [randomUUID(), randomUUID()];
		await logWith(ana, { guestId: firstId, guestName: "Jon" });
		await logWith(ana, { guestId: secondId, guestName: "Jon" });
		await ana.call(routes.updateGuest, {
			params: { id: secondId },
			body: { name: "Jonas" },
		});
		expect(guestsOf(await playsOf(ana), ana.id)).toMatchObject([
			{ id: firstId, name: "Jonas", playCount: 2 },
		]);
	});

	test("two guests of one name can be in one play, and are renamed separately", async () => {
		const ana = await server.newPerson();
		const first = await ana.call(routes.createGuest, { body: { name: "Jon" } });
		const second = await ana.call(routes.createGuest, {
			body: { name: "Jon" },
		});
		await logWith(ana, { guestId: first.id }, { guestId: second.id });
		await ana.call(routes.updateGuest, {
			params: second,
			body: { name: "Jon B." },
		});
		expect(await playsOf(ana)).toMatchObject([
			{ participants: [{ guestName: "Jon" }, { guestName: "Jon B." }] },
		]);
	});

	test("a rename reaches a pending offer", async () => {
		const { ana, maya } = await setUpNamesakes();
		await ana.call(routes.offerPlays, {
			params: maya,
			body: { guestName: "Jon" },
		});
		await renameGuest(ana, "Jon", "May");
		expect((await maya.call(routes.listFriends, {})).offers).toMatchObject([
			{ guestName: "May" },
		]);
	});

	test("a friend's guest is not counted as one's own namesake", async () => {
		const { ana, ownJon, countPlays } = await setUpNamesakes();
		expect(guestsOf(await playsOf(ana), ana.id)).toMatchObject([
			{ playCount: 1 },
		]);
		expect(await countPlays(ownJon)).toBe(1);
	});

	test("a friend's guest cannot be used by id alone", async () => {
		const { ana, mayasJon } = await setUpNamesakes();
		await expect(
			logWith(ana, { guestId: mayasJon.guestId }),
		).rejects.toMatchObject({ status: 404 });
	});

	test("another round of a tagged play keeps the friend's guest one person", async () => {
		const { ana, ownJon, mayasJon, countPlays } = await setUpNamesakes();
		const tagged = (await playsOf(ana)).find(({ taggedBy }) => taggedBy);
		const body = anotherRound(tagged, {
			loggerId: ana.id,
			people: new Map(),
			makeId: randomUUID,
			now: new Date(),
			today: "2026-04-16",
		});
		await ana.call(routes.createPlay, { body });
		expect([await countPlays(mayasJon), await countPlays(ownJon)]).toEqual([
			2, 1,
		]);
	});
});
