import type { Passage } from "@lidlift/core/rules/schemas";
import type { Concept } from "./concepts";
import { wordsOf } from "./terms";

/** Marks, for each concept, the closest of its wordings that the text has. */
export function markWords(text: string, concepts: Concept[]): Passage["marks"] {
	const words = wordsOf(text);
	function indexesOf(phrase: string): number[] {
		const terms = phrase.split(" ");
		return words.flatMap((_, first) =>
			terms.every((term, offset) => words[first + offset]?.term === term)
				? terms.map((_term, offset) => first + offset)
				: [],
		);
	}
	const matching = new Set(
		concepts.flatMap(
			(concept) =>
				concept
					.map(({ phrases }) => phrases.flatMap(indexesOf))
					.find((indexes) => indexes.length > 0) ?? [],
		),
	);
	return words
		.filter((_, index) => matching.has(index))
		.map(({ start, end }) => ({ start, end }));
}
