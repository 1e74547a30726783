import { campaigns } from "@lidlift/core/campaigns/collection";
import { guests, type GuestRecord } from "@lidlift/core/guests/collection";
import { GuestIndex } from "@lidlift/core/guests/guest-index";
import { notFound } from "@lidlift/core/http/api-error";
import { findClaimableParticipant } from "@lidlift/core/people/claim-guest";
import { groups } from "@lidlift/core/people/groups";
import { replacePartyGuest } from "@lidlift/core/people/party";
import { guestsOf } from "@lidlift/core/plays/guests";
import { takeSeat } from "@lidlift/core/plays/play-records";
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

export const guestEdits: Reducers<
	"updateGuest" | "renameGuest" | "claimGuest" | "offerPlays"
> = {
	claimGuest(library, { input: { params } }) {
		const guestId = params.id;
		const profileId = library.account.profile.id;
		if (!library.guests.has(guestId)) throw notFound("Guest");
		const plays = library.plays.map((play) => {
			const participant =
				play.createdBy === profileId &&
				findClaimableParticipant(play, guestId, profileId);
			return participant ? takeSeat(play, participant.id, profileId) : play;
		});
		let updated: LocalLibrary = { ...library, plays };
		for (const collection of [groups, campaigns]) {
			const records = [...library[collection.name].values()].map((party) =>
				replacePartyGuest(party, guestId, profileId),
			);
			updated = writeRecords(updated, collection, records);
		}
		const hasPlays = guestsOf(plays, profileId).some(
			({ id }) => id === guestId,
		);
		return hasPlays ? updated : writeRecords(updated, guests, [], [guestId]);
	},

	// The plays change only when the friend accepts.
	offerPlays: (library) => library,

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
