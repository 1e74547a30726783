import { expect, test } from "vitest";
import { createSimilaritySearch } from "./term-similarity";

function getSimilarity(term: string, candidate: string) {
	return createSimilaritySearch([candidate])(term).get(candidate) ?? 0;
}

test.each(["lantern", "meepl"])(
	"gives %j a similarity of 1 to itself",
	(term) => {
		expect(getSimilarity(term, term)).toBeCloseTo(1);
	},
);

test("rates a synonym above a related term", () => {
	expect(getSimilarity("dock", "wharf")).toBeGreaterThan(
		getSimilarity("dock", "harbor"),
	);
});

test("rates a related term above an unrelated one", () => {
	expect(getSimilarity("dock", "harbor")).toBeGreaterThan(
		getSimilarity("dock", "coin"),
	);
});

test("ignores terms beyond the 2,000 most frequent", () => {
	const frequentTerms = Array.from({ length: 2_000 }, (_, index) => `${index}`);
	const findSimilarTerms = createSimilaritySearch([...frequentTerms, "wharf"]);
	expect(findSimilarTerms("dock").has("wharf")).toBe(false);
});
