import type { Play } from "@lidlift/core/plays/schemas";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";

/** Undoes a deletion. Call the function from a render before it: a game that only `play` references is evicted with it. */
export function useRestorePlay(): (play: Play) => Promise<boolean> {
	const edit = useEdit();
	const knownGames = useLibrary((library) => library.games);
	return (play) => {
		const games = [play.gameId, ...play.expansionIds].flatMap(
			(id) => knownGames.get(id) ?? [],
		);
		return toastFailure(
			edit("restorePlay", { params: { id: play.id } }, { play, games }),
		);
	};
}
