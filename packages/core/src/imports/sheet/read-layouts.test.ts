import { describe, expect, it } from "vitest";
import { createLog, formatPlays, readLog } from "./format-plays.test-helper";

describe("players", () => {
	it.each([
		[
			"team members with a result of 1 or -1",
			[
				"PlayerA1_name,PlayerA1_score,PlayerA2_name,PlayerB1_name,PlayerB1_score,Result",
				"Ines,9,Omar,Max,7,-1",
			],
			"Ines 9, Omar, Max 7*",
		],
		[
			"the first player's result",
			["Player 1,Player 2,Result", "Omar,Ines,0"],
			"Omar, Ines*",
		],
		[
			"roles in brackets",
			["Players,Winner", '"Ines (Cats), Omar (Birds)",Birds'],
			"Ines (Cats), Omar (Birds)*",
		],
		[
			"people in brackets",
			["Factions,Winner", '"Cats (Ines), Birds (Omar)",Omar'],
			"Ines (Cats), Omar (Birds)*",
		],
		[
			"owners of decks",
			[
				"Deck 1,Deck 2,Winner",
				`"Ines's Atraxa, Unifier",Omar's Elves,Omar's Elves`,
			],
			"Ines (Atraxa, Unifier), Omar (Elves)*",
		],
		[
			"factions as headings",
			["Cats,Birds,Winner", "Ines,Omar,Birds", "Omar,Ines,Omar"],
			"Ines (Cats), Omar (Birds)*",
		],
		[
			"named teams",
			["Red team,Blue team,Winner", "Ines & Omar,Max & Uma,Blue"],
			"Ines, Omar, Max*, Uma*",
		],
		[
			"a team with its members in brackets",
			["1st,2nd", '"Spies (Ines, Omar)",Max'],
			"Ines #1*, Omar #1*, Max #2",
		],
		[
			"a row per team",
			["Team,Score", "Ines & Omar,400", "Max & Uma,1000"],
			"Ines 400, Omar, Max 1000*, Uma*",
		],
		[
			"a partner",
			["Partner,Opponents,Result", "Omar,Max & Uma,Won"],
			"Omar*, Max, Uma, Me*",
		],
		[
			"a heading merged over several columns",
			["Players,,,Winner", "Ines,Omar,Max,Max"],
			"Ines, Omar, Max*",
		],
		[
			"names between spaces",
			["Players,Winner", "Ines Omar,Omar", "Ines Omar,Ines"],
			"Ines, Omar*",
		],
		["a numbered list", ["Players", '"1. Omar, 2. Ines"'], "Omar #1*, Ines #2"],
		[
			"a list with ordinals and scores",
			["Results", '"1st Omar 10, 2nd Ines 6,2nd place: Max 6"'],
			"Omar #1 10*, Ines #2 6, Max #2 6",
		],
		[
			"a list with medals",
			["Players", '"🥈 Ines, 🥇 Omar"'],
			"Ines #2, Omar #1*",
		],
		[
			"one name that starts with an ordinal",
			["Player 1,Player 2,Winner", "1st Legion,Omar,Omar"],
			"1st Legion, Omar*",
		],
		[
			"a ranking with a tie",
			["Standings", "Omar > Ines = Max"],
			"Omar #1*, Ines #2, Max #2",
		],
		[
			"a ranking in the result",
			["Players,Result", '"Ines, Omar",Omar > Ines'],
			"Ines #2, Omar #1*",
		],
		[
			"names with addresses, which are no ranking",
			["Players,Winner", '"Ines <i@example.com>, Omar",Omar'],
			"Ines <i@example.com>, Omar*",
		],
		[
			"the loser of two players",
			["Players,Loser", '"Ines, Omar",Ines'],
			"Ines, Omar*",
		],
		[
			"ranks after the names",
			["Players", '"Ines (2nd), Omar - 1st"'],
			"Ines #2, Omar #1*",
		],
		[
			"a crown before the winner",
			["Players", '"👑 Omar, Ines"'],
			"Omar*, Ines",
		],
		[
			"a winner between asterisks",
			["Players", '"**Omar**, Ines"'],
			"Omar*, Ines",
		],
		[
			"marks for winner and loser",
			["Players", '"Ines (L), Omar (W)"'],
			"Ines, Omar*",
		],
		[
			"roles and scores in one bracket",
			["Players", '"Ines (Cats, 28), Omar (Birds, 31)"'],
			"Ines (Cats) 28, Omar (Birds) 31*",
		],
		[
			"scores before the names",
			["Players", '"28 Ines, 31 Omar"'],
			"Ines 28, Omar 31*",
		],
		[
			"a count among the names, which is no score",
			["Players,Winner", '"Ines, 2 Others",Ines'],
			"Ines*, 2 Others",
		],
		[
			"names that only scores separate",
			["Players", "Ines 28 Omar 31 Max 9"],
			"Ines 28, Omar 31*, Max 9",
		],
		[
			"named scores around a dash",
			["Score", "Max 28 - Omar 31"],
			"Max 28, Omar 31*",
		],
		[
			"scores between two names",
			["Result", "Ines 28-31 Omar"],
			"Ines 28, Omar 31*",
		],
		["pairings", ["Match,Score", "Ines vs Omar,28-31"], "Ines 28, Omar 31*"],
		[
			"a team that is named by one player",
			["Players,Winner", "Ines & Omar vs Max & Uma,Max"],
			"Ines, Omar, Max*, Uma*",
		],
		[
			"a doubt, which names no winner",
			["Players,Winner", '"Ines, Omar",Ines or Omar?'],
			"Ines, Omar",
		],
		["French ordinals", ["1er,2ème", "Omar,Ines"], "Omar #1*, Ines #2"],
		[
			"a tie between rank columns",
			["1st,2nd,3rd", "Omar (tie),Ines (tie),Max"],
			"Omar #1*, Ines #1*, Max #3",
		],
		[
			"the order of play, which is no rank",
			["First player,Second player,Score 1,Score 2", "Ines,Omar,28,31"],
			"Ines 28, Omar 31*",
		],
		[
			"a row per player under an unknown heading",
			["Kim,Winner", "Ines,Omar", "Omar,Omar"],
			"Ines, Omar*",
		],
		[
			"scores in the result",
			["Result", '"Ines 28, Omar 31"'],
			"Ines 28, Omar 31*",
		],
		[
			"marks for attendance",
			["Ines,Omar,Max,Winner", "1,1,0,Omar", "1,1,1,Max"],
			"Ines, Omar*",
		],
		[
			"namesakes, whose brackets hold no role",
			["Player 1,Player 2,Winner", "Omar (work),Omar (club),Omar (club)"],
			"Omar (work), Omar (club)*",
		],
		[
			"names between dashes",
			["Players,Winner", "Ines - Omar,Omar"],
			"Ines, Omar*",
		],
		[
			"teams after the players' numbers",
			[
				"Player 1 (Team A),Player 2 (Team A),Player 3 (Team B),Winner",
				"Ines,Omar,Max,Team A",
			],
			"Ines*, Omar*, Max",
		],
		[
			"sides with numbered members",
			[
				"red_1,red_2,blue_1,blue_2,red_score,blue_score",
				"Ines,Omar,Max,Uma,7,10",
			],
			"Ines 7, Omar, Max 10*, Uma*",
		],
		["initials, of which one is L", ["Winner", "L", "A"], "L*"],
	])("reads %s", (_, lines, expected) => {
		expect(formatPlays(createLog(lines))?.[0]).toBe(expected);
	});

	it("does not make players of columns that the winner is not in", () => {
		const lines = ["Winner,Host,Picked by", "Uma,Omar,Max", "Uma,Max,Omar"];
		expect(formatPlays(createLog(lines))?.[0]).toBe("Uma*");
	});
});

describe("scores", () => {
	it.each([
		[
			"the importer's score and an unnamed one",
			["My score,Their score", "28,31"],
			"Player 2 31*, Me 28",
		],
		[
			"numbered scores without names",
			["Score 1,Score 2", "28,31"],
			"Player 1 28, Player 2 31*",
		],
		[
			"scores under numbered players",
			["Player 1,Player 2", "28,31"],
			"Player 1 28, Player 2 31*",
		],
		[
			"a pair of scores, which is no sum",
			["Score", "28-31"],
			"Player 1 28, Player 2 31*",
		],
		[
			"a pair of scores beside a result",
			["Opponent,Score,Result", "Omar,31-28,Lost"],
			"Omar 31*, Me 28",
		],
		[
			"a tie in a log of winners",
			["Winner,Winning score,Losing score", "Tie,30,30", "Ines,31,28"],
			"Ines 30*, ? 30*",
		],
		[
			"scores beside running totals",
			[
				"Ines,Omar,Ines total,Omar total",
				"28,31,128,131",
				"40,30,168,161",
				"20,25,188,186",
				"35,30,223,216",
			],
			"Ines 28, Omar 31*",
		],
		[
			"a row per category",
			[
				"Category,Ines,Omar",
				"Sheep,20,19",
				"Walls,8,12",
				"Total,28,31",
				"Sheep,9,7",
				"Total,9,7",
			],
			"Ines 28, Omar 31*",
		],
		[
			"a row per round",
			[
				"Play id,Round,Ines,Omar",
				"1,1,20,19",
				"1,2,8,12",
				"2,1,9,7",
				"2,2,9,7",
			],
			"Ines 28, Omar 31*",
		],
		[
			"tables of a tournament",
			["Table,Player,Score", "1,Ines,28", "1,Omar,31", "2,Max,40", "2,Uma,35"],
			"Ines 28, Omar 31*",
		],
	])("reads %s", (_, lines, expected) => {
		expect(formatPlays(createLog(lines))?.[0]).toBe(expected);
	});
});

describe("sheets", () => {
	const LOG = [
		"Date,Ines,Omar",
		"2024-03-25,28,31",
		"2024-03-26,40,30",
		"2024-03-27,20,25",
	];

	it.each([
		["statistics below", [...LOG, "Max,40,31", "Win %,33,67"]],
		["an unlabelled sum below", [...LOG, ",88,86"]],
		["standings below a total", [...LOG, "Total,88,86", "Ines,1", "Omar,2"]],
		[
			"standings beside",
			[
				`${LOG[0]},,Player,Wins`,
				`${LOG[1]},,Ines,1`,
				`${LOG[2]},,Omar,2`,
				`${LOG[3]}`,
			],
		],
		[
			"a second header in another order",
			[...LOG.slice(0, 3), "Date,Omar,Ines", "2024-03-27,25,20"],
		],
		[
			"a row for each person",
			[
				"Player,2024-03-25,2024-03-26,2024-03-27",
				"Ines,28,40,20",
				"Omar,31,30,25",
			],
		],
	])("reads only the plays of a log with %s", (_, lines) => {
		expect(formatPlays(lines)).toEqual([
			"Ines 28, Omar 31*",
			"Ines 40*, Omar 30",
			"Ines 20, Omar 25*",
		]);
	});

	it("keeps the plays after a subtotal, although their dates have no year", () => {
		const lines = [
			"Date,Ines,Omar",
			"Mar 25,28,31",
			"Total,28,31",
			"Apr 2,40,30",
		];
		expect(formatPlays(lines)).toHaveLength(2);
	});

	it("keeps the loser of three players in the notes, and names no winner", () => {
		const lines = createLog(["Players,Loser", '"Ines, Omar, Max",Max']);
		expect(formatPlays(lines)).toEqual(["Ines, Omar, Max"]);
		expect(readLog(lines).batch.plays?.[0].notes).toBe("Loser: Max");
	});

	it("reads names and scores without headings", () => {
		expect(formatPlays(["2024-03-25,Azul,Ines,28,Omar,31"])).toEqual([
			"Ines 28, Omar 31*",
		]);
	});

	it("reads teams without headings once their columns are chosen", () => {
		const columns = ["winner", "winner", "player", "player"];
		expect(formatPlays(["kv,lb,mt,rz", "mt,lb,kv,rz"], { columns })?.[0]).toBe(
			"kv*, lb*, mt, rz",
		);
	});

	it.each([
		["no headings", ["kv,lb,mt,rz", "mt,rz,kv,lb"]],
		["no headings", ["2024-03-25,Ines,Omar,Max,Uma,10,7"]],
		["standings", ["Player,Wins,Points", "Ines,5,40", "Omar,7,52"]],
		[
			"only 0 and 1",
			createLog(["Player 1,Player 2,Winner", "Ines,Omar,0", "Ines,Omar,1"]),
		],
	])('refuses with the cause "%s"', (cause, lines) => {
		expect(readLog(lines).sheet.problem).toEqual({
			code: "ambiguous_plays",
			message: expect.stringContaining(cause),
		});
	});
});
