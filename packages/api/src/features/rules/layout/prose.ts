export const BULLET = "•";
export const CELL_DIVIDER = "|";

export const BULLET_MARKER = /^(?:[•●▪■◆►▸‣◦»]\s*|[*–-]\s+)/;
export const NUMBER_MARKER = /^\(?(?:\d{1,2}|[a-zA-Z]|[ivx]{2,4})[.)]\s+/;

/** Matches a paragraph that only illustrates a rule, and a legal notice. */
export const ASIDE =
	/^(for )?(example|tip|hint|designer['’]?s? note)s?\b|©|all rights reserved/i;

export function isListItem(text: string): boolean {
	return BULLET_MARKER.test(text) || NUMBER_MARKER.test(text);
}

export function endsSentence(text: string): boolean {
	return /[.!?:。！？]["'”’)]*$/.test(text);
}

export function startsInLowerCase(text: string): boolean {
	return /^\p{Ll}/u.test(text);
}

export function isUpperCase(text: string): boolean {
	return /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
}
