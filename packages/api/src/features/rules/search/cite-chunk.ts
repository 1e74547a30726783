import { maxBy, sumBy } from "es-toolkit";
import type { TextRange } from "@lidlift/core/rules/schemas";
import type {
	Citation,
	RulebookChunkRow,
} from "@lidlift/db/models/rules-models";
import { isListItem } from "../layout/prose";
import { countAnswerForms } from "./question-types";
import { findTokens, findWords, listTerms } from "./terms";

/** A chunk that a search found. */
export interface Match extends Pick<Citation, "rulebookId" | "position"> {
	/** For each concept of the query that the chunk has: the terms that matched, and their score. */
	hits: { terms: string[]; score: number }[];
}

/** A shorter sentence is usually the title of a step. */
const MIN_QUOTE_LENGTH = 30;
const ANSWER_FORM_BONUS = 0.2;

function isWithin(inner: TextRange, outer: TextRange): boolean {
	return inner.start >= outer.start && inner.end <= outer.end;
}

/** The total score of the `hits` that have a term in `text`. */
export function scoreText(text: string, hits: Match["hits"]): number {
	const ownTerms = new Set(listTerms(text));
	return sumBy(hits, ({ terms, score }) =>
		terms.some((term) => ownTerms.has(term)) ? score : 0,
	);
}

/** Adds the sentence after a title, and the list after a colon. */
function extendQuote(
	{ start, end }: TextRange,
	{ text, sentences }: RulebookChunkRow,
): TextRange {
	const introducesList = text[end - 1] === ":";
	const quote = { start, end };
	for (const next of sentences.filter((sentence) => sentence.start >= end)) {
		const isShort =
			quote.end - start < MIN_QUOTE_LENGTH && text[next.start - 1] !== "\n";
		if (!isShort && !(introducesList && isListItem(text.slice(next.start))))
			break;
		quote.end = next.end;
	}
	return quote;
}

/** Quotes the sentence of `chunk` that has the best of `hits`, and marks the words that matched. */
export function citeChunk(
	chunk: RulebookChunkRow,
	hits: Match["hits"],
	question = "",
): Citation {
	const { rulebookId, position, heading, text, sentences } = chunk;
	const tokens = findTokens(text).filter(({ term }) =>
		hits.some(({ terms }) => terms.includes(term)),
	);
	const bestSentence = maxBy(sentences, ({ start, end }) => {
		const sentence = text.slice(start, end);
		// Every sentence is about its heading, so repeating the heading's words adds little.
		const score =
			scoreText(`${heading}\n${sentence}`, hits) +
			scoreText(sentence, hits) / 4;
		return (
			score * (1 + ANSWER_FORM_BONUS * countAnswerForms(question, sentence))
		);
	});
	return {
		rulebookId,
		position,
		marks: findWords(text)
			.filter((word) => tokens.some((token) => isWithin(word, token)))
			.map(({ start, end }) => ({ start, end })),
		quote: bestSentence
			? extendQuote(bestSentence, chunk)
			: { start: 0, end: text.length },
	};
}
