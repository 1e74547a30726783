import { findMostUsedCurrency } from "../copies/most-used-currency";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { memoizeByIdentity } from "../memoize-by-identity";
import { sortKey } from "../names";
import { computeShelfCost } from "../shelf/shelf-cost";
import type { ChallengeFields } from "./collection";

export type ChallengeSource = Pick<
	Library,
	"plays" | "games" | "shelf" | "copies"
>;

/** Every kind of challenge is a set of rows, each of which needs a number of plays. */
export interface GridRules {
	/** The rows that are known in advance: the plays that each needs, by row key. */
	fixedRows: ReadonlyMap<string, number>;
	/** The number of further rows. The most played games fill them. */
	openRowCount: number;
	openRowTarget: number;
	/** The row that a play of `gameId` belongs to. Undefined if the game does not count. */
	getRowKey: (gameId: string) => string | undefined;
	/** Whether plays from before the period count, undated ones included. */
	includesEarlierPlays: boolean;
}

type GameFilter = (gameId: string) => boolean;

const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
const ALL_PLAYS_KEY = "plays";

const getInitial = memoizeByIdentity((game: Game) =>
	sortKey(game.name).charAt(0).toUpperCase(),
);

function createGameFilter(challenge: ChallengeFields): GameFilter {
	const chosenIds = new Set(challenge.gameIds);
	const excludedIds = new Set(challenge.excludedGameIds);
	const acceptsOtherGames =
		chosenIds.size < (challenge.kind === "games" ? challenge.gameCount : 1);
	return (gameId) =>
		chosenIds.has(gameId) || (acceptsOtherGames && !excludedIds.has(gameId));
}

function toCents(amount: number): number {
	return Math.round(amount * 100);
}

/** Prices are not converted, so a game that was paid for in another currency has no row. */
function getCostRows(
	{ costPerPlay, gameIds }: ChallengeFields,
	source: ChallengeSource,
	isEligible: GameFilter,
): Map<string, number> {
	const currencies = [null, findMostUsedCurrency(source.copies.values())];
	const rows = new Map<string, number>();
	for (const { gameId, cost } of computeShelfCost(source).games) {
		if (!isEligible(gameId)) continue;
		if (gameIds.length === 0 && source.games.get(gameId)?.isExpansion) continue;
		if (cost.some(({ currency }) => !currencies.includes(currency))) continue;
		const cents = toCents(cost.reduce((sum, { amount }) => sum + amount, 0));
		rows.set(gameId, Math.max(1, Math.ceil(cents / toCents(costPerPlay))));
	}
	return rows;
}

function getKindRules(
	challenge: ChallengeFields,
	source: ChallengeSource,
	isEligible: GameFilter,
): Partial<GridRules> {
	const { gameCount, playCount, startsOn } = challenge;
	switch (challenge.kind) {
		case "games": {
			const chosenIds = [...new Set(challenge.gameIds)];
			const fixedIds = chosenIds.length <= gameCount ? chosenIds : [];
			return {
				fixedRows: new Map(fixedIds.map((gameId) => [gameId, playCount])),
				openRowCount: gameCount - fixedIds.length,
				openRowTarget: playCount,
			};
		}
		case "plays":
			return {
				fixedRows: new Map([[ALL_PLAYS_KEY, playCount]]),
				getRowKey: () => ALL_PLAYS_KEY,
			};
		case "newGames": {
			const earlierGameIds = new Set(
				source.plays
					.filter(({ playedOn }) => (playedOn ?? "") < startsOn)
					.flatMap(({ gameId, expansionIds }) => [gameId, ...expansionIds]),
			);
			return {
				openRowCount: gameCount,
				openRowTarget: 1,
				getRowKey: (gameId) =>
					earlierGameIds.has(gameId) ? undefined : gameId,
			};
		}
		case "alphabet":
			return {
				fixedRows: new Map(LETTERS.map((letter) => [letter, 1])),
				getRowKey: (gameId) => {
					const game = source.games.get(gameId);
					return game && getInitial(game);
				},
			};
		case "hIndex":
			return {
				openRowCount: gameCount,
				openRowTarget: gameCount,
				includesEarlierPlays: true,
			};
		case "costPerPlay":
			return {
				fixedRows: getCostRows(challenge, source, isEligible),
				includesEarlierPlays: true,
			};
	}
}

export function getGridRules(
	challenge: ChallengeFields,
	source: ChallengeSource,
): GridRules {
	const isEligible = createGameFilter(challenge);
	const { getRowKey = (gameId: string) => gameId, ...kindRules } = getKindRules(
		challenge,
		source,
		isEligible,
	);
	return {
		fixedRows: new Map(),
		openRowCount: 0,
		openRowTarget: 0,
		includesEarlierPlays: false,
		...kindRules,
		getRowKey: (gameId) => (isEligible(gameId) ? getRowKey(gameId) : undefined),
	};
}
