import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { toastFailure } from "@/lib/toast-failure";
import { useShelve } from "./use-shelve";

/** Resolves to whether the game was added. A toast says so, or says why not. */
export function useAddGame(): (
	game: Game,
	status: ShelfStatus,
) => Promise<boolean> {
	const shelve = useShelve();
	return (game, status) => toastFailure(shelve(game, status));
}
