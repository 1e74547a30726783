import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { newestFirst } from "../plays/play-order";
import { buildPlay } from "../plays/play-records";
import { getDailyActivity, heatLevel } from "./activity";
import { describeResult } from "./describe-result";
import { filterPlays } from "./filter-plays";
import { gameStats } from "./game-stats";
import { buildHistoryRows } from "./history-rows";
import { readPeriod, shiftPeriod } from "./period";
import { describeHIndex, periodStats, playsToNextHIndex } from "./period-stats";
import {
	createPersonalBestsFinder,
	findPersonalBests,
	isPersonalBest,
	ownScore,
	recordLabels,
} from "./personal-bests";
import { describeWinRate } from "./win-record";

let made = 0;

function play({
	score = null,
	scores = score === null ? {} : { Score: score },
	won = false,
	guest = "Jon",
	guestWon = false,
	...fields
} = {}) {
	const participants = [
		{ profileId: "me", isWinner: won, categoryScores: scores },
		{ guestName: guest, isWinner: guestWon },
	];
	const loggedAt = new Date(++made).toISOString();
	return buildPlay(
		{
			gameId: "azul",
			playedOn: "2026-04-16",
			loggedAt,
			participants,
			...fields,
		},
		{ profileId: "me", stamp: made },
		() => `id-${++made}`,
	);
}

const history = (...plays) => plays.flat().sort(newestFirst);
const times = (count, fields) =>
	Array.from({ length: count }, () => play(fields));
const labelled = (plays) =>
	findPersonalBests(plays, "me").standing.map(({ kind, total }) => [
		recordLabels[kind],
		total,
	]);

describe("personal bests", () => {
	test("40 and 55 give a best score of 55", () => {
		expect(labelled(history(play({ score: 40 }), play({ score: 55 })))).toEqual(
			[["Best score", 55]],
		);
	});

	test("marked lowest-wins, 12 and 40 give a lowest score of 12, beside the usual record", () => {
		const lowest = [
			play({ score: 12, rule: "lowest" }),
			play({ score: 40, rule: "lowest" }),
		];
		expect(labelled(history(lowest))).toEqual([["Lowest score", 12]]);
		expect(labelled(history(lowest, play({ score: 5 })))).toEqual([
			["Best score", 5],
			["Lowest score", 12],
		]);
	});

	test("unfinished and unscored plays set no record, and a negative score can", () => {
		const plays = history(
			play({ score: 99, unfinished: true }),
			play({ won: true }),
			play({ score: -4 }),
		);
		expect(labelled(plays)).toEqual([["Best score", -4]]);
	});

	test("only beating an earlier score is celebrated", () => {
		const [first, equal, better] = [
			play({ score: 40 }),
			play({ score: 40 }),
			play({ score: 41 }),
		];
		expect([
			...findPersonalBests(history(first, equal, better), "me").recordPlayIds,
		]).toEqual([better.id]);
	});

	test("records are listed newest first", () => {
		const plays = history(
			play({ score: 10 }),
			play({ score: 20, gameId: "heat" }),
			play({ score: 30 }),
		);
		expect(labelled(plays).map(([, total]) => total)).toEqual([30, 20]);
	});

	test("a finder agrees with findPersonalBests after each addition or removal", () => {
		const change = fc.record({
			isRemoval: fc.boolean(),
			score: fc.integer({ min: 0, max: 5 }),
			gameId: fc.constantFrom("azul", "heat"),
			rule: fc.constantFrom("highest", "lowest"),
			playedOn: fc.constantFrom("2026-04-15", "2026-04-16"),
		});
		const property = fc.property(
			fc.array(change, { size: "medium" }),
			(changes) => {
				const findBests = createPersonalBestsFinder("me");
				let plays = [];
				for (const { isRemoval, ...fields } of changes) {
					plays = isRemoval
						? plays.toSpliced(fields.score, 1)
						: history(plays, play(fields));
					expect(findBests(plays)).toEqual(findPersonalBests(plays, "me"));
				}
			},
		);
		fc.assert(property, { seed: 8, numRuns: 50 });
	});
});

describe("isPersonalBest", () => {
	const checkScore = (candidate, ...plays) =>
		isPersonalBest(
			ownScore(candidate, "me"),
			findPersonalBests(history(plays), "me"),
		);

	test("is true for a score that beats the record", () => {
		expect(checkScore(play({ score: 41 }), play({ score: 40 }))).toBe(true);
	});

	test("is false for a score that equals the record", () => {
		expect(checkScore(play({ score: 40 }), play({ score: 40 }))).toBe(false);
	});

	test("is false for a game's first score", () => {
		expect(
			checkScore(play({ score: 40 }), play({ score: 1, gameId: "heat" })),
		).toBe(false);
	});

	test("is false when a game's first score is raised", () => {
		const first = play({ score: 40 });
		expect(checkScore(play({ id: first.id, score: 50 }), first)).toBe(false);
	});
});

describe("a game's stats", () => {
	test("a win with blank scores is a win and adds no 0 to the average", () => {
		const stats = gameStats(
			history(
				play({ won: true }),
				play({ score: 40, guestWon: true }),
				play({ score: 55, won: true }),
			),
			"me",
			"azul",
		);
		expect(describeWinRate(stats)).toBe("67%");
		expect(stats.scoring[0].average).toBe(47.5);
		expect(stats.scoring[0].scores.map(({ total }) => total)).toEqual([40, 55]);
	});

	test("a lost co-op is a loss, while no result and unfinished stay out of the rate", () => {
		const undecided = [
			play({ rule: "cooperative" }),
			play({ won: true, unfinished: true }),
		];
		expect(describeWinRate(gameStats(history(undecided), "me", "azul"))).toBe(
			"–",
		);
		const stats = gameStats(
			history(undecided, play({ rule: "cooperative", nobodyWon: true })),
			"me",
			"azul",
		);
		expect([stats.plays.length, stats.wins, stats.losses]).toEqual([3, 0, 1]);
	});

	test("bests by category may come from different plays, and lengths from finished ones", () => {
		const stats = gameStats(
			history(
				play({ scores: { Birds: 48, Eggs: 10 }, durationMin: 60 }),
				play({ scores: { Birds: 30, Eggs: 22 }, durationMin: 71 }),
				play({ durationMin: 5, unfinished: true }),
				play(),
			),
			"me",
			"azul",
		);
		expect(
			stats.scoring[0].categoryBests.map(({ category, score }) => [
				category,
				score,
			]),
		).toEqual([
			["Birds", 48],
			["Eggs", 22],
		]);
		expect(stats.averageMinutes).toBe(66);
	});
});

describe("a period's stats", () => {
	const plays = history(
		times(10, { gameId: "azul", durationMin: 30 }),
		times(5, { gameId: "heat" }),
		times(2, { gameId: "dune", playedOn: "2026-05-01" }),
		play({ gameId: "azul", playedOn: "2025-12-31" }),
		play({ gameId: "dune", playedOn: null }),
	);

	test("a month counts its own plays, and games that are new in it", () => {
		const april = periodStats(plays, "me", "2026-04");
		expect(april).toMatchObject({ minutes: 300, newGames: 1, hIndex: 2 });
		expect([
			april.plays.length,
			april.tens[0].gameId,
			april.fives[0].gameId,
		]).toEqual([15, "azul", "heat"]);
		expect(playsToNextHIndex(april)).toBe(3);
	});

	test("an undated play counts in all time alone", () => {
		expect(periodStats(plays, "me", "2026").plays).toHaveLength(17);
		expect(periodStats(plays, "me", "")).toMatchObject({
			newGames: 3,
			hIndex: 3,
		});
	});

	test("periods step over the turn of the year, and nonsense is all time", () => {
		expect([
			shiftPeriod("2026-01", -1),
			shiftPeriod("2026", 1),
			readPeriod("2026-13"),
		]).toEqual(["2025-12", "2027", ""]);
	});

	test.each([
		"2026-02-30..2026-03-05",
		"2026-03-05..2026-03-04",
		"2026-03-05..",
		"0002-01-01..2026-03-05",
	])("readPeriod rejects the range %s", (text) => {
		expect(readPeriod(text)).toBe("");
	});

	test("describeHIndex counts all seven games that were played once", () => {
		const singlePlays = [..."abcdefg"].map((gameId) => play({ gameId }));

		expect(describeHIndex(periodStats(singlePlays, "me", ""))).toBe(
			"7 games played at least once",
		);
	});

	test("the calendar puts each day under its weekday", () => {
		const days = getDailyActivity(plays, "2026-04-01", "2026-05-01");
		expect(days).toHaveLength(30);
		expect(days[15]).toEqual({
			day: "2026-04-16",
			count: 15,
			week: 2,
			weekday: 3,
		});
		expect([0, 1, 2, 3].map((count) => heatLevel(count, 3))).toEqual([
			0, 1, 2, 3,
		]);
	});
});

describe("history", () => {
	test("rounds stay together under their day, first round first", () => {
		const first = play();
		const between = play({ gameId: "heat" });
		const second = play({ roundOf: first.id });
		const undated = play({ playedOn: null });
		const rows = buildHistoryRows(history(first, between, second, undated));
		expect(rows.map((row) => [row.kind, row.play?.id ?? row.day])).toEqual([
			["day", "2026-04-16"],
			["sitting", second.id],
			["round", first.id],
			["round", second.id],
			["play", between.id],
			["day", null],
			["play", undated.id],
		]);
	});

	test("filters combine", () => {
		const expected = play({ guest: "Zoë", place: "Café Central" });
		const plays = history(
			expected,
			play({ place: "Cafe" }),
			play({ guest: "Zoe", gameId: "heat", playedOn: "2025-01-01" }),
		);
		const find = (filter) =>
			filterPlays(plays, filter, {
				profileId: "me",
				botIds: new Set(),
				groups: new Map(),
			});
		expect(find({ player: "guest:zoe" })).toHaveLength(2);
		expect(find({ player: "guest:zoe", period: "2026" })).toEqual([expected]);
		expect(find({ game: "heat" })).toHaveLength(1);
	});

	test("a result names the winner first", () => {
		const describe = (fields) => describeResult(play(fields), new Map(), "me");
		expect(describe({ score: -3, guestWon: true })).toBe("Jon · You −3");
		expect(describe({ rule: "cooperative", nobodyWon: true })).toBe(
			"Lost together · 2 players",
		);
	});
});

test("buildHistoryRows completes the day in which it reaches minRowCount", () => {
	const plays = history(
		times(3, { playedOn: "2026-04-16" }),
		play({ playedOn: "2026-04-15" }),
	);

	const rowKinds = buildHistoryRows(plays, 2).map(({ kind }) => kind);

	expect(rowKinds).toEqual(["day", "play", "play", "play"]);
});
