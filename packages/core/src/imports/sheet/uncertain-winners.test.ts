import { expect, it } from "vitest";
import { createLog, formatPlays, readLog } from "./format-plays.test-helper";

const LOG = createLog(["Winner", "Ines", "Hail", "Zorka"]);

it("asks about the words that won once and are no given names", () => {
	expect(readLog(LOG).sheet).toMatchObject({
		uncertainWinners: ["Hail", "Zorka"],
		problem: { code: "ambiguous_winners" },
	});
});

it("makes people only of the confirmed words", () => {
	expect(formatPlays(LOG, { confirmedWinners: ["Zorka"] })).toEqual([
		"Ines*",
		"Ines",
		"Zorka*, Ines",
	]);
});

it("keeps an unconfirmed word in the notes", () => {
	expect(readLog(LOG, { confirmedWinners: [] }).batch.plays?.[1]?.notes).toBe(
		"Result: Hail",
	);
});

it.each(["Red", "Vagabond"])(
	'asks about the side "%s", however often it won',
	(side) => {
		expect(
			readLog(createLog(["Winner", side, side], "Root")).sheet.uncertainWinners,
		).toEqual([side]);
	},
);

it.each([
	["a given name", ["Winner", "Omar"]],
	["a repeat winner", ["Winner", "Zorka", "zorka"]],
	["the importer's handle", ["Winner", "Meeple"]],
	["a winner beside a named loser", ["Winner,Loser", "Zorka,Omar"]],
	["a column of names", ["Winning player names", "Zorka"]],
])("does not ask about %s", (_, lines) => {
	expect(readLog(createLog(lines)).sheet.problem).toBeNull();
});
