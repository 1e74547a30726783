import { expect, it } from "vitest";
import { parseDate } from "./date-cells";
import {
	parseDecimal,
	parseLinkedId,
	parseMinutes,
	parseRange,
} from "./number-cells";
import { normalizeScoreCell } from "./score-cells";
import { parseRating, parseStatus } from "./word-cells";

it.each([
	["7.5", 7.5],
	["7,5", 7.5],
	["1.234,5", 1234.5],
	["−4", -4],
	["about 7", null],
])("parseDecimal(%j) returns %j", (cell, expected) => {
	expect(parseDecimal(cell)).toBe(expected);
});

it.each([
	["2-4", 2, 4],
	["2 to 4 players", 2, 4],
	["2", 2, 2],
	["4+", 4, null],
	["0", null, null],
])("parseRange(%j) returns %j to %j", (cell, min, max) => {
	expect(parseRange(cell)).toEqual({ min, max });
});

it.each([
	["30min", 30],
	["45-60 m", 60],
	["1.5 hours", 90],
	["1h30", 90],
	["1:30", 90],
	["1\u00a0200", 1200],
	["3.5E+01", 35],
	["0", null],
])("parseMinutes(%j) returns %j", (cell, expected) => {
	expect(parseMinutes(cell)).toBe(expected);
});

it.each([
	["41,200", "41200"],
	["41.200", "41200"],
	["41\u00a0200", "41200"],
	["12,5", "12.5"],
	["5.25E+01", "52.5"],
	["(4)", "-4"],
	["4-", "-4"],
	["19+22", "19+22"],
	["(lost)", "(lost)"],
])("normalizeScoreCell(%j) returns %j", (cell, expected) => {
	expect(normalizeScoreCell(cell)).toBe(expected);
});

it.each([
	"2024-03-25 19:30",
	"2024-03-25T23:30:00-08:00",
	"25.3.24",
	"3/25/2024",
	"March 25th, 2024",
	"25. März 2024",
	"20240325",
	"45376",
])("parseDate(%j) has a single reading", (cell) => {
	expect(parseDate(cell)).toEqual({
		dayFirst: "2024-03-25",
		monthFirst: "2024-03-25",
	});
});

it("parseDate returns both readings of an ambiguous date", () => {
	expect(parseDate("03/04/2024")).toEqual({
		dayFirst: "2024-04-03",
		monthFirst: "2024-03-04",
	});
});

it("parseDate returns null for a nonexistent date", () => {
	expect(parseDate("2023-02-29")).toBeNull();
});

it.each([
	["8", 8],
	["4/5", 8],
	["★★★★", 8],
	["11", null],
])("parseRating(%j, 10) returns %j", (cell, expected) => {
	expect(parseRating(cell, 10)).toBe(expected);
});

it.each([
	["Owned", "owned"],
	["Pre-ordered", "wishlist"],
	["Previously owned", "neither"],
	["Want to play", "neither"],
	["Attic", null],
])("parseStatus(%j) returns %j", (cell, expected) => {
	expect(parseStatus(cell)).toBe(expected);
});

it("parseLinkedId extracts the id from a BoardGameGeek URL", () => {
	expect(parseLinkedId("https://boardgamegeek.com/boardgame/13/catan")).toBe(
		13,
	);
});
