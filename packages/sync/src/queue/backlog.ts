import type { QueuedEdit } from "./queued-edit";
import {
	gameIdsOf,
	listEditReferences,
	parseRecordEdit,
	playIdOf,
	seatsOf,
} from "./subjects";

export interface RefusedEdit {
	edit: QueuedEdit;
	code: string;
	message: string;
	/** Later edits that build on it, and wait with it. */
	dependents: QueuedEdit[];
}

/** The edits that the server does not have. */
export interface Backlog {
	/** Ready to go out, in order. */
	waiting: readonly QueuedEdit[];
	refused: readonly RefusedEdit[];
}

const onShelf = (shelfId: string, gameId: string): string =>
	`shelf ${shelfId} ${gameId}`;

function listRecordKeys(edit: QueuedEdit): string[] {
	const recordEdit = parseRecordEdit(edit);
	return recordEdit ? [`${recordEdit.collection.name} ${recordEdit.key}`] : [];
}

function makes(edit: QueuedEdit): string[] {
	if (parseRecordEdit(edit)?.action === "create") return listRecordKeys(edit);
	switch (edit.name) {
		case "createGame":
			return [`game ${edit.input.body.id}`];
		case "addToShelf":
			return [onShelf(edit.shelfId, edit.input.body.gameId)];
		case "createPlay":
			return [`play ${edit.input.body.id}`];
		default: {
			const old = new Set<unknown>(
				edit.known.play?.participants.map(({ id }) => id),
			);
			return seatsOf(edit).flatMap(({ id }) =>
				old.has(id) ? [] : `seat ${id}`,
			);
		}
	}
}

function needs(edit: QueuedEdit): string[] {
	const { name, input, shelfId } = edit;
	const playIds = [
		playIdOf(edit),
		name === "createPlay" && input.body.roundOf,
		name === "removeDuplicatePlay" && input.body.keptPlayId,
	];
	const seatIds = [
		...seatsOf(edit).map(({ id }) => id),
		...((name === "updatePlay" && input.body.removedParticipantIds) || []),
	];
	return [
		...gameIdsOf(edit).map((id) =>
			name === "updateShelf" ? onShelf(shelfId, id) : `game ${id}`,
		),
		...playIds.filter(Boolean).map((id) => `play ${id}`),
		...seatIds.map((id) => `seat ${id}`),
		...listRecordKeys(edit),
		...listEditReferences(edit).map(({ target, id }) => `${target} ${id}`),
	];
}

/** One refused edit holds back only what needs something that it would have made. */
export function backlogOf(queue: readonly QueuedEdit[]): Backlog {
	const waiting: QueuedEdit[] = [];
	const refused: RefusedEdit[] = [];
	const unmade = new Map<string, RefusedEdit>();

	for (const edit of queue) {
		const { outcome } = edit;
		if (outcome.state === "acknowledged") continue;
		let cause: RefusedEdit | undefined;
		if (outcome.state === "refused") {
			cause = {
				edit,
				code: outcome.code,
				message: outcome.message,
				dependents: [],
			};
			refused.push(cause);
		} else {
			const lacking = unmade.size && needs(edit).find((key) => unmade.has(key));
			cause = lacking ? unmade.get(lacking) : undefined;
			(cause?.dependents ?? waiting).push(edit);
		}
		if (cause) for (const key of makes(edit)) unmade.set(key, cause);
	}
	return { waiting, refused };
}
