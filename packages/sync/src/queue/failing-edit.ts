import { ApiError } from "@lidlift/core/http/api-error";
import { NoConnection } from "../api-client";
import type { EditQueue } from "./edit-queue";
import type { QueuedEdit } from "./queued-edit";

/** How long one failing edit may block the edits behind it. */
export const MAX_FAILING_MS = 5 * 60_000;

/** True for a 5xx, and for a photo upload without a response, which a slow link or a proxy's size limit causes every time. */
export function mayBeCausedByEdit(error: unknown, edit: QueuedEdit): boolean {
	if (error instanceof ApiError) return error.status >= 500;
	return error instanceof NoConnection && "photo" in edit.input;
}

/** Records that `edit` failed although a pull succeeded. After `MAX_FAILING_MS`, the edit is marked as refused. */
export async function recordFailure(
	queue: EditQueue,
	edit: QueuedEdit,
	serverTime: number,
): Promise<{ isRefused: boolean }> {
	const { outcome } = edit;
	if (outcome.state !== "waiting" || outcome.failingSince === undefined) {
		await queue.settle(edit, { state: "waiting", failingSince: serverTime });
		return { isRefused: false };
	}
	const isRefused = serverTime - outcome.failingSince >= MAX_FAILING_MS;
	if (isRefused)
		await queue.settle(edit, {
			state: "refused",
			code: "repeated_failure",
			message:
				"This change keeps failing. It's safe on this device, so try again later.",
		});
	return { isRefused };
}
