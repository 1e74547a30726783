import type { MergeRequest } from "../collections/define-collection";
import type { GameEditScope } from "../games/edit-scope";
import type { GameRedirects } from "../games/redirects";
import { byGameId } from "../index-rows";
import { mergeTrackedItems, type TrackedItem } from "./tracked-items";

/** Replaces manual games by other games in one household's records: a link, a merge of duplicates or a copy for an edit. */
export interface GameReplacement {
	redirects: GameRedirects;
	scope: GameEditScope;
	stamp: number;
	/** Set for a link, the one replacement that a person asks for. */
	requester?: MergeRequest & { profileId: string };
}

/** Takes one shelf's `items`, and returns those to write under the replacements' ids. */
export function redirectShelfItems<Item extends TrackedItem>(
	items: readonly Item[],
	{ redirects, stamp }: GameReplacement,
): Item[] {
	const stored = byGameId(items);
	const written = new Map<string, Item>();
	for (const source of items) {
		const gameId = redirects[source.gameId];
		if (!gameId) continue;
		const target = written.get(gameId) ?? stored.get(gameId);
		written.set(
			gameId,
			target ? mergeTrackedItems(target, source, stamp) : { ...source, gameId },
		);
	}
	return [...written.values()];
}
