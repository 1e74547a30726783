import {
	collectionEdits,
	type CollectionEdit,
} from "@lidlift/core/collection-registry";
import type { RecordFields } from "@lidlift/core/collections/define-collection";
import {
	listReferences,
	type Reference,
} from "@lidlift/core/collections/references";
import { PLAY_REFERENCES } from "@lidlift/core/plays/fields";
import type { QueuedEdit } from "./queued-edit";

export interface RecordEdit extends CollectionEdit {
	key: string;
	fields: RecordFields;
}

/** Undefined unless the edit belongs to a collection. */
export function parseRecordEdit({
	name,
	input,
}: {
	name: string;
	input: object;
}): RecordEdit | undefined {
	const edit = collectionEdits.get(name);
	const { params, body: fields = {} } = input as {
		params?: { id: string };
		body?: RecordFields;
	};
	return edit && { ...edit, key: params?.id ?? (fields.id as string), fields };
}

/** The games, people and records that a play's or a record's edit writes a reference to. */
export function listEditReferences(edit: QueuedEdit): Reference[] {
	if (edit.name === "createPlay" || edit.name === "updatePlay")
		return listReferences(edit.input.body, PLAY_REFERENCES);
	const recordEdit = parseRecordEdit(edit);
	if (!recordEdit) return [];
	const { collection, key, fields } = recordEdit;
	return listReferences(
		{ ...fields, [collection.key]: key },
		collection.references,
	);
}

/** The play that an edit makes or changes. */
export function playIdOf({ name, input }: QueuedEdit): string | undefined {
	switch (name) {
		case "createPlay":
			return input.body.id;
		case "updatePlay":
		case "deletePlay":
		case "restorePlay":
		case "leavePlay":
		case "removeDuplicatePlay":
		case "setPlayPhoto":
		case "removePlayPhoto":
			return input.params.id;
		default:
			return undefined;
	}
}

/** The games that must exist for an edit to apply, the main one first. */
export function gameIdsOf(edit: QueuedEdit): string[] {
	const { name, input } = edit;
	switch (name) {
		case "addToShelf":
			return [input.body.gameId];
		case "updateShelf":
			return input.body.gameIds;
		case "updateGame":
		case "setCoverPhoto":
			return [input.params.id];
		case "linkGame":
			return [input.params.id, input.body.gameId];
		default:
			return listEditReferences(edit).flatMap(({ target, id }) =>
				target === "games" ? id : [],
			);
	}
}

/** The seats that an edit fills or changes. */
export function seatsOf({ name, input }: QueuedEdit): {
	id?: string;
	profileId?: string | null;
	guestId?: string | null;
	guestName?: string | null;
	isAnonymous?: boolean;
}[] {
	const hasSeats = name === "createPlay" || name === "updatePlay";
	return hasSeats ? (input.body.participants ?? []) : [];
}
