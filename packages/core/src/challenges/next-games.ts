import type { Day } from "../days";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { compareText } from "../names";
import { tallyPlays } from "../shelf/play-tallies";
import type { Challenge, ChallengeFields } from "./collection";
import type { ChallengeSource } from "./grid-rules";
import {
	countRemainingPlays,
	getChallengeProgress,
	type ChallengeRow,
} from "./progress";

export interface NextGame {
	game: Game;
	/** Undefined for a game that has no row of its own. */
	row: ChallengeRow | undefined;
}

/** The games whose next play earns a point: those in the grid, then chosen and owned ones, the longest unplayed first. */
export function listNextGames(
	challenge: ChallengeFields,
	source: ChallengeSource,
): NextGame[] {
	const { rows, isAdvancedBy } = getChallengeProgress(challenge, source);
	// In "games" the row that is furthest behind decides the result. The other kinds start with the closest.
	const direction = challenge.kind === "games" ? -1 : 1;
	const rowsByKey = new Map(
		[...rows]
			.sort(
				(a, b) => direction * (countRemainingPlays(a) - countRemainingPlays(b)),
			)
			.map((row) => [row.key, row]),
	);

	const tallies = tallyPlays(source.plays);
	const getLastPlayedOn = (gameId: string) =>
		tallies.get(gameId)?.lastPlayedOn ?? "";
	const ownedIds = [...source.shelf.values()]
		.filter(({ status }) => status === "owned")
		.map(({ gameId }) => gameId)
		.filter((gameId) => !source.games.get(gameId)?.isExpansion);
	const otherIds = [...challenge.gameIds, ...ownedIds]
		.filter(isAdvancedBy)
		.sort((a, b) => compareText(getLastPlayedOn(a), getLastPlayedOn(b)));

	return [...new Set([...rowsByKey.keys(), ...otherIds])].flatMap((gameId) => {
		const game = source.games.get(gameId);
		return game && isAdvancedBy(gameId)
			? { game, row: rowsByKey.get(gameId) }
			: [];
	});
}

/** The challenges whose period includes `day`, the first to end first. */
export function listChallengesOn(
	{ challenges }: Pick<Library, "challenges">,
	day: Day,
): Challenge[] {
	return [...challenges.values()]
		.filter(({ startsOn, endsOn }) => startsOn <= day && day <= endsOn)
		.sort(
			(a, b) => compareText(a.endsOn, b.endsOn) || compareText(a.name, b.name),
		);
}

/**
 * Maps those of `gameIds` that would advance a challenge today to that challenge.
 * A challenge prefers the games that already have a row, and one that all of `gameIds` advance favors none.
 */
export function findFavoredGames(
	gameIds: readonly string[],
	library: ChallengeSource & Pick<Library, "challenges">,
	today: Day,
): Map<string, Challenge> {
	const favored = new Map<string, Challenge>();
	for (const challenge of listChallengesOn(library, today)) {
		const { rows, isAdvancedBy } = getChallengeProgress(challenge, library);
		const rowKeys = new Set(rows.map(({ key }) => key));
		const advancingIds = gameIds.filter(isAdvancedBy);
		const gridIds = advancingIds.filter((gameId) => rowKeys.has(gameId));
		const favoredIds = gridIds.length > 0 ? gridIds : advancingIds;
		if (favoredIds.length === gameIds.length) continue;
		for (const gameId of favoredIds)
			if (!favored.has(gameId)) favored.set(gameId, challenge);
	}
	return favored;
}
