const LETTER = /[\p{L}\p{N}]\p{M}*/gu;

/** Returns the two-letter abbreviations of `name`, the most natural first: "Jo" for Jon, "JB" for Jon B. */
export function listInitials(name: string): [string, ...string[]] {
	const [[first, ...otherLetters] = [], ...otherWords] = name
		.split(/\s+/)
		.map((word): string[] => word.match(LETTER) ?? [])
		.filter((letters) => letters.length > 0);
	if (!first) return [[...name.trim()][0] ?? "?"];

	const initial = first.toUpperCase();
	const [preferred = initial, ...alternatives] = [
		...otherWords.reverse().map(([letter = ""]) => letter.toUpperCase()),
		...otherLetters,
	].map((letter) => initial + letter);
	return [preferred, ...alternatives];
}
