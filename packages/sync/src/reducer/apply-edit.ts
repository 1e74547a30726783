import type { EditName } from "../queue/edit-routes";
import type { EditOf, Known } from "../queue/queued-edit";
import { parseRecordEdit, type RecordEdit } from "../queue/subjects";
import { coverEdits } from "./cover-edits";
import { gameEdits } from "./game-edits";
import { guestEdits } from "./guest-edits";
import type { LocalLibrary, Reducers } from "./local-library";
import { playEdits } from "./play-edits";
import { applyRecordEdit } from "./record-edits";
import { shelfEdits } from "./shelf-edits";

/** Every other edit belongs to a collection. */
const reducers: Partial<Reducers<EditName>> = {
	...shelfEdits,
	...gameEdits,
	...coverEdits,
	...playEdits,
	...guestEdits,
};

function withMissing<Value extends { id: string }>(
	records: ReadonlyMap<string, Value>,
	known: readonly Value[] = [],
): ReadonlyMap<string, Value> {
	const missing = known.filter(({ id }) => !records.has(id));
	if (!missing.length) return records;
	const all = new Map(records);
	for (const record of missing) all.set(record.id, record);
	return all;
}

function withKnown(library: LocalLibrary, known: Known): LocalLibrary {
	// The snapshot lists every friend, so whoever it lacks is no longer one.
	const people = known.people?.map((one) => ({ ...one, isFriend: false }));
	return {
		...library,
		games: withMissing(library.games, known.games),
		people: withMissing(library.people, people),
	};
}

/** The library as it will be once the server has the edit. Throws the ApiError of a rule that it breaks. */
export function applyEdit<Name extends EditName>(
	library: LocalLibrary,
	edit: EditOf<Name>,
): LocalLibrary {
	const completed = withKnown(library, edit.known);
	return (
		reducers[edit.name]?.(completed, edit) ??
		applyRecordEdit(
			completed,
			parseRecordEdit(edit) as RecordEdit,
			edit.shelfId,
		)
	);
}
