import {
	applyShelfStatus,
	indexCopies,
	isOwnedCopy,
} from "../copies/copy-index";
import { sumGameCost, sumPrices, type Money } from "../copies/prices";
import type { Library } from "../library";
import { tallyPlays } from "./play-tallies";

export interface GameCost {
	gameId: string;
	cost: Money[];
	playCount: number;
}

export interface ShelfCost {
	/** Of the copies that are still owned. */
	totals: Money[];
	/** Grouped by currency in the order of `totals`, then by cost per play, descending. */
	games: GameCost[];
	unpricedCount: number;
}

/** An unplayed game ranks by its whole price. */
function getRankingAmount({ cost, playCount }: GameCost): number {
	return (cost[0]?.amount ?? 0) / Math.max(playCount, 1);
}

export function computeShelfCost({
	shelf,
	copies,
	plays,
}: Pick<Library, "shelf" | "copies" | "plays">): ShelfCost {
	const ownedGames = [...shelf.values()]
		.filter(({ status }) => status === "owned")
		.map(({ gameId }) => ({
			gameId,
			gameCopies: applyShelfStatus(
				indexCopies(copies).get(gameId) ?? [],
				"owned",
			),
		}));
	const totals = sumPrices(
		ownedGames.flatMap(({ gameCopies }) => gameCopies.filter(isOwnedCopy)),
	);
	const getCurrencyIndex = ({ cost }: GameCost) =>
		totals.findIndex(({ currency }) => currency === cost[0]?.currency);
	const games = ownedGames
		.filter(({ gameCopies }) =>
			gameCopies.some((copy) => isOwnedCopy(copy) && copy.price !== null),
		)
		.map(({ gameId, gameCopies }) => ({
			gameId,
			cost: sumGameCost(gameCopies),
			playCount: tallyPlays(plays).get(gameId)?.playCount ?? 0,
		}))
		.sort(
			(a, b) =>
				getCurrencyIndex(a) - getCurrencyIndex(b) ||
				getRankingAmount(b) - getRankingAmount(a),
		);
	return { totals, games, unpricedCount: ownedGames.length - games.length };
}
