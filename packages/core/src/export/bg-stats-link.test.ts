import dayjs from "dayjs";
import { expect, it } from "vitest";
import type { Game } from "../games/schemas";
import { PARTICIPANT_DEFAULTS, PLAY_DEFAULTS } from "../plays/fields";
import type { Play } from "../plays/schemas";
import { toGuestPlayer } from "../plays/seats";
import { buildBgStatsLink } from "./bg-stats-link";

const GAME = { id: "game-1", name: "Tricks & Deserts", externalId: 42 } as Game;

function createParticipant(name: string, overrides: object) {
	return {
		...PARTICIPANT_DEFAULTS,
		...toGuestPlayer({ id: `guest-${name}`, name }),
		id: name,
		categoryScores: {},
		total: null,
		...overrides,
	};
}

function readLinkData(overrides: Partial<Play>) {
	const play: Play = {
		...PLAY_DEFAULTS,
		id: "play-1",
		createdBy: "profile-1",
		gameId: GAME.id,
		playedOn: "2026-04-16",
		loggedAt: dayjs("2026-04-16T19:30:00").toISOString(),
		expansionIds: [],
		roundOf: null,
		photoUrl: null,
		participants: [],
		...overrides,
	};
	const [, data = ""] = buildBgStatsLink(play, GAME, new Map()).split("?data=");
	return JSON.parse(decodeURIComponent(data));
}

it("sends the game with the play's rule", () => {
	expect(readLinkData({ rule: "lowest" }).game).toEqual({
		name: "Tricks & Deserts",
		sourceGameId: "game-1",
		bggId: 42,
		highestWins: false,
		noPoints: false,
	});
});

it("sends every player key, except a missing score", () => {
	const participants = [
		createParticipant("Zoë", {
			total: 52,
			isWinner: true,
			role: "Cats",
			isStartPlayer: true,
		}),
		createParticipant("Ben", {}),
	];
	expect(readLinkData({ participants }).players).toEqual([
		{
			name: "Zoë",
			sourcePlayerId: "guest-Zoë",
			score: 52,
			rank: 1,
			role: "Cats",
			winner: true,
			startPlayer: true,
		},
		{
			name: "Ben",
			sourcePlayerId: "guest-Ben",
			rank: 0,
			role: "",
			winner: false,
			startPlayer: false,
		},
	]);
});

it.each([
	["2026-04-16", "2026-04-16 19:30"],
	["2026-04-01", "2026-04-01 12:00"],
])("sends a play of %s as the local time %s, in UTC", (playedOn, expected) => {
	const { playDate } = readLinkData({ playedOn });
	expect(
		dayjs(`${playDate.replace(" ", "T")}Z`).format("YYYY-MM-DD HH:mm"),
	).toBe(expected);
});
