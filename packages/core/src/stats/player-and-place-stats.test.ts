import { describe, expect, test } from "vitest";
import { getPlaceStats } from "../plays/place-stats";
import { buildPlay } from "../plays/play-records";
import { filterPlays } from "./filter-plays";
import { getBestTotals, getPlayerStats } from "./player-stats";

function createPlay(fields) {
	return buildPlay(
		{ gameId: "azul", playedOn: "2026-04-16", participants: [], ...fields },
		{ profileId: "me", stamp: 1 },
		() => crypto.randomUUID(),
	);
}

function createScoredPlay(score, fields = {}) {
	const participants = [{ guestName: "Jon", categoryScores: { Score: score } }];
	return createPlay({ participants, ...fields });
}

describe("getPlayerStats", () => {
	test("counts all spellings of a guest as one player", () => {
		const plays = ["Zoë", "zoe"].map((guestName) =>
			createPlay({ participants: [{ guestName }] }),
		);

		expect(getPlayerStats(plays)).toMatchObject([{ playCount: 2 }]);
	});

	test("counts a win for the winner and a loss for the others", () => {
		const participants = [
			{ profileId: "me" },
			{ guestName: "Jon", isWinner: true },
		];

		expect(getPlayerStats([createPlay({ participants })])).toMatchObject([
			{ key: "me", wins: 0, losses: 1 },
			{ key: "guest:jon", wins: 1, losses: 0 },
		]);
	});

	test("counts neither a win nor a loss for a play with no result", () => {
		expect(getPlayerStats([createScoredPlay(10)])).toMatchObject([
			{ playCount: 1, wins: 0, losses: 0 },
		]);
	});

	test("omits anonymous participants", () => {
		const participants = [{ guestName: "Former player", isAnonymous: true }];

		expect(getPlayerStats([createPlay({ participants })])).toEqual([]);
	});
});

describe("getBestTotals", () => {
	const plays = [
		createScoredPlay(40),
		createScoredPlay(55),
		createScoredPlay(99, { unfinished: true }),
		createScoredPlay(70, { rule: "lowest" }),
		createScoredPlay(60, { rule: "lowest" }),
	];

	test.each([
		{ kind: "highest", expected: 55 },
		{ kind: "lowest", expected: 60 },
	])(
		"returns the $kind total of the finished plays with that rule",
		({ kind, expected }) => {
			expect(getBestTotals(plays, kind).get("guest:jon")).toBe(expected);
		},
	);
});

describe("places", () => {
	const plays = ["Home", "Café", null, "cafe"].map((place) =>
		createPlay({ place }),
	);

	test("getPlaceStats merges spellings and sorts by play count", () => {
		expect(getPlaceStats(plays)).toMatchObject([
			{ name: "Café", playCount: 2 },
			{ name: "Home", playCount: 1 },
		]);
	});

	test("the place filter matches every spelling", () => {
		const context = { profileId: "me", botIds: new Set(), groups: new Map() };

		expect(filterPlays(plays, { place: "cafe" }, context)).toEqual([
			plays[1],
			plays[3],
		]);
	});
});
