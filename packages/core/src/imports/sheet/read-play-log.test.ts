import { describe, expect, it } from "vitest";
import { readWholeSheet } from "./read-sheet.test-helper";

const IMPORTER = { displayName: "Ana Silva", handle: "meeple" };
const readCsv = (text: string, choices = {}) =>
	readWholeSheet(text, choices, IMPORTER);
const readPlays = (text: string, choices = {}) =>
	readCsv(text, choices).batch.plays;

describe("layouts", () => {
	it.each([
		[
			"player and score lists",
			'Date,Game,Players,Scores,Winner\n2024-03-25,Azul,"Ana, Ben","52, 40",Ana',
		],
		[
			"scores beside the names",
			"Date,Game,Players\n2024-03-25,Azul,Ana (52) & Ben (40)",
		],
		[
			"numbered columns",
			"Date,Game,Player 1,Score 1,Player 2,Score 2\n2024-03-25,Azul,Ana,52,Ben,40",
		],
		["a column per player", "Date,Game,Ana,Ben\n2024-03-25,Azul,52,40"],
		[
			"a row per player",
			"Date,Game,Player,Score,Won\n2024-03-25,Azul,Ana,52,yes\n2024-03-25,AZUL.,Ben,40,no",
		],
		[
			"merged cells",
			"Date,Game,Player,Score\n2024-03-25,Azul,Ana,52\n,,Ben,40",
		],
	])("reads a log with %s", (_, text) => {
		expect(readPlays(text)).toMatchObject([
			{
				game: { name: "Azul" },
				playedOn: "2024-03-25",
				participants: [
					{ who: "me", score: "52", isWinner: true },
					{ who: "guest", name: "Ben", score: "40" },
				],
			},
		]);
	});

	it("groups a row-per-player log in which one row names a team", () => {
		const players = ["Ana & Ben", "Cleo", "Dev", "Eli"];
		const text = `Date,Game,Player\n${players.map((name) => `2024-03-25,Azul,${name}`).join("\n")}`;
		expect(readPlays(text)?.map((play) => play.participants.length)).toEqual([
			5,
		]);
	});

	it("adds the importer to the plays of a log that names only winners", () => {
		const plays = readPlays(
			"Date,Game,Winner\n2024-03-25,Azul,Ben\n2024-03-26,Azul,Ana",
		);
		expect(plays?.[0]?.participants).toMatchObject([
			{ name: "Ben", isWinner: true },
			{ who: "me" },
		]);
	});

	it("does not read a time of day as a duration", () => {
		expect(readPlays("Date,Time,Game\n2024-03-25,19:30,Azul")).toMatchObject([
			{ durationMin: null },
		]);
	});

	it("starts a new play when a player repeats", () => {
		expect(
			readPlays(
				"Date,Game,Player\n2024-03-25,Friday,Ana\n2024-03-25,Friday,Ana",
			),
		).toHaveLength(2);
	});

	it("expands a quantity, with the scores on the first play", () => {
		const plays = readPlays(
			"Date,Game,Players,Quantity\n2024-03-25,Azul,Ana: 52; Ben: 40,3",
		);
		expect(plays?.map((play) => play.participants[0]?.score)).toEqual([
			"52",
			undefined,
			undefined,
		]);
	});
});

describe("results", () => {
	const getWinnerNames = (text: string) =>
		readPlays(text)?.[0]
			?.participants.filter((participant) => participant.isWinner)
			.map((participant) => participant.name);

	it("prefers the named winner to the highest score", () => {
		expect(
			getWinnerNames(
				"Date,Game,Players,Winner\n2024-03-25,Skyjo,Ana: 52; Ben: 40,Ben",
			),
		).toEqual(["Ben"]);
	});

	it("compares scores with thousands separators by value", () => {
		expect(
			getWinnerNames('Date,Game,Ana,Ben\n2024-03-25,Acquire,"1,200",900'),
		).toEqual(["Ana"]);
	});

	it("reads a win by the game as a cooperative loss", () => {
		expect(
			readPlays(
				"Date,Game,Players,Winner\n2024-03-25,Pandemic,Ana & Ben,The game",
			),
		).toMatchObject([{ rule: "cooperative", nobodyWon: true }]);
	});

	it("assigns the importer to the player chosen as me", () => {
		expect(
			readPlays("Date,Game,Players\n2024-03-25,Azul,Ana & Ben", { me: "Ben" }),
		).toMatchObject([{ participants: [{ who: "guest" }, { who: "me" }] }]);
	});
});

describe("dates", () => {
	const AMBIGUOUS_LOG = "Date,Game\n03/04/2024,Azul";

	it("reports a problem when no date reveals the order", () => {
		expect(readCsv(AMBIGUOUS_LOG).sheet.problem?.code).toBe("ambiguous_dates");
	});

	it("infers the order from another date in the column", () => {
		expect(readPlays(`${AMBIGUOUS_LOG}\n03/25/2024,Azul`)?.[0]?.playedOn).toBe(
			"2024-03-04",
		);
	});

	it("applies the chosen dateOrder", () => {
		expect(readPlays(AMBIGUOUS_LOG, { dateOrder: "dayFirst" })).toMatchObject([
			{ playedOn: "2024-04-03" },
		]);
	});

	it("reads a timestamp in file name format", () => {
		expect(readPlays("Date,Game\n2024-03-25_19-30-05,Azul")).toMatchObject([
			{ playedOn: "2024-03-25" },
		]);
	});

	it("moves an unreadable date into the notes", () => {
		expect(readPlays("Date,Game\nEaster 2020,Azul")).toMatchObject([
			{ playedOn: null, notes: "Date: Easter 2020" },
		]);
	});
});

describe("long files", () => {
	it("groups a play's separated rows by its id, in the order of first rows", () => {
		const rows = [
			"1,Azul,Ana",
			"2,Jaipur,Ana",
			"2,Jaipur,Ben",
			"3,Go,Cy",
			"1,Azul,Cy",
		];
		const csv = [
			"Date,Play id,Game,Player",
			...rows.map((row) => `2024-03-25,${row}`),
		].join("\n");
		expect(readPlays(csv)).toMatchObject([
			{
				game: { name: "Azul" },
				participants: [{ name: "Ana" }, { name: "Cy" }],
			},
			{
				game: { name: "Jaipur" },
				participants: [{ name: "Ana" }, { name: "Ben" }],
			},
			{ game: { name: "Go" }, participants: [{ name: "Cy" }] },
		]);
	});

	const LONG_LOG = `Date,Game,Notes\r\n${'2024-03-25,Azul,"First line\nsecond line"\r\n\r\n'.repeat(5_000)}`;

	it("keeps multi-line cells whole across segments", () => {
		expect(readPlays(LONG_LOG)?.map(({ notes }) => notes)).toEqual(
			Array(5_000).fill("First line\nsecond line"),
		);
	});

	it("numbers rows across segments", () => {
		expect(() => readPlays(`${LONG_LOG}2024-03-25,"Azul`)).toThrow(
			"Row 10002 ",
		);
	});
});
