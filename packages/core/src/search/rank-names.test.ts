import { expect, it } from "vitest";
import { rankNames } from "./rank-names";
import { listPatterns } from "./search-patterns";
import { searchTerms } from "./search-terms";

function rankByQuery(query: string, weights: Record<string, number>) {
	const names = Object.entries(weights).map(([name, weight]) => ({
		...searchTerms(name),
		gameId: name,
		weight,
	}));
	return rankNames(names, listPatterns(searchTerms(query)));
}

it("ranks a popular prefix match above an obscure exact match", () => {
	expect(rankByQuery("moss", { Moss: 200, "Moss Garden": 30_000 })).toEqual([
		"Moss Garden",
		"Moss",
	]);
});

it("ranks an exact match above a prefix match of similar popularity", () => {
	expect(rankByQuery("moss", { Moss: 20_000, "Moss Garden": 30_000 })).toEqual([
		"Moss",
		"Moss Garden",
	]);
});

it("keeps an exact match among the first four", () => {
	const popularGames = Array.from({ length: 40 }, (_, index) => [
		`Moss ${index}`,
		50_000,
	]);
	const ranking = rankByQuery("moss", {
		...Object.fromEntries(popularGames),
		Moss: 1,
	});
	expect(ranking.indexOf("Moss")).toBe(3);
});

it("matches a substituted number only as a whole word", () => {
	expect(rankByQuery("10 oaks", { "Ten Oaks": 1, "Tender Oaks": 1 })).toEqual([
		"Ten Oaks",
	]);
});

it('ignores a leading "the" that only an obscure name contains', () => {
	const weights = { Moss: 30_000, "Moss: The Promo": 10 };
	expect(rankByQuery("the moss", weights)[0]).toBe("Moss");
});
