import { parseTimestamp } from "@lidlift/core/csv/parse-timestamp";
import { limits } from "@lidlift/core/limits";

const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Cut first, as a cut can leave half of a surrogate pair. */
export function cleanText(
	text: string | null | undefined,
	maxLength: number,
): string {
	return text?.slice(0, maxLength).replace(UNSTORABLE, "") ?? "";
}

export function cleanName(text: string | null | undefined): string | null {
	return cleanText(text?.trim(), limits.nameLength).trim() || null;
}

export function cleanInstant(text: string | null | undefined): string | null {
	return text ? parseTimestamp(text) : null;
}
