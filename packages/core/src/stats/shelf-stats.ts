import type { Day } from "../days";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { compareText } from "../names";
import type { Play } from "../plays/schemas";
import { tallyPlays } from "../shelf/play-tallies";
import { computeShelfCost, type GameCost } from "../shelf/shelf-cost";
import { inPeriod, type Period } from "./period";

export interface CostRanking {
	/** Played games only, lowest cost per play first. */
	best: GameCost[];
	/** Highest first. An unplayed game ranks by its whole price. */
	worst: GameCost[];
}

export function listOwnedBaseGames({
	shelf,
	games,
}: Pick<Library, "shelf" | "games">): Game[] {
	return [...shelf.values()].flatMap(({ gameId, status }) => {
		const game = games.get(gameId);
		return game && status === "owned" && !game.isExpansion ? game : [];
	});
}

/** The `games` that none of `plays` uses. */
export function listUnplayedGames(
	games: readonly Game[],
	plays: readonly Play[],
): Game[] {
	const tallies = tallyPlays(plays);
	return games.filter(({ id }) => !tallies.has(id));
}

export function countPlayedGames(
	games: readonly Game[],
	plays: readonly Play[],
	period: Period,
): number {
	const periodPlays = plays.filter((play) => inPeriod(play.playedOn, period));
	return games.length - listUnplayedGames(games, periodPlays).length;
}

/** The `games` that have a dated play, by the date of the latest one ascending. `plays` must be newest first. */
export function listLongestUnplayed(
	games: readonly Game[],
	plays: readonly Play[],
): { game: Game; lastPlayedOn: Day }[] {
	const tallies = tallyPlays(plays);
	return games
		.flatMap((game) => {
			const lastPlayedOn = tallies.get(game.id)?.lastPlayedOn;
			return lastPlayedOn ? { game, lastPlayedOn } : [];
		})
		.sort((a, b) => compareText(a.lastPlayedOn, b.lastPlayedOn));
}

/**
 * Splits the priced games into a better and a worse half, so that no game is in both lists.
 * Currencies are not converted, so only games bought in the one with the largest total are ranked.
 */
export function rankCostPerPlay(
	library: Pick<Library, "shelf" | "copies" | "plays">,
): CostRanking {
	const { totals, games } = computeShelfCost(library);
	const rankedGames = games.filter(({ cost }) =>
		cost.every(({ currency }) => currency === totals[0]?.currency),
	);
	const best = rankedGames
		.slice(Math.floor(rankedGames.length / 2))
		.filter(({ playCount }) => playCount > 0)
		.reverse();
	const bestGames = new Set(best);
	return { best, worst: rankedGames.filter((game) => !bestGames.has(game)) };
}
