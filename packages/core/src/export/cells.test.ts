import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { csvLines, unescapeFormula } from "./cells";

test("a CSV parser reads every text back unchanged", () => {
	const text = fc.string({ unit: fc.constantFrom(..."aŁ ,\"'=-\t\r\n\ufeff") });
	fc.assert(
		fc.property(fc.array(fc.tuple(text, text), { minLength: 1 }), (rows) => {
			const { data } = Papa.parse<string[]>(csvLines(rows), {
				delimiter: ",",
				newline: "\r\n",
				skipEmptyLines: true,
			});
			expect(data.map((row) => row.map(unescapeFormula))).toEqual(rows);
		}),
		{ seed: 1, numRuns: 500 },
	);
});

test("writes numbers and booleans unquoted, and missing values as empty cells", () => {
	expect(csvLines([[-4.7, true, false, null, undefined]])).toBe(
		"-4.7,1,0,,\r\n",
	);
});

test("quotes only text that needs it", () => {
	expect(csvLines([["Azul", " padded", 'a "b"', "=1+1"]])).toBe(
		`Azul," padded","a ""b""","'=1+1"\r\n`,
	);
});
