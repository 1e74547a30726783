import { byGameId, libraryOfParts } from "@lidlift/core/library-of-parts";
import type { Play } from "@lidlift/core/shapes/play";
import type { MonthOfPlays, Parts } from "@lidlift/core/shapes/sync";
import type { LocalLibrary } from "../reducer/local-library";

/** The server's state as of the last pull. */
export interface Snapshot {
	parts: Parts;
	/** Null until the plays are loaded: the shelf renders without them. */
	months: readonly MonthOfPlays[] | null;
	/** The ETag of the manifest that `parts` and `months` match. */
	etag: string | null;
	/** Server time, in milliseconds. */
	pulledAt: number;
	/** Part of the snapshot is in memory only. */
	isStorageFull?: boolean;
}

/** A play that changed during a pull may appear in two months, or reference a game that only the next pull fetches. */
function collectPlays(
	months: readonly MonthOfPlays[],
	games: LocalLibrary["games"],
): Play[] {
	const plays = new Map<string, Play>();
	for (const month of months)
		for (const play of month.plays) {
			const hasGames =
				games.has(play.gameId) &&
				play.expansionIds.every((id) => games.has(id));
			if (hasGames && !plays.has(play.id)) plays.set(play.id, play);
		}
	return [...plays.values()];
}

export function buildLibrary({ parts, months }: Snapshot): LocalLibrary {
	const library = libraryOfParts(parts);
	return {
		...library,
		removed: byGameId(parts.shelf.data.removed),
		plays: collectPlays(months ?? [], library.games),
	};
}
