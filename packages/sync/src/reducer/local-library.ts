import { mapCollections } from "@lidlift/core/collection-registry";
import { shelfChanged } from "@lidlift/core/edits/errors";
import type { Game } from "@lidlift/core/games/schemas";
import { notFound } from "@lidlift/core/http/api-error";
import type { Library } from "@lidlift/core/library";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import type { EditName } from "../queue/edit-routes";
import type { EditOf } from "../queue/queued-edit";

export interface LocalLibrary extends Library {
	/** Entries taken off the shelf, by game id, for Undo to put back. */
	removed: ReadonlyMap<string, ShelfEntry>;
}

export type Reducers<Names extends EditName> = {
	[Name in Names]: (library: LocalLibrary, edit: EditOf<Name>) => LocalLibrary;
};

export function emptyLibrary(profile: Profile): LocalLibrary {
	const { id, handle, displayName } = profile;
	return {
		account: { profile, household: null, waitingRequests: 0 },
		games: new Map(),
		shelf: new Map(),
		keptAside: new Map(),
		removed: new Map(),
		...mapCollections(() => new Map()),
		plays: [],
		people: new Map([[id, { id, handle, displayName, isFriend: false }]]),
	};
}

export function requireGame(library: Library, gameId: string): Game {
	const game = library.games.get(gameId);
	if (!game) throw notFound("Game");
	return game;
}

export function requireShelf(library: LocalLibrary, shelfId: string): void {
	if (getShelfId(library.account.profile) !== shelfId) throw shelfChanged();
}
