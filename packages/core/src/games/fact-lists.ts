const MAX_RANGE_LENGTH = 100;

/** Reads "2, 4-6" as [2, 4, 5, 6]. Returns null if `text` has no count. */
export function parsePlayerCounts(text: string): number[] | null {
	const counts = new Set<number>();
	for (const [, first, last = first] of text.matchAll(
		/(\d{1,4})(?:\s?(?:[-–—]|to|bis|à)\s?(\d{1,4}))?/g,
	)) {
		const max = Math.min(Number(last), Number(first) + MAX_RANGE_LENGTH);
		for (let count = Math.max(1, Number(first)); count <= max; count++)
			counts.add(count);
	}
	return counts.size > 0 ? [...counts].sort((a, b) => a - b) : null;
}

/** Writes [2, 4, 5, 6] as "2, 4–6". */
export function formatPlayerCounts(counts: readonly number[]): string {
	const countSet = new Set(counts);
	return [...countSet]
		.filter((count) => !countSet.has(count - 1))
		.sort((a, b) => a - b)
		.map((first) => {
			let last = first;
			while (countSet.has(last + 1)) last++;
			return first === last ? `${first}` : `${first}–${last}`;
		})
		.join(", ");
}

/** Splits a list of names. "(Uncredited)" is BoardGameGeek's value for none. */
export function parseDesigners(text: string): string[] | null {
	const names = text
		.split(/[;|\n]|,(?! ?(?:[JS]r|II|III|IV)\b)/)
		.map((name) => name.trim())
		.filter((name) => name && name !== "(Uncredited)");
	return names.length > 0 ? names : null;
}
