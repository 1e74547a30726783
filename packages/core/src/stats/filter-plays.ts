import { byId } from "../index-rows";
import type { Library } from "../library";
import { hasResult } from "../plays/results";
import type { Play } from "../plays/schemas";
import { playerKey } from "../plays/seats";
import { usesGame } from "./game-stats";
import { getLabelKey } from "./group-plays";
import { isGroupPlay, listMemberKeys } from "./league-table";
import { inPeriod } from "./period";
import { listHIndexGames, periodStats } from "./period-stats";
import { ownScore } from "./personal-bests";
import {
	getPlayerOutcome,
	getPlayMode,
	getTurnOrder,
	getWinChance,
} from "./play-facts";
import {
	FILTER_FIELDS,
	splitList,
	type FilterField,
	type PlayFilter,
	type PlaySubset,
} from "./play-filter";
import { listPlayerPlays } from "./player-stats";
import { getWinningScore } from "./score-averages";
import { listOwnedBaseGames } from "./shelf-stats";

export interface FilterContext extends Pick<
	Library,
	"groups" | "shelf" | "games"
> {
	profileId: string;
	botIds: ReadonlySet<string>;
}

type Predicate = (play: Play) => boolean;

function createPredicate(
	field: Exclude<FilterField, "player" | "period" | "subset" | "rolePlayer">,
	filter: Partial<PlayFilter>,
	{ botIds, groups }: FilterContext,
): Predicate {
	const value = filter[field] ?? "";
	const values = splitList(value);
	switch (field) {
		case "game":
			return (play) => values.some((gameId) => usesGame(play, gameId));
		case "playerCount":
			return (play) => play.participants.length === Number(value);
		case "place":
		case "variant":
			return (play) => getLabelKey(play[field]) === value;
		case "tag":
			return (play) => play.tags.some((tag) => getLabelKey(tag) === value);
		case "mode":
			return (play) => getPlayMode(play, botIds) === value;
		case "group": {
			const group = groups.get(value);
			const memberKeys = group ? listMemberKeys(group, botIds) : [];
			return (play) => isGroupPlay(play, memberKeys);
		}
		case "role":
			return (play) =>
				play.participants.some(
					(participant) =>
						getLabelKey(participant.role) === value &&
						(!filter.rolePlayer ||
							playerKey(participant) === filter.rolePlayer),
				);
		case "turnOrder":
			return (play) =>
				play.participants.some(
					(participant) => getTurnOrder(participant) === Number(value),
				);
		case "category":
			return (play) =>
				!play.unfinished &&
				play.categories.some((name) => name.toLowerCase() === value);
		case "winner":
			return (play) => getPlayerOutcome(play, value) === "win";
		case "loser":
			return (play) => getPlayerOutcome(play, value) === "loss";
	}
}

/** `plays` must include those before `period`, which decide whether a game is new. */
function createSubsetPredicate(
	plays: readonly Play[],
	{ subset, period = "" }: Partial<PlayFilter>,
	{ profileId, shelf, games }: FilterContext,
): Predicate {
	switch (subset as PlaySubset) {
		case "decided":
			return hasResult;
		case "contested":
			return (play) => getWinChance(play) !== null;
		case "timed":
			return (play) => play.durationMin !== null;
		case "ownScore":
			return (play) => ownScore(play, profileId) !== null;
		case "winningScore":
			return (play) => getWinningScore(play) !== null;
		case "newGames":
		case "hIndex": {
			const stats = periodStats(plays, profileId, period);
			const gameIds = new Set(
				subset === "newGames"
					? stats.newGameIds
					: listHIndexGames(stats).map(({ gameId }) => gameId),
			);
			return (play) => gameIds.has(play.gameId);
		}
		case "owned": {
			const ownedGames = byId(listOwnedBaseGames({ shelf, games }));
			return (play) => ownedGames.has(play.gameId);
		}
		default:
			return () => true;
	}
}

/** Keeps the order of `plays`. Returns `plays` itself for an empty filter, so results cached by identity stay valid. */
export function filterPlays(
	plays: readonly Play[],
	filter: Partial<PlayFilter>,
	context: FilterContext,
): readonly Play[] {
	const { period, subset } = filter;
	let matches = splitList(filter.player).reduce(listPlayerPlays, plays);
	for (const field of FILTER_FIELDS) {
		if (
			field === "player" ||
			field === "period" ||
			field === "subset" ||
			field === "rolePlayer"
		)
			continue;
		if (filter[field])
			matches = matches.filter(createPredicate(field, filter, context));
	}
	if (subset)
		matches = matches.filter(createSubsetPredicate(matches, filter, context));
	if (period)
		matches = matches.filter((play) => inPeriod(play.playedOn, period));
	return matches;
}
