import { blankPersonal } from "@lidlift/core/games/game-records";
import type { PersonalGameData } from "@lidlift/core/games/personal-data";
import type { Game } from "@lidlift/core/games/schemas";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";

type Change = Partial<Omit<PersonalGameData, "gameId">>;

/** The person's own rating, favorite and note for a game, on the shelf or off it. */
export function usePersonal(
	game: Game,
): [PersonalGameData, (change: Change, baseNote?: string) => Promise<boolean>] {
	const edit = useEdit();
	const personal = useLibrary((library) => library.personal.get(game.id));
	return [
		personal ?? blankPersonal(game.id),
		(body, baseNote) =>
			toastFailure(
				edit(
					"updatePersonal",
					{ params: { id: game.id }, body },
					{ games: [game], baseNote },
				),
			),
	];
}
