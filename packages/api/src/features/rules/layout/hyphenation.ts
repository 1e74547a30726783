import type { Line } from "./lines";

/** Returns `head` as it is written before `tail`, the first word of the next line. */
export type HyphenResolver = (head: string, tail: string) => string;

export const BROKEN_WORD = /\p{L}[-‐\u00ad]$/u;

function normalizeWord(text: string): string {
	return /\p{L}+(?:-\p{L}+)*/u.exec(text.toLowerCase())?.[0] ?? "";
}

/** The rulebook's own words tell "re-source" from "face-down". */
export function createHyphenResolver(lines: Line[]): HyphenResolver {
	const wholeWords = new Set<string>();
	let isTail = false;
	for (const { text } of lines.flatMap(({ words }) => words)) {
		const isHead = BROKEN_WORD.test(text);
		if (!isHead && !isTail) wholeWords.add(text);
		isTail = isHead;
	}
	const vocabulary = new Set([...wholeWords].map(normalizeWord));

	return (headText, tailText) => {
		const [head, tail] = [normalizeWord(headText), normalizeWord(tailText)];
		const isCompound =
			!vocabulary.has(head + tail) &&
			(head.includes("-") ||
				vocabulary.has(`${head}-${tail}`) ||
				(head.length > 2 && vocabulary.has(head) && vocabulary.has(tail)));
		return headText.slice(0, -1) + (isCompound ? "-" : "");
	};
}
