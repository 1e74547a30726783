import { guests, type GuestRecord } from "@lidlift/core/guests/collection";
import { GuestIndex } from "@lidlift/core/guests/guest-index";
import {
	planGuestRename,
	renameGuest,
	type GuestRename,
} from "@lidlift/core/plays/rename-guest";
import { toGuestPlayer, type Player } from "@lidlift/core/plays/seats";
import { parseRecordEdit, type RecordEdit } from "../queue/subjects";
import type { LocalLibrary, Reducers } from "./local-library";
import {
	applyRecordEdit,
	redirectCollections,
	writeRecords,
} from "./record-edits";

/** Returns a play's input with its guests resolved, and the library with the guests that this creates. */
export function resolveGuests<
	Input extends {
		participants?: (Partial<Player> & { id?: string })[];
		roundOf?: string | null;
	},
>(library: LocalLibrary, input: Input): [LocalLibrary, Input] {
	const index = new GuestIndex(library.guests.values());
	const participants = input.participants?.map((participant) =>
		index.resolvePlayer(participant, {
			// Only an edit that 1.0 queued lacks guest ids. It must give the same result each time it is applied.
			createId: () => String(participant.id),
			adoptsId: Boolean(input.roundOf),
		}),
	);
	return [
		writeRecords(library, guests, [...index.changed.values()]),
		{ ...input, participants },
	];
}

function renameInPlays(
	library: LocalLibrary,
	rename: Pick<GuestRename, "source" | "target">,
): LocalLibrary {
	const plays = library.plays.map((play) =>
		play.createdBy === library.account.profile.id
			? renameGuest(play, rename)
			: play,
	);
	return { ...library, plays };
}

export const guestEdits: Reducers<"updateGuest" | "renameGuest"> = {
	updateGuest(library, edit) {
		const updated = applyRecordEdit(
			library,
			parseRecordEdit(edit) as RecordEdit,
			edit.shelfId,
		);
		const guest = toGuestPlayer(
			updated.guests.get(edit.input.params.id) as GuestRecord,
		);
		return edit.input.body.name
			? renameInPlays(updated, { source: guest, target: guest })
			: updated;
	},

	renameGuest(library, { input: { body } }) {
		const { record, redirects, ...rename } = planGuestRename(
			new GuestIndex(library.guests.values()),
			body,
		);
		const updated = writeRecords(
			renameInPlays(library, rename),
			guests,
			record ? [record] : [],
		);
		return redirectCollections(updated, { target: guests.name, redirects });
	},
};
