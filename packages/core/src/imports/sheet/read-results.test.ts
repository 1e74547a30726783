import { describe, expect, it } from "vitest";
import { createLog, formatPlays, readLog } from "./format-plays.test-helper";

const RANK_COLUMNS = ["Ines,Omar,Max", "3,1,2", "1,2,", "2,2,1"];

describe("layouts", () => {
	it.each([
		["ranks under each person", RANK_COLUMNS, "Ines #3, Omar #1*, Max #2"],
		[
			"ranks with footnote marks",
			["Ines,Omar,Max", "2,1n,3n", "1,2,", "2,3,1"],
			"Ines #2, Omar #1*, Max #3",
		],
		[
			"a marked rank in a rank column",
			["Player,Rank", "Ines,2", "Omar,1 (coins)"],
			"Ines #2, Omar #1*",
		],
		[
			"scores with units",
			["Player,Score", "Ines,28", "Omar,31 pts"],
			"Ines 28, Omar 31*",
		],
		[
			"names in brackets after the field",
			["Score (Ines),Score (Omar)", "28,31"],
			"Ines 28, Omar 31*",
		],
		[
			"initials in headings",
			[
				"I-points,O-points,I-total,O-total,Winner",
				"9,8,28,31,Omar",
				"7,7,40,31,Ines",
			],
			"Ines 28, Omar 31*",
		],
		[
			"quoted lists",
			["Names,Scores", `"['Ines', 'Omar']","['28', '31']"`],
			"Ines 28, Omar 31*",
		],
		[
			"a list in finishing order",
			["Finishing order", "Omar;Ines;Max"],
			"Omar #1*, Ines #2, Max #3",
		],
		[
			"a side's initial as the result",
			["White,Black,Result", "Bea,Omar,B"],
			"Bea, Omar*",
		],
		[
			"the importer's role beside an opponent",
			["Opponent,Faction,Result", "Omar,Cats,Lost"],
			"Omar*, Me (Cats)",
		],
		[
			"an unusual name in first place",
			["1st,Pts,2nd,Pts", "Uma Day,9,Ines,6"],
			"Uma Day #1 9*, Ines #2 6",
		],
		[
			"0 for an absent person",
			["Ines,Omar,Max", "2,0,1", "1,2,3", "0,2,1"],
			"Ines #2, Max #1*",
		],
		[
			"win marks under each person",
			["Ines,Omar", "0,1", "1,0", "0,1"],
			"Ines, Omar*",
		],
		[
			"a score after each place",
			["1st,Pts,2nd,Pts,3rd", "Omar,9,Ines,6,Max"],
			"Omar #1 9*, Ines #2 6, Max #3",
		],
		[
			"a score before each place",
			["Win score,Winner,2nd score,2nd place", "9,Omar,6,Ines"],
			"Omar #1 9*, Ines #2 6",
		],
		[
			"repeated headings",
			[
				"Player,Faction,Place,VP,Player,Faction,Place,VP",
				"Ines,Cats,2,8,Omar,Birds,1,8",
			],
			"Ines #2 (Cats) 8, Omar #1 (Birds) 8*",
		],
		[
			"a list of ranks by team",
			["Players,Rank", '"Ines,Omar;Max,Uma",2;1'],
			"Ines #2, Omar #2, Max #1*, Uma #1*",
		],
		[
			"ranks from 0",
			["Players,Rank", "Ines;Omar;Max,1;0;2"],
			"Ines #2, Omar #1*, Max #3",
		],
		[
			"plus signs",
			["Players,Scores", "Ines+Omar,Omar31+Ines28"],
			"Ines 28, Omar 31*",
		],
		[
			"winner and loser",
			["Winner,Loser,Winner score,Loser score", "Omar,Max,31,28"],
			"Omar 31*, Max 28",
		],
		[
			"an unnamed loser",
			["Winner,Winning score,Losing score", "Ines,31,28"],
			"Ines 31*, ? 28",
		],
		[
			"a winner and a player count",
			["Number of players,Winning player names", "3,Omar"],
			"Omar*, ?, ?",
		],
		[
			"a player and an opponent",
			["Player,Opponent,Result", "Omar,Max,Lost"],
			"Omar, Max*",
		],
		[
			"my score and an opponent's",
			["Opponent,Score,Opponent score", "Omar,31,28"],
			"Omar 28, Me 31*",
		],
		[
			"the winner's number",
			["Player 1,Player 2,Winner", "Ines,Omar,2"],
			"Ines, Omar*",
		],
		[
			"team columns",
			["Team A,Team B,Winner", "Ines & Omar,Max & Uma,Team B"],
			"Ines, Omar, Max*, Uma*",
		],
		[
			"my own rank",
			["Players,Place", "Omar & Ines & Max,1"],
			"Omar, Ines #1*, Max",
		],
		[
			"the importer's role beside an unnamed opponent's",
			["My deck,Opponent deck,Result", "Cats,Birds,Won"],
			"Me (Cats)*",
		],
	])("reads %s", (_, lines, expected) => {
		expect(formatPlays(createLog(lines))?.[0]).toBe(expected);
	});

	it("joins the blocks of a two-row header", () => {
		const lines = [
			",,Rank,,Points,",
			...createLog(["Ines,Omar,Ines,Omar", "2,1,30,30"]),
		];
		expect(formatPlays(lines)).toEqual(["Ines #2 30, Omar #1 30*"]);
	});

	it("copies a marked number into the notes", () => {
		expect(
			readLog(createLog(["Ines,Omar", "28,31n"])).batch.plays?.[0]?.notes,
		).toBe("Omar: 31n");
	});

	it.each([
		["merged downwards", ["Date,Game,Rank,,VP,", ",,Ines,Omar,Ines,Omar"]],
		[
			"split by an empty row",
			[",,Rank,,VP,", "", "Date,Game,Ines,Omar,Ines,Omar"],
		],
		[
			"split by a caption",
			[",,Rank,,VP,", ",Details,,,,", "Date,Game,Ines,Omar,Ines,Omar"],
		],
	])("reads a two-row header that is %s", (_, header) => {
		expect(formatPlays([...header, "2024-03-25,Azul,2,1,28,31"])).toEqual([
			"Ines #2 28, Omar #1 31*",
		]);
	});

	it("reads a column for each play", () => {
		expect(
			formatPlays([
				"Date,2024-03-25,2024-03-26",
				"Game,Azul,Jaipur",
				"Ines,28,70",
				"Omar,31,60",
			]),
		).toEqual(["Ines 28, Omar 31*", "Ines 70*, Omar 60"]);
	});

	it("reads dates under a Session heading as dates", () => {
		expect(
			readLog(["Session,Player,Score", "2024-03-25,Ines,28"]).batch.plays,
		).toMatchObject([{ playedOn: "2024-03-25" }]);
	});

	it("joins names above repeated headings", () => {
		expect(
			formatPlays([
				",,Ines,,Omar,",
				...createLog(["Rank,VP,Rank,VP", "2,30,1,30"]),
			]),
		).toEqual(["Ines #2 30, Omar #1 30*"]);
	});

	it("ignores a label above the columns of listed players", () => {
		expect(
			formatPlays([
				",,Details,,,",
				...createLog(["Player,VP,Player,VP", "Ines,3,Omar,9"]),
			]),
		).toEqual(["Ines 3, Omar 9*"]);
	});

	it.each(["1.00E+00", "１", "1st", "=1"])('reads the rank "%s"', (rank) => {
		expect(
			formatPlays(createLog(["Player,Rank", "Ines,2", `Omar,${rank}`])),
		).toEqual(["Ines #2, Omar #1*"]);
	});

	it("reads positions that contradict the winners as turn order", () => {
		const rows = [1, 2, 3].flatMap((id) => [
			`${id},Ines,1,Omar`,
			`${id},Omar,2,Omar`,
		]);
		const { batch } = readLog(
			createLog(["Play id,Player,Position,Winner", ...rows]),
		);
		expect(batch.plays?.[0]?.participants).toMatchObject([
			{ rank: null, turnOrder: 1 },
			{ rank: null, turnOrder: 2, isWinner: true },
		]);
	});
});

describe("people", () => {
	it.each([
		[
			"statistics",
			["Ines,Omar,Rounds,point_diff", "31,28,6,3"],
			"Ines 31*, Omar 28",
		],
		[
			"a grid of initials and labels",
			["I-Red,O-Red,I-Blue,O-Blue,Ines,Omar", "20,25,30,35,28,31"],
			"Ines 28, Omar 31*",
		],
		[
			"columns outside the block of names",
			[
				"Ines,Max,Omar,Ines won,Omar won,Worker placement,Combat",
				"28,20,31,0,1,1,12",
			],
			"Ines 28, Max 20, Omar 31*",
		],
		[
			"a column of flags",
			["Ines,Omar,Auction", ...Array(3).fill(["2,1,1", "1,2,1"]).flat()],
			"Ines #2, Omar #1*",
		],
		[
			"a lower-case word among capitalized winners",
			["Winner", "snowed", "Omar", "Ines"],
			"Ines",
		],
		["columns that no winner names", ["Winner,Foo,Bar", "Ines,75,3"], "Ines*"],
		[
			"a column on another scale",
			["Ines,Omar,Bingos", ...Array(5).fill("310,280,2")],
			"Ines 310*, Omar 280",
		],
	])("does not make players of %s", (_, lines, expected) => {
		expect(formatPlays(createLog(lines))?.[0]).toBe(expected);
	});

	it.each(["Omar (on coins)", "Omar won by 3", "O", "Haddad"])(
		'finds the participant in the result "%s"',
		(result) => {
			expect(
				formatPlays(
					createLog(["Players,Winner", `Ines & Omar Haddad,${result}`]),
				),
			).toEqual(["Ines, Omar Haddad*"]);
		},
	);

	it("moves a result that names no participant into the notes, and crowns nobody", () => {
		const lines = createLog([
			"Players,Winner",
			"Ines: 31; Omar: 28,Fire alarm",
		]);
		expect(formatPlays(lines)).toEqual(["Ines 31, Omar 28"]);
		expect(readLog(lines).batch.plays?.[0]?.notes).toBe("Result: Fire alarm");
	});
});

describe("winner cells", () => {
	it.each(["勝ち", "Победа", "Vittoria"])('reads "%s" as a win', (cell) => {
		expect(formatPlays(createLog(["Result", cell]))).toEqual(["Me*"]);
	});

	it("finds a name before a hyphenated remark", () => {
		expect(
			formatPlays(createLog(["Players,Winner", "Ines & Omar,Omar-science"])),
		).toEqual(["Ines, Omar*"]);
	});
});

describe("score categories", () => {
	const readCategories = (lines: string[]) =>
		readLog(lines)
			.batch.plays?.at(-1)
			?.participants.map(
				({ categoryScores }) =>
					categoryScores && Object.fromEntries(categoryScores),
			);

	it.each([
		[
			"a row for each player",
			createLog([
				"Player,Turns,sheep,stone_walls,Total",
				"Ines,7,20,8,28",
				"Omar,6,19,12,31",
			]),
		],
		[
			"an unlabelled total",
			createLog(["Player,Sheep,Stone walls,", "Ines,20,8,28", "Omar,19,12,31"]),
		],
		[
			"names in headings",
			createLog([
				"Ines sheep,Omar sheep,Ines stone walls,Omar stone walls,Ines,Omar",
				"20,19,8,12,28,31",
			]),
		],
		[
			"a score pad",
			[",Ines,Omar", "Sheep,20,19", "Stone walls,8,12", "Total,28,31"],
		],
		[
			"a score pad below a title",
			[
				"Round 2",
				",Ines,Omar",
				"Sheep,20,19",
				"Stone walls,8,12",
				"Total,28,31",
			],
		],
	])("reads them from %s", (_, lines) => {
		expect(readCategories(lines)).toEqual([
			{ Sheep: 20, "Stone walls": 8 },
			{ Sheep: 19, "Stone walls": 12 },
		]);
	});

	it("keeps only the totals of a play whose categories contradict one", () => {
		const rows = [
			"Ines,20,8,28",
			"Omar,19,12,31",
			"Ines,20,9,29",
			"Omar,5,5,40",
		];
		expect(
			readCategories(createLog(["Player,Sheep,Walls,Total", ...rows])),
		).toEqual([undefined, undefined]);
	});

	it("does not read a log that ends in a total as a score pad", () => {
		expect(
			formatPlays([",Ines,Omar", "Azul,28,31", "Azul,40,30", "Total,68,61"]),
		).toEqual(["Ines 28, Omar 31*", "Ines 40*, Omar 30"]);
	});
});

describe("absent players", () => {
	it("skips rows that hold only the results of formulas", () => {
		const lines = [
			"Date,Player,Total",
			"2024-03-25,Ines,7",
			"2024-03-25,Omar,10",
			",,0",
		];
		expect(formatPlays(lines)).toEqual(["Ines 7, Omar 10*"]);
	});

	it("reads 0 as an absence in a log of several games with no blanks", () => {
		const lines = [
			"Date,Game,Ines,Omar,Max",
			...["No Thanks!,12,30,0", "Azul,0,50,40", "Azul,45,0,40"].map(
				(row) => `2024-03-25,${row}`,
			),
		];
		expect(formatPlays(lines)?.[0]).toBe("Ines 12*, Omar 30");
	});

	it("does not make players of a score sheet's categories", () => {
		expect(
			formatPlays(createLog(["Sheep,Bonus,Pastures,Total", "9,4,7,20"])),
		).toEqual(["Me 20"]);
	});
});

describe("rules", () => {
	it("reads the game's own name as a loss for everyone", () => {
		expect(
			readLog(createLog(["Winner", "Pandemic"], "Pandemic")).batch.plays,
		).toMatchObject([{ nobodyWon: true, participants: [] }]);
	});

	const SCORES = ["Ines,Omar", "31,28"];

	it("uses the game's own rule", () => {
		expect(formatPlays(createLog(SCORES, "No Thanks!"))).toEqual([
			"Ines 31, Omar 28*",
		]);
	});

	it("learns an unknown game's rule from its stated winners", () => {
		expect(
			formatPlays(
				createLog(["Ines,Omar,Winner", "10,40,Ines", "31,28,"], "Moss"),
			)?.[1],
		).toBe("Ines 31, Omar 28*");
	});

	it("lists a game whose rule it had to assume", () => {
		expect(readLog(createLog(SCORES, "Moss")).sheet.gamesWithoutRule).toEqual([
			"Moss",
		]);
	});

	it("marks no winner while one number is unreadable", () => {
		expect(
			formatPlays(
				createLog(["Player,Score", "Ines,31", "Omar,28", "Max,about 60"]),
			),
		).toEqual(["Ines 31, Omar 28, Max about 60"]);
	});

	it("applies lowestWins", () => {
		expect(
			formatPlays(createLog(SCORES, "Moss"), { lowestWins: ["Moss"] }),
		).toEqual(["Ines 31, Omar 28*"]);
	});

	it("shares a bare win in a cooperative game", () => {
		expect(
			formatPlays(createLog(["Players,Result", "Ines & Omar,Won"], "Pandemic")),
		).toEqual(["Ines*, Omar*"]);
	});

	it("marks a play that was not finished", () => {
		expect(
			readLog(createLog(["Players,Result", "Ines & Omar,Did not finish"])).batch
				.plays,
		).toMatchObject([{ unfinished: true }]);
	});
});

describe("questions", () => {
	it.each([
		["no_game", ["Date,Ines,Omar", "2024-03-25,31,28"]],
		[
			"no_game",
			[
				"Date,Name,Score",
				...["25,Uma,3", "25,Omar,9", "26,Uma,8", "26,Omar,7"].map(
					(row) => `2024-03-${row}`,
				),
			],
		],
		["ambiguous_numbers", createLog(["Ines,Omar", "2,1"])],
		[
			"ambiguous_numbers",
			createLog(["Ines points,Omar points", "2,1", "1,2", "2,1"]),
		],
		["unknown_player", createLog(["Players,Result", "Max & Omar,Won"])],
	])("reports %s for %j", (expectedCode, lines) => {
		expect(readLog(lines).sheet.problem?.code).toBe(expectedCode);
	});

	it("asks for the game of a table of titled sessions", () => {
		const rows = Array.from(
			{ length: 10 },
			(_, index) => `s${index},Evening ${index},2024-03-1${index}`,
		);
		expect(
			readLog(["game_id,game_name,start_date", ...rows]).sheet.problem?.code,
		).toBe("no_game");
	});

	it("reports rows that cannot be grouped into plays", () => {
		const lines = [
			"Player,Won",
			"Ines,1",
			"Omar,0",
			"Max,1",
			"Ines,0",
			"Omar,0",
		];
		expect(readLog(lines, { gameId: "chosen" }).sheet.problem?.code).toBe(
			"ambiguous_plays",
		);
	});

	it("lets the user overrule a guess of ranks", () => {
		expect(
			formatPlays(createLog(RANK_COLUMNS), { numbers: "scores" })?.[0],
		).toBe("Ines 3*, Omar 1, Max 2");
	});
});

describe("collections", () => {
	it.each([
		["Players", "3-5 (ages 10+)", { game: { minPlayers: 3, maxPlayers: 5 } }],
		["Time", "3/4 hour", { game: { playMinutes: 45 } }],
		["Time", "2 1/2 hrs", { game: { playMinutes: 150 } }],
		["Time", "1½ h", { game: { playMinutes: 90 } }],
		["Time", "1 day", { game: { playMinutes: 1440 } }],
		["Status", "Want to sell", { status: "owned" }],
		["Played", "4", { status: "owned" }],
		["Played", "4.0", { status: "owned" }],
		["Hours", "1.5E+00", { game: { playMinutes: 90 } }],
		["Subtitle", "The Card Game", { game: { name: "Karuba: The Card Game" } }],
	])('reads %s "%s"', (heading, cell, expected) => {
		expect(
			readLog([`Game,${heading}`, `Karuba,${cell}`]).batch.items,
		).toMatchObject([expected]);
	});
});
