import type { ImportCounts } from "@lidlift/core/imports/job-schemas";
import { plural } from "@lidlift/core/words";

/** "30 games and 79 plays". Empty when there are neither. */
export function formatCounts({ owned, wishlist, plays }: ImportCounts): string {
	const gameCount = owned + wishlist;
	const parts = [];
	if (gameCount > 0) parts.push(plural(gameCount, "game"));
	if (plays > 0) parts.push(plural(plays, "play"));
	return parts.join(" and ");
}
