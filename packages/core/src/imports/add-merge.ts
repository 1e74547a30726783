import type { NameMerge } from "./mapping-schemas";

/** Merges are not applied transitively, so earlier merges into `merge.name` are redirected to its target. */
export function addMerge(merges: NameMerge[], merge: NameMerge): NameMerge[] {
	const redirected = merges
		.filter(({ name }) => name !== merge.name)
		.map((other) =>
			other.into === merge.name ? { ...merge, name: other.name } : other,
		);
	return [...redirected, merge];
}
