import { expect, test } from "vitest";
import { findLinesByPrefix } from "./sorted-lines";

const FILE = Buffer.from("bid\ncard\ncargo\ntile\n");

test.each([
	["the first line", "bid", ["bid"]],
	["the last line", "tile", ["tile"]],
	["every line with the prefix", "car", ["card", "cargo"]],
	["nothing before the first line", "ace", []],
	["nothing between two lines", "deck", []],
	["nothing after the last line", "wild", []],
])("finds %s", (_, prefix, expectedLines) => {
	expect(findLinesByPrefix(FILE, prefix)).toEqual(expectedLines);
});
