import { describe, expect, test } from "vitest";
import { PLAY_DEFAULTS } from "../plays/fields";
import { buildParticipant } from "../plays/participant-records";
import {
	describeOutcome,
	describeResult,
	getOutcomeLabel,
} from "./describe-result";
import { listPlayHighlights } from "./play-highlights";

const WINNER = { isWinner: true };
const score = (Score) => ({ categoryScores: { Score } });

/** The participants are the viewer, Jon and Kim, in that order. */
function createPlay(participantFields, playFields = {}) {
	const players = [
		{ profileId: "me" },
		{ guestId: "jon", guestName: "Jon" },
		{ guestId: "kim", guestName: "Kim" },
	];
	const participants = participantFields.map((fields, index) =>
		buildParticipant({ id: String(index), ...players[index], ...fields }),
	);
	return { ...PLAY_DEFAULTS, gameId: "root", participants, ...playFields };
}

test.each([
	["You win", "Won", [WINNER, {}], {}],
	["Jon wins", "Lost", [{}, WINNER], {}],
	["You and Jon tie", "Tie", [WINNER, WINNER], {}],
	["Jon and Kim tie", "Lost", [{}, WINNER, WINNER], {}],
	[
		"Red wins",
		"Team lost",
		[{ team: "Blue" }, { team: "Red", ...WINNER }, { team: "Red", ...WINNER }],
		{},
	],
	["Nobody won", "Nobody won", [{}, {}], { nobodyWon: true }],
	["Lost together", "Lost", [{}, {}], { nobodyWon: true, rule: "cooperative" }],
	["Won together", "Won", [WINNER, WINNER], { rule: "cooperative" }],
	["You lost", "Lost", [{}], { nobodyWon: true }],
	["Unfinished", "Unfinished", [WINNER, {}], { unfinished: true }],
	["No result", "No result", [{}, {}], {}],
])(
	'the headline "%s" has the row label "%s"',
	(headline, label, participants, fields) => {
		const play = createPlay(participants, fields);
		expect([
			describeOutcome(play, new Map(), "me"),
			getOutcomeLabel(play, "me"),
		]).toEqual([headline, label]);
	},
);

test("a result line groups teammates under their total", () => {
	const play = createPlay([
		{ team: "A", ...score(4), ...WINNER },
		score(7),
		{ team: "A", ...score(5), ...WINNER },
	]);
	expect(describeResult(play, new Map(), "me")).toBe("You & Kim 9 · Jon 7");
});

describe("listPlayHighlights", () => {
	/** Returns the texts, by kind, for the first of `plays`, which is the newest. */
	function getHighlights(plays, { isJonBot = false } = {}) {
		const library = {
			account: { profile: { id: "me" } },
			games: new Map([["root", { name: "Root" }]]),
			guests: new Map([["jon", { id: "jon", isBot: isJonBot }]]),
			challenges: new Map(),
			people: new Map(),
			plays: plays.map((play, index) => ({ ...play, id: String(index) })),
		};
		return Object.fromEntries(
			listPlayHighlights(library.plays[0], library).map(({ kind, text }) => [
				kind,
				text,
			]),
		);
	}
	const win = createPlay([WINNER, {}]);
	const loss = createPlay([{}, WINNER]);
	const createScoredPlay = (total, role = null) =>
		createPlay([{ ...score(total), role }]);

	test("a first play is no record", () => {
		expect(getHighlights([createScoredPlay(30)])).toEqual({
			playCount: "First play of Root in your log",
		});
	});

	test("names the record that was beaten", () => {
		expect(
			getHighlights([createScoredPlay(30), createScoredPlay(22)]).record,
		).toBe("Your best score, up from 22");
	});

	test("finds a record within one role", () => {
		const plays = [
			createScoredPlay(27, "Eyrie"),
			createScoredPlay(30, "Marquise"),
			createScoredPlay(20, "eyrie"),
		];
		expect(getHighlights(plays).record).toBe("Your best score as Eyrie");
	});

	test("counts the wins since the last loss", () => {
		expect(getHighlights([win, win, win, loss, win]).streak).toBe(
			"3 wins in a row in Root",
		);
	});

	test("leaves shared wins out of the head to head", () => {
		expect(
			getHighlights([loss, createPlay([WINNER, WINNER]), win, loss]).headToHead,
		).toBe("Jon leads you 2 to 1 in Root");
	});

	test("has no head to head with a bot", () => {
		expect(
			getHighlights([loss, win, loss], { isJonBot: true }).headToHead,
		).toBeUndefined();
	});
});
