import type { Library } from "../library";
import { isOverruled } from "../plays/derive-result";
import { getParticipantDetails, getPlayDetails } from "../plays/fields";
import { hasResult, placesOf } from "../plays/results";
import type { Participant, Play } from "../plays/schemas";
import { scoreIn } from "../plays/scores";
import { profilePlayer, seatName } from "../plays/seats";
import { toNamedGame } from "./exported-games";
import type { ExportedPlay, ExportedPlayer, NamedGame } from "./format";

export type ExportNames = Pick<
	Library,
	"account" | "games" | "people" | "campaigns"
>;

/** False for a play that was read after the names were, and is about a game or person new to them. */
export function canName(play: Play, { games, people }: ExportNames): boolean {
	return (
		[play.gameId, ...play.expansionIds].every((id) => games.has(id)) &&
		play.participants.every(
			({ profileId }) => profileId === null || people.has(profileId),
		)
	);
}

function kindOf(seat: Participant, viewerId: string): ExportedPlayer["kind"] {
	if (seat.profileId !== null)
		return seat.profileId === viewerId ? "me" : "friend";
	return seat.isAnonymous ? "anonymous" : "guest";
}

/** A play that stands by itself: it names its games and people, and holds nobody's profile id. */
export function exportedPlay(
	play: Play,
	{ account, games, people, campaigns }: ExportNames,
): ExportedPlay {
	const viewerId = account.profile.id;
	const ranks = placesOf(play);
	const decided = hasResult(play);
	const named = (id: string): NamedGame => {
		const game = games.get(id);
		if (!game)
			throw new Error(
				"A play's game has not synced yet. Try again in a moment.",
			);
		return toNamedGame(game);
	};

	return {
		id: play.id,
		game: named(play.gameId),
		expansions: play.expansionIds.map(named),
		playedOn: play.playedOn,
		loggedAt: play.loggedAt,
		taggedBy:
			play.createdBy === viewerId
				? null
				: seatName(profilePlayer(play.createdBy), people),
		...getPlayDetails(play),
		campaignName: campaigns.get(play.campaignId ?? "")?.name,
		isOverruled: isOverruled(play),
		roundOf: play.roundOf,
		photo: play.photoUrl && `photos/${play.id}.jpg`,

		players: play.participants.map((seat) => ({
			name: seatName(seat, people),
			kind: kindOf(seat, viewerId),
			guestId: seat.guestId ?? undefined,
			...getParticipantDetails(seat),
			scores: play.categories.map((category) =>
				scoreIn(seat.categoryScores, category),
			),
			total: seat.total,
			outcome: decided ? (seat.isWinner ? "win" : "loss") : null,
			rank: ranks.get(seat.id) ?? null,
			enteredRank: seat.rank,
		})),
	};
}
