import { groupAdjacent } from "./group-adjacent";

export const LIST_MARKER =
	/^(?:[•●▪■◆►▸‣◦]\s*|(?:[*–-]|\d{1,2}[.)]|[a-zA-Z]\))\s+)/;

export function endsSentence(text: string): boolean {
	return /[.!?:。]["'”’)]*$/.test(text);
}

export function splitSentences(text: string): string[] {
	return text.split(
		/(?<=[^\d\s][.!?]["”)]?|\S \d{1,4}[.!?])\s+(?=["“(]?\p{Lu})|(?<=。)/u,
	);
}

/** Gathers texts into runs of about `length` characters. */
export function gather(
	texts: string[],
	length: number,
	divider: string,
): string[] {
	return groupAdjacent(
		texts,
		(text, run) => run.join(divider).length + text.length < length,
	).map((run) => run.join(divider));
}

/** Parts a long text between its sentences, or failing that between its words. */
export function splitToLength(text: string, length: number): string[] {
	const pieces = splitSentences(text).flatMap((sentence) =>
		sentence.length > 2 * length
			? gather(sentence.split(" "), length, " ")
			: sentence,
	);
	return gather(pieces, length, " ");
}
