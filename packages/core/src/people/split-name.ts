const VISIBLE_LETTER_COUNT = 4;

/**
 * Returns the lines of `name` for a narrow column. A single word that starts like one of `otherNames` would be
 * truncated to the same text, so its second line shows the word from where they differ.
 */
export function splitName(
	name: string,
	otherNames: readonly string[],
): string[] {
	const [firstWord = "", ...otherWords] = name.split(" ");
	if (otherWords.length > 0) return [firstWord, otherWords.join(" ")];
	const letters = [...name];
	const sharedCount = Math.max(
		...otherNames.map(([...other]) =>
			letters.findIndex((letter, index) => letter !== other[index]),
		),
	);
	return sharedCount < VISIBLE_LETTER_COUNT
		? [name]
		: [name, `…${letters.slice(sharedCount - 1).join("")}`];
}
