import { redirectPlay } from "@lidlift/core/games/redirects";
import { byGameId } from "@lidlift/core/index-rows";
import type { Play } from "@lidlift/core/plays/schemas";
import { libraryOfParts } from "@lidlift/core/sync/library-of-parts";
import type { MonthOfPlays, Parts } from "@lidlift/core/sync/schemas";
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
function collectValidPlays(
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

export function buildLibrary(snapshot: Snapshot): LocalLibrary {
	const { parts, etag } = snapshot;
	const months = snapshot.months ?? [];
	const library = libraryOfParts(parts);
	// With an ETag, all parts and months match one manifest, so no play needs validating.
	const plays = etag
		? months.flatMap((month) => month.plays)
		: collectValidPlays(months, library.games);
	// A friend's play keeps the game that its logger chose, and counts here towards that game's replacement.
	const redirects = library.account.gameRedirects ?? {};
	const hasRedirects = Object.keys(redirects).length > 0;
	return {
		...library,
		removed: byGameId(parts.shelf.data.removed),
		plays: hasRedirects
			? plays.map((play) => redirectPlay(play, redirects))
			: plays,
	};
}
