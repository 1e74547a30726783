import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import { sidesOf } from "@lidlift/core/plays/sides";

/** The text under a player's name. It includes a team's total, because that total determines the rank. */
export function describeParticipant(
	participant: Participant,
	play: Play,
): string {
	const { team, role, turnOrder, isStartPlayer, isNewPlayer } = participant;
	const teamTotal =
		sidesOf(play.participants).find(({ seats }) => seats.includes(participant))
			?.total ?? null;
	return [
		role,
		team,
		team && teamTotal !== null && `${formatScore(teamTotal)} in all`,
		isStartPlayer ? "Started" : turnOrder && `Turn ${turnOrder}`,
		isNewPlayer && "First play",
	]
		.filter(Boolean)
		.join(" · ");
}
