import { describe, expect, it } from "vitest";
import { createLog, formatPlays, readLog } from "./format-plays.test-helper";

function readParticipants(lines: string[], game?: string) {
	return readLog(createLog(lines, game)).batch.plays?.[0]?.participants;
}

describe("every player is kept", () => {
	it.each([
		[
			"namesakes with different scores",
			["Player 1,Score 1,Player 2,Score 2", "Max,28,Max,31"],
			"Max 28, Max 31*",
		],
		[
			"a nickname with digits after other people",
			["Omar,Max,Kai99", "28,31,40"],
			"Omar 28, Max 31, Kai99 40*",
		],
		[
			"numbered children",
			["Mum,Dad,Kid 1,Kid 2", "28,31,12,40"],
			"Mum 28, Dad 31, Kid 1 12, Kid 2 40*",
		],
		[
			"a column for an occasional guest",
			["Omar,Max,Other", "28,31,40", "52,40,"],
			"Omar 28, Max 31, Other 40*",
		],
		[
			"the last of several numbered columns, with one rare name",
			["1,2,3,Winner", "Omar,Max,Zaphod,Max", "Max,Omar,,Omar"],
			"Omar, Max*, Zaphod",
		],
		[
			"a bronze medallist with a rare name",
			["Gold,Silver,Bronze", "Omar,Max,Zaphod"],
			"Omar #1*, Max #2, Zaphod #3",
		],
		[
			"someone who only played or came last",
			["Omar,Max,Uma", "2nd,1st,Last", "Win,,Played"],
			"Omar #2, Max #1*, Uma",
		],
		[
			"one guest who has a column in two blocks",
			["Omar score,Guest score,Omar rank,Guest rank", "28,31,2,1"],
			"Omar #2 28, Guest #1 31*",
		],
		[
			"one guest who is named again beside a score",
			["Players,Scores", "Omar & Guest,Guest: 31; Omar: 28"],
			"Omar 28, Guest 31*",
		],
		[
			"two guests in the rows of one numbered play",
			["Play id,Player,Score", "1,Guest,28", "1,Guest,31", "1,Omar,12"],
			"Guest 28, Guest 31*, Omar 12",
		],
		[
			"names and scores between spaces",
			["Players,Scores", "Omar Max Uma,28 31 12"],
			"Omar 28, Max 31*, Uma 12",
		],
	])("%s", (_layout, lines, expected) => {
		expect(formatPlays(createLog(lines))?.[0]).toBe(expected);
	});

	it("keeps two anonymous players apart, and makes neither a guest", () => {
		expect(
			readParticipants([
				"Player 1,Player 2,Player 3,Winner",
				"Anonymous player,Anonymous player,Omar,Omar",
			]),
		).toMatchObject([
			{ who: "anonymous" },
			{ who: "anonymous" },
			{ who: "guest", isWinner: true },
		]);
	});
});

describe("nothing else becomes a player", () => {
	it.each([
		[
			"roles under their players' initials",
			[
				"KV Corp.,LB Corp.,KV Score,LB Score,Winner",
				"Helion,Viron,28,31,LB",
				"Viron,Helion,52,40,KV",
			],
			"KV (Helion) 28, LB (Viron) 31*",
		],
		[
			"the sides of a match",
			["Home,Away,Home score,Away score", "Omar,Max,28,31"],
			"Omar 28, Max 31*",
		],
		[
			"running totals",
			["Omar Pts,Max Pts,Omar Pts Total,Max Pts Total", "28,31,80,71"],
			"Omar 28, Max 31*",
		],
		[
			"numbered columns after the people",
			["Omar,Max,Lap1,Lap2", "28,31,40,52"],
			"Omar 28, Max 31*",
		],
		[
			"D for a draw, beside an opponent with that initial",
			["Opponent,W/L", "Dave,D", "Omar,W", "Omar,L"],
			"Dave*, Me*",
		],
		[
			"a summary that pandas saved beside the log",
			[
				"Player 1,Player 2,Winner,Unnamed: 5,Unnamed: 6,Unnamed: 7",
				"Omar,Max,Max,,Omar,3",
			],
			"Omar, Max*",
		],
	])("%s", (_layout, lines, expected) => {
		expect(formatPlays(createLog(lines))?.[0]).toBe(expected);
	});

	it("refuses people's totals instead of reading them as games", () => {
		expect(
			readLog(["Name,Wins,Losses", "Omar,5,3", "Max,3,5"]).sheet.problem,
		).toMatchObject({ message: expect.stringContaining("standings") });
	});

	it("says that a game's totals add no plays", () => {
		expect(
			readLog(["Game,Omar wins,Max wins", "Azul,5,3"]).batch.remarks,
		).toContainEqual(expect.stringContaining("no plays are added"));
	});
});

describe("results", () => {
	it.each([
		[
			"one pair of scores for two teams",
			["Team A,Team B,Score", "Omar & Max,Uma & Kai,7-10"],
			"Omar 7, Max, Uma 10*, Kai*",
		],
		[
			"pairs that always give the winner's score first",
			[
				"Players,Winner,Score",
				"Omar & Max,Max,31-28",
				"Omar & Max,Omar,52-40",
				"Omar & Max,Max,60-12",
				"Omar & Max,Max,45-44",
			],
			"Omar 28, Max 31*",
		],
		[
			"a solo score among such pairs",
			[
				"Players,Winner,Score",
				"Max,Max,77",
				...Array(4).fill("Omar & Max,Max,31-28"),
			],
			"Max 77*",
		],
		[
			"lists that are sorted by score in the players' order",
			["Players,Winner,Scores", ...Array(4).fill("Omar & Max,Max,31;28")],
			"Omar 31, Max 28*",
		],
		[
			"a list with the winner first",
			["Players (winner first)", "Omar & Max & Uma"],
			"Omar*, Max, Uma",
		],
		[
			"ordinals under Result",
			["Player,Result", "Omar,2nd", "Max,1st"],
			"Omar #2, Max #1*",
		],
		[
			"T for a tie under a name",
			["Omar,Max,Uma", "T,T,L", "W,L,L"],
			"Omar*, Max*, Uma",
		],
		[
			"no winner where every score is 0",
			["Player,Score", "Omar,0", "Max,0", "Omar,28", "Max,31"],
			"Omar 0, Max 0",
		],
	])("reads %s", (_layout, lines, expected) => {
		expect(formatPlays(createLog(lines))?.[0]).toBe(expected);
	});

	it("reads losers without winners as a lost co-operative play", () => {
		const lines = ["Winners,Losers", ",Omar & Max", "Omar & Max,"];
		expect(readLog(createLog(lines, "Pandemic")).batch.plays).toMatchObject([
			{ nobodyWon: true },
			{ participants: [{ isWinner: true }, { isWinner: true }] },
		]);
	});

	it("offers the choice of rule for scores in a game without points", () => {
		const lines = createLog(["Omar,Max", "52,140"], "Phase 10");
		expect(readLog(lines).sheet.gamesWithoutRule).toEqual(["Phase 10"]);
	});
});

describe("players' details", () => {
	it("reads turn order and new players for each numbered player", () => {
		expect(
			readParticipants([
				"Player 1 name,Player 1 startposition,Player 1 new,Player 2 name,Player 2 startposition,Player 2 new",
				"Omar,2,1,Max,1,0",
			]),
		).toMatchObject([
			{ turnOrder: 2, isNewPlayer: true },
			{ turnOrder: 1, isNewPlayer: false },
		]);
	});

	it("leaves out a turn order that may start at 0", () => {
		const lines = createLog([
			"Player,Score,Turn order",
			"Omar,28,0",
			"Max,31,1",
		]);
		expect(readLog(lines).batch.remarks).toContain(
			"1 column left out: Turn order.",
		);
	});
});
