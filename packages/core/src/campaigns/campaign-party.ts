import type { Library } from "../library";
import { listPartyPlayers } from "../people/party";
import { isSamePlayer, reseat, type Player } from "../plays/seats";
import type { CampaignWithPlays } from "./campaign-plays";

export interface PartyMember {
	player: Player;
	/** The last one that they had in the campaign. */
	role: string | null;
}

/** The players of the campaign's latest play in their order, then the saved members who missed it. */
export function listPartyMembers(
	{ campaign, plays }: CampaignWithPlays,
	library: Pick<Library, "account" | "people" | "guests">,
): PartyMember[] {
	const toCurrentPlayer = (player: Player) =>
		reseat(player, library.people, library.account.profile.id);
	const latestPlayers = plays[0]?.participants.map(toCurrentPlayer) ?? [];
	const absentPlayers = listPartyPlayers(campaign, library).filter(
		(player) => !latestPlayers.some((other) => isSamePlayer(other, player)),
	);
	const participants = plays.flatMap((play) => play.participants);
	return [...latestPlayers, ...absentPlayers].map((player) => ({
		player,
		role:
			participants.find(
				(other) => other.role && isSamePlayer(toCurrentPlayer(other), player),
			)?.role ?? null,
	}));
}
