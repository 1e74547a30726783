import { expect, test } from "vitest";
import { restoreLigature, UNMAPPED } from "./ligatures";

test.each([
	["Shu_e", "Shuffle"],
	["insu_cient", "insufficient"],
	["e_ect,", "effect,"],
	["_ere", "There"],
	["con_ict", "conflict"],
	["(_rst", "(first"],
	["coins_", "coins"],
	["_x_", "x"],
])("reads %j as %j", (word, expected) => {
	expect(restoreLigature(word.replaceAll("_", UNMAPPED))).toBe(expected);
});
