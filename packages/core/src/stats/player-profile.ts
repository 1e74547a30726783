import { groupByGameId } from "../copies/copy-index";
import { GuestIndex } from "../guests/guest-index";
import type { Library } from "../library";
import { placesOf, type Outcome } from "../plays/results";
import type { Play } from "../plays/schemas";
import { profilePlayer, toGuestPlayer, type Player } from "../plays/seats";
import { groupPlays } from "./group-plays";
import { findParticipant, getPlayerOutcome, hasPlayer } from "./play-facts";

export const RECENT_PLAY_COUNT = 10;

export interface FavoriteRole {
	gameId: string;
	key: string;
	name: string;
	playCount: number;
	winCount: number;
}

/** Resolves a player key, including a merged guest's former id and a friend's guest in a tagged play. */
export function findPlayer(
	key: string,
	{ people, guests, plays }: Pick<Library, "people" | "guests" | "plays">,
): Player | undefined {
	if (people.has(key)) return profilePlayer(key);
	const guest = new GuestIndex(guests.values()).findById(key);
	if (guest) return toGuestPlayer(guest);
	const latestPlay = plays.find((play) => hasPlayer(play, key));
	return latestPlay && findParticipant(latestPlay, key);
}

/** The latest non-null results of `getResult`, oldest first. `plays` must be newest first. */
function listRecentResults<Result>(
	plays: readonly Play[],
	getResult: (play: Play) => Result | null,
): Result[] {
	const results: Result[] = [];
	for (const play of plays) {
		const result = getResult(play);
		if (result !== null) results.unshift(result);
		if (results.length === RECENT_PLAY_COUNT) break;
	}
	return results;
}

export function listRecentOutcomes(
	plays: readonly Play[],
	key: string,
): Outcome[] {
	return listRecentResults(plays, (play) => getPlayerOutcome(play, key));
}

/** Null if the two have equal ranks, or the play does not order them. */
function findLeaderKey(
	play: Play,
	firstKey: string,
	secondKey: string,
): string | null {
	const first = findParticipant(play, firstKey);
	const second = findParticipant(play, secondKey);
	if (!first || !second) return null;
	const ranks = placesOf(play);
	const firstRank = ranks.get(first.id);
	const secondRank = ranks.get(second.id);
	if (firstRank === secondRank) return null;
	// An unranked player is known only to be behind the winners.
	if (firstRank === 1) return firstKey;
	if (secondRank === 1) return secondKey;
	if (!firstRank || !secondRank) return null;
	return firstRank < secondRank ? firstKey : secondKey;
}

/** The key of the player who finished ahead in each of their latest plays, oldest first. */
export function listRecentLeaders(
	plays: readonly Play[],
	firstKey: string,
	secondKey: string,
): string[] {
	return listRecentResults(plays, (play) =>
		findLeaderKey(play, firstKey, secondKey),
	);
}

/** Sorted by `playCount` descending. Equal role names in two games are two roles. */
export function listFavoriteRoles(
	plays: readonly Play[],
	key: string,
): FavoriteRole[] {
	const getRole = (play: Play) => findParticipant(play, key)?.role ?? null;
	return [...groupByGameId(plays.filter(getRole))]
		.flatMap(([gameId, gamePlays]) =>
			groupPlays(gamePlays, (play) => [getRole(play)]).map((role) => ({
				gameId,
				key: role.key,
				name: role.name,
				playCount: role.plays.length,
				winCount: role.plays.filter(
					(play) => getPlayerOutcome(play, key) === "win",
				).length,
			})),
		)
		.sort((a, b) => b.playCount - a.playCount);
}
