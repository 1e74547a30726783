import {
	mapCollections,
	type CollectionMaps,
} from "@lidlift/core/collection-registry";
import type { Play } from "@lidlift/core/plays/schemas";
import { sameData } from "../same-data";
import type { LocalLibrary } from "./local-library";

function keep<Value>(before: Value | undefined, after: Value): Value {
	return before !== undefined && sameData(before, after) ? before : after;
}

export function keepInMap<Value>(
	before: ReadonlyMap<string, Value>,
	after: ReadonlyMap<string, Value>,
): ReadonlyMap<string, Value> {
	if (before === after) return before;
	if (before.size === 0 && after.size > 0) return after;
	const kept = new Map<string, Value>();
	let changed = before.size !== after.size;
	for (const [id, record] of after) {
		const old = before.get(id);
		const current = keep(old, record);
		kept.set(id, current);
		changed ||= current !== old;
	}
	return changed ? kept : before;
}

function countCommonSuffix(
	before: readonly Play[],
	after: readonly Play[],
): number {
	const maxCount = Math.min(before.length, after.length);
	let count = 0;
	while (count < maxCount && before.at(-1 - count) === after.at(-1 - count))
		count++;
	return count;
}

/** Most changes affect the newest plays, so the unchanged suffix is neither indexed nor compared. */
function keepPlays(
	before: readonly Play[],
	after: readonly Play[],
): readonly Play[] {
	if (before === after) return before;
	if (before.length === 0 && after.length > 0) return after;
	const suffixLength = countCommonSuffix(before, after);
	const oldHead = before.slice(0, before.length - suffixLength);
	const oldPlaysById = new Map(oldHead.map((play) => [play.id, play]));
	const newHead = after
		.slice(0, after.length - suffixLength)
		.map((play) => keep(oldPlaysById.get(play.id), play));
	const isUnchanged =
		newHead.length === oldHead.length &&
		newHead.every((play, index) => play === oldHead[index]);
	return isUnchanged ? before : newHead.concat(after.slice(newHead.length));
}

/** The new library, in which every part and record that says the same as before is the same object. */
export function keepUnchanged(
	before: LocalLibrary,
	after: LocalLibrary,
): LocalLibrary {
	const kept: LocalLibrary = {
		account: keep(before.account, {
			...after.account,
			profile: keep(before.account.profile, after.account.profile),
			household: keep(before.account.household, after.account.household),
		}),
		games: keepInMap(before.games, after.games),
		shelf: keepInMap(before.shelf, after.shelf),
		keptAside: keepInMap(before.keptAside, after.keptAside),
		removed: keepInMap(before.removed, after.removed),
		...(mapCollections(({ name }) =>
			keepInMap<object>(before[name], after[name]),
		) as CollectionMaps),
		people: keepInMap(before.people, after.people),
		plays: keepPlays(before.plays, after.plays),
	};
	const parts = Object.keys(kept) as (keyof LocalLibrary)[];
	return parts.every((part) => kept[part] === before[part]) ? before : kept;
}
