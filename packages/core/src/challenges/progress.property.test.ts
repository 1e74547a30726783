import fc from "fast-check";
import { expect, test } from "vitest";
import { PLAY_DEFAULTS } from "../plays/fields";
import { buildParticipant } from "../plays/participant-records";
import { newestFirst } from "../plays/play-order";
import { CHALLENGE_KINDS } from "./collection";
import { listNextGames } from "./next-games";
import { getChallengePace } from "./pace";
import { getChallengeProgress } from "./progress";

const RUN_OPTIONS = { seed: 20, numRuns: 400 };

/** `initial` is written out, so that the reference calculation shares no code with the product. */
const GAMES = [
	{ id: "azul", name: "Azul", initial: "A", price: 9.9, currency: "EUR" },
	{ id: "ark", name: "ark nova", initial: "A", price: 0, currency: "EUR" },
	{ id: "crew", name: "The Crew", initial: "C", price: 4, currency: null },
	{ id: "elan", name: "Élan", initial: "E", price: 500, currency: "JPY" },
	{
		id: "wonders",
		name: "7 Wonders",
		initial: null,
		price: null,
		currency: null,
	},
	{ id: "shogi", name: "将棋", initial: null, price: 2.1, currency: "EUR" },
	{
		id: "leaders",
		name: "Leaders",
		initial: "L",
		price: 3,
		currency: "EUR",
		isExpansion: true,
	},
];
const GAME_IDS = GAMES.map(({ id }) => id);

const toDay = (dayOfMonth) => `2026-03-${String(dayOfMonth).padStart(2, "0")}`;
const sum = (values) => values.reduce((total, value) => total + value, 0);

const playArbitrary = fc.record({
	gameId: fc.constantFrom(...GAME_IDS.slice(0, -1)),
	expansionIds: fc.subarray(["leaders"]),
	playedOn: fc.option(fc.integer({ min: 1, max: 31 }).map(toDay)),
	rule: fc.constantFrom("highest", "lowest", "cooperative"),
	unfinished: fc.boolean(),
	participants: fc.array(
		fc
			.record({
				guestName: fc.constantFrom("Jon", "Kim", "Automa"),
				team: fc.constantFrom(null, "Red", "Blue"),
				isWinner: fc.boolean(),
			})
			.map(buildParticipant),
		{ maxLength: 3 },
	),
});

function createSource(plays) {
	return {
		games: new Map(GAMES.map((game) => [game.id, game])),
		shelf: new Map(
			GAME_IDS.map((gameId) => [gameId, { gameId, status: "owned" }]),
		),
		copies: new Map(
			GAMES.map(({ id, price, currency }) => [
				id,
				{ gameId: id, status: "owned", price, currency },
			]),
		),
		plays: plays
			.map((play, index) => ({
				...PLAY_DEFAULTS,
				expansionIds: [],
				...play,
				id: String(index),
				loggedAt: "",
			}))
			.sort(newestFirst),
	};
}

const sourceArbitrary = fc
	.array(playArbitrary, { maxLength: 30, size: "max" })
	.map(createSource);

const challengeArbitrary = fc.record({
	kind: fc.constantFrom(...CHALLENGE_KINDS),
	startsOn: fc.integer({ min: 2, max: 15 }).map(toDay),
	endsOn: fc.integer({ min: 15, max: 30 }).map(toDay),
	gameCount: fc.integer({ min: 1, max: 4 }),
	playCount: fc.integer({ min: 1, max: 4 }),
	costPerPlay: fc.constantFrom(0.7, 3.3, 10),
	gameIds: fc.oneof(fc.constant([]), fc.subarray(GAME_IDS)),
	excludedGameIds: fc.subarray(GAME_IDS, { maxLength: 2 }),
});

/** The definitions in docs/stats.md, for the plays up to `lastDay`. */
function calculateExpected(challenge, { plays }, lastDay = challenge.endsOn) {
	const { kind, startsOn, gameCount, playCount, gameIds } = challenge;
	const chosen = GAMES.filter(({ id }) => gameIds.includes(id));
	const others = GAMES.filter(
		(game) =>
			!chosen.includes(game) &&
			!game.isExpansion &&
			!challenge.excludedGameIds.includes(game.id),
	);
	const games = chosen.length > 0 ? chosen : others;
	const playsSoFar = plays.filter(
		({ playedOn }) => playedOn === null || playedOn <= lastDay,
	);
	const periodPlays = playsSoFar.filter(
		({ playedOn }) => playedOn !== null && playedOn >= startsOn,
	);
	const usesGame = (play, { id }) =>
		play.gameId === id || play.expansionIds.includes(id);
	const countPlays = (list, game) =>
		list.filter((play) => usesGame(play, game)).length;
	const sumBestRows = (list, candidates, rowCount, rowTarget) =>
		sum(
			candidates
				.map((game) => Math.min(rowTarget, countPlays(list, game)))
				.sort((a, b) => b - a)
				.slice(0, Math.max(0, rowCount)),
		);
	const playedGames = games.filter((game) => countPlays(periodPlays, game) > 0);

	if (kind === "games")
		return {
			count:
				sumBestRows(periodPlays, chosen, gameCount, playCount) +
				sumBestRows(periodPlays, others, gameCount - chosen.length, playCount),
			targetCount: gameCount * playCount,
		};
	if (kind === "plays") {
		const counted = periodPlays.filter((play) =>
			games.some((game) => usesGame(play, game)),
		);
		return {
			count: Math.min(playCount, counted.length),
			targetCount: playCount,
		};
	}
	if (kind === "newGames") {
		const newGames = playedGames.filter(
			(game) => countPlays(playsSoFar, game) === countPlays(periodPlays, game),
		);
		return {
			count: Math.min(gameCount, newGames.length),
			targetCount: gameCount,
		};
	}
	if (kind === "alphabet")
		return {
			count: new Set(playedGames.flatMap(({ initial }) => initial ?? [])).size,
			targetCount: 26,
		};
	if (kind === "hIndex")
		return {
			count: sumBestRows(playsSoFar, games, gameCount, gameCount),
			targetCount: gameCount * gameCount,
		};

	const pricedGames = games.filter(
		({ price, currency }) => price !== null && currency !== "JPY",
	);
	function countRequiredPlays({ price }) {
		let requiredCount = 1;
		while (price / requiredCount > challenge.costPerPlay + 1e-9)
			requiredCount++;
		return requiredCount;
	}
	return {
		count: sum(
			pricedGames.map((game) =>
				Math.min(countRequiredPlays(game), countPlays(playsSoFar, game)),
			),
		),
		targetCount: sum(pricedGames.map(countRequiredPlays)),
	};
}

function checkProperty(check) {
	const todayArbitrary = fc.integer({ min: 1, max: 31 }).map(toDay);
	fc.assert(
		fc.property(challengeArbitrary, sourceArbitrary, todayArbitrary, check),
		RUN_OPTIONS,
	);
}

function listPeriodDays({ startsOn, endsOn }) {
	return Array.from({ length: 31 }, (_, index) => toDay(index + 1)).filter(
		(day) => day >= startsOn && day <= endsOn,
	);
}

test("the grid's cells equal the reference calculation", () => {
	checkProperty((challenge, source) => {
		const { rows, targetCount } = getChallengeProgress(challenge, source);
		const count = sum(rows.map(({ plays }) => plays.length));
		expect({ count, targetCount }).toEqual(
			calculateExpected(challenge, source),
		);
	});
});

test("the progress on each day equals the reference calculation", () => {
	checkProperty((challenge, source) => {
		const { steps } = getChallengeProgress(challenge, source);
		const days = listPeriodDays(challenge);
		expect(
			days.map(
				(day) => steps.filter(({ playedOn }) => (playedOn ?? "") <= day).length,
			),
		).toEqual(
			days.map((day) => calculateExpected(challenge, source, day).count),
		);
	});
});

test("the pace equals the reference calculation", () => {
	checkProperty((challenge, source, today) => {
		const days = listPeriodDays(challenge);
		const elapsedDayCount = days.filter((day) => day < today).length;
		const dayBeforeStart = toDay(Number(challenge.startsOn.slice(-2)) - 1);
		const initialCount = calculateExpected(
			challenge,
			source,
			dayBeforeStart,
		).count;
		const { count, targetCount } = calculateExpected(challenge, source);
		const evenGain =
			((targetCount - initialCount) * elapsedDayCount) / days.length;

		const pace = getChallengePace(
			challenge,
			getChallengeProgress(challenge, source),
			today,
		);
		expect(pace).toMatchObject({
			lead: count - initialCount - Math.floor(evenGain),
			remainingDayCount: days.length - elapsedDayCount,
		});
		expect(pace.status === "completed").toBe(
			targetCount > 0 && count === targetCount,
		);
	});
});

test("a base game is suggested exactly when another play of it raises the progress", () => {
	checkProperty((challenge, source) => {
		const { count } = calculateExpected(challenge, source);
		const expectedIds = GAME_IDS.slice(0, -1).filter((gameId) => {
			const plays = [...source.plays, { gameId, playedOn: challenge.endsOn }];
			return calculateExpected(challenge, createSource(plays)).count > count;
		});
		const suggestedIds = listNextGames(challenge, source)
			.filter(({ game }) => !game.isExpansion)
			.map(({ game }) => game.id);
		expect(suggestedIds.sort()).toEqual(expectedIds.sort());
	});
});
