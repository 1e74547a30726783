import { expect, it } from "vitest";
import { formatPlays, readLog } from "./format-plays.test-helper";

const HEADER = "Date,Game,Ines,Omar";
const ONCE_PER_EVENING = [
	HEADER,
	"2024-03-25,Azul,52,40",
	",,30,41",
	",Jaipur,70,60",
	"2024-04-02,Azul,50,44",
];

const listPlays = (lines: string[], choices = {}) =>
	readLog(lines, choices).batch.plays?.map(
		({ playedOn, game }) => `${playedOn} ${game.name}`,
	);

it.each([
	["blank cells", ONCE_PER_EVENING],
	[
		"ditto marks",
		[
			HEADER,
			"2024-03-25,Azul,52,40",
			'"""",〃,30,41',
			"ditto,Jaipur,70,60",
			"2024-04-02,Azul,50,44",
		],
	],
	[
		"rows that hold only a date",
		[
			HEADER,
			"2024-03-25",
			",Azul,52,40",
			",Azul,30,41",
			",Jaipur,70,60",
			"2024-04-02",
			",Azul,50,44",
		],
	],
	[
		"dates that title blocks",
		[
			"Game,Ines,Omar",
			"2024-03-25",
			"Azul,52,40",
			"Azul,30,41",
			"Jaipur,70,60",
			"2024-04-02",
			"Azul,50,44",
		],
	],
	[
		"games that title blocks",
		[
			"Azul",
			"Date,Ines,Omar",
			"2024-03-25,52,40",
			"2024-03-25,30,41",
			"Jaipur",
			"2024-03-25,70,60",
			"Azul",
			"2024-04-02,50,44",
		],
	],
	[
		"a row per player",
		[
			"Date,Game,Player",
			"2024-03-25,Azul,Ines",
			",,Omar",
			",,Ines",
			",,Omar",
			",Jaipur,Ines",
			",,Omar",
			"2024-04-02,Azul,Ines",
		],
	],
	[
		"year, month and day columns",
		[
			"Year,Month,Day,Game",
			"2024,3,25,Azul",
			"2024,3,25,Azul",
			"2024,March,25,Jaipur",
			"2024,4,2,Azul",
		],
	],
])("reads the dates and games of a log with %s", (_, lines) => {
	expect(listPlays(lines)).toEqual([
		"2024-03-25 Azul",
		"2024-03-25 Azul",
		"2024-03-25 Jaipur",
		"2024-04-02 Azul",
	]);
});

it("leaves a blank date unknown in a log that repeats its dates", () => {
	const lines = [
		HEADER,
		"2024-03-25,Azul,52,40",
		"2024-03-25,Go,30,41",
		",Jaipur,70,60",
		"2024-04-02,Azul,50,44",
	];
	expect(listPlays(lines)?.[2]).toBe("null Jaipur");
});

it("fills no blank when fillsBlanks is false", () => {
	expect(listPlays(ONCE_PER_EVENING, { fillsBlanks: false })?.[1]).toBe(
		"null Jaipur",
	);
});

it("does not make plays of unused formula rows", () => {
	expect(listPlays([...ONCE_PER_EVENING, ",,0,0", ",,0,0"])).toHaveLength(4);
});

it("gives an evening's place to its plays only", () => {
	const lines = [
		"Date,Location,Game",
		"2024-03-25,Club,Azul",
		",,Jaipur",
		"2024-04-02,,Azul",
		",,Go",
	];
	expect(readLog(lines).batch.plays?.map(({ place }) => place)).toEqual([
		"Club",
		"Club",
		undefined,
		undefined,
	]);
});

it("starts a play where a merged game name is written again", () => {
	const lines = [
		"Date,Game,Player",
		"2024-03-25,Azul,Ines",
		",,Omar",
		",Azul,Max",
		",,Uma",
	];
	expect(formatPlays(lines)).toEqual(["Ines, Omar", "Max, Uma"]);
});
