import type { Account } from "./account/schemas";
import type { CollectionMaps } from "./collection-registry";
import type { Game } from "./games/schemas";
import type { Play } from "./plays/schemas";
import type { Person } from "./profile/schemas";
import type { ShelfEntry } from "./shelf/schemas";

/**
 * Everything that one person has without a connection. It never changes in place:
 * a part, or a record in it, keeps its identity until it changes, so both can key a memo.
 */
export interface Library extends CollectionMaps {
	account: Account;
	/** Every game that the other parts name, by id. Screens get them with the shelf's own details applied. */
	games: ReadonlyMap<string, Game>;
	/** `games` without the shelf's details, where that differs. Read it with `getOriginalGame`. */
	originalGames?: ReadonlyMap<string, Game>;
	/** The shelf in use, which in a household is the shared one, by game id. */
	shelf: ReadonlyMap<string, ShelfEntry>;
	/** Personal games that were not brought into the household, by game id. */
	keptAside: ReadonlyMap<string, ShelfEntry>;
	/** Entries taken off the shelf, by game id. They keep their tags, and Undo puts them back. */
	removed: ReadonlyMap<string, ShelfEntry>;

	/** Own and tagged plays, newest first by playedOn, loggedAt and id. Undated ones come last. */
	plays: readonly Play[];
	/** Oneself, friends, housemates and whoever sits in a play, by profile id. */
	people: ReadonlyMap<string, Person>;
}
