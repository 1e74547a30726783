import { termsOf } from "./terms";
import { SYNONYMS } from "./vocabulary";

/** Terms that follow one another. */
export type Phrase = string[];

/** One thing that a question is about: as it was asked, and as a rulebook might word it. */
export interface Concept {
	asked: Phrase;
	synonyms: Phrase[];
}

const LONGEST_PHRASE = 2;

const synonymGroups = SYNONYMS.trim()
	.split("\n")
	.map((line) => line.split(",").map((phrase) => termsOf(phrase).join(" ")));

function synonymsOf(phrase: string): Phrase[] {
	const related = new Set(synonymGroups.filter((group) => group.includes(phrase)).flat());
	related.delete(phrase);
	return [...related].map((synonym) => synonym.split(" "));
}

/** Each word of the question, and each pair of neighbours. */
export function conceptsOf(question: string): Concept[] {
	const phrases = termsOf(question).flatMap((term, index, terms) => [
		term,
		terms.slice(index, index + LONGEST_PHRASE).join(" "),
	]);
	return [...new Set(phrases)].map((phrase) => ({ asked: phrase.split(" "), synonyms: synonymsOf(phrase) }));
}

/** Each index in `terms` at which the phrase starts. */
export function placesOf(phrase: Phrase, terms: string[]): number[] {
	const [first = ""] = phrase;
	const places: number[] = [];
	for (let at = terms.indexOf(first); at >= 0; at = terms.indexOf(first, at + 1)) {
		if (phrase.every((term, offset) => terms[at + offset] === term)) places.push(at);
	}
	return places;
}
