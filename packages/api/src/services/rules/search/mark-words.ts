import type { Passage } from "@lidlift/core/shapes/rules";
import { conceptsOf, placesOf, type Phrase } from "./concepts";
import { wordsOf } from "./terms";

export type UnmarkedPassage = Omit<Passage, "marks">;

/** Marks the question's words in each passage, or their synonyms where the words themselves are missing. */
export function markWords(question: string, passages: UnmarkedPassage[]): Passage[] {
	const concepts = conceptsOf(question);
	return passages.map((passage) => {
		const words = wordsOf(passage.text);
		const terms = words.map((word) => word.term);
		const indexesOf = (phrase: Phrase): number[] =>
			placesOf(phrase, terms).flatMap((place) => phrase.map((_, offset) => place + offset));
		const matching = new Set(
			concepts.flatMap(({ asked, synonyms }) => {
				const exact = indexesOf(asked);
				return exact.length > 0 ? exact : synonyms.flatMap(indexesOf);
			}),
		);
		const marks = words.filter((_, index) => matching.has(index)).map(({ start, end }) => ({ start, end }));
		return { ...passage, marks };
	});
}
