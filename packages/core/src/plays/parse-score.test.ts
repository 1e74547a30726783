import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { DEFAULT_FORMAT_SETTINGS, setFormatSettings } from "../formats";
import { limits } from "../limits";
import { parseScore } from "./parse-score";
import { formatScore, scoreIn, totalOf } from "./scores";

const seeded = { seed: 27, numRuns: 500 };

test.each([
	["12+7-3", 16],
	[" 12 + 7 − 3 ", 16],
	["20+", 20],
	["-4", -4],
	["−4", -4],
	["+5", 5],
	["5+-3", 2],
	["12,5", 12.5],
	[".5", 0.5],
	["0.1+0.2-5", -4.7],
	["-0", 0],
	["１２", 12],
	["42,300", 42300],
	["1,000", 1000],
	["1,234,567.5", 1234567.5],
	["1.234,5", 1234.5],
	["1,00,000", 100000],
	["1.125", 1.125],
	["0,125", 0.125],
	["3×20+10", 70],
	["5-2*3", -1],
	["3×−10", -30],
	["3×", 3],
])("reads %j as %d", (text, value) => {
	expect(parseScore(text)).toEqual({ kind: "score", value });
});

test.each(["", "  \t"])("%j is blank, not 0", (text) => {
	expect(parseScore(text)).toEqual({ kind: "blank" });
});

test.each([
	"-",
	"+",
	".",
	"1++2",
	"1.2.3",
	"12 7",
	"1e3",
	"0x10",
	"Infinity",
	"won",
	"×3",
	"2××3",
	"1000000001",
	"1+".repeat(100_000),
])("unreadable case %#", (text) => {
	expect(parseScore(text)).toEqual({ kind: "unreadable" });
});

test("any sum of hundredths comes out exact, and reads back from its own display", () => {
	const terms = fc.array(fc.integer({ min: -99_999, max: 99_999 }), {
		minLength: 1,
	});
	fc.assert(
		fc.property(terms, fc.constantFrom(".", ","), (hundredths, mark) => {
			const typed = hundredths
				.map((term) => `${term < 0 ? "" : "+"}${term / 100}`.replace(".", mark))
				.join("");
			const value = hundredths.reduce((sum, term) => sum + term, 0) / 100;
			expect(parseScore(typed)).toEqual({ kind: "score", value });
			expect(parseScore(formatScore(value))).toEqual({ kind: "score", value });
		}),
		seeded,
	);
});

test("whatever is typed gives a score within the limit, or none", () => {
	const nearMisses = fc.string({ unit: fc.constantFrom(..."0199+-−.,e( \0") });
	fc.assert(
		fc.property(fc.oneof(nearMisses, fc.string({ unit: "binary" })), (text) => {
			const parsed = parseScore(text);
			return parsed.kind !== "score" || Math.abs(parsed.value) <= limits.score;
		}),
		seeded,
	);
});

test("totals have no float dust, and no score is null", () => {
	expect(formatScore(totalOf({ a: 0.1, b: 0.2, c: -5 })!)).toBe("−4.7");
	expect(totalOf({ a: 0 })).toBe(0);
	expect(totalOf({})).toBeNull();
	expect(scoreIn({}, "constructor")).toBeNull();
});

test("reads thousands and decimals by the region's separators", () => {
	onTestFinished(() => setFormatSettings(DEFAULT_FORMAT_SETTINGS));
	setFormatSettings({
		...DEFAULT_FORMAT_SETTINGS,
		decimalSeparator: ",",
		groupingSeparator: ".",
	});
	expect(parseScore("42.300")).toEqual({ kind: "score", value: 42300 });
	expect(parseScore("1,125")).toEqual({ kind: "score", value: 1.125 });
});
