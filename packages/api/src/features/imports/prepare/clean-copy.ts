import { copies, type CopyDetails } from "@lidlift/core/copies/collection";
import type { SourceCopy } from "@lidlift/core/imports/copy-flags";
import type { Summary } from "../summary";
import { cleanName } from "./clean-text";

const fieldSchemas = copies.createSchema().shape;

/** An invalid value is left out, and the copy keeps its other fields. */
export function cleanCopy(source: SourceCopy, summary: Summary): CopyDetails {
	const entries = Object.entries(source).flatMap(([field, sourceValue]) => {
		const value =
			typeof sourceValue === "string" ? cleanName(sourceValue) : sourceValue;
		if (value === null || value === undefined) return [];
		if (fieldSchemas[field as keyof CopyDetails].safeParse(value).success)
			return [[field, value] as const];
		summary.remark(
			"Prices, currencies and purchase dates that can't be read were left out.",
		);
		return [];
	});
	return { ...copies.defaults, ...Object.fromEntries(entries) };
}
