// Compares each figure with a direct calculation of its definition in docs/stats.md.
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { getHeadToHead } from "@lidlift/core/friends/head-to-head";
import { filterPlays } from "@lidlift/core/stats/filter-plays";
import { gameStats } from "@lidlift/core/stats/game-stats";
import {
	getLeagueTable,
	listMemberKeys,
} from "@lidlift/core/stats/league-table";
import { periodStats } from "@lidlift/core/stats/period-stats";
import {
	listFavoriteRoles,
	listRecentLeaders,
	listRecentOutcomes,
} from "@lidlift/core/stats/player-profile";
import { getPlayerStats } from "@lidlift/core/stats/player-stats";
import {
	getCategoryAverages,
	getUsualWinningScore,
} from "@lidlift/core/stats/score-averages";
import {
	countPlayedGames,
	listLongestUnplayed,
	listOwnedBaseGames,
	listUnplayedGames,
	rankCostPerPlay,
} from "@lidlift/core/stats/shelf-stats";
import { getWinRates } from "@lidlift/core/stats/win-rates";
import {
	CATEGORIES,
	GAME_IDS,
	PLAYER_KEYS,
	randomHistory,
	sumValues,
} from "./random-history";

const GROUP = { profileIds: ["me", "ben"], guestIds: ["jon", "bot"] };
const MEMBER_KEYS = ["me", "ben", "jon"];
const OWNED_BASE_IDS = ["azul", "root", "dune"];
const PRICES = { azul: 37, root: 59, dune: 41, riverfolk: 23 };
const SHELF_IDS = [...Object.keys(PRICES), "heat"];
const CONTEXT = {
	profileId: "me",
	botIds: new Set(["bot"]),
	groups: new Map([["thursdays", GROUP]]),
	games: new Map(
		SHELF_IDS.map((id) => [id, { id, isExpansion: id === "riverfolk" }]),
	),
	shelf: new Map(
		SHELF_IDS.map((gameId) => [
			gameId,
			{ gameId, status: gameId === "heat" ? "wishlist" : "owned" },
		]),
	),
	copies: new Map(
		Object.entries(PRICES).map(([gameId, price]) => [
			gameId,
			{ gameId, price, currency: "EUR", status: "owned" },
		]),
	),
};

function checkHistories(assertion) {
	fc.assert(fc.property(randomHistory, assertion), { seed: 20, numRuns: 60 });
}

const countWhere = (values, predicate) => values.filter(predicate).length;
const countGamePlays = (plays, id) =>
	countWhere(plays, (play) => play.gameId === id);
const countSides = (players) => new Set(players.map(({ side }) => side)).size;
const isContested = (play) =>
	play.hasWinner && play.rule !== "cooperative" && countSides(play.players) > 1;
const hasTwoMembers = (play) =>
	countWhere(MEMBER_KEYS, (key) => play.byKey[key]) > 1;

function getAverage(values) {
	return values.length > 0
		? Math.round((sumValues(values) / values.length) * 10) / 10
		: null;
}

test.each([
	[
		{ period: "2026-01-01..2026-01-31" },
		(play) => ["2026-01-01", "2026-01-31"].includes(play.playedOn),
	],
	[{ game: "azul,root" }, (play) => play.gameId !== "heat"],
	[{ player: "me,jon" }, (play) => play.byKey.me && play.byKey.jon],
	[{ playerCount: "3" }, (play) => play.players.length === 3],
	[{ place: "home" }, (play) => ["Home", "HOME"].includes(play.place)],
	[
		{ tag: "teach", variant: "winter" },
		(play) =>
			play.tags.includes("Teach") &&
			["Winter", "winter"].includes(play.variant),
	],
	[
		{ mode: "solo" },
		(play) => play.players.length === (play.byKey.bot ? 2 : 1),
	],
	[
		{ mode: "cooperative" },
		(play) =>
			play.rule === "cooperative" &&
			play.players.length !== (play.byKey.bot ? 2 : 1),
	],
	[
		{ mode: "competitive" },
		(play) =>
			play.rule !== "cooperative" &&
			play.players.length > (play.byKey.bot ? 2 : 1),
	],
	[
		{ role: "cats", rolePlayer: "jon" },
		(play) => play.byKey.jon?.role === "Cats",
	],
	[
		{ turnOrder: "4", subset: "decided" },
		(play) => play.players.length >= 4 && play.hasResult,
	],
	[
		{ winner: "me", loser: "jon" },
		(play) => play.byKey.me?.hasWon && play.byKey.jon?.hasWon === false,
	],
	[
		{ group: "thursdays", subset: "contested" },
		(play) => hasTwoMembers(play) && isContested(play),
	],
	[{ subset: "owned" }, (play) => OWNED_BASE_IDS.includes(play.gameId)],
])("filterPlays with %j", (filter, isExpected) => {
	checkHistories((plays) => {
		expect(filterPlays(plays, filter, CONTEXT)).toEqual(
			plays.filter(isExpected),
		);
	});
});

describe.each(["2026-01", "2026-01-01..2026-01-31"])(
	"the period %s",
	(period) => {
		const listJanuaryPlays = (plays) =>
			plays.filter((play) => play.playedOn?.startsWith("2026-01"));
		const isNewGame = (plays, id) =>
			!plays.some(
				(play) =>
					play.gameId === id && [null, "2025-12-31"].includes(play.playedOn),
			);

		test("has the expected totals", () => {
			checkHistories((allPlays) => {
				const plays = listJanuaryPlays(allPlays);
				const listGames = (minCount) =>
					GAME_IDS.filter((id) => countGamePlays(plays, id) >= minCount);

				expect(periodStats(allPlays, "me", period)).toMatchObject({
					plays: { length: plays.length },
					games: { length: listGames(1).length },
					fives: { length: listGames(5).length - listGames(10).length },
					tens: { length: listGames(10).length },
					minutes: sumValues(plays.map((play) => play.durationMin ?? 0)),
					newGames: countWhere(listGames(1), (id) => isNewGame(allPlays, id)),
					hIndex: [3, 2, 1, 0].find(
						(count) => listGames(count).length >= count,
					),
					wins: countWhere(plays, (play) => play.byKey.me?.hasWon),
					losses: countWhere(
						plays,
						(play) => play.hasResult && play.byKey.me?.hasWon === false,
					),
				});
			});
		});

		test("lists the plays of its new games", () => {
			checkHistories((plays) => {
				expect(
					filterPlays(plays, { period, subset: "newGames" }, CONTEXT),
				).toEqual(
					listJanuaryPlays(plays).filter((play) =>
						isNewGame(plays, play.gameId),
					),
				);
			});
		});
	},
);

describe("a player's figures", () => {
	test("plays, wins and losses", () => {
		checkHistories((allPlays) => {
			const expected = PLAYER_KEYS.flatMap((key) => {
				const plays = allPlays.filter((play) => play.byKey[key]);
				const wins = countWhere(plays, (play) => play.byKey[key].hasWon);
				const losses = countWhere(plays, (play) => play.hasResult) - wins;
				return plays.length > 0 ? [[key, plays.length, wins, losses]] : [];
			});

			const actual = getPlayerStats(allPlays).map((stats) => [
				stats.key,
				stats.playCount,
				stats.wins,
				stats.losses,
			]);

			expect(actual.sort()).toEqual(expected.sort());
		});
	});

	test.each(["ben", "jon"])(
		"head to head with %s, overall and by game",
		(key) => {
			const getRecord = (plays) => ({
				playCount: plays.length,
				myWinCount: countWhere(
					plays,
					({ byKey }) => byKey.me.hasWon && !byKey[key].hasWon,
				),
				theirWinCount: countWhere(
					plays,
					({ byKey }) => !byKey.me.hasWon && byKey[key].hasWon,
				),
				sharedWinCount: countWhere(
					plays,
					({ byKey }) => byKey.me.hasWon && byKey[key].hasWon,
				),
			});
			checkHistories((allPlays) => {
				const plays = allPlays.filter(({ byKey }) => byKey.me && byKey[key]);
				const games = GAME_IDS.filter(
					(id) => countGamePlays(plays, id) > 0,
				).map((gameId) => ({
					gameId,
					...getRecord(plays.filter((play) => play.gameId === gameId)),
				}));

				expect(getHeadToHead(allPlays, "me", key)).toEqual({
					...getRecord(plays),
					games: expect.arrayContaining(games),
				});
			});
		},
	);

	test("recent form", () => {
		checkHistories((plays) => {
			const expected = plays
				.filter((play) => play.hasResult && play.byKey.jon)
				.map((play) => (play.byKey.jon.hasWon ? "win" : "loss"));

			expect(listRecentOutcomes(plays, "jon")).toEqual(
				expected.slice(0, 10).reverse(),
			);
		});
	});

	test("who finished ahead", () => {
		checkHistories((plays) => {
			const expected = plays
				.filter(isContested)
				.flatMap(({ rule, byKey: { me, jon } }) => {
					if (!me || !jon || me.sideTotal === jon.sideTotal) return [];
					if (me.hasWon || jon.hasWon) return me.hasWon ? "me" : "jon";
					if (me.sideTotal === null || jon.sideTotal === null) return [];
					const isAhead =
						rule === "lowest"
							? me.sideTotal < jon.sideTotal
							: me.sideTotal > jon.sideTotal;
					return isAhead ? "me" : "jon";
				});

			expect(listRecentLeaders(plays, "me", "jon")).toEqual(
				expected.slice(0, 10).reverse(),
			);
		});
	});

	test("favorite roles", () => {
		checkHistories((allPlays) => {
			const expected = GAME_IDS.flatMap((gameId) =>
				["eyrie", "cats"].flatMap((role) => {
					const plays = allPlays.filter(
						(play) =>
							play.gameId === gameId &&
							play.byKey.jon?.role?.toLowerCase() === role,
					);
					return plays.length > 0
						? [
								[
									gameId,
									role,
									plays.length,
									countWhere(plays, (play) => play.byKey.jon.hasWon),
								],
							]
						: [];
				}),
			);

			const actual = listFavoriteRoles(allPlays, "jon").map((role) => [
				role.gameId,
				role.key,
				role.playCount,
				role.winCount,
			]);

			expect(actual.sort()).toEqual(expected.sort());
		});
	});
});

test("a group's league table", () => {
	checkHistories((allPlays) => {
		const leaguePlays = allPlays.filter(hasTwoMembers).filter(isContested);
		const table = getLeagueTable(
			allPlays,
			listMemberKeys(GROUP, CONTEXT.botIds),
		);

		expect(table.playCount).toBe(leaguePlays.length);
		expect(table.rows).toHaveLength(
			countWhere(MEMBER_KEYS, (key) =>
				leaguePlays.some((play) => play.byKey[key]),
			),
		);
		for (const row of table.rows) {
			const plays = leaguePlays.filter((play) => play.byKey[row.key]);
			const winCount = countWhere(plays, (play) => play.byKey[row.key].hasWon);
			const chance = sumValues(
				plays.map(
					({ players }) =>
						countSides(players.filter(({ hasWon }) => hasWon)) /
						countSides(players),
				),
			);
			expect(row).toMatchObject({
				playCount: plays.length,
				winCount,
				expectedWinCount: expect.closeTo(chance),
				rank: 1 + countWhere(table.rows, ({ margin }) => margin > row.margin),
			});
			expect(Math.abs(row.margin - (winCount - chance))).toBeLessThan(0.0501);
		}
	});
});

describe("a game's figures", () => {
	const listViewer = (play) => (play.byKey.me ? [play.byKey.me] : []);

	test.each([
		[
			"role",
			["eyrie", "cats"],
			(play, key) =>
				play.players.filter(({ role }) => role?.toLowerCase() === key),
		],
		[
			"turnOrder",
			[..."123456"],
			(play, key) =>
				play.players.filter(({ turnOrder }) => turnOrder === Number(key)),
		],
		[
			"variant",
			["winter", "lake"],
			(play, key) =>
				play.variant?.toLowerCase() === key ? listViewer(play) : [],
		],
		[
			"playerCount",
			[..."123456"],
			(play, key) =>
				play.players.length === Number(key) ? listViewer(play) : [],
		],
	])("win rate by %s", (dimension, keys, listPlayers) => {
		checkHistories((allPlays) => {
			const expected = keys.flatMap((key) => {
				const plays = allPlays.filter(
					(play) => play.hasResult && listPlayers(play, key).length > 0,
				);
				const winCount = countWhere(plays, (play) =>
					listPlayers(play, key).some(({ hasWon }) => hasWon),
				);
				return plays.length > 0 ? [[key, plays.length, winCount]] : [];
			});

			const actual = getWinRates(allPlays, "me")[dimension].map((rate) => [
				rate.key,
				rate.playCount,
				rate.winCount,
			]);

			expect(actual.sort()).toEqual(expected.sort());
		});
	});

	test.each(["highest", "lowest"])(
		"the usual winning score when the %s wins",
		(kind) => {
			checkHistories((plays) => {
				let scores = plays
					.filter((play) => (play.rule === "lowest") === (kind === "lowest"))
					.flatMap((play) => play.winningScore ?? [])
					.sort((a, b) => a - b);
				while (scores.length > 2) scores = scores.slice(1, -1);

				expect(getUsualWinningScore(plays, kind)).toBe(getAverage(scores));
			});
		},
	);

	test("the best and average score", () => {
		checkHistories((plays) => {
			const totals = plays
				.filter(
					(play) =>
						play.gameId === "azul" &&
						!play.unfinished &&
						play.rule !== "lowest",
				)
				.flatMap((play) => play.byKey.me?.total ?? []);
			fc.pre(totals.length > 0);

			expect(gameStats(plays, "me", "azul").scoring[0]).toMatchObject({
				best: { total: Math.max(...totals) },
				average: getAverage(totals),
			});
		});
	});

	test("the average length", () => {
		checkHistories((plays) => {
			const durations = plays
				.filter((play) => play.gameId === "azul" && !play.unfinished)
				.flatMap((play) => play.durationMin ?? []);
			fc.pre(durations.length > 0);

			expect(gameStats(plays, "me", "azul").averageMinutes).toBe(
				Math.round(sumValues(durations) / durations.length),
			);
		});
	});

	test("category averages", () => {
		checkHistories((plays) => {
			const players = plays
				.filter((play) => !play.unfinished)
				.flatMap((play) => play.players);
			const getCategoryAverage = (category, predicate) =>
				getAverage(
					players.filter(predicate).flatMap((player) => player[category] ?? []),
				);
			const expected = CATEGORIES.map((category) => ({
				category,
				ownAverage: getCategoryAverage(category, ({ key }) => key === "me"),
				winnerAverage: getCategoryAverage(category, ({ hasWon }) => hasWon),
			})).filter(
				(row) => row.ownAverage !== null || row.winnerAverage !== null,
			);

			expect(getCategoryAverages(plays, "me")).toEqual(expected);
		});
	});
});

describe("the shelf's figures", () => {
	const games = listOwnedBaseGames(CONTEXT);

	test("the games played in a year", () => {
		checkHistories((plays) => {
			const expected = countWhere(OWNED_BASE_IDS, (id) =>
				plays.some(
					(play) => play.gameId === id && play.playedOn === "2025-12-31",
				),
			);

			expect(countPlayedGames(games, plays, "2025")).toBe(expected);
		});
	});

	test("never played", () => {
		checkHistories((plays) => {
			expect(listUnplayedGames(games, plays).map(({ id }) => id)).toEqual(
				OWNED_BASE_IDS.filter((id) => countGamePlays(plays, id) === 0),
			);
		});
	});

	test("longest unplayed", () => {
		checkHistories((plays) => {
			const expected = OWNED_BASE_IDS.flatMap((id) => {
				const days = plays
					.filter((play) => play.gameId === id)
					.flatMap((play) => play.playedOn ?? []);
				return days.length > 0 ? `${days.sort().at(-1)} ${id}` : [];
			});

			expect(
				listLongestUnplayed(games, plays).map(
					({ game, lastPlayedOn }) => `${lastPlayedOn} ${game.id}`,
				),
			).toEqual(expected.sort());
		});
	});

	test("cost per play, from worst to best", () => {
		checkHistories((plays) => {
			const getCost = (id) =>
				PRICES[id] / Math.max(1, countGamePlays(plays, id));
			const { best, worst } = rankCostPerPlay({ ...CONTEXT, plays });
			const rankedIds = Object.keys(PRICES).sort(
				(a, b) => getCost(a) - getCost(b),
			);
			const bestIds = rankedIds
				.slice(0, 2)
				.filter((id) => countGamePlays(plays, id) > 0);

			expect(best.map(({ gameId }) => gameId)).toEqual(bestIds);
			expect(worst.map(({ gameId }) => gameId)).toEqual(
				rankedIds.filter((id) => !bestIds.includes(id)).reverse(),
			);
		});
	});
});
