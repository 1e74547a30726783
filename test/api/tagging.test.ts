import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import {
	befriend,
	catalogGame,
	logPlay,
	playsOf,
	queued,
} from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const { updatePlay, deletePlay, leavePlay, renameGuest } = playRoutes;
const { offerPlays, acceptOffer, dropOffer, listFriends, removeFriend } =
	friendRoutes;

async function start() {
	const [ana, ben] = [
		await server.newPerson("Ana Silva"),
		await server.newPerson("Ben"),
	];
	await befriend(ana, ben);
	const azul = await catalogGame(ana, "Azul");
	const logWith = (seat: object, play: object = {}) =>
		logPlay(ana, azul, {
			notes: "Close game",
			participants: [
				{ profileId: ana.id },
				{ isWinner: true, categoryScores: { Score: 70 }, ...seat },
			],
			...play,
		});
	const offer = (guestName: string) =>
		ana.call(offerPlays, { params: { id: ben.id }, body: { guestName } });
	return { ana, ben, azul, logWith, offer };
}

describe("a tagged play", () => {
	test("is in the friend's history, with its notes, read-only", async () => {
		const { ana, ben, logWith } = await start();
		const params = await logWith({ profileId: ben.id });
		const taggedBy = {
			id: ana.id,
			handle: ana.handle,
			displayName: "Ana Silva",
		};
		expect(await playsOf(ben)).toEqual([
			{ ...params, taggedBy, isOverruled: false },
		]);
		await expect(
			ben.call(updatePlay, { params, body: { notes: "" } }),
		).rejects.toMatchObject({ code: "not_your_play" });
		await expect(ben.call(deletePlay, { params })).rejects.toMatchObject({
			code: "not_your_play",
		});
	});

	test("outlasts the friendship, and stays editable", async () => {
		const { ana, ben, logWith } = await start();
		const params = await logWith({ profileId: ben.id });
		await ben.call(removeFriend, { params: { id: ana.id } });
		await ana.call(updatePlay, {
			params,
			body: { place: "Club", participants: params.participants },
		});
		expect(await playsOf(ben)).toMatchObject([{ place: "Club" }]);
	});

	test.each([
		["older", 5],
		["newer", 0],
	])(
		"is not re-tagged by the logger's %s offline edit once the friend has left",
		async (_, minutesAgo) => {
			const { ana, ben, logWith } = await start();
			const params = await logWith({ profileId: ben.id });
			await ben.call(leavePlay, { params });
			await ben.call(leavePlay, { params });
			const participants = params.participants.map((seat) => ({
				...seat,
				categoryScores: { Score: 71 },
			}));
			await ana.call(
				updatePlay,
				{ params, body: { participants } },
				queued(minutesAgo),
			);
			expect(await playsOf(ben)).toEqual([]);
			expect(await playsOf(ana)).toMatchObject([
				{
					participants: [
						{ profileId: ana.id },
						{ profileId: null, isAnonymous: true, isWinner: true, total: 71 },
					],
				},
			]);
			await expect(
				ana.call(updatePlay, {
					params,
					body: { participants: [{ id: randomUUID(), profileId: ben.id }] },
				}),
			).rejects.toMatchObject({ code: "left_play" });
		},
	);
});

describe("an offer of a guest's plays", () => {
	test("is accepted once, and brings the plays without notes or photos", async () => {
		const { ana, ben, logWith, offer } = await start();
		const { id } = await logWith({ guestName: "Benny" });
		await server.sql(
			"UPDATE plays SET photo_id = gen_random_uuid() WHERE id = $1",
			[id],
		);
		await logWith({ guestName: "benny" });
		await offer("Benny");
		const params = await offer("BENNY");
		expect((await ben.call(listFriends, {})).offers).toMatchObject([
			{ isMine: false, playCount: 2 },
		]);
		expect(await playsOf(ben)).toEqual([]);
		await expect(ana.call(acceptOffer, { params })).rejects.toMatchObject({
			status: 404,
		});

		const answers = await Promise.allSettled(
			[1, 2].map(() => ben.call(acceptOffer, { params })),
		);
		expect(answers.map(({ status }) => status).sort()).toEqual([
			"fulfilled",
			"rejected",
		]);
		const taken = {
			notes: null,
			photoUrl: null,
			participants: [{}, { profileId: ben.id, total: 70 }],
		};
		await ana.call(updatePlay, { params: { id }, body: { place: "Club" } });
		expect(await playsOf(ben)).toMatchObject([taken, taken]);
		expect((await playsOf(ana)).map((play) => play.notes)).toEqual([
			"Close game",
			"Close game",
		]);
		await expect(offer("Benny")).rejects.toMatchObject({
			code: "nothing_to_offer",
		});
	});

	test("leaves out the round that the friend logged too", async () => {
		const { ben, azul, logWith, offer } = await start();
		await logWith({ guestName: "Benny", categoryScores: { Score: 50 } });
		await logWith({ guestName: "Benny" });
		await logPlay(ben, azul, {
			participants: [
				{ profileId: ben.id, categoryScores: { Score: 70 } },
				{ guestName: "Ana" },
			],
		});
		expect(
			await ben.call(acceptOffer, { params: await offer("Benny") }),
		).toEqual({ added: 1, alreadyLogged: 1 });
		const totals = (await playsOf(ben)).flatMap((play) =>
			play.participants.flatMap((seat) => seat.total ?? []),
		);
		expect(totals.sort()).toEqual([50, 70]);
	});

	test("follows a rename, and takes in no later play", async () => {
		const { ana, ben, logWith, offer } = await start();
		const { id } = await logWith({ guestName: "Benny" });
		const params = await offer("Benny");
		await ana.call(renameGuest, { body: { from: "Benny", to: "Big Ben" } });
		await logWith({ guestName: "Big Ben" });
		await ben.call(acceptOffer, { params });
		expect(await playsOf(ben)).toMatchObject([{ id }]);
	});

	test("ends with a decline or with the friendship", async () => {
		const { ana, ben, logWith, offer } = await start();
		await logWith({ guestName: "Benny" });
		const declined = await offer("Benny");
		await expect(
			(await server.newPerson()).call(dropOffer, { params: declined }),
		).rejects.toMatchObject({ status: 404 });
		await ben.call(dropOffer, { params: declined });
		await expect(
			ben.call(acceptOffer, { params: declined }),
		).rejects.toMatchObject({ status: 404 });
		const params = await offer("Benny");
		await ana.call(removeFriend, { params: { id: ben.id } });
		await expect(ben.call(acceptOffer, { params })).rejects.toMatchObject({
			status: 404,
		});
	});
});
