// Reserved by file systems or in a multipart header. Expo also leaves [ ] | ^ unescaped in a file URI, which Android then rejects.
const UNSAFE_CHARACTERS = /[[\]|^/\\:*?"<>%\p{Cc}]/gu;

// A name is limited to 255 bytes, and a code point takes up to 4.
const MAX_STEM_CODE_POINTS = 60;

function truncateFileName(name: string): string {
	const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? "";
	const stem = name.slice(0, name.length - extension.length);
	return [...stem].slice(0, MAX_STEM_CODE_POINTS).join("") + extension;
}

/** A readable name that both platforms can write: "Azul [EN].pdf" becomes "Azul (EN).pdf". */
export function sanitizeFileName(name: string): string {
	return truncateFileName(name)
		.replaceAll("[", "(")
		.replaceAll("]", ")")
		.replace(UNSAFE_CHARACTERS, "-");
}

/** A writable name that the server decodes back to `name`. */
export function encodeFileName(name: string): string {
	return truncateFileName(name).replace(UNSAFE_CHARACTERS, encodeURIComponent);
}
