/** Replaces line breaks and other control characters, so that user text can't pose as a header or as a line of our own. */
export function toSingleLine(text: string): string {
	return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}
