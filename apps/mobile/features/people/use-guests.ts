import { useMemo } from "react";
import type { GuestRecord } from "@lidlift/core/guests/collection";
import { compareText } from "@lidlift/core/names";
import { guestsOf, type Guest } from "@lidlift/core/plays/guests";
import { useCollection } from "@/lib/library/use-collection";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";

/** The guests in the viewer's own plays, by play count descending. */
export function useGuests(): Guest[] {
	const viewerId = useSession().profile.id;
	const plays = useLibrary((library) => library.plays);
	return useMemo(() => guestsOf(plays, viewerId), [plays, viewerId]);
}

export type GuestWithRecord = Guest & GuestRecord;

/** All of the viewer's guests, including those with no play, by play count descending. */
export function useAllGuests(): GuestWithRecord[] {
	const records = useCollection("guests");
	const guestsWithPlays = useGuests();
	return useMemo(() => {
		const tallies = new Map(guestsWithPlays.map((guest) => [guest.id, guest]));
		return records
			.map((record) => ({
				key: record.id,
				playCount: 0,
				lastPlayedOn: null,
				...tallies.get(record.id),
				...record,
			}))
			.sort((a, b) => b.playCount - a.playCount || compareText(a.name, b.name));
	}, [records, guestsWithPlays]);
}
