import { ApiError } from "@lidlift/core/http/api-error";
import type { QueuedEdit } from "../queue/queued-edit";
import { applyEdit } from "./apply-edit";
import { keepUnchanged } from "./keep-unchanged";
import type { LocalLibrary } from "./local-library";

type Overlay = (
	snapshot: LocalLibrary,
	queue: readonly QueuedEdit[],
) => LocalLibrary;

/** A newer snapshot may leave no place for an edit. It is still sent, and the server decides. */
function applyIfItFits(library: LocalLibrary, edit: QueuedEdit): LocalLibrary {
	try {
		return applyEdit(library, edit);
	} catch (error) {
		if (error instanceof ApiError) return library;
		throw error;
	}
}

/** Lays the queue over a snapshot. While the queue only grows, only its new edits are applied. */
export function createOverlay(first: LocalLibrary): Overlay {
	let last = { snapshot: first, edits: [] as QueuedEdit[], library: first };
	return (snapshot, queue) => {
		const edits = queue.filter(({ outcome }) => outcome.state !== "refused");
		const hasOnlyGrown =
			snapshot === last.snapshot &&
			last.edits.every(({ input }, at) => input === edits[at]?.input);
		const library = hasOnlyGrown
			? edits.slice(last.edits.length).reduce(applyIfItFits, last.library)
			: edits.reduce(applyIfItFits, snapshot);
		last = { snapshot, edits, library: keepUnchanged(last.library, library) };
		return last.library;
	};
}
