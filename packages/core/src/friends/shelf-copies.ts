import { pickMissingFacts } from "../games/apply-shelf-details";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import type { ShelfStatus } from "../shelf/schemas";
import type { OwnedGame } from "./schemas";

/** The viewer's games with this `status`, in the shape that the server gives for a friend's shelf. */
export function listShelfCopies(
	{ shelf, games }: Pick<Library, "shelf" | "games">,
	status: ShelfStatus,
): OwnedGame[] {
	return [...shelf.values()].flatMap((entry) => {
		const game = games.get(entry.gameId);
		return game && entry.status === status ? { game, tags: entry.tags } : [];
	});
}

/** Returns `game` with each null value taken from `fallback`. */
export function fillUnknownFacts(game: Game, fallback: Game): Game {
	const missingFacts = pickMissingFacts(fallback, game);
	// Keeps the object's identity, which keys the cache of normalized names.
	return Object.keys(missingFacts).length > 0
		? { ...game, ...missingFacts }
		: game;
}
