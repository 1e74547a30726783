import { expect, test } from "vitest";
import { buildParticipant } from "./participant-records";
import {
	hasResult,
	isTie,
	outcomeFor,
	placesOf,
	proposeWinners,
} from "./results";
import type { PlayRule } from "./schemas";

/** Seats "a", "b", … with the winners that the rule proposes, unless they are given. */
function scored(
	rule: PlayRule,
	totals: (number | null)[],
	{ teams = "", winners }: { teams?: string; winners?: string } = {},
) {
	const seats = totals.map((total, index) =>
		buildParticipant({
			id: "abcd"[index]!,
			profileId: "abcd"[index],
			team: teams[index],
			categoryScores: total === null ? {} : { Score: total },
		}),
	);
	const won = winners ?? proposeWinners(rule, seats);
	const participants = seats.map((seat) => ({
		...seat,
		isWinner: won.includes(seat.id),
	}));
	return { rule, participants, unfinished: false, nobodyWon: false };
}

function outcomes(play: ReturnType<typeof scored>) {
	return play.participants.map((seat) => outcomeFor(play, seat.id));
}

test("50, 50, 40 is a tie, placed 1, 1, 3", () => {
	const play = scored("highest", [50, 50, 40]);
	expect([...placesOf(play).values()]).toEqual([1, 1, 3]);
	expect(outcomes(play)).toEqual(["win", "win", "loss"]);
	expect(isTie(play)).toBe(true);
});

test("a broken tie places 2, 1, 3", () => {
	const play = scored("highest", [50, 50, 40], { winners: "b" });
	expect([...placesOf(play).values()]).toEqual([2, 1, 3]);
	expect(isTie(play)).toBe(false);
});

test("when the lowest wins, a blank is not a winning 0", () => {
	const play = scored("lowest", [40, null, 12]);
	expect(outcomes(play)).toEqual(["loss", "loss", "win"]);
	expect(Object.fromEntries(placesOf(play))).toEqual({ a: 2, c: 1 });
});

test("A+B beating C+D is two wins and no tie", () => {
	const play = scored("highest", [30, 25, 50, null], { teams: "xXyy" });
	expect(outcomes(play)).toEqual(["win", "win", "loss", "loss"]);
	expect([...placesOf(play).values()]).toEqual([1, 1, 2, 2]);
	expect(isTie(play)).toBe(false);
});

test("a lost co-op is a loss for all, unlike a play with no result", () => {
	const undecided = scored("cooperative", [10, 20]);
	expect(hasResult(undecided)).toBe(false);
	expect(outcomes(undecided)).toEqual([null, null]);
	expect(outcomes({ ...undecided, nobodyWon: true })).toEqual(["loss", "loss"]);
	expect(isTie(scored("cooperative", [1, 2], { winners: "ab" }))).toBe(false);
});

test("an unfinished play, a lone score and an absent logger have no outcome", () => {
	const play = scored("highest", [2, 1]);
	expect(outcomes({ ...play, unfinished: true })).toEqual([null, null]);
	expect(outcomes(scored("highest", [70]))).toEqual([null]);
	expect(outcomeFor(play, "logger")).toBeNull();
});
