import { plural } from "@lidlift/core/words";

/** The summary remark for `count` values that were not imported. Empty if `count` is 0. */
export function describeOmission(
	count: number,
	singularNoun: string,
	pluralNoun?: string,
): string[] {
	return count > 0
		? [`Left out: ${plural(count, singularNoun, pluralNoun)}.`]
		: [];
}
