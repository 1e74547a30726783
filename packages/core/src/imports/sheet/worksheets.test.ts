import { describe, expect, it } from "vitest";
import { PackedRows } from "../../csv/packed-rows";
import { linkWorksheets } from "./link-worksheets";
import { readSheet } from "./read-sheet";
import { createWorksheet, guessWorksheet, joinWorksheets } from "./worksheets";

function createWorksheets(linesByName: Record<string, string[]>) {
	return Object.entries(linesByName).map(([name, lines]) => {
		const rows = new PackedRows();
		lines.forEach((line, index) =>
			rows.push({ number: index + 1, cells: line.split(",") }),
		);
		return createWorksheet(name, rows);
	});
}

function readJoinedPlays(linesByName: Record<string, string[]>) {
	const joined = joinWorksheets(createWorksheets(linesByName));
	return (
		joined &&
		[...readSheet(joined.table, {}).batches].flatMap(({ plays = [] }) => plays)
	);
}

const FIRST_PLAY = ["Player,Score", "Ines,28", "Omar,31"];
const SECOND_PLAY = ["Player,Score", "Max,40", "Uma,35"];
const LOG = ["Date,Game,Winner", "2023-03-25,Azul,Ines"];

describe("joinWorksheets", () => {
	it("reads each numbered sheet as a play", () => {
		expect(readJoinedPlays({ 1: FIRST_PLAY, 2: SECOND_PLAY })).toMatchObject([
			{ participants: [{ name: "Ines" }, { name: "Omar", isWinner: true }] },
			{ participants: [{ name: "Max", isWinner: true }, { name: "Uma" }] },
		]);
	});

	it("keeps a person's scores although the sheets head her column differently", () => {
		expect(
			readJoinedPlays({
				Azul: ["Ines,Omar,Winner", "28,31,Omar", "52,40,Ines"],
				Jaipur: ["I-points,O-points,Winner", "70,61,Ines", "55,66,Omar"],
			})?.map(({ participants }) =>
				participants.map(({ score }) => score).join(),
			),
		).toEqual(["28,31", "52,40", "70,61", "55,66"]);
	});

	it("takes dates from the sheet names", () => {
		expect(
			readJoinedPlays({ "25.03.2024": FIRST_PLAY, "01.04.2024": SECOND_PLAY }),
		).toMatchObject([{ playedOn: "2024-03-25" }, { playedOn: "2024-04-01" }]);
	});

	it("takes games from the sheet names", () => {
		expect(
			readJoinedPlays({ Azul: FIRST_PLAY, Moss: SECOND_PLAY }),
		).toMatchObject([{ game: { name: "Azul" } }, { game: { name: "Moss" } }]);
	});

	it("joins a sheet for each year", () => {
		expect(
			readJoinedPlays({
				2023: LOG,
				2024: ["Date,Game,Winner", "2024-03-25,Azul,Omar"],
			}),
		).toMatchObject([{ playedOn: "2023-03-25" }, { playedOn: "2024-03-25" }]);
	});

	it("aligns sheets that have different people", () => {
		expect(
			readJoinedPlays({
				2023: ["Date,Game,Ines,Omar", "2023-03-25,Azul,28,31"],
				2024: ["Date,Game,Uma,Ines", "2024-03-25,Azul,40,35"],
			})?.[1]?.participants,
		).toMatchObject([
			{ name: "Ines", score: "35" },
			{ name: "Uma", score: "40" },
		]);
	});

	it.each([
		["a log and its copy", { Plays: LOG, Backup: LOG }],
		["collections", { Owned: ["Game", "Azul"], Wishes: ["Game", "Jaipur"] }],
		["sheets of unknown games", { Moss: FIRST_PLAY, Fern: SECOND_PLAY }],
	])("does not join %s", (_, linesByName) => {
		expect(readJoinedPlays(linesByName)).toBeUndefined();
	});
});

describe("linkWorksheets", () => {
	const RESULTS = [
		"Play id,Player,Score",
		"1,Ines,28",
		"1,Omar,31",
		"2,Ines,40",
		"2,Omar,35",
	];
	const linkPlays = (plays: string[]) =>
		linkWorksheets(createWorksheets({ Plays: plays, Results: RESULTS }));

	it("gives each result the date and game of its play", () => {
		const linked = linkPlays([
			"ID,Date,Game",
			"2,2024-04-01,Jaipur",
			"1,2024-03-25,Azul",
		]);
		expect(
			linked &&
				[...readSheet(linked.table, {}).batches].flatMap(
					({ plays = [] }) => plays,
				),
		).toMatchObject([
			{
				playedOn: "2024-03-25",
				game: { name: "Azul" },
				participants: [{ score: "28" }, { score: "31" }],
			},
			{
				playedOn: "2024-04-01",
				game: { name: "Jaipur" },
				participants: [{ score: "40" }, { score: "35" }],
			},
		]);
	});

	it.each([2, 12])("reads the titles of %i sessions as notes", (count) => {
		const rows = Array.from(
			{ length: count },
			(_, index) => `${index + 1},2024-03-25,Rematch ${index + 1}`,
		);
		expect(linkPlays(["Play id,Date,Game name", ...rows])?.fields).toEqual([
			"date",
			"note",
			"playId",
			"player",
			"score",
		]);
	});

	it("names the columns that it leaves out", () => {
		expect(
			linkPlays([
				"Play id,Date,Weather",
				"1,2024-03-25,Rain",
				"2,2024-04-01,Sun",
			])?.unusedHeadings,
		).toEqual(["Weather"]);
	});

	it.each([
		["has no dates", ["ID,Game", "1,Azul", "2,Jaipur"]],
		["lacks one of the plays", ["ID,Date,Game", "1,2024-03-25,Azul"]],
		[
			"repeats an id",
			[
				"ID,Date,Game",
				"1,2024-03-25,Azul",
				"2,2024-04-01,Jaipur",
				"2,2024-04-02,Azul",
			],
		],
	])("ignores a sheet that %s", (_reason, plays) => {
		expect(linkPlays(plays)).toBeUndefined();
	});
});

describe("guessWorksheet", () => {
	it.each([
		["a list of players", ["Name", "Ines", "Omar"]],
		["standings", ["Player,Points,Win %", "Ines,120,40", "Omar,150,60"]],
	])("prefers an undated log to %s", (_, lines) => {
		expect(
			guessWorksheet(createWorksheets({ Other: lines, Plays: FIRST_PLAY }))
				?.name,
		).toBe("Plays");
	});
});
