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
	// Counted by spelling first, so that each spelling is normalized once.
	const spellingCounts = new Map<string, number>();
	for (const { tags } of items)
		for (const tag of tags)
			spellingCounts.set(tag, (spellingCounts.get(tag) ?? 0) + 1);

	const counts = new Map<string, TagCount>();
	for (const [tag, count] of spellingCounts) {
		const key = tagKey(tag);
		const counted = counts.get(key);
		if (counted) counted.count += count;
		else counts.set(key, { tag, count });
	}
	return [...counts]
		.sort(
			([keyA, a], [keyB, b]) => b.count - a.count || compareText(keyA, keyB),
		)
		.map(([, counted]) => counted);
}
