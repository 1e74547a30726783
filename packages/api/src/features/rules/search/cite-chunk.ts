import { maxBy, sumBy } from "es-toolkit";
import type { TextRange } from "@lidlift/core/rules/schemas";
import type {
	Citation,
	RulebookChunkRow,
} from "@lidlift/db/models/rules-models";
import { isListItem } from "../layout/prose";
import { findTokens, findWords } from "./terms";

/** A chunk that a search found. */
export interface Match extends Pick<Citation, "rulebookId" | "position"> {
	/** For each concept of the query that the chunk has: the terms that matched, and their score. */
	hits: { terms: string[]; score: number }[];
}

/** A shorter sentence is usually the title of a step. */
const MIN_QUOTE_LENGTH = 30;

function isWithin(inner: TextRange, outer: TextRange): boolean {
	return inner.start >= outer.start && inner.end <= outer.end;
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
): Citation {
	const { rulebookId, position, text, sentences } = chunk;
	const tokens = findTokens(text).filter(({ term }) =>
		hits.some(({ terms }) => terms.includes(term)),
	);
	const bestSentence = maxBy(sentences, (sentence) => {
		const ownTokens = tokens.filter((token) => isWithin(token, sentence));
		return sumBy(hits, ({ terms, score }) =>
			ownTokens.some(({ term }) => terms.includes(term)) ? score : 0,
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
