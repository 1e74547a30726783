import type { Library } from "../library";
import { hasResult, placesOf } from "../plays/results";
import type { Play } from "../plays/schemas";
import { formatScore } from "../plays/scores";
import { seatName } from "../plays/seats";
import { plural } from "../words";

/** One line for a list, winners first: "Maya 71 · You 64", "Won together · 4 players". */
export function describeResult(
	play: Play,
	people: Library["people"],
	viewerId: string,
): string {
	const seats = play.participants;
	if (seats.length === 0) return "No players noted";
	if (play.rule === "cooperative" && hasResult(play) && seats.length > 1) {
		return `${play.nobodyWon ? "Lost" : "Won"} together · ${plural(seats.length, "player")}`;
	}
	const places = placesOf(play);
	const placeOf = (id: string): number => places.get(id) ?? seats.length + 1;
	return [...seats]
		.sort((a, b) => placeOf(a.id) - placeOf(b.id))
		.map(
			(seat) =>
				seatName(seat, people, viewerId) +
				(seat.total === null ? "" : ` ${formatScore(seat.total)}`),
		)
		.join(" · ");
}
