import { expect, it } from "vitest";
import { readTable } from "../csv/read-table";
import { rateHeader } from "../imports/sheet/headings";
import { readExportedCsv } from "./read-csv";

const readItems = (text: string) =>
	[...(readExportedCsv(readTable(text, rateHeader)) ?? [])][0]?.items;

it("skips a total row that a spreadsheet added", () => {
	expect(readItems("Name,Lidlift game id\nAzul,\nTotal,")).toMatchObject([
		{ game: { name: "Azul" } },
	]);
});

it("does not read the space after a separator as a note", () => {
	expect(
		readItems("Name, Private note, Lidlift game id\nAzul, , "),
	).toMatchObject([{ privateNote: null }]);
});
