import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { listNames } from "@/features/shelf/statuses";

/** What a scanner says of a game whose status is `current`, and whether adding it to `target` would be a duplicate. */
export function describeListing(
	current: ShelfStatus | undefined,
	target: ShelfStatus,
): { note: string; isDuplicate: boolean } | undefined {
	if (!current) return undefined;
	const isDuplicate = current === "owned" || current === target;
	return {
		note: `${isDuplicate ? "Already on" : "On"} ${listNames[current]}`,
		isDuplicate,
	};
}
