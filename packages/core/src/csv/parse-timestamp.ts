import { z } from "zod";
import { instant } from "../field-schemas";

const timestampWithOffset = z.iso.datetime({ offset: true });
const OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** Converts an ISO 8601 timestamp to UTC. A space can replace the "T", and a missing offset means UTC. */
export function parseTimestamp(text: string): string | null {
	const isoText = text
		.trim()
		.toUpperCase()
		.replace(" ", "T")
		.replace(/([+-]\d\d)(\d\d)$/, "$1:$2");
	const timestamp = OFFSET.test(isoText) ? isoText : `${isoText}Z`;
	if (!timestampWithOffset.safeParse(timestamp).success) return null;
	return instant.safeParse(new Date(timestamp).toISOString()).data ?? null;
}
