import { sumBy } from "es-toolkit";
import { mergeBoxes } from "@lidlift/core/rules/boxes";
import type { Box } from "@lidlift/core/rules/schemas";
import { groupAdjacent } from "./group-adjacent";
import { BROKEN_WORD, type HyphenResolver } from "./hyphenation";
import type { Word } from "./lines";
import { NUMBER_MARKER } from "./prose";

export interface Sentence {
	text: string;
	/** One for each line. */
	boxes: Box[];
}

/** Text without punctuation is split after this many characters. */
const MAX_SENTENCE_LENGTH = 450;
const ABBREVIATION = /^\(?(e\.g|i\.e|Mr|Mrs|Dr|St|vs)\.$/;
const UNSPACED_SCRIPT =
	/[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff00-\uffef]{2}/u;

/** Chinese and Japanese put no space between words or sentences. */
function getSeparator(before: string, after: string): string {
	return UNSPACED_SCRIPT.test(before.slice(-1) + after.slice(0, 1)) ? "" : " ";
}

function sharesLine(word: Word, previous: Word): boolean {
	return Math.abs(word.baseline - previous.baseline) < word.size / 2;
}

function continuesSentence(
	word: Word,
	previous: Word,
	sentence: Word[],
): boolean {
	const length = sumBy(sentence, ({ text }) => text.length + 1);
	if (length > MAX_SENTENCE_LENGTH || /[。！？]$/.test(previous.text))
		return false;
	const isMarker =
		sentence.length === 1 && NUMBER_MARKER.test(`${previous.text} `);
	const hasStop =
		/[.!?]["”)]?$/.test(previous.text) && !ABBREVIATION.test(previous.text);
	return isMarker || !hasStop || !/^["“(]?\p{Lu}/u.test(word.text);
}

function joinWords(words: Word[], resolveHyphen: HyphenResolver): string {
	return words
		.map((word, index) => {
			const next = words[index + 1];
			if (!next) return word.text;
			return !sharesLine(next, word) && BROKEN_WORD.test(word.text)
				? resolveHyphen(word.text, next.text)
				: word.text + getSeparator(word.text, next.text);
		})
		.join("")
		.replaceAll("\u00ad", "");
}

export function toSentences(
	words: Word[],
	resolveHyphen: HyphenResolver,
): Sentence[] {
	return groupAdjacent(words, continuesSentence).map((sentence) => ({
		text: joinWords(sentence, resolveHyphen),
		boxes: groupAdjacent(sentence, sharesLine).map((line) =>
			mergeBoxes(line.map(({ box }) => box)),
		),
	}));
}

export function joinSentences(sentences: Sentence[]): string {
	return sentences.reduce(
		(joined, { text }) =>
			joined ? joined + getSeparator(joined, text) + text : text,
		"",
	);
}
