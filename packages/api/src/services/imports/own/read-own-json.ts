import type { ImportBatch } from "@lidlift/core/imports/batch";

/** Undefined unless the JSON is our own export. */
export function readOwnJson(_json: unknown): ImportBatch | undefined {
	return undefined;
}
