import fc from "fast-check";
import { expect, test } from "vitest";
import { PLAY_DEFAULTS } from "../plays/fields";
import { buildParticipant } from "../plays/participant-records";
import { newestFirst } from "../plays/play-order";
import { computeReview } from "./review";

/** Consecutive, across the end of a year. */
const DAYS = [
	"2025-12-30",
	"2025-12-31",
	"2026-01-01",
	"2026-01-02",
	"2026-01-03",
	"2026-01-04",
];
const PLAYERS = [
	{ profileId: "me" },
	{ profileId: "friend" },
	{ guestId: "jon", guestName: "Jon" },
	{ guestId: "bot", guestName: "Automa" },
	{ guestName: "Opponent", isAnonymous: true },
];

const playArbitrary = fc
	.record({
		gameId: fc.constantFrom("azul", "root", "heat"),
		playedOn: fc.option(fc.constantFrom(...DAYS)),
		durationMin: fc.option(fc.integer({ min: 1, max: 200 })),
		rule: fc.constantFrom("highest", "cooperative"),
		unfinished: fc.boolean(),
		players: fc.subarray(PLAYERS),
		winnerCount: fc.nat(3),
		hasTeams: fc.boolean(),
	})
	.map(({ players, winnerCount, hasTeams, ...fields }) => {
		const isCooperative = fields.rule === "cooperative";
		const participants = players.map((player, index) => {
			const isWinner = isCooperative ? winnerCount > 0 : index < winnerCount;
			return buildParticipant({
				...player,
				id: String(index),
				isWinner,
				team: hasTeams ? String(isWinner) : null,
			});
		});
		const nobodyWon = isCooperative && winnerCount === 0;
		return {
			...PLAY_DEFAULTS,
			...fields,
			id: "",
			loggedAt: "",
			participants,
			nobodyWon,
		};
	});

function calculateExpected(allPlays, period) {
	const plays = allPlays.filter(({ playedOn }) => playedOn?.startsWith(period));
	const earlierPlays = allPlays.filter(
		({ playedOn }) => playedOn === null || playedOn < period,
	);
	const gameIds = [...new Set(plays.map(({ gameId }) => gameId))];
	const playerIds = plays.flatMap(({ participants }) =>
		participants.map(({ profileId, guestId }) => profileId ?? guestId),
	);
	const ownResults = plays
		.filter(
			(play) =>
				!play.unfinished &&
				(play.nobodyWon || play.participants.some(({ isWinner }) => isWinner)),
		)
		.flatMap(({ participants }) =>
			participants.filter(({ profileId }) => profileId === "me"),
		);
	const dailyCounts = DAYS.map(
		(day) => plays.filter(({ playedOn }) => playedOn === day).length,
	);
	const streaks = dailyCounts
		.map((count) => (count > 0 ? "x" : " "))
		.join("")
		.split(" ");
	return {
		playCount: plays.length,
		timelineTotal: plays.length,
		gameCount: gameIds.length,
		personCount: ["friend", "jon"].filter((id) => playerIds.includes(id))
			.length,
		newGames: gameIds.filter((id) =>
			earlierPlays.every(({ gameId }) => gameId !== id),
		).length,
		minutes: plays.reduce(
			(sum, { durationMin }) => sum + Number(durationMin),
			0,
		),
		wins: ownResults.filter(({ isWinner }) => isWinner).length,
		losses: ownResults.filter(({ isWinner }) => !isWinner).length,
		playedDayCount: dailyCounts.filter(Boolean).length,
		maxDailyPlayCount: Math.max(...dailyCounts),
		maxStreakDayCount: Math.max(...streaks.map(({ length }) => length)),
	};
}

test("a review's figures equal the reference calculation", () => {
	const periodArbitrary = fc.constantFrom("2025", "2025-12", "2026", "2026-01");
	fc.assert(
		fc.property(fc.array(playArbitrary), periodArbitrary, (plays, period) => {
			const library = {
				account: { profile: { id: "me" } },
				guests: new Map([["bot", { id: "bot", isBot: true }]]),
				plays: [...plays].sort(newestFirst),
			};
			const review = computeReview(library, period);
			expect({
				...review,
				playCount: review.plays.length,
				timelineTotal: review.timeline.reduce(
					(sum, { count }) => sum + count,
					0,
				),
				gameCount: review.games.length,
				personCount: review.people.length,
			}).toMatchObject(calculateExpected(plays, period));
		}),
		{ seed: 20, numRuns: 200 },
	);
});
