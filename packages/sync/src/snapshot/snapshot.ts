import type { Play } from "@lidlift/core/shapes/play";
import type { MonthOfPlays, Parts } from "@lidlift/core/shapes/sync";
import type { LocalLibrary } from "../reducer/local-library";

/** What the server last said. */
export interface Snapshot {
	parts: Parts;
	/** Null while the plays are still on their way: the shelf doesn't wait for them. */
	months: readonly MonthOfPlays[] | null;
	/** The ETag of the manifest that all of this matches. */
	etag: string | null;
	/** By the server's clock. */
	pulledAt: number;
}

function byKey<Value>(
	records: readonly Value[],
	keyOf: (record: Value) => string,
): Map<string, Value> {
	return new Map(records.map((record) => [keyOf(record), record]));
}

const idOf = ({ id }: { id: string }): string => id;
const gameIdOf = ({ gameId }: { gameId: string }): string => gameId;

/** A play that changed in the middle of a pull may be in two months, or name a game that the next pull brings. */
function playsOf(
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

export function toLibrary({ parts, months }: Snapshot): LocalLibrary {
	const games = byKey(parts.games.data, idOf);
	const { items, keptAside, removed } = parts.shelf.data;
	return {
		account: parts.account.data,
		games,
		shelf: byKey(items, gameIdOf),
		keptAside: byKey(keptAside, gameIdOf),
		removed: byKey(removed, gameIdOf),
		personal: byKey(parts.personal.data, gameIdOf),
		people: byKey(parts.people.data, idOf),
		plays: playsOf(months ?? [], games),
	};
}
