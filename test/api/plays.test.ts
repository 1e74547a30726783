import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { playRoutes } from "@lidlift/core/plays/routes";
import { catalogGame, logPlay, playsOf, queued } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const {
	listPlays,
	updatePlay,
	deletePlay,
	restorePlay,
	leavePlay,
	renameGuest,
} = playRoutes;

async function start() {
	const ana = await server.newPerson();
	return { ana, azul: await catalogGame(ana, "Azul") };
}

function guests(...names: string[]) {
	return { participants: names.map((guestName) => ({ guestName })) };
}

describe("logging", () => {
	test("computes totals, keeps no score as null, and lists what it answered", async () => {
		const { ana, azul } = await start();
		const categoryScores = JSON.parse(
			'{"Rows": 0.1, "__proto__": 0.2, "constructor": -5}',
		);
		const play = await logPlay(ana, azul, {
			notes: "It's $1",
			participants: [
				{ profileId: ana.id, isWinner: true, categoryScores },
				{ guestName: "Jon" },
			],
		});
		expect(play.participants.map((seat) => seat.total)).toEqual([-4.7, null]);
		expect(play.categories).toEqual(["Rows", "__proto__", "constructor"]);
		expect(await playsOf(ana)).toEqual([
			{ ...play, taggedBy: null, isOverruled: false },
		]);
	});

	test.each([
		[
			"a seat with nobody",
			{ participants: [{ isWinner: true }] },
			"Each player needs a name",
		],
		["one guest twice", guests("Jon", "jón "), "jón is in this play twice"],
		[
			"an impossible date",
			{ playedOn: "2026-02-30" },
			"That date does not exist",
		],
	])("refuses %s", async (_, play, message) => {
		const { ana, azul } = await start();
		await expect(logPlay(ana, azul, play)).rejects.toMatchObject({
			status: 400,
			message,
		});
		expect(await playsOf(ana)).toEqual([]);
	});

	test("a play's id is its logger's alone", async () => {
		const { ana, azul } = await start();
		const eve = await server.newPerson();
		const play = await logPlay(ana, azul, guests("Jon"));
		const params = { id: play.id };
		expect(await logPlay(ana, azul, params)).toEqual(play);
		await expect(logPlay(eve, azul, params)).rejects.toMatchObject({
			code: "id_taken",
		});
		for (const route of [updatePlay, deletePlay, restorePlay, leavePlay])
			await expect(
				eve.call(route as typeof updatePlay, { params, body: { notes: "x" } }),
			).rejects.toMatchObject({ status: 404 });
		await logPlay(eve, azul, {
			participants: [{ id: play.participants[0]!.id, guestName: "Eve" }],
		});
		expect(await playsOf(ana)).toMatchObject([play]);
	});

	test("pages newest first, with undated plays last", async () => {
		const { ana, azul } = await start();
		await server.sql(
			`INSERT INTO plays (id, created_by, game_id, played_on)
			SELECT gen_random_uuid(), $1, $2, CASE WHEN n <= 3000 THEN date '2020-01-01' + n / 7 END
			FROM generate_series(1, 6000) n`,
			[ana.id, azul.id],
		);
		const pages = [await ana.call(listPlays, { query: {} })];
		for (const { nextCursor } of pages)
			if (nextCursor)
				pages.push(
					await ana.call(listPlays, { query: { cursor: nextCursor } }),
				);
		const plays = pages.flatMap((page) => page.plays);
		const days = plays.map((play) => play.playedOn ?? "");
		expect(pages).toHaveLength(3);
		expect(new Set(plays.map((play) => play.id)).size).toBe(6_000);
		expect(days).toEqual([...days].sort().reverse());
		await expect(
			ana.call(listPlays, { query: { cursor: "x" } }),
		).rejects.toMatchObject({ status: 400 });
	});
});

describe("changing", () => {
	test("two devices change different fields and seats, and the later wins the same one", async () => {
		const { ana, azul } = await start();
		const params = await logPlay(ana, azul, guests("Jon", "Kim"));
		const [jon, kim] = params.participants.map(({ id }) => id) as [
			string,
			string,
		];
		const later = {
			place: "Home",
			participants: [{ id: jon, categoryScores: { Score: 50 } }],
		};
		const earlier = {
			place: "Club",
			durationMin: 30,
			participants: [
				{ id: jon, isWinner: true, categoryScores: { Score: 1 } },
				{ id: kim, categoryScores: { Score: 40 } },
				{ id: randomUUID(), guestName: "Lou" },
			],
		};
		await ana.call(updatePlay, { params, body: later }, queued(1));
		await ana.call(updatePlay, { params, body: earlier }, queued(5));
		expect(await playsOf(ana)).toMatchObject([
			{
				place: "Home",
				durationMin: 30,
				participants: [
					{ total: 50, isWinner: true },
					{ total: 40 },
					{ guestName: "Lou" },
				],
			},
		]);
	});

	test("an older list does not bring back a removed seat", async () => {
		const { ana, azul } = await start();
		const params = await logPlay(ana, azul, guests("Jon", "Kim"));
		const { participants } = params;
		await ana.call(updatePlay, {
			params,
			body: { removedParticipantIds: [participants[0]!.id] },
		});
		await ana.call(updatePlay, { params, body: { participants } }, queued(5));
		expect(await playsOf(ana)).toMatchObject([guests("Kim")]);
	});

	test("only Undo revives a deleted play", async () => {
		const { ana, azul } = await start();
		const params = await logPlay(ana, azul);
		await ana.call(deletePlay, { params });
		await ana.call(updatePlay, { params, body: { notes: "Late" } });
		await logPlay(ana, azul, { id: params.id });
		await ana.call(restorePlay, { params }, queued(5));
		expect(await playsOf(ana)).toEqual([]);
		await ana.call(restorePlay, { params });
		expect(await playsOf(ana)).toMatchObject([{ notes: "Late" }]);
	});
});

describe("guests", () => {
	async function names(person: Parameters<typeof playsOf>[0]) {
		const seats = (await playsOf(person)).flatMap((play) => play.participants);
		return seats.map((seat) => seat.guestName).sort();
	}

	test("a rename takes every spelling, in one's own plays only", async () => {
		const { ana, azul } = await start();
		const ben = await server.newPerson();
		await logPlay(ben, azul, guests("Jon"));
		for (const name of ["Jon", "jón", "jonathan"])
			await logPlay(ana, azul, guests(name));
		await ana.call(renameGuest, { body: { from: "JON", to: "Jonathan" } });
		expect(await names(ana)).toEqual(["Jonathan", "Jonathan", "Jonathan"]);
		expect(await names(ben)).toEqual(["Jon"]);
	});

	test("two who shared a table are not merged anywhere", async () => {
		const { ana, azul } = await start();
		await logPlay(ana, azul, guests("Jon"));
		await logPlay(ana, azul, guests("Jon", "Kim"));
		await expect(
			ana.call(renameGuest, { body: { from: "Jon", to: "kim" } }),
		).rejects.toMatchObject({ code: "guests_share_play" });
		expect(await names(ana)).toEqual(["Jon", "Jon", "Kim"]);
	});
});
