import { z } from "zod";
import type { Day } from "@lidlift/core/days";
import { game, type Game } from "@lidlift/core/games/schemas";
import type { ScoreSheet } from "@lidlift/core/plays/habits";
import { proposeWinners } from "@lidlift/core/plays/results";
import { PLAIN_SCORE, playRule, type Play } from "@lidlift/core/plays/schemas";
import { formatScore, scoreIn } from "@lidlift/core/plays/scores";
import { toPlayer } from "@lidlift/core/plays/seats";

const seatValues = z.object({
	id: z.string(),
	profileId: z.string().nullable(),
	/** Missing from a draft that 1.0 stored, and null for a guest who is new. */
	guestId: z.string().nullish(),
	guestName: z.string().nullable(),
	isAnonymous: z.boolean(),
	team: z.string().nullable(),
	/** As typed, one for each category. */
	scores: z.array(z.string()),
});
export type SeatValues = z.infer<typeof seatValues>;

/** What the form holds. It takes anything that can be typed, since it also reads a stored draft. */
export const playValues = z.object({
	id: z.string(),
	game,
	playedOn: z.string().nullable(),
	duration: z.string(),
	/** When the running timer stood at zero. A clock time needs no ticking, so it outlives the app. */
	timerStartedAt: z.number().nullable(),
	place: z.string(),
	notes: z.string(),
	rule: playRule,
	unfinished: z.boolean(),
	categories: z.array(z.string()),
	seats: z.array(seatValues),
	/** "byScore" follows the rule. Anything else is the person's own word; a list holds seat ids. */
	winners: z.union([
		z.enum(["byScore", "everyone", "nobody"]),
		z.array(z.string()),
	]),
	expansions: z.array(game),
});
export type PlayValues = z.infer<typeof playValues>;

/** One thing that a person does to the form. */
export type PlayStep = (values: PlayValues) => Partial<PlayValues>;

export function blankValues(
	id: string,
	game: Game,
	sheet: ScoreSheet,
	playedOn: Day,
): PlayValues {
	return {
		id,
		game,
		...sheet,
		playedOn,
		duration: "",
		timerStartedAt: null,
		place: "",
		notes: "",
		unfinished: false,
		seats: [],
		winners: "byScore",
		expansions: [],
	};
}

export function valuesOfPlay(
	play: Play,
	game: Game,
	expansions: Game[],
): PlayValues {
	const categories =
		play.categories.length > 0 ? play.categories : [PLAIN_SCORE];
	return {
		id: play.id,
		game,
		playedOn: play.playedOn,
		duration: String(play.durationMin ?? ""),
		timerStartedAt: null,
		place: play.place ?? "",
		notes: play.notes ?? "",
		rule: play.rule,
		unfinished: play.unfinished,
		categories,
		seats: play.participants.map((seat) => ({
			id: seat.id,
			...toPlayer(seat),
			team: seat.team,
			scores: categories.map((category) => {
				const score = scoreIn(seat.categoryScores, category);
				return score === null ? "" : formatScore(score);
			}),
		})),
		winners: winnersOfPlay(play),
		expansions,
	};
}

/** Winners that the scores explain go on following them. Overruled ones stay as they are. */
function winnersOfPlay(play: Play): PlayValues["winners"] {
	if (play.nobodyWon) return "nobody";
	const seats = play.participants;
	const chosen = seats.filter((seat) => seat.isWinner).map((seat) => seat.id);
	const proposed = play.unfinished ? [] : proposeWinners(play.rule, seats);
	const followsScores =
		chosen.length === proposed.length &&
		chosen.every((id) => proposed.includes(id));
	if (followsScores) return "byScore";
	const wonTogether =
		play.rule === "cooperative" && chosen.length === seats.length;
	return wonTogether ? "everyone" : chosen;
}
