import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { plural } from "@lidlift/core/words";
import { showToast } from "@lidlift/ui/lib/toast";
import { useEdit } from "@/lib/library/use-edit";
import { toastFailure } from "@/lib/toast-failure";
import { listNames, moveFrom } from "./statuses";

/** Each takes games of one list, and the list that they are on. */
type ShelfActions = Record<
	"move" | "remove",
	(games: Game[], from: ShelfStatus) => Promise<void>
>;

function describeGames(games: Game[]): string {
	return (games.length === 1 && games[0]?.name) || plural(games.length, "game");
}

export function useShelfActions(): ShelfActions {
	const edit = useEdit();

	function update(
		games: Game[],
		change: { status: ShelfStatus } | { removed: boolean },
	) {
		const gameIds = games.map(({ id }) => id);
		return toastFailure(edit("updateShelf", { body: { gameIds, ...change } }));
	}

	return {
		async move(games, from) {
			const { to } = moveFrom[from];
			if (!(await update(games, { status: to }))) return;
			showToast(`Moved ${describeGames(games)} to ${listNames[to]}`, {
				onUndo: () => update(games, { status: from }),
			});
		},
		async remove(games, from) {
			if (!(await update(games, { removed: true }))) return;
			showToast(`Removed ${describeGames(games)} from ${listNames[from]}`, {
				onUndo: () => update(games, { removed: false }),
			});
		},
	};
}
