import { memoizeByText } from "../memoize-by-text";
import { foldName } from "../names";
import type { Play } from "../plays/schemas";

export interface PlayGroup {
	/** Shared by all spellings of `name`. */
	key: string;
	/** The spelling in the first of `plays`. */
	name: string;
	plays: Play[];
}

/** A role, variant, tag or place as it was typed, or a number. Null if the play does not have it. */
export type Label = string | number | null;

const normalizeLabel = memoizeByText(foldName);

export function getLabelKey(label: Label): string {
	return typeof label === "string"
		? normalizeLabel(label)
		: String(label ?? "");
}

/** Returns one group for each distinct label, by play count descending. A play is in a group at most once. */
export function groupPlays(
	plays: readonly Play[],
	getLabels: (play: Play) => readonly Label[],
): PlayGroup[] {
	const groups = new Map<string, PlayGroup>();
	for (const play of plays) {
		for (const label of getLabels(play)) {
			if (!label) continue;
			const key = getLabelKey(label);
			const group = groups.get(key);
			if (!group) groups.set(key, { key, name: String(label), plays: [play] });
			else if (group.plays.at(-1) !== play) group.plays.push(play);
		}
	}
	return [...groups.values()].sort((a, b) => b.plays.length - a.plays.length);
}

export function compareNumericKeys(
	a: { key: string },
	b: { key: string },
): number {
	return Number(a.key) - Number(b.key);
}
