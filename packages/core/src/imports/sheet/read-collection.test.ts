import { describe, expect, it } from "vitest";
import { readWholeSheet } from "./read-sheet.test-helper";

const readCsv = (text: string, choices = {}) => readWholeSheet(text, choices);
const readItems = (text: string, choices = {}) =>
	readCsv(text, choices).batch.items;

describe("file layout", () => {
	it.each([
		["commas", "Name,Rating\nAzul,7.5\nJaipur,9"],
		["semicolons and decimal commas", "Name;Rating\nAzul;7,5\nJaipur;9"],
		["tabs", "Name\tRating\nAzul\t7.5\nJaipur\t9"],
		["a sep= line", "sep=;\nName;Rating\nAzul;7.5\nJaipur;9"],
		["upper-case headings", "NAME,RATING\nAzul,7.5\nJaipur,9"],
		["German headings", "Spiel;Bewertung\nAzul;7,5\nJaipur;9"],
		["mixed line endings", "Name,Rating\r\nAzul,7.5\rJaipur,9\n"],
		["empty rows", "\nName,Rating\n,\nAzul,7.5\n\nJaipur,9\n,\n"],
		["a title row", "Games\n\nName,Rating\nAzul,7.5\nJaipur,9"],
		["a space before quotes", '"Rating", "Name"\n"7.5", "Azul"\n"9", "Jaipur"'],
		["short rows", "Name,Rating,Notes\nAzul,7.5\nJaipur,9"],
		["a repeated header", "Name,Rating\nAzul,7.5\nName,Rating\nJaipur,9"],
		["a total row", "Name,Rating\nAzul,7.5\nJaipur,9\nTotal,16.5"],
		["a Markdown fence", "```csv\nName,Rating\nAzul,7.5\nJaipur,9\n```"],
	])("reads a file with %s", (_, text) => {
		expect(readItems(text)).toMatchObject([
			{ game: { name: "Azul" }, rating: 7.5 },
			{ game: { name: "Jaipur" }, rating: 9 },
		]);
	});

	it("keeps the comma of an unquoted name in a single-column file", () => {
		expect(
			readItems("Name\nAir, Land & Sea\nAzul\nJaipur")?.[0]?.game.name,
		).toBe("Air, Land & Sea");
	});

	it("reads row 1 as a game when headerRow is 0", () => {
		expect(
			readItems("Azul,Attic\nJaipur,Hall", { headerRow: 0, columns: ["name"] }),
		).toHaveLength(2);
	});

	it("throws with the row number of an unclosed quote", () => {
		expect(() => readCsv('Name,Notes\nAzul,"open\nJaipur,fine')).toThrow(
			"Row 2",
		);
	});
});

describe("column guessing", () => {
	it("does not treat Player Name as the name column", () => {
		expect(readCsv("Player Name,Age\nAna,30").sheet.problem?.code).toBe(
			"no_name_column",
		);
	});

	it("does not treat an ID column as BoardGameGeek ids", () => {
		expect(readItems("ID,Title\n13,Azul")).toMatchObject([
			{ game: { externalId: null } },
		]);
	});

	it("takes the BoardGameGeek id from a link column", () => {
		expect(
			readItems("Title,Link\nCatan,https://boardgamegeek.com/boardgame/13"),
		).toMatchObject([{ game: { externalId: 13 } }]);
	});

	it("reads small fractional play times as hours", () => {
		expect(readItems("Game,Play time\nGo,1.5\nChess,1")).toMatchObject([
			{ game: { playMinutes: 90 } },
			{ game: { playMinutes: 60 } },
		]);
	});

	it("rejects a partly filled originalname column in a long file", () => {
		const text = `objectname,originalname\n${"Flügelschlag,Wingspan\n".repeat(300)}Azul,`;
		expect(readCsv(text).sheet.mapping.columns).toEqual(["name", null]);
	});
});

it.each(["2-4", "2, 3, 4", "4-Feb", "02. Apr", "2/4/2024"])(
	"reads the player count %j as 2 to 4",
	(cell) => {
		expect(readItems(`Name;Players\nAzul;${cell}`)).toMatchObject([
			{ game: { minPlayers: 2, maxPlayers: 4 } },
		]);
	},
);

describe("BoardGameGeek's collection CSV", () => {
	it("takes the difficulty from avgweight", () => {
		expect(readItems("objectname,weight,avgweight\nAzul,3,1.76")).toMatchObject(
			[{ game: { difficulty: 1.76 } }],
		);
	});

	it.each([
		["1,1,0,0", "owned"],
		["0,1,0,0", "wishlist"],
		["0,0,1,0", "wishlist"],
		["0,0,0,1", "wishlist"],
		["0,0,0,0", null],
	])("maps the flags %s to status %j", (flags, status) => {
		expect(
			readItems(`objectname,own,wishlist,wanttobuy,preordered\nAzul,${flags}`),
		).toMatchObject([{ status }]);
	});
});

describe("remarks", () => {
	it.each([
		[
			"an unmapped column",
			"Name,Sleeves\nAzul,30",
			"1 column left out: Sleeves",
		],
		[
			"an unreadable cell",
			"Name,Rating\nAzul,8\nJaipur,great",
			'"great" in row 3',
		],
		["rows above the header", "Our shelf\nName,Year\nAzul,2017", '"Our shelf"'],
		[
			"ratings that may be out of 5",
			"Name,Rating\nAzul,4\nJaipur,5",
			"none is above 5",
		],
		[
			"a row longer than the header",
			"Name,Year\nAir, Land & Sea,2019",
			"starting with row 2",
		],
	])("reports %s", (_, text, expected) => {
		expect(readCsv(text).batch.remarks).toContainEqual(
			expect.stringContaining(expected),
		);
	});
});
