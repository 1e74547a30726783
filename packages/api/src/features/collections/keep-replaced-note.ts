import { randomUUID } from "node:crypto";
import { checkRecordCount } from "@lidlift/core/collections/records";
import {
	replacedNotes,
	type ReplacedNote,
} from "@lidlift/core/games/replaced-notes";
import { hashText } from "@lidlift/core/hash-text";
import type { StoreEdit } from "../edits/apply-once";

interface NoteWrite extends Pick<ReplacedNote, "gameId" | "playId"> {
	previous: string | null;
	/** Undefined if the edit does not write the note. */
	requested: string | null | undefined;
	result: string | null;
}

/** Saves the text that a write would lose: the edit's own if it lost, or the previous one if the edit had not seen it. */
export async function keepReplacedNote(
	{ store, viewer, baseNoteHash }: StoreEdit,
	{ gameId, playId, previous, requested, result }: NoteWrite,
): Promise<void> {
	if (requested === undefined || requested === previous) return;
	const isApplied = result === requested;
	const hasSeenPrevious =
		baseNoteHash === undefined || baseNoteHash === hashText(previous ?? "");
	const text = isApplied ? previous : requested;
	if ((isApplied && hasSeenPrevious) || !text?.trim()) return;

	const ownerId = viewer.id;
	const rows = await store.readRecords(replacedNotes, {
		ownerId,
		ids: [gameId],
		target: "games",
	});
	// A note is saved at each pause in typing, and each save supersedes the one that it continues.
	const superseded = rows
		.flatMap(({ record, deleted }) => (deleted ? [] : (record as ReplacedNote)))
		.filter((note) => note.gameId === gameId && note.playId === playId)
		.find((note) => note.text === text || hashText(note.text) === baseNoteHash);
	if (!superseded)
		checkRecordCount(
			replacedNotes,
			(await store.countRecords(replacedNotes, ownerId)) + 1,
		);
	const record = { id: superseded?.id ?? randomUUID(), gameId, playId, text };
	await store.saveRecords(replacedNotes, [
		{ record, ownerId, profileId: ownerId, stamps: {} },
	]);
}
