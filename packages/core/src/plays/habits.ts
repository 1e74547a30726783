import type { Library } from "../library";
import { groupPlaces } from "./place-stats";
import type { Play } from "./schemas";
import { reseat, type Player } from "./seats";

// Each function takes plays newest first, as a Library holds them.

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

/** Returns the place names in the plays that `loggerId` created, most recent first. */
export function listPastPlaces(
	plays: readonly Play[],
	loggerId: string,
): string[] {
	const ownPlays = plays.filter((play) => play.createdBy === loggerId);
	return groupPlaces(ownPlays).map(({ name }) => name);
}
