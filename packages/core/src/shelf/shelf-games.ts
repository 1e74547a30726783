import { getExactRating } from "../games/ratings";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { getBorrowerName } from "../loans/describe-loan";
import { findAwayGameIds, indexOpenLoans } from "../loans/open-loans";
import type { PlayTallies, PlayTally } from "./play-tallies";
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

/** Without play counts, which `addPlayTallies` fills in. */
export function listShelfGames({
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
>): ShelfGame[] {
	const awayGameIds = findAwayGameIds(loans, copies);
	const loansByGameId = indexOpenLoans(loans);
	const tradedGameIds = new Set<string>();
	copies.forEach(({ gameId, status }) => {
		if (status === "forTrade") tradedGameIds.add(gameId);
	});

	const items: ShelfGame[] = [];
	const itemsByName = new Map<string, ShelfGame>();
	shelf.forEach(({ gameId, status, tags, addedAt, addedBy }) => {
		const game = games.get(gameId);
		if (!game) return;
		const personalData = personal.get(gameId);
		const namesake = itemsByName.get(game.name);
		if (namesake) namesake.hasNamesake = true;
		const item: ShelfGame = {
			game,
			status,
			tags,
			addedAt,
			addedBy,
			rating: getExactRating(personalData),
			favorite: personalData?.favorite ?? false,
			playCount: 0,
			lastPlayedOn: null,
			hasNamesake: namesake !== undefined,
			borrowerNames: loansByGameId
				.get(gameId)
				?.map((loan) => getBorrowerName(loan, borrowers))
				.join(", "),
			isAway: awayGameIds.has(gameId),
			isForTrade: status === "owned" && tradedGameIds.has(gameId),
			priority: (status === "wishlist" && wishes.get(gameId)?.priority) || null,
		};
		items.push(item);
		itemsByName.set(game.name, item);
	});
	return items;
}

export function addPlayTallies(
	items: readonly ShelfGame[],
	tallies: PlayTallies,
): ShelfGame[] {
	return items.map((item) => {
		const tally = tallies.get(item.game.id);
		return tally
			? {
					...item,
					playCount: tally.playCount,
					lastPlayedOn: tally.lastPlayedOn,
				}
			: item;
	});
}
