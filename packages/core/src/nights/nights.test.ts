import { describe, expect, test } from "vitest";
import { buildManualGame } from "../games/game-records";
import { guestPlayer, profilePlayer } from "../plays/seats";
import { listNightPlays } from "./night-plays";
import { getRepeatDay } from "./night-time";
import { proposeGames } from "./propose-games";

function toLocalInstant(localTime: string) {
	return new Date(localTime).toISOString();
}

describe("proposeGames", () => {
	function listProposedIds(factsById, plays = []) {
		const games = Object.entries(factsById).map(([id, facts]) => ({
			...buildManualGame({ id, name: id, playMinutes: 45 }),
			...facts,
		}));
		return proposeGames(games, {
			players: ["sam", "maya"].map(profilePlayer),
			playerCount: 2,
			durationMin: 180,
			library: { plays, games: new Map(games.map((game) => [game.id, game])) },
		}).map(({ game }) => game.id);
	}

	test("ranks the best player count above length", () => {
		expect(
			listProposedIds({
				short: {},
				best: { bestPlayerCounts: [2], playMinutes: 150 },
			}),
		).toEqual(["best", "short"]);
	});

	test("prefers a game that leaves time for another", () => {
		expect(listProposedIds({ long: { playMinutes: 150 }, short: {} })).toEqual([
			"short",
			"long",
		]);
	});

	test("drops a game that outlasts the night", () => {
		expect(listProposedIds({ epic: { playMinutes: 240 } })).toEqual([]);
	});

	test("prefers a game that more players have yet to play", () => {
		const plays = [{ gameId: "played", participants: [profilePlayer("maya")] }];
		expect(listProposedIds({ played: {}, unplayed: {} }, plays)).toEqual([
			"unplayed",
			"played",
		]);
	});
});

test.each([
	["2027-01-10", "2027-01-22"],
	["2027-01-22", "2027-01-29"],
	["2027-03-30", "2027-04-02"],
])("on %s, a night of Friday 15 January repeats on %s", (today, expected) => {
	expect(
		getRepeatDay({ startsAt: toLocalInstant("2027-01-15T19:30") }, today),
	).toBe(expected);
});

test.each([
	["with an attendee", "2027-01-15T21:00", "Jon", 1],
	["logged hours before the start", "2027-01-15T12:00", "Jon", 0],
	["just after midnight", "2027-01-16T00:40", "Jon", 1],
	["of the next afternoon", "2027-01-16T15:00", "Jon", 0],
	["with other people", "2027-01-15T12:00", "Kim", 0],
])(
	"listNightPlays counts a play %s (%s, %s) %i times",
	(_, localTime, guestName, expectedCount) => {
		const night = {
			startsAt: toLocalInstant("2027-01-15T19:30"),
			durationMin: 180,
			place: null,
			viewerAttendeeId: "host",
			attendees: [
				{
					id: "reply",
					name: "Jon",
					answer: "yes",
					profile: null,
					guestId: null,
				},
			],
		};
		const play = {
			playedOn: localTime.slice(0, 10),
			loggedAt: toLocalInstant(localTime),
			place: null,
			participants: [profilePlayer("sam"), guestPlayer(guestName)],
		};
		expect(listNightPlays(night, { plays: [play] })).toHaveLength(
			expectedCount,
		);
	},
);
