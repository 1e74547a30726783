// Unicode does not decompose these, yet people type them without the stroke or ligature.
const PLAIN_LETTERS = new Map(
	Object.entries({
		ß: "ss",
		æ: "ae",
		œ: "oe",
		ø: "o",
		ł: "l",
		đ: "d",
		ı: "i",
		ς: "σ",
	}),
);

const NON_ASCII = /[^ -~]/;

function toUnaccentedLowerCase(text: string): string {
	return (
		text
			.normalize("NFKD")
			.toLowerCase()
			// Only Latin and Greek marks are accents. Elsewhere a mark makes another letter (ハ, バ).
			.replace(/([a-z\u00df-\u024f\u0370-\u03ff])\p{M}+/gu, "$1")
			.normalize("NFC")
			.replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
	);
}

/** Most names are ASCII, and Unicode property classes are slow to compile and to match. */
function foldAsciiName(name: string): string {
	const words = name
		.toLowerCase()
		.replace(/['`]/g, "")
		.replace(/[^a-z0-9]+/g, " ")
		.trim();
	return words || name.trim();
}

/** A name as lower-case words without accents or punctuation: "Café Intl." is "cafe intl". */
export function foldName(name: string): string {
	if (!NON_ASCII.test(name)) return foldAsciiName(name);
	const words = toUnaccentedLowerCase(name)
		.replace(/['’`]/g, "")
		.replace(/[^\p{L}\p{N}\p{M}]+/gu, " ")
		.trim();
	// "???" and "🎲" are names too, and must not all fold to the same nothing.
	return /[\p{L}\p{N}]/u.test(words) ? words : name.trim();
}

/** Equal for two spellings of one game's name, whatever their spacing. */
export function nameKey(name: string): string {
	return foldName(name).replaceAll(" ", "");
}

/** Orders names as a shelf does: no leading article, and 7 before 18. */
export function sortKey(name: string): string {
	return foldName(name.trim().replace(/^(the|an?)\s+/i, "")).replace(
		/\d+/g,
		(digits) => digits.padStart(8, "0"),
	);
}

export function compareText(a: string, b: string): number {
	return a < b ? -1 : a > b ? 1 : 0;
}
