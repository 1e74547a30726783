/** Stands for a glyph that its font maps to no text. */
export const UNMAPPED = "\ufffd";

/** English spelling tells the ligatures apart. The first pattern that matches decides. */
const LIGATURE_PATTERNS = Object.entries({
	ffl: /(shu|ba)\ufffd[ei]/i,
	ffi: /\b(in|un)?(di|e|o|su|tra)\ufffdc/i,
	ff: /\b(in|un)?(a|e|o|di|su|bu|blu|cli|sta|stu|sheri|tari)\ufffd/i,
	Th: /^\W?\ufffd(e[ny]?\b|at\b|eir|ere|ese|is\b|ose|ree|ro|us\b)/,
	fl: /\ufffd([aiouy]|e[cex])/,
	fi: /\ufffd[a-z]/,
});

/** Restores an unmapped ligature in `word`, and removes any other unmapped glyphs. */
export function restoreLigature(word: string): string {
	if (!word.includes(UNMAPPED)) return word;
	const parts = word.split(UNMAPPED);
	if (parts.length > 2) return parts.join("");
	const [letters = ""] =
		LIGATURE_PATTERNS.find(([, pattern]) => pattern.test(word)) ?? [];
	return parts.join(letters);
}
