import type { Play } from "@lidlift/core/plays/schemas";
import type { QueuedEdit } from "./queue/queued-edit";
import type { LocalLibrary } from "./reducer/local-library";
import { createOverlay } from "./reducer/overlay";
import type { Page } from "./snapshot/pages";
import { redirectPlays } from "./snapshot/snapshot";

/** The plays of `newestPlays` with `edits` applied. Omits the page's oldest day, which can continue on the next page. */
export function listRecentPlays(
	base: LocalLibrary,
	newestPlays: Page,
	edits: readonly QueuedEdit[],
): Play[] {
	const plays = redirectPlays(newestPlays.records as Play[], base.account);
	const oldestDay = plays.at(-1)?.playedOn ?? "";
	const library = { ...base, plays };
	return createOverlay(library)(library, edits).plays.filter(
		({ playedOn }) => playedOn !== null && playedOn > oldestDay,
	);
}
