import type { Library } from "../library";
import { hasResult, isTie, outcomeFor, placesOf } from "../plays/results";
import type { Participant, Play } from "../plays/schemas";
import { formatScore } from "../plays/scores";
import { seatName } from "../plays/seats";
import { sidesOf } from "../plays/sides";
import { plural } from "../words";

export interface Standing {
	participant: Participant;
	/** Null if the play does not determine it. */
	rank: number | null;
}

/** By rank, with unranked participants last. */
export function listStandings(play: Play): Standing[] {
	const ranks = placesOf(play);
	const getSortKey = ({ rank }: Standing) => rank ?? Number.MAX_SAFE_INTEGER;
	return play.participants
		.map((participant) => ({
			participant,
			rank: ranks.get(participant.id) ?? null,
		}))
		.sort((a, b) => getSortKey(a) - getSortKey(b));
}

/** One line for a list, winners first: "Maya 71 · You 64", "Maya & Jon 9 · You & Kim 7", "Won together · 4 players". */
export function describeResult(
	play: Play,
	people: Library["people"],
	viewerId: string,
): string {
	const playerCount = play.participants.length;
	if (playerCount === 0) return "No players noted";
	if (play.rule === "cooperative" && hasResult(play) && playerCount > 1)
		return `${describeOutcome(play, people, viewerId)} · ${plural(playerCount, "player")}`;
	return sidesOf(listStandings(play).map(({ participant }) => participant))
		.map(({ seats, total }) => {
			const names = seats
				.map((seat) => seatName(seat, people, viewerId))
				.join(" & ");
			return total === null ? names : `${names} ${formatScore(total)}`;
		})
		.join(" · ");
}

/** A headline: "Maya wins", "You and Jon tie", "Team A wins", "Lost together". Without `viewerId`, nobody is "You". */
export function describeOutcome(
	play: Play,
	people: Library["people"],
	viewerId?: string,
): string {
	if (play.unfinished) return "Unfinished";
	if (!hasResult(play)) return "No result";
	const { participants, nobodyWon } = play;
	const getName = (player: Participant) => seatName(player, people, viewerId);
	if (participants.length === 1 && nobodyWon)
		return `${participants.map(getName).join()} lost`;
	if (play.rule === "cooperative" && nobodyWon) return "Lost together";
	if (
		play.rule === "cooperative" &&
		participants.length > 1 &&
		participants.every(({ isWinner }) => isWinner)
	)
		return "Won together";
	if (nobodyWon) return "Nobody won";

	const winners = sidesOf(participants.filter(({ isWinner }) => isWinner));
	const names = winners.flatMap(({ seats: [first] }) =>
		first ? (first.team ?? getName(first)) : [],
	);
	if (names.length > 2)
		return isTie(play) ? `${names.length}-way tie` : `${names.length} winners`;
	if (names.length === 2)
		return `${names.join(" and ")} ${isTie(play) ? "tie" : "win"}`;
	return names[0] === "You" ? "You win" : `${names[0]} wins`;
}

/** The outcome for `viewerId` in a word or two. Null for a play that someone won without them. */
export function getOutcomeLabel(play: Play, viewerId: string): string | null {
	if (play.unfinished) return "Unfinished";
	if (!hasResult(play))
		return play.participants.length > 0 ? "No result" : null;
	if (play.nobodyWon)
		return play.rule === "cooperative" || play.participants.length === 1
			? "Lost"
			: "Nobody won";
	const outcome = outcomeFor(play, viewerId);
	if (isTie(play) && outcome !== "loss") return "Tie";
	if (outcome === null) return null;
	const isInTeam = play.participants.some(
		({ profileId, team }) => profileId === viewerId && team !== null,
	);
	if (isInTeam) return outcome === "win" ? "Team won" : "Team lost";
	return outcome === "win" ? "Won" : "Lost";
}
