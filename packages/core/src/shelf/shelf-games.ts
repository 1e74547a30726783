import { indexCopies } from "../copies/copy-index";
import { getExactRating } from "../games/ratings";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { getBorrowerName } from "../loans/describe-loan";
import { findAwayGameIds, indexOpenLoans } from "../loans/open-loans";
import type { PlayTally } from "./play-tallies";
import type { ShelfEntry } from "./schemas";

/** A shelf entry with all that the shelf shows, filters or sorts by. */
export interface ShelfGame
	extends
		Pick<ShelfEntry, "status" | "tags" | "addedAt" | "addedBy">,
		PlayTally {
	game: Game;
	rating: number | null;
	favorite: boolean;
	/** Another game on the shelf has this very name, so the year must tell them apart. */
	hasNamesake: boolean;
	/** Undefined unless a copy is lent out. */
	borrowerNames: string | undefined;
	/** Every copy is lent out. */
	isAway: boolean;
	isForTrade: boolean;
	/** Null unless the game is on the wishlist. */
	priority: number | null;
}

export function listShelfGames(
	{
		shelf,
		games,
		personal,
		copies,
		loans,
		wishes,
		...borrowers
	}: Pick<
		Library,
		| "shelf"
		| "games"
		| "personal"
		| "copies"
		| "loans"
		| "wishes"
		| "people"
		| "guests"
	>,
	tallies: ReadonlyMap<string, PlayTally>,
): ShelfGame[] {
	const awayGameIds = findAwayGameIds(loans, copies);
	const copiesByGameId = indexCopies(copies);
	const loansByGameId = indexOpenLoans(loans);
	const nameCounts = new Map<string | undefined, number>();
	for (const gameId of shelf.keys()) {
		const name = games.get(gameId)?.name;
		nameCounts.set(name, (nameCounts.get(name) ?? 0) + 1);
	}
	return [...shelf.values()].flatMap(
		({ gameId, status, tags, addedAt, addedBy }) => {
			const game = games.get(gameId);
			if (!game) return [];
			const rating = getExactRating(personal.get(gameId));
			const favorite = personal.get(gameId)?.favorite ?? false;
			const { playCount = 0, lastPlayedOn = null } = tallies.get(gameId) ?? {};
			return {
				game,
				status,
				tags,
				addedAt,
				addedBy,
				rating,
				favorite,
				playCount,
				lastPlayedOn,
				hasNamesake: nameCounts.get(game.name) !== 1,
				borrowerNames: loansByGameId
					.get(gameId)
					?.map((loan) => getBorrowerName(loan, borrowers))
					.join(", "),
				isAway: awayGameIds.has(gameId),
				isForTrade:
					copiesByGameId
						.get(gameId)
						?.some((copy) => copy.status === "forTrade") ?? false,
				priority:
					(status === "wishlist" && wishes.get(gameId)?.priority) || null,
			};
		},
	);
}
