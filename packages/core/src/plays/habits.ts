import type { Library } from "../library";
import { groupPlaces } from "./place-stats";
import type { Play } from "./schemas";
import { playerKey, profilePlayer, reseat, type Player } from "./seats";

// Each function takes plays newest first, as a Library holds them.

/** Habits change, so only this many plays speak for them. */
const RECENT_PLAYS = 100;

/** Who sat at the last play that this person logged with company. */
export function lastLineUp(
	{ plays, people }: Pick<Library, "plays" | "people">,
	loggerId: string,
): Player[] {
	const last = plays.find(
		(play) =>
			play.createdBy === loggerId &&
			play.participants.some((seat) => seat.profileId !== loggerId),
	);
	return last?.participants.map((seat) => reseat(seat, people, loggerId)) ?? [];
}

/** The logger, then whoever they have lately played with most, then their other friends. */
export function likelyPlayers(
	{ plays, people }: Pick<Library, "plays" | "people">,
	loggerId: string,
): Player[] {
	const tally = new Map<string, { player: Player; seats: number }>();
	function count(player: Player, seats: number) {
		const key = playerKey(player);
		if (key === null) return;
		const entry = tally.get(key) ?? { player, seats: 0 };
		entry.seats += seats;
		tally.set(key, entry);
	}

	count(profilePlayer(loggerId), Infinity);
	for (const play of plays.slice(0, RECENT_PLAYS)) {
		for (const seat of play.participants) {
			const player = reseat(seat, people, loggerId);
			// The guests in a tagged play are the other logger's.
			if (player.profileId || play.createdBy === loggerId) count(player, 1);
		}
	}
	for (const person of people.values()) {
		if (person.isFriend) count(profilePlayer(person.id), 0);
	}
	return [...tally.values()]
		.sort((a, b) => b.seats - a.seats)
		.map((entry) => entry.player);
}

/** Returns the place names in the plays that `loggerId` created, most recent first. */
export function listPastPlaces(
	plays: readonly Play[],
	loggerId: string,
): string[] {
	const ownPlays = plays.filter((play) => play.createdBy === loggerId);
	return groupPlaces(ownPlays).map(({ name }) => name);
}
