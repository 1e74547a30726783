import { hashText } from "@lidlift/core/hash-text";
import { isFinalApiError } from "@lidlift/core/http/api-error";
import type { Route } from "@lidlift/core/http/define-route";
import { editHeaders } from "@lidlift/core/http/headers";
import type { Device } from "../device";
import type { Send } from "../send-as";
import { backlogOf } from "./backlog";
import type { EditQueue } from "./edit-queue";
import { editRoutes } from "./edit-routes";
import type { Outcome, QueuedEdit } from "./queued-edit";

// An upload that stalls must not hold up the queue for ever.
const PHOTO_TIMEOUT_MS = 120_000;

async function sendEdit(
	edit: QueuedEdit,
	send: Send,
	toUpload: Device["toUpload"],
): Promise<Outcome> {
	const file = "photo" in edit.input ? toUpload(edit.input.photo) : undefined;
	const { baseNote } = edit.known;
	const headers = {
		[editHeaders.id]: edit.id,
		[editHeaders.stamp]: String(edit.stamp),
		[editHeaders.shelfId]: edit.shelfId,
		...(baseNote !== undefined && {
			[editHeaders.baseNoteHash]: String(hashText(baseNote)),
		}),
	};
	try {
		await send<Route>(editRoutes[edit.name], { ...edit.input, file } as never, {
			headers,
			...(file && { timeout: PHOTO_TIMEOUT_MS }),
		});
		return { state: "acknowledged" };
	} catch (error) {
		if (!isFinalApiError(error)) throw error;
		return { state: "refused", code: error.code, message: error.message };
	}
}

/** Sends the waiting edits in order. Throws at the first one that has to be tried again. */
export async function sendQueue(
	queue: EditQueue,
	send: Send,
	toUpload: Device["toUpload"],
): Promise<void> {
	for (;;) {
		const [edit] = backlogOf(queue.edits()).waiting;
		if (!edit) return;
		await queue.settle(edit, await sendEdit(edit, send, toUpload));
	}
}
