import fc from "fast-check";
import { expect, test } from "vitest";
import { trackTimestamps } from "@lidlift/core/edits/field-timestamps";
import { buildManualGame } from "@lidlift/core/games/game-records";
import { isOverruled } from "@lidlift/core/plays/derive-result";
import { buildPlay, changePlay } from "@lidlift/core/plays/play-records";
import { playRule, type Play } from "@lidlift/core/plays/schemas";
import { applyStep } from "./apply-step";
import { TOTAL_ROW } from "./cells";
import { changedFields } from "./changed-fields";
import { valuesOfPlay, type PlayStep } from "./play-values";
import { readPlay } from "./read-play";
import { chooseRule, setWinners, toggleWinner } from "./result-steps";
import {
	addCategory,
	removeCategory,
	renameCategory,
	typeScore,
} from "./score-steps";
import { moveToNextTeam, toggleTeams } from "./team-steps";

const SEEDED = { seed: 17, numRuns: 300 };
const IDS = ["a", "b", "c", "d"];
const game = buildManualGame({ id: "game", name: "Harbour Lights" });
const initialPlay = buildPlay(
	{
		gameId: game.id,
		playedOn: "2026-04-16",
		participants: IDS.map((id, index) => ({
			id,
			guestName: id,
			categoryScores: { Birds: 3 - index, Eggs: 1 },
		})),
	},
	{ profileId: "me", stamp: 0 },
	() => "play",
);

interface Edit {
	device: number;
	steps: PlayStep[];
	timestamp: number;
	pullsFirst?: boolean;
}

function editInForm(play: Play, steps: PlayStep[]) {
	const original = valuesOfPlay(play, game, []);
	const entered = readPlay(
		steps.reduce(
			(values, step) => ({ ...values, ...applyStep(values, step) }),
			original,
		),
	);
	return { entered, change: changedFields(readPlay(original), entered) };
}

/** Returns the server's play after each edit. A device edits its own copy, which is stale until it pulls. */
function applyEdits(edits: Edit[], play = initialPlay): Play[] {
	const copies = [play, play];
	let stored = play;
	let timestamps = {};
	return edits.map(({ device, steps, timestamp, pullsFirst }) => {
		const copy = pullsFirst ? stored : copies[device]!;
		const { change } = editInForm(copy, steps);
		copies[device] = changePlay(copy, change);
		const tracker = trackTimestamps(timestamps, timestamp);
		stored = changePlay(stored, change, tracker);
		timestamps = tracker.stamps;
		return stored;
	});
}

function getWinnerIds({ participants }: Pick<Play, "participants">) {
	return participants.flatMap(({ id, isWinner }) => (isWinner ? id : []));
}

/** An oracle that shares no code with the product. Null if the scores cannot decide. */
function getLeaderIds({ rule, participants }: Play) {
	const totals = new Map<string, number>();
	for (const { id, team, total } of participants)
		if (total !== null)
			totals.set(team ?? id, (totals.get(team ?? id) ?? 0) + total);
	const sideCount = new Set(participants.map(({ id, team }) => team ?? id))
		.size;
	if (
		!["highest", "lowest"].includes(rule) ||
		totals.size === 0 ||
		sideCount < 2
	)
		return null;
	const best = Math[rule === "lowest" ? "min" : "max"](...totals.values());
	return participants.flatMap(({ id, team }) =>
		totals.get(team ?? id) === best ? id : [],
	);
}

const idArbitrary = fc.constantFrom(...IDS);
const scoringStep: fc.Arbitrary<PlayStep> = fc.oneof(
	fc
		.tuple(idArbitrary, fc.nat(1), fc.constantFrom("", "0", "1", "2", "3", "5"))
		.map(([seatId, row, text]) => typeScore({ seatId, row }, text)),
	fc.constant(toggleTeams),
	idArbitrary.map(moveToNextTeam),
	fc.constantFrom(...playRule.options).map(chooseRule),
);
const anyStep = fc.oneof(
	{ arbitrary: scoringStep, weight: 5 },
	idArbitrary.map(toggleWinner),
	fc.subarray(IDS).map(setWinners),
);

function checkStoredPlays(
	step: fc.Arbitrary<PlayStep>,
	check: (play: Play) => void,
) {
	const edit = fc.record({
		device: fc.nat(1),
		steps: fc.array(step, { minLength: 1, maxLength: 4 }),
		timestamp: fc.nat(20),
		pullsFirst: fc.boolean(),
	});
	fc.assert(
		fc.property(fc.array(edit, { minLength: 2 }), (edits) =>
			applyEdits(edits).forEach(check),
		),
		SEEDED,
	);
}

test("without crowns, the stored winners are exactly the leaders", () => {
	checkStoredPlays(scoringStep, (play) => {
		expect(getWinnerIds(play)).toEqual(getLeaderIds(play) ?? []);
	});
});

test("the stored winners are leaders, or the play is marked as overruled", () => {
	checkStoredPlays(anyStep, (play) => {
		const leaderIds = getLeaderIds(play);
		if (!leaderIds) return;
		const winnerIds = getWinnerIds(play);
		expect(winnerIds).not.toEqual([]);
		expect(isOverruled(play)).toBe(
			winnerIds.some((id) => !leaderIds.includes(id)),
		);
	});
});

test("teammates have the same stored result", () => {
	checkStoredPlays(anyStep, ({ participants }) => {
		const winningTeams = participants.flatMap(({ team, isWinner }) =>
			team && isWinner ? team : [],
		);
		expect(
			participants.filter(
				({ team, isWinner }) =>
					team && !isWinner && winningTeams.includes(team),
			),
		).toEqual([]);
	});
});

test("a single device stores the winners that its form showed", () => {
	fc.assert(
		fc.property(fc.array(fc.array(anyStep, { maxLength: 4 })), (stepLists) => {
			let play = initialPlay;
			for (const steps of stepLists) {
				const { entered, change } = editInForm(play, steps);
				play = changePlay(play, change);
				expect(getWinnerIds(play)).toEqual(getWinnerIds(entered));
			}
		}),
		SEEDED,
	);
});

test("concurrent edits of two categories both apply", () => {
	const [, play] = applyEdits([
		{
			device: 0,
			timestamp: 2,
			steps: [typeScore({ seatId: "a", row: 0 }, "30")],
		},
		{
			device: 1,
			timestamp: 1,
			steps: [typeScore({ seatId: "a", row: 1 }, "12")],
		},
	]);
	expect(play!.participants[0]?.categoryScores).toEqual({
		Birds: 30,
		Eggs: 12,
	});
});

test("the winner follows the merged scores of two players", () => {
	const [, play] = applyEdits([
		{
			device: 0,
			timestamp: 1,
			steps: [typeScore({ seatId: "a", row: 0 }, "70")],
		},
		{
			device: 1,
			timestamp: 2,
			steps: [typeScore({ seatId: "b", row: 0 }, "60")],
		},
	]);
	expect(getWinnerIds(play!)).toEqual(["a"]);
});

test.each([
	[1, 48],
	[3, 50],
])(
	"a total typed at time %i is not added to another device's rows",
	(timestamp, expected) => {
		const unscoredPlay = changePlay(initialPlay, {
			participants: IDS.map((id) => ({ id, categoryScores: {} })),
		});
		const [, play] = applyEdits(
			[
				{
					device: 0,
					timestamp,
					steps: [typeScore({ seatId: "a", row: TOTAL_ROW }, "50")],
				},
				{
					device: 1,
					timestamp: 2,
					steps: [typeScore({ seatId: "a", row: 0 }, "48")],
				},
			],
			unscoredPlay,
		);
		expect(play!.participants[0]?.total).toBe(expected);
	},
);

const RENAME = { device: 0, timestamp: 2, steps: [renameCategory(0, "Aves")] };
const RESCORE = {
	device: 1,
	timestamp: 1,
	steps: [typeScore({ seatId: "a", row: 0 }, "30")],
};

test.each([
	["before", [RESCORE, RENAME]],
	["after", [RENAME, RESCORE]],
])(
	"a score that arrives %s its category's rename is in the renamed row",
	(_, edits) => {
		const [, play] = applyEdits(edits);
		expect(play!.participants[0]?.categoryScores).toEqual({
			Aves: 30,
			Eggs: 1,
		});
	},
);

test("concurrent renames of a category leave one row", () => {
	const [, play] = applyEdits([
		RENAME,
		{ device: 1, timestamp: 3, steps: [renameCategory(0, "Vögel")] },
	]);
	expect(play!.categories).toEqual(["Vögel", "Eggs"]);
});

test("a concurrently added row does not undo a rename", () => {
	const [, play] = applyEdits([
		RENAME,
		{ device: 1, timestamp: 3, steps: [addCategory("Bonus")] },
	]);
	expect(play!.categories).toEqual(["Aves", "Eggs", "Bonus"]);
});

test("a single device stores the score sheet that its form showed", () => {
	const name = fc.constantFrom("Birds", "Eggs", "Aves", "Bonus");
	const unlessTaken =
		(category: string, step: PlayStep): PlayStep =>
		(values) =>
			values.categories.includes(category) ? {} : step(values);
	const sheetStep = fc.oneof(
		fc
			.tuple(fc.nat(1), name)
			.map(([row, to]) => unlessTaken(to, renameCategory(row, to))),
		name.map((added) => unlessTaken(added, addCategory(added))),
		fc.nat(1).map(
			(row): PlayStep =>
				(values) =>
					values.categories.length > 2 ? removeCategory(row)(values) : {},
		),
		fc
			.tuple(idArbitrary, fc.nat(1), fc.constantFrom("", "1", "2"))
			.map(([seatId, row, text]) => typeScore({ seatId, row }, text)),
	);
	const getSheet = ({
		categories,
		participants,
	}: Pick<Play, "categories" | "participants">) => ({
		categories,
		scores: participants.map(({ categoryScores }) => categoryScores),
	});
	fc.assert(
		fc.property(
			fc.array(fc.array(sheetStep, { maxLength: 4 })),
			(stepLists) => {
				const tracker = trackTimestamps();
				let play = initialPlay;
				for (const steps of stepLists) {
					const { entered, change } = editInForm(play, steps);
					play = changePlay(play, change, tracker);
					expect(getSheet(play)).toEqual(getSheet(entered));
				}
			},
		),
		SEEDED,
	);
});
