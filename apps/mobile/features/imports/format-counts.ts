import type { ImportCounts } from "@lidlift/core/imports/job-schemas";
import { plural } from "@lidlift/core/words";

/** "30 games, 79 plays and 1 rulebook". Empty when there are none. */
export function formatCounts({
	owned,
	wishlist,
	plays,
	rulebooks = 0,
}: ImportCounts): string {
	return Object.entries({
		game: owned + wishlist,
		play: plays,
		rulebook: rulebooks,
	})
		.flatMap(([noun, count]) => (count > 0 ? plural(count, noun) : []))
		.join(", ")
		.replace(/(.*), /, "$1 and ");
}
