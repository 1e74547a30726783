import { sumBy } from "es-toolkit";
import { excerpt } from "@lidlift/core/imports/excerpt";
import type { ImportJob } from "@lidlift/core/imports/job-schemas";
import { describeOmission } from "./describe-omission";

/** Past this many names in one list, a summary only counts. */
export const MAX_NAME_COUNT = 10_000;
const LONGEST_NAME = 120;

export type SummaryParts = Pick<ImportJob, "skipped" | "skips" | "remarks">;

/** Gathers what was left out, and why. */
export class Summary {
	private readonly groups = new Map<
		string,
		{ count: number; names: Map<string, number> }
	>();
	private readonly remarks = new Set<string>();
	private readonly omissions = new Map<
		string,
		{ count: number; pluralNoun: string }
	>();

	skip(reason: string, name: string | null, count = 1): void {
		const group = this.groups.get(reason) ?? {
			count: 0,
			names: new Map<string, number>(),
		};
		this.groups.set(reason, group);
		group.count += count;
		if (name === null) return;
		const shown = excerpt(name, LONGEST_NAME);
		if (group.names.has(shown) || group.names.size < MAX_NAME_COUNT)
			group.names.set(shown, (group.names.get(shown) ?? 0) + count);
	}

	remark(sentence: string): void {
		this.remarks.add(sentence);
	}

	/** Adds `count` to the remark for one kind of value that was left out. */
	countOmission(count: number, singularNoun: string, pluralNoun: string): void {
		const earlierCount = this.omissions.get(singularNoun)?.count ?? 0;
		this.omissions.set(singularNoun, {
			count: earlierCount + count,
			pluralNoun,
		});
	}

	include({ skips, remarks }: SummaryParts): void {
		for (const sentence of remarks) this.remark(sentence);
		for (const { reason, count, names } of skips) {
			for (const named of names) this.skip(reason, named.name, named.count);
			this.skip(reason, null, count - total(names));
		}
	}

	parts(): SummaryParts {
		const skips = [...this.groups].map(([reason, { count, names }]) => ({
			reason,
			count,
			names: [...names].map(([name, count]) => ({ name, count })),
		}));
		const omissions = [...this.omissions].flatMap(
			([singularNoun, { count, pluralNoun }]) =>
				describeOmission(count, singularNoun, pluralNoun),
		);
		return {
			skipped: total(skips),
			skips,
			remarks: [...this.remarks, ...omissions],
		};
	}
}

function total(counted: { count: number }[]): number {
	return sumBy(counted, ({ count }) => count);
}
