import { expect, test } from "vitest";
import { buildManualGame } from "@lidlift/core/games/game-records";
import { isOverruled } from "@lidlift/core/plays/derive-result";
import { placesOf } from "@lidlift/core/plays/results";
import { createRoundCategories } from "@lidlift/core/plays/round-sheet";
import { guestPlayer } from "@lidlift/core/plays/seats";
import { applyKey } from "./apply-key";
import { applyStep } from "./apply-step";
import { TOTAL_ROW } from "./cells";
import { changedFields } from "./changed-fields";
import { findProblems } from "./find-problems";
import {
	blankValues,
	valuesOfPlay,
	type PlayStep,
	type PlayValues,
} from "./play-values";
import {
	addPlayer,
	removeSeat,
	seatLineUp,
	setStartPlayer,
	setTurnOrder,
} from "./player-steps";
import { readParticipants, readPlay } from "./read-play";
import {
	chooseRule,
	setRanks,
	setWinners,
	toggleTableResult,
	toggleUnfinished,
	toggleWinner,
} from "./result-steps";
import {
	addCategory,
	removeCategory,
	replaceSheet,
	setExpansions,
	typeScore,
} from "./score-steps";
import { moveToNextTeam, toggleTeams } from "./team-steps";
import { startTimer, stopTimer } from "./timer-steps";

const game = buildManualGame({ id: "game", name: "Harbour Lights" });
const sheet = { rule: "highest" as const, categories: ["Score"] };

const after = (start: PlayValues, ...steps: PlayStep[]) =>
	steps.reduce(
		(values, step) => ({ ...values, ...applyStep(values, step) }),
		start,
	);
const seat = (name: string) => addPlayer(guestPlayer(name), () => name);
const score = (seatId: string, typed: string, row = 0) =>
	typeScore({ seatId, row }, typed);
const table = (...names: string[]) =>
	after(blankValues("play", game, sheet, "2026-04-16"), ...names.map(seat));
const winners = (values: PlayValues) =>
	readParticipants(values).flatMap(({ id, isWinner }) => (isWinner ? id : []));
const reopened = (values: PlayValues) => {
	const rest = { createdBy: "me", loggedAt: "", roundOf: null, photoUrl: null };
	return valuesOfPlay({ ...readPlay(values), ...rest }, game, []);
};

const duel = after(table("a", "b"), score("a", "12+7-3"), score("b", "12,5"));

test("winners follow the scores until they are overruled", () => {
	expect(winners(duel)).toEqual(["a"]);
	expect(winners(after(duel, chooseRule("lowest")))).toEqual(["b"]);
	expect(winners(after(duel, toggleUnfinished))).toEqual([]);
	const overruled = after(duel, toggleWinner("b"));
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
	expect(readParticipants(split)[0]?.categoryScores).toEqual({
		Score: 16,
		Eggs: 4,
	});
	expect(readParticipants(after(split, removeCategory(0)))[0]?.total).toBe(4);

	const lineUp = seatLineUp(["B", "c", "C"].map(guestPlayer), () => "c");
	const totals = readParticipants(after(duel, lineUp)).map(
		({ total }) => total,
	);
	expect(totals).toEqual([12.5, null, 16]);
});

test("an edit sends only what changed", () => {
	const base = reopened(duel);
	const changes = (...steps: PlayStep[]) =>
		changedFields(readPlay(base), readPlay(after(base, ...steps)));
	expect(changes(score("a", "10+6"))).toEqual({});
	expect(changes(() => ({ notes: "Close" }))).toEqual({ notes: "Close" });
	expect(changes(score("b", "20"))).toEqual({
		participants: [{ id: "b", scoreChanges: { Score: 20 } }],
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

const tie = after(
	table("a", "b", "c"),
	score("a", "15"),
	score("b", "15"),
	score("c", "10"),
);
const teamWin = after(
	table("a", "b", "c", "d"),
	toggleWinner("a"),
	toggleTeams,
);
const ranked = after(
	table("a", "b", "c"),
	setRanks(new Map(Object.entries({ a: 3, b: 1, c: 2 }))),
);
const createForm = (categories: string[]) =>
	after(
		blankValues("play", game, { ...sheet, categories }, "2026-04-16"),
		seat("a"),
		seat("b"),
	);

test("crowning the lower score marks the play as overruled", () => {
	expect(isOverruled(readPlay(duel))).toBe(false);
	expect(isOverruled(readPlay(after(duel, toggleWinner("b"))))).toBe(true);
});

test("a second tap on a crown restores the winner by score", () => {
	expect(winners(after(duel, toggleWinner("b"), toggleWinner("b")))).toEqual([
		"a",
	]);
});

test("a win can be shared", () => {
	expect(winners(after(duel, setWinners(["a", "b"])))).toEqual(["a", "b"]);
});

test("a tie-break holds while the tie does", () => {
	expect(winners(after(tie, toggleWinner("b"), score("c", "12")))).toEqual([
		"b",
	]);
});

test("a saved tie-break lapses when a third player leads", () => {
	const saved = reopened(after(tie, toggleWinner("b")));
	expect(winners(after(saved, score("c", "18")))).toEqual(["c"]);
});

test("a crown extends to the team that is formed later", () => {
	expect(winners(teamWin)).toEqual(["a", "b"]);
});

test("the win stays with the team when players swap", () => {
	const swap = [moveToNextTeam("a"), moveToNextTeam("c"), moveToNextTeam("c")];
	expect(winners(after(teamWin, ...swap))).toEqual(["b", "c"]);
});

test("a team's win lapses when teams are turned off", () => {
	expect(winners(after(teamWin, toggleTeams))).toEqual([]);
});

test("ranks give places and a winner without scores", () => {
	expect(Object.fromEntries(placesOf(readPlay(ranked)))).toEqual({
		a: 3,
		b: 1,
		c: 2,
	});
	expect(winners(ranked)).toEqual(["b"]);
});

test("ranks are cleared when scores contradict them", () => {
	const scored = after(ranked, score("a", "9"), score("b", "1"));
	expect(readParticipants(scored).map(({ rank }) => rank)).toEqual([
		null,
		null,
		null,
	]);
});

test("a new start player rotates the turn order", () => {
	const order = setTurnOrder(new Map(Object.entries({ a: 1, b: 2, c: 3 })));
	const { seats } = after(tie, order, setStartPlayer("c"));
	expect(seats.map(({ turnOrder }) => turnOrder)).toEqual([2, 3, 1]);
});

test("totals typed on a category sheet are saved as plain scores", () => {
	const play = readPlay(
		after(createForm(["Birds", "Eggs"]), score("a", "61", TOTAL_ROW)),
	);
	expect(play.categories).toEqual(["Score"]);
	expect(play.participants[0]?.categoryScores).toEqual({ Score: 61 });
});

test("a typed total beside another player's categories reopens unchanged", () => {
	const mixed = after(
		createForm(["Birds", "Eggs"]),
		score("a", "61", TOTAL_ROW),
		score("b", "7"),
	);
	expect(reopened(mixed)).toEqual(mixed);
});

test("typing after the last round adds a round", () => {
	const play = readPlay(
		after(createForm(["Round 1"]), score("a", "20"), score("a", "3×20+10", 1)),
	);
	expect(play.participants[0]?.categoryScores).toEqual({
		"Round 1": 20,
		"Round 2": 70,
	});
});

test("unplayed rounds are not saved", () => {
	const play = readPlay(
		after(createForm(createRoundCategories(10)), score("a", "20")),
	);
	expect(play.categories).toEqual(["Round 1"]);
});

test.each([[["Score"]], [["Round 1"]], [["Birds", "Eggs"]]])(
	"changing the sheet to %j keeps the totals",
	(categories) => {
		const changed = after(
			duel,
			addCategory("Bonus"),
			score("a", "4", 1),
			replaceSheet(categories),
		);
		expect(readParticipants(changed).map(({ total }) => total)).toEqual([
			20, 12.5,
		]);
	},
);

test("an expansion's row is removed with it unless it has a score", () => {
	const getRows = (expansions: unknown[]) => expansions.map(() => "Nectar");
	const expanded = after(createForm(["Birds"]), setExpansions([game], getRows));
	const removal = setExpansions([], getRows);
	expect(after(expanded, removal).categories).toEqual(["Birds"]);
	expect(after(expanded, score("a", "5", 1), removal).categories).toEqual([
		"Birds",
		"Nectar",
	]);
});

test.each([
	["60", "6", true, "6"],
	["6", "5", false, "65"],
	["60", "+", true, "60+"],
	["60+", "×", false, "60×"],
	["3×", "−", false, "3×−"],
	["", "×", true, ""],
])("applyKey(%j, %j, %j) is %j", (text, key, isFirstKey, expected) => {
	expect(applyKey(text, key, isFirstKey)).toBe(expected);
});

test("pausing the timer does not round its time", () => {
	const steps = Array.from({ length: 12 }, () => [
		startTimer(0),
		stopTimer(10_000),
	]);
	expect(after(duel, ...steps.flat()).duration).toBe("2");
});

test("a future date is refused", () => {
	expect(findProblems({ ...duel, playedOn: "2199-01-01" })?.playedOn).toContain(
		"in the future",
	);
});

test("an unsigned number in a penalty row is subtracted", () => {
	const form = after(
		createForm(["Stars", "Leftover tiles (−)"]),
		score("a", "40"),
		score("a", "3", 1),
	);
	expect(readParticipants(form)[0]?.total).toBe(37);
});

test("a sum in a penalty row is subtracted whole", () => {
	const form = after(
		createForm(["Stars", "Leftover tiles (−)"]),
		score("a", "40"),
		score("a", "3+4", 1),
	);
	expect(readParticipants(form)[0]?.total).toBe(33);
});
