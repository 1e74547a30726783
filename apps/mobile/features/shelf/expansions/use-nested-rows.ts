import { useCallback, useMemo, useState } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { expansionName } from "@lidlift/core/shelf/expansion-name";
import type { GameGroup, GameItem } from "@lidlift/core/shelf/game-groups";
import { plural } from "@lidlift/core/words";
import { toggleItem } from "@/lib/toggle-item";

/** How a row relates to the rows around it. */
export interface Nesting {
	expansionCount: number;
	isExpanded?: boolean;
	/** The expansion without which the game does not fit the player filter. */
	requiredExpansion?: Game;
	/** Set on the row of a nested expansion. */
	baseGame?: Game;
}

export interface NestedRow<Item> extends Nesting {
	item: Item;
}

export function describeNesting(
	game: Game,
	{ requiredExpansion, expansionCount }: Nesting,
): string | undefined {
	if (requiredExpansion)
		return `Needs ${expansionName(requiredExpansion.name, game.name)}`;
	if (expansionCount > 0) return `+${plural(expansionCount, "expansion")}`;
}

/** Flattens `groups` to list rows. A group's expansions follow it once it is toggled open, or if `expandsAll`. */
export function useNestedRows<Item extends GameItem>(
	groups: readonly GameGroup<Item>[],
	expandsAll: boolean,
): { rows: NestedRow<Item>[]; toggleGroup?: (gameId: string) => void } {
	const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
	const toggleGroup = useCallback(
		(gameId: string) => setExpandedIds((ids) => toggleItem(ids, gameId)),
		[],
	);
	const rows = useMemo(() => {
		const result: NestedRow<Item>[] = [];
		for (const { item, expansions, requiredExpansion } of groups) {
			const isExpanded =
				expansions.length > 0 &&
				(expandsAll || expandedIds.includes(item.game.id));
			result.push({
				item,
				expansionCount: expansions.length,
				isExpanded,
				requiredExpansion: requiredExpansion?.game,
			});
			if (!isExpanded) continue;
			for (const expansion of expansions)
				result.push({
					item: expansion,
					expansionCount: 0,
					baseGame: item.game,
				});
		}
		return result;
	}, [groups, expandsAll, expandedIds]);
	return { rows, toggleGroup: expandsAll ? undefined : toggleGroup };
}
