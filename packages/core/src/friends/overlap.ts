import { uniteTags } from "../records/tags";
import type { OwnedGame } from "../shapes/friends";
import { byName } from "../shelf/sorting";
import { indexGames } from "./same-game";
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
	const items: Omit<OverlapGame, "hasNamesake">[] = [];

	for (const theirCopy of theirs) {
		const myCopies = myIndex.matches(theirCopy.game);
		if (myCopies.length === 0) {
			const isWishlisted = wishlistIndex.matches(theirCopy.game).length > 0;
			items.push({ ...theirCopy, region: "theirs", isWishlisted });
			continue;
		}
		// One manual game can match two catalog games of one name, and must not be listed twice.
		const copy = myCopies.find((item) => !matchedCopies.has(item)) ?? theirCopy;
		for (const myCopy of myCopies) matchedCopies.add(myCopy);
		items.push({
			game: fillUnknownFacts(copy.game, theirCopy.game),
			tags: uniteTags(copy.tags, theirCopy.tags),
			region: "both",
			isWishlisted: false,
		});
	}
	for (const myCopy of mine) {
		if (!matchedCopies.has(myCopy))
			items.push({ ...myCopy, region: "mine", isWishlisted: false });
	}

	items.sort((a, b) => byName(a.game, b.game));
	return items.map((item, index) => ({
		...item,
		hasNamesake: [items[index - 1], items[index + 1]].some(
			(neighbour) => neighbour?.game.name === item.game.name,
		),
	}));
}

export function countRegions(items: readonly OverlapGame[]): OverlapCounts {
	const counts = { mine: 0, both: 0, theirs: 0 };
	for (const { region } of items) counts[region]++;
	return counts;
}
