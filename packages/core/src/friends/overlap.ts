import { sortKeyOf } from "../games/name-keys";
import { indexGames } from "../games/same-game";
import type { Game } from "../games/schemas";
import { compareText } from "../names";
import { uniteTags } from "../shelf/tags";
import type { OwnedGame } from "./schemas";
import { fillUnknownFacts } from "./shelf-copies";

/** In drawing order, left to right. */
export const overlapRegions = ["mine", "both", "theirs"] as const;
export type OverlapRegion = (typeof overlapRegions)[number];
export type OverlapCounts = Record<OverlapRegion, number>;

export interface OverlapGame extends OwnedGame {
	region: OverlapRegion;
	/** Only the friend owns it, and it is on the viewer's wishlist. */
	isWishlisted: boolean;
	/** Another game on either shelf has the same name, so the row must show the year. */
	hasNamesake: boolean;
}

interface Shelves {
	mine: readonly OwnedGame[];
	theirs: readonly OwnedGame[];
	myWishlist: readonly OwnedGame[];
}

type UnsortedGame = Omit<OverlapGame, "hasNamesake">;

function sortAndMarkNamesakes(items: readonly UnsortedGame[]): OverlapGame[] {
	// One key lookup per item instead of two per comparison.
	const entries = items
		.map((item) => ({ item, key: sortKeyOf(item.game) }))
		.sort((a, b) => compareText(a.key, b.key));
	return entries.map(
		({ item: { game, tags, region, isWishlisted } }, index) => {
			const hasNamesake =
				entries[index - 1]?.item.game.name === game.name ||
				entries[index + 1]?.item.game.name === game.name;
			return { game, tags, region, isWishlisted, hasNamesake };
		},
	);
}

/** `listedIds` maps the id of a friend's game to that of the viewer's copy, under which their expansions nest. */
function redirectBaseGames(
	game: Game,
	listedIds: ReadonlyMap<string, string>,
): Game {
	if (!game.baseGameIds.some((id) => listedIds.has(id))) return game;
	const baseGameIds = [
		...new Set(game.baseGameIds.map((id) => listedIds.get(id) ?? id)),
	];
	return { ...game, baseGameIds, expansionOfId: baseGameIds[0] ?? null };
}

/**
 * Assigns every owned game of two shelves to a region, sorted by name. A common game is listed
 * as the viewer's copy, so that a play logged from the list joins the viewer's earlier plays.
 */
export function compareShelves({
	mine,
	theirs,
	myWishlist,
}: Shelves): OverlapGame[] {
	const myIndex = indexGames(mine);
	const wishlistIndex = indexGames(myWishlist);
	const matchedCopies = new Set<OwnedGame>();
	const items: UnsortedGame[] = [];
	const listedIds = new Map<string, string>();

	for (const theirCopy of theirs) {
		const myCopies = myIndex.matches(theirCopy.game);
		if (myCopies.length === 0) {
			const isWishlisted = wishlistIndex.matches(theirCopy.game).length > 0;
			items.push({
				game: theirCopy.game,
				tags: theirCopy.tags,
				region: "theirs",
				isWishlisted,
			});
			continue;
		}
		// One manual game can match two catalog games of one name, and must not be listed twice.
		const copy = myCopies.find((item) => !matchedCopies.has(item)) ?? theirCopy;
		for (const myCopy of myCopies) matchedCopies.add(myCopy);
		if (copy.game.id !== theirCopy.game.id)
			listedIds.set(theirCopy.game.id, copy.game.id);
		items.push({
			game: fillUnknownFacts(copy.game, theirCopy.game),
			tags: uniteTags(copy.tags, theirCopy.tags),
			region: "both",
			isWishlisted: false,
		});
	}
	for (const myCopy of mine) {
		if (!matchedCopies.has(myCopy))
			items.push({
				game: myCopy.game,
				tags: myCopy.tags,
				region: "mine",
				isWishlisted: false,
			});
	}

	for (const item of items) item.game = redirectBaseGames(item.game, listedIds);
	return sortAndMarkNamesakes(items);
}

/** Counts games, not expansions. */
export function countRegions(items: readonly OverlapGame[]): OverlapCounts {
	const counts = { mine: 0, both: 0, theirs: 0 };
	for (const { game, region } of items) if (!game.isExpansion) counts[region]++;
	return counts;
}
