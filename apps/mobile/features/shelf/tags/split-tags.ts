/** The tags in `text`, separated by Latin or CJK commas. */
export function splitTags(text: string): string[] {
	return text
		.split(/[,，、]/)
		.map((tag) => tag.trim())
		.filter(Boolean);
}
