const LATIN = "abcdefghijklmnopqrstuvwxyz";

/** The word itself, then what one slip could have turned into it: letters swapped, one too many, one missing, one wrong. */
export function oneSlipAway(word: string): string[] {
	const letters = [...word];
	const alphabet = [...new Set([...LATIN, ...letters])];
	const cuts = letters.map((letter, at) => ({
		before: letters.slice(0, at).join(""),
		letter,
		next: letters[at + 1] ?? "",
		rest: letters.slice(at + 2).join(""),
	}));
	const guesses = [
		...cuts.map(
			({ before, letter, next, rest }) => before + next + letter + rest,
		),
		...cuts.map(({ before, next, rest }) => before + next + rest),
		...cuts.flatMap(({ before, letter, next, rest }) =>
			alphabet.flatMap((other) => [
				before + other + letter + next + rest,
				before + other + next + rest,
			]),
		),
	];
	return [...new Set([word, ...guesses])];
}
