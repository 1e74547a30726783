import type { Chunk } from "../pdf/chunks";
import {
	createSimilaritySearch,
	type FindSimilarTerms,
} from "./term-similarity";

export type IndexedChunk = Pick<
	Chunk,
	"position" | "page" | "headingTerms" | "terms"
>;

export interface Sentence {
	/** The index in `SentenceIndex.sentences`. */
	id: number;
	chunk: IndexedChunk;
	isHeading: boolean;
	/** Padded with a space on each side, so that ` ${phrase} ` matches whole terms only. */
	terms: string;
	/** The number of distinct terms. */
	termCount: number;
}

export interface SentenceIndex {
	sentences: Sentence[];
	/** The sum of the sentences' `termCount`. */
	termCount: number;
	/** `phrase` is one or more terms, separated by spaces. */
	findSentences(phrase: string): Sentence[];
	findSimilarTerms: FindSimilarTerms;
}

/** Builds an inverted index in which each chunk's heading counts as one of its sentences. */
export function createSentenceIndex(chunks: IndexedChunk[]): SentenceIndex {
	const sentences: Sentence[] = [];
	const sentencesByTerm = new Map<string, Sentence[]>();

	function addSentence(
		chunk: IndexedChunk,
		terms: string,
		isHeading: boolean,
	): void {
		if (terms === "") return;
		const distinctTerms = new Set(terms.split(" "));
		const sentence = {
			id: sentences.length,
			chunk,
			isHeading,
			terms: ` ${terms} `,
			termCount: distinctTerms.size,
		};
		sentences.push(sentence);
		for (const term of distinctTerms) {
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

	const termsByFrequency = [...sentencesByTerm]
		.sort(([, left], [, right]) => right.length - left.length)
		.map(([term]) => term);

	return {
		sentences,
		termCount: sentences.reduce((total, { termCount }) => total + termCount, 0),
		findSimilarTerms: createSimilaritySearch(termsByFrequency),
		findSentences(phrase) {
			const [firstTerm = ""] = phrase.split(" ");
			const postings = sentencesByTerm.get(firstTerm) ?? [];
			if (phrase === firstTerm) return postings;
			return postings.filter(({ terms }) => terms.includes(` ${phrase} `));
		},
	};
}
