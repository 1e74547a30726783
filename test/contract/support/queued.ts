import { randomUUID } from "node:crypto";
import { editHeaders } from "@lidlift/core/http/headers";

/** Call options for an edit that comes from a device's queue. */
export function queued(stamp: number, shelfId?: string) {
	return {
		headers: {
			[editHeaders.id]: randomUUID(),
			[editHeaders.stamp]: String(stamp),
			...(shelfId && { [editHeaders.shelfId]: shelfId }),
		},
	};
}
