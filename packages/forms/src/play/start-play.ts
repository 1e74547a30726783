import { today } from "@lidlift/core/days";
import type { Library } from "@lidlift/core/library";
import { limits } from "@lidlift/core/limits";
import { usualSheet } from "@lidlift/core/plays/habits";
import { guestPlayer, profilePlayer } from "@lidlift/core/plays/seats";
import type { Game } from "@lidlift/core/shapes/game";
import { participantFields } from "@lidlift/core/shapes/play";
import { blankValues, type PlayValues } from "./play-values";
import { seatLineUp } from "./player-steps";

/** Who is coming, as a link carries it: profile ids between commas, and a JSON list of names. */
export interface Invited {
	friends?: string;
	guests?: string;
}

const guestNames = participantFields.shape.guestName.unwrap().array();

function readGuests(json = "[]"): string[] {
	try {
		return guestNames.parse(JSON.parse(json));
	} catch {
		return [];
	}
}

/** Today's play of a game, on its usual score sheet, with the logger and whoever was invited. */
export function startPlay(
	{ account, plays, people }: Library,
	game: Game,
	invited: Invited,
	newId: () => string,
): PlayValues {
	const loggerId = account.profile.id;
	const friendIds = String(invited.friends)
		.split(",")
		.filter((id) => people.get(id)?.isFriend);
	const players = [
		...[loggerId, ...friendIds].map(profilePlayer),
		...readGuests(invited.guests).map(guestPlayer),
	].slice(0, limits.playersPerPlay);
	const sheet = usualSheet(plays, loggerId, game.id);
	const blank = blankValues(newId(), game, sheet, today());
	return { ...blank, ...seatLineUp(players, newId)(blank) };
}
