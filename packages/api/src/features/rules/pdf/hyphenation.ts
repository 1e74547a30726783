const BROKEN_WORD = /(?<!\p{L})(\p{L}+)[-‐\u00ad]\n(\p{L}+)/gu;

/** Makes a function that joins a paragraph's lines. The book's own words tell "re-source" from "face-down". */
export function lineJoinerFor(
	bookLines: string[],
): (lines: string[]) => string {
	const unbroken = bookLines.join("\n").replace(BROKEN_WORD, " ").toLowerCase();
	const words = new Set(unbroken.match(/\p{L}+(?:-\p{L}+)*/gu));
	const isKnown = (word: string): boolean => words.has(word.toLowerCase());

	function mend(_broken: string, head: string, tail: string): string {
		const compound = `${head}-${tail}`;
		if (isKnown(head + tail)) return head + tail;
		return isKnown(compound) ||
			(head.length > 2 && isKnown(head) && isKnown(tail))
			? compound
			: head + tail;
	}
	return (lines) =>
		lines
			.join("\n")
			.replace(BROKEN_WORD, mend)
			.replaceAll("\u00ad", "")
			.replace(/\s+/g, " ");
}
