import { compareText } from "../names";
import { tagKey } from "./tags";

export interface TagCount {
	tag: string;
	count: number;
}

/** Every tag in use, the most used first. */
export function countTags(
	items: Iterable<{ tags: readonly string[] }>,
): TagCount[] {
	const counts = new Map<string, TagCount>();
	for (const { tags } of items) {
		for (const tag of tags) {
			const key = tagKey(tag);
			const counted = counts.get(key);
			if (counted) counted.count++;
			else counts.set(key, { tag, count: 1 });
		}
	}
	return [...counts]
		.sort(
			([keyA, a], [keyB, b]) => b.count - a.count || compareText(keyA, keyB),
		)
		.map(([, counted]) => counted);
}
