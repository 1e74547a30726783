import { useMemo } from "react";
import { guestsOf, type Guest } from "@lidlift/core/plays/guests";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";

/** The guests in the viewer's own plays, by play count descending. */
export function useGuests(): Guest[] {
	const viewerId = useSession().profile.id;
	const plays = useLibrary((library) => library.plays);
	return useMemo(() => guestsOf(plays, viewerId), [plays, viewerId]);
}
