import type { Play } from "@lidlift/core/plays/schemas";
import type { JobScope } from "../chunk-scope";
import { readCandidates } from "./repository";

/** Gives plays that were stored as JSON the current ids of their games. An element is undefined if its game was deleted. */
export async function redirectPlayGames(
	scope: JobScope,
	plays: Play[],
): Promise<(Play | undefined)[]> {
	if (plays.length === 0) return [];
	const candidates = await readCandidates(scope, {
		ids: plays.flatMap((play) => [play.gameId, ...play.expansionIds]),
		externalIds: [],
		nameKeys: [],
	});
	const getCurrentId = (id: string) => candidates.get(`id ${id}`)?.[0]?.gameId;
	return plays.map((play) => {
		const gameId = getCurrentId(play.gameId);
		if (!gameId) return undefined;
		const expansionIds = play.expansionIds.flatMap(
			(id) => getCurrentId(id) ?? [],
		);
		return { ...play, gameId, expansionIds: [...new Set(expansionIds)] };
	});
}
