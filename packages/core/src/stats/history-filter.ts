import { filterPlaysByPlace } from "../plays/place-stats";
import type { Play } from "../plays/schemas";
import { usesGame } from "./game-stats";
import { inPeriod, type Period } from "./period";
import { getPlayerStats } from "./player-stats";

/** An empty value leaves that filter off. */
export interface HistoryFilter {
	gameId: string;
	playerKey: string;
	placeKey: string;
	period: Period;
}

export function filterHistory(
	plays: readonly Play[],
	{ gameId, playerKey, placeKey, period }: HistoryFilter,
): readonly Play[] {
	let matches = plays;
	// First, because the list of players to choose from has already cached the stats of `plays`.
	if (playerKey)
		matches =
			getPlayerStats(plays).find(({ key }) => key === playerKey)?.plays ?? [];
	if (period)
		matches = matches.filter((play) => inPeriod(play.playedOn, period));
	if (gameId) matches = matches.filter((play) => usesGame(play, gameId));
	if (placeKey) matches = filterPlaysByPlace(matches, placeKey);
	return matches;
}
