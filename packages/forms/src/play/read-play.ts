import { PARTICIPANT_DEFAULTS, PLAY_DEFAULTS } from "@lidlift/core/plays/fields";
import { parseScore } from "@lidlift/core/plays/parse-score";
import { proposeWinners } from "@lidlift/core/plays/results";
import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { totalOf } from "@lidlift/core/plays/scores";
import type { PlayValues, SeatValues } from "./play-values";

/** The parts of a play that its form decides. */
export type EnteredPlay = Omit<
	Play,
	"createdBy" | "loggedAt" | "roundOf" | "photoUrl"
>;

function readScores(values: PlayValues, seat: SeatValues): [string, number][] {
	if (values.rule === "noPoints") return [];
	return values.categories.flatMap((category, row) => {
		const parsed = parseScore(seat.scores[row] ?? "");
		return parsed.kind === "score" ? [[category.trim(), parsed.value]] : [];
	});
}

/** The seats with their totals and winners, as the form stands. */
export function readSeats(values: PlayValues): Participant[] {
	const seats = values.seats.map((seat) => {
		const { scores: _typed, ...player } = seat;
		const categoryScores = Object.fromEntries(readScores(values, seat));
		return { ...PARTICIPANT_DEFAULTS, ...player, categoryScores, total: totalOf(categoryScores) };
	});
	const { winners, rule, unfinished } = values;
	const chosen =
		winners === "byScore" && !unfinished
			? proposeWinners(rule, seats)
			: winners;
	return seats.map((seat) => ({
		...seat,
		isWinner: Array.isArray(chosen)
			? chosen.includes(seat.id)
			: chosen === "everyone",
	}));
}

function readMinutes(duration: string): number | null {
	if (duration.trim() === "") return null;
	return /^\s*\d+\s*$/.test(duration) ? Number(duration) : NaN;
}

export function readPlay(values: PlayValues): EnteredPlay {
	return {
		...PLAY_DEFAULTS,
		id: values.id,
		gameId: values.game.id,
		playedOn: values.playedOn,
		durationMin: readMinutes(values.duration),
		place: values.place.trim() || null,
		notes: values.notes.trim() ? values.notes : null,
		rule: values.rule,
		unfinished: values.unfinished,
		nobodyWon: values.winners === "nobody",
		categories: values.categories.map((category) => category.trim()),
		expansionIds: values.expansions.map((expansion) => expansion.id),
		participants: readSeats(values),
	};
}
