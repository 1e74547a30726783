import { expect, test } from "vitest";
import { guests } from "@lidlift/core/guests/collection";
import { groups } from "@lidlift/core/people/groups";
import { routeTable as routes } from "@lidlift/core/route-table";
import { listRecords } from "../support/collection-samples";
import { befriend, logPlay, playsOf } from "../support/records";
import { readSet } from "../support/sync";
import { describeBothServers, findGame } from "./support/both-servers";

describeBothServers((server) => {
	async function setUpGuestWin() {
		const ana = await server.newPerson();
		const azul = await findGame(ana, "Azul");
		const play = await logPlay(ana, azul, {
			participants: [
				{ guestName: "Annie", categoryScores: { Score: 55 }, isWinner: true },
				{ guestName: "Jon", categoryScores: { Score: 40 } },
			],
		});
		const { guestId } = play.participants[0];
		await ana.call(routes.createGroup, {
			body: { name: "Thursdays", guestIds: [guestId] },
		});
		const claimGuest = () =>
			ana.call(routes.claimGuest, { params: { id: guestId } });
		return { ana, azul, guestId, claimGuest };
	}

	test("claiming a guest keeps the score and the win", async () => {
		const { ana, claimGuest } = await setUpGuestWin();
		await claimGuest();
		expect((await playsOf(ana))[0].participants).toMatchObject([
			{ profileId: ana.id, guestName: null, total: 55, isWinner: true },
			{ guestName: "Jon", total: 40, isWinner: false },
		]);
	});

	test("a claimed guest is deleted, and a second claim changes nothing", async () => {
		const { ana, claimGuest } = await setUpGuestWin();
		await claimGuest();
		await claimGuest();
		expect(await listRecords(ana, guests)).toMatchObject([{ name: "Jon" }]);
	});

	test("a claimed guest is replaced in groups", async () => {
		const { ana, claimGuest } = await setUpGuestWin();
		await claimGuest();
		expect(await listRecords(ana, groups)).toMatchObject([
			{ profileIds: [ana.id], guestIds: [] },
		]);
	});

	test("a claimed guest stays in a play that has the logger too", async () => {
		const { ana, azul, guestId, claimGuest } = await setUpGuestWin();
		const participants = [{ profileId: ana.id }, { guestId }];
		await logPlay(ana, azul, { playedOn: "2026-05-01", participants });
		await claimGuest();
		expect((await playsOf(ana))[0]).toMatchObject({ participants });
		expect(await listRecords(ana, guests)).toHaveLength(2);
	});

	test("a friend who accepts a guest's plays replaces the guest in groups", async () => {
		const { ana, guestId } = await setUpGuestWin();
		const maya = await server.newPerson();
		await befriend(ana, maya);
		const offer = await ana.call(routes.offerPlays, {
			params: maya,
			body: { guestId, guestName: "Annie" },
		});
		await maya.call(routes.acceptOffer, { params: offer });
		expect(await listRecords(ana, groups)).toMatchObject([
			{ profileIds: [maya.id], guestIds: [] },
		]);
	});

	test("a friend learns only of the bots in the plays that tag them", async () => {
		const [ana, maya] = [await server.newPerson(), await server.newPerson()];
		await befriend(ana, maya);
		const azul = await findGame(ana, "Azul");
		const createBot = (name) =>
			ana.call(routes.createGuest, { body: { name, isBot: true } });
		const [sharedBot, soloBot] = [
			await createBot("Automa"),
			await createBot("Rival"),
		];
		await logPlay(ana, azul, {
			participants: [{ profileId: maya.id }, { guestId: sharedBot.id }],
		});
		await logPlay(ana, azul, { participants: [{ guestId: soloBot.id }] });
		expect(await readSet(maya, "account")).toMatchObject([
			{ taggedBotIds: [sharedBot.id] },
		]);
	});

	test("a former friend's bot stays a bot", async () => {
		const [ana, maya] = [await server.newPerson(), await server.newPerson()];
		await befriend(ana, maya);
		const bot = await ana.call(routes.createGuest, {
			body: { name: "Automa", isBot: true },
		});
		await logPlay(ana, await findGame(ana, "Azul"), {
			participants: [{ profileId: maya.id }, { guestId: bot.id }],
		});
		await maya.call(routes.removeFriend, { params: { id: ana.id } });
		expect(await readSet(maya, "account")).toMatchObject([
			{ taggedBotIds: [bot.id] },
		]);
	});
});
