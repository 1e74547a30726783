import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import type { ApiClient } from "@lidlift/sync/api-client";
import { befriend } from "../support/records";
import { describeBothServers, findGame } from "./support/both-servers";
import { queued } from "./support/queued";

const { createPlay, updatePlay, deletePlay, restorePlay, leavePlay } =
	playRoutes;

const historyOf = async (person: ApiClient) =>
	(await person.call(playRoutes.listPlays, { query: {} })).plays;

describeBothServers((server) => {
	async function logWithAFriend() {
		const [ana, ben] = [
			await server.newPerson("Ana"),
			await server.newPerson("Ben"),
		];
		await befriend(ana, ben);
		const body = {
			gameId: (await findGame(ana, "Wingspan")).id,
			playedOn: "2026-03-14",
			participants: [
				{
					guestName: "Jon",
					categoryScores: { Birds: 0.1, Eggs: 0.2, Fines: -5 },
				},
				{ profileId: ben.id, isWinner: true },
			],
		};
		const params = await ana.call(createPlay, { body }, queued(1000));
		return { ana, ben, body, params };
	}

	test("a play has its totals, and shows in a tagged friend's history", async () => {
		const { ana, ben, params } = await logWithAFriend();
		expect(params.participants).toMatchObject([
			{ total: -4.7 },
			{ total: null },
		]);
		expect(await historyOf(ana)).toEqual([
			{ ...params, taggedBy: null, isOverruled: true },
		]);
		expect(await historyOf(ben)).toMatchObject([
			{ ...params, taggedBy: { displayName: "Ana" } },
		]);
	});

	test("only friends can be tagged, and only the logger can change a play", async () => {
		const { ben, body, params } = await logWithAFriend();
		const stranger = await server.newPerson();
		await expect(stranger.call(createPlay, { body })).rejects.toMatchObject({
			code: "not_friends",
		});
		await expect(stranger.call(deletePlay, { params })).rejects.toMatchObject({
			status: 404,
		});
		await expect(ben.call(deletePlay, { params })).rejects.toMatchObject({
			code: "not_your_play",
		});
	});

	test("each field of a play and of its seats keeps its last write", async () => {
		const { ana, params } = await logWithAFriend();
		const { id } = params.participants[0]!;
		const later = {
			notes: "Later",
			participants: [{ id, categoryScores: { Birds: 40 } }],
		};
		const earlier = {
			notes: "Earlier",
			place: "Home",
			participants: [{ id, team: "Red", categoryScores: {} }],
		};
		await ana.call(updatePlay, { params, body: later }, queued(3000));
		await ana.call(updatePlay, { params, body: earlier }, queued(2000));
		expect(await historyOf(ana)).toMatchObject([
			{
				notes: "Later",
				place: "Home",
				participants: [{ team: "Red", total: 40 }, {}],
			},
		]);
	});

	test("nothing but a restore revives a deleted play", async () => {
		const { ana, body, params } = await logWithAFriend();
		await ana.call(deletePlay, { params }, queued(2000));
		await ana.call(
			updatePlay,
			{ params, body: { notes: "Late" } },
			queued(3000),
		);
		await ana.call(
			createPlay,
			{ body: { ...body, id: params.id } },
			queued(4000),
		);
		expect(await historyOf(ana)).toEqual([]);

		await ana.call(restorePlay, { params });
		expect(await historyOf(ana)).toMatchObject([{ notes: "Late" }]);
	});

	test("whoever leaves a play stays out of it", async () => {
		const { ana, ben, params } = await logWithAFriend();
		await ben.call(leavePlay, { params });
		await ana.call(updatePlay, {
			params,
			body: { participants: params.participants },
		});
		const participants = [{ id: randomUUID(), profileId: ben.id }];

		await expect(
			ana.call(updatePlay, { params, body: { participants } }),
		).rejects.toMatchObject({ code: "left_play" });
		expect(await historyOf(ben)).toEqual([]);
		expect((await historyOf(ana))[0]?.participants[1]).toMatchObject({
			profileId: null,
			isAnonymous: true,
			isWinner: true,
		});
	});

	test("a guest is renamed by their logger alone", async () => {
		const { ana, ben } = await logWithAFriend();
		await ben.call(playRoutes.renameGuest, {
			body: { from: "Jon", to: "Ben's Jon" },
		});
		await ana.call(playRoutes.renameGuest, {
			body: { from: "jon", to: "Jonas" },
		});
		expect((await historyOf(ben))[0]?.participants[0]?.guestName).toBe("Jonas");
	});

	test("a score photo needs a membership", async () => {
		const { ana, params } = await logWithAFriend();
		const file = new Blob(["photo"]);
		await expect(
			ana.call(photoRoutes.setPlayPhoto, { params, file }),
		).rejects.toMatchObject({ status: 402, code: "members_only" });
	});
});
