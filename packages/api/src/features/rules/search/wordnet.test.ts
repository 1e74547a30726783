import { expect, test } from "vitest";
import { findSenses } from "./wordnet";

test("returns a sense's synonyms, definition and links as stems", () => {
	expect(findSenses("lantern")).toEqual([
		{
			rank: 1,
			synonyms: ["lantern"],
			definitionTerms: ["light", "transpar", "protect", "case"],
			linkedTerms: ["lamp"],
		},
	]);
});

test("finds a word whose stem is not its prefix", () => {
	expect(findSenses("ferri")[0]?.synonyms).toContain("ferryboat");
});

test.each(["meepl", "600", "骰", ""])("finds no sense for %j", (term) => {
	expect(findSenses(term)).toEqual([]);
});
