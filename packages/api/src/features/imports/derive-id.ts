import { hash } from "node:crypto";

/** The same uuid for the same parts, so that a second attempt finds what the first one made. */
export function deriveId(...parts: unknown[]): string {
	const hex = hash("sha256", JSON.stringify(parts));
	// `join` creates a flat string. A concatenation would retain `hex`, for each of a million ids.
	return [
		hex.slice(0, 8),
		hex.slice(8, 12),
		`8${hex.slice(13, 16)}`,
		`a${hex.slice(17, 20)}`,
		hex.slice(20, 32),
	].join("-");
}
