import { expect, test } from "vitest";
import { buildManualGame } from "@lidlift/core/games/game-records";
import { guestPlayer } from "@lidlift/core/plays/seats";
import { changedFields } from "./changed-fields";
import { findProblems } from "./find-problems";
import {
	blankValues,
	valuesOfPlay,
	type PlayStep,
	type PlayValues,
} from "./play-values";
import { addPlayer, removeSeat, seatLineUp } from "./player-steps";
import { readPlay, readSeats } from "./read-play";
import {
	chooseRule,
	toggleTableResult,
	toggleUnfinished,
	toggleWinner,
} from "./result-steps";
import { addCategory, removeCategory, typeScore } from "./score-steps";
import { moveToNextTeam, toggleTeams } from "./team-steps";
import { startTimer, stopTimer } from "./timer-steps";

const game = buildManualGame({ id: "game", name: "Harbour Lights" });
const sheet = { rule: "highest" as const, categories: ["Score"] };

const after = (start: PlayValues, ...steps: PlayStep[]) =>
	steps.reduce((values, step) => ({ ...values, ...step(values) }), start);
const seat = (name: string) => addPlayer(guestPlayer(name), () => name);
const score = (seatId: string, typed: string, row = 0) =>
	typeScore({ seatId, row }, typed);
const table = (...names: string[]) =>
	after(blankValues("play", game, sheet, "2026-04-16"), ...names.map(seat));
const winners = (values: PlayValues) =>
	readSeats(values).flatMap(({ id, isWinner }) => (isWinner ? id : []));
const reopened = (values: PlayValues) => {
	const rest = { createdBy: "me", loggedAt: "", roundOf: null, photoUrl: null };
	return valuesOfPlay({ ...readPlay(values), ...rest }, game, []);
};

const duel = after(table("a", "b"), score("a", "12+7-3"), score("b", "12,5"));

test("winners follow the scores until they are overruled", () => {
	expect(winners(duel)).toEqual(["a"]);
	expect(winners(after(duel, chooseRule("lowest")))).toEqual(["b"]);
	expect(winners(after(duel, toggleUnfinished))).toEqual([]);
	const overruled = after(duel, toggleWinner("b"), toggleWinner("a"));
	expect(winners(after(reopened(overruled), score("a", "99")))).toEqual(["b"]);
});

test("a team is crowned as one, and a won co-op includes a late arrival", () => {
	const teams = after(table("a", "b", "c", "d"), toggleTeams);
	expect(winners(after(teams, toggleWinner("d")))).toEqual(["c", "d"]);
	const moved = after(teams, moveToNextTeam("b"), toggleWinner("d"));
	expect(winners(moved)).toEqual(["b", "c", "d"]);
	const won = [chooseRule("cooperative"), toggleTableResult("everyone")];
	expect(winners(after(duel, ...won, seat("c")))).toEqual(["a", "b", "c"]);
});

test("no step drops a typed score on the way", () => {
	expect(after(table("a"), addCategory("Birds")).categories).toEqual(["Birds"]);
	const split = after(duel, addCategory("Eggs"), score("a", "4", 1));
	expect(readSeats(split)[0]?.categoryScores).toEqual({ Score: 16, Eggs: 4 });
	expect(readSeats(after(split, removeCategory(0)))[0]?.total).toBe(4);

	const lineUp = seatLineUp(["B", "c", "C"].map(guestPlayer), () => "c");
	const totals = readSeats(after(duel, lineUp)).map(({ total }) => total);
	expect(totals).toEqual([12.5, null, 16]);
});

test("an edit sends only what changed", () => {
	const base = reopened(duel);
	const changes = (...steps: PlayStep[]) =>
		changedFields(readPlay(base), readPlay(after(base, ...steps)));
	expect(changes(score("a", "10+6"))).toEqual({});
	expect(changes(() => ({ notes: "Close" }))).toEqual({ notes: "Close" });
	expect(changes(score("b", "20"))).toEqual({
		participants: [
			{ id: "a", isWinner: false },
			{ id: "b", isWinner: true, categoryScores: { Score: 20 } },
		],
	});
	expect(changes(removeSeat("b"), seat("c"))).toMatchObject({
		participants: [{ id: "c", guestName: "c" }],
		removedParticipantIds: ["b"],
	});
});

test("the timer carries on from the minutes so far", () => {
	const steps = [startTimer(0), stopTimer(25 * 60_000)];
	expect(after({ ...duel, duration: "40" }, ...steps).duration).toBe("65");
	expect(after(duel, startTimer(0), stopTimer(900)).duration).toBe("1");
});

test("each problem is named beside its own field", () => {
	expect(findProblems(duel)).toBeUndefined();
	const wrong = { ...after(duel, score("a", "1..2")), duration: "1e3" };
	expect(findProblems(wrong)).toMatchObject({
		scores: expect.stringContaining("“1..2” is not a score"),
		duration: expect.stringContaining("whole number"),
	});
	const twice = after(duel, addCategory(" Score"));
	expect(findProblems(twice)?.scores).toBe("Two categories are named Score");
});
