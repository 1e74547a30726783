import type { Chunk } from "../pdf/chunks";

export type IndexedChunk = Pick<
	Chunk,
	"position" | "page" | "headingTerms" | "terms"
>;

export interface Sentence {
	chunk: IndexedChunk;
	isHeading: boolean;
	/** Padded with a space on each side, so that ` ${phrase} ` matches whole terms only. */
	terms: string;
}

export interface SentenceIndex {
	/** `phrase` is one or more terms, separated by spaces. */
	findSentences(phrase: string): Sentence[];
}

/** Builds an inverted index in which each chunk's heading counts as one of its sentences. */
export function createSentenceIndex(chunks: IndexedChunk[]): SentenceIndex {
	const sentencesByTerm = new Map<string, Sentence[]>();

	function addSentence(
		chunk: IndexedChunk,
		terms: string,
		isHeading: boolean,
	): void {
		const sentence = { chunk, isHeading, terms: ` ${terms} ` };
		for (const term of new Set(terms.split(" "))) {
			const postings = sentencesByTerm.get(term);
			if (postings) postings.push(sentence);
			else sentencesByTerm.set(term, [sentence]);
		}
	}

	for (const chunk of chunks) {
		addSentence(chunk, chunk.headingTerms, true);
		for (const terms of chunk.terms.split("\n"))
			addSentence(chunk, terms, false);
	}
	sentencesByTerm.delete("");

	return {
		findSentences(phrase) {
			const [firstTerm = ""] = phrase.split(" ");
			const postings = sentencesByTerm.get(firstTerm) ?? [];
			return postings.filter(({ terms }) => terms.includes(` ${phrase} `));
		},
	};
}
