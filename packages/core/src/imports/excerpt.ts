/** The start of a user's text, on one line, to quote in a message. */
export function excerpt(text: string, length = 40): string {
	const letters = [
		...text
			.slice(0, 4 * length)
			.replace(/[\s\p{Cc}]+/gu, " ")
			.trim(),
	];
	return letters.length > length
		? `${letters.slice(0, length - 1).join("")}…`
		: letters.join("");
}
