import { tooManyTags } from "../edits/errors";
import {
	trackTimestamps,
	type TimestampTracker,
} from "../edits/field-timestamps";
import { limits } from "../limits";

/** "Party" and "party" are one tag; "2" and "2+" are not. */
export function tagKey(tag: string): string {
	return tag.normalize("NFC").toLowerCase();
}

/** Each tag once, in its first spelling. */
export function uniteTags(...lists: (readonly string[])[]): string[] {
	const byKey = new Map<string, string>();
	for (const tag of lists.flat())
		if (!byKey.has(tagKey(tag))) byKey.set(tagKey(tag), tag);
	return [...byKey.values()];
}

function claimTag(timestamps: TimestampTracker, tag: string): boolean {
	return timestamps.claim(`tag:${tagKey(tag)}`);
}

/** Each tag has a timestamp of its own, so two devices that tag one game both keep their tag. */
export function changeTags(
	tags: readonly string[],
	change: { addTags?: readonly string[]; removeTags?: readonly string[] },
	timestamps: TimestampTracker,
): string[] {
	const claimed = (list: readonly string[] = []) =>
		list.filter((tag) => claimTag(timestamps, tag));
	const gone = new Set(claimed(change.removeTags).map(tagKey));
	const changed = uniteTags(
		tags.filter((tag) => !gone.has(tagKey(tag))),
		claimed(change.addTags),
	);
	// A merge of two shelves may have left more than the limit, and those can still be taken off.
	if (changed.length > Math.max(limits.tagsPerGame, tags.length))
		throw tooManyTags();
	return changed;
}

/** Renames a tag in its place, or deletes it. Gives back the same entry when it has no such tag. */
export function renameTag<Entry extends { tags: string[] }>(
	entry: Entry,
	{ from, to }: { from: string; to: string | null },
	timestamps: TimestampTracker = trackTimestamps(),
): Entry {
	const isRenamed = (tag: string) => tagKey(tag) === tagKey(from);
	if (!entry.tags.some(isRenamed) || !claimTag(timestamps, from)) return entry;
	const replacement = to !== null && claimTag(timestamps, to) ? [to] : [];
	const tags = entry.tags.flatMap((tag) =>
		isRenamed(tag) ? replacement : tag,
	);
	return { ...entry, tags: uniteTags(tags) };
}
