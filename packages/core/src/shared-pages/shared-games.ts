import { describePriority } from "../copies/wishes";
import { compareText, sortKey } from "../names";
import type { SharedGame } from "./schemas";

/** The middle of the scale, "Like to have". */
const DEFAULT_PRIORITY = 3;

/** By priority, then by name. Games on a shelf have no priority. */
export function sortSharedGames(items: readonly SharedGame[]): SharedGame[] {
	return items
		.map((item) => ({
			item,
			priority: item.priority ?? DEFAULT_PRIORITY,
			key: sortKey(item.game.name),
		}))
		.sort((a, b) => a.priority - b.priority || compareText(a.key, b.key))
		.map(({ item }) => item);
}

/** "Expansion · For trade". Empty when nothing applies. */
export function describeSharedGame({
	game,
	priority = null,
	isForTrade,
	isAway,
}: SharedGame): string {
	return [
		describePriority({ priority }),
		game.isExpansion && "Expansion",
		isForTrade && "For trade",
		isAway && "Away on loan",
	]
		.filter(Boolean)
		.join(" · ");
}
