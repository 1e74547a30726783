import { buildManualGame, changeGame } from "@lidlift/core/games/game-records";
import type { GameFacts } from "@lidlift/core/games/schemas";
import {
	findNamesake,
	getReenteredFacts,
} from "@lidlift/core/shelf/find-namesake";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { useShelve } from "../use-shelve";

export function useAddByHand(): (
	facts: GameFacts,
	status: ShelfStatus,
) => Promise<void> {
	const library = useLibrary();
	const edit = useEdit();
	const shelve = useShelve();

	async function gameFor(facts: GameFacts) {
		const namesake = findNamesake(facts, library);
		if (!namesake) {
			const body = { ...facts, id: newId() };
			await edit("createGame", { body });
			return buildManualGame(body);
		}
		if (library.shelf.has(namesake.id)) return namesake;
		const change = getReenteredFacts(facts);
		await edit("updateGame", { params: { id: namesake.id }, body: change });
		return changeGame(namesake, change);
	}

	return async (facts, status) => shelve(await gameFor(facts), status);
}
