import { useMemo } from "react";
import { poolShelves } from "@lidlift/core/friends/tonight";
import type { Game } from "@lidlift/core/games/schemas";
import {
	proposeGames,
	type Proposal,
} from "@lidlift/core/nights/propose-games";
import { profilePlayer } from "@lidlift/core/plays/seats";
import type { NightValues } from "@lidlift/forms/night/night-values";
import { useTonightGames } from "@/features/friends/tonight/use-tonight-games";
import { useLibrary } from "@/lib/library/use-library";

/** For a night that is shared by link only, whose head count is not known yet. */
const DEFAULT_PLAYER_COUNT = 4;

export interface Proposals {
	playerCount: number;
	/** The games that fit, best first. */
	ranked: Proposal[];
	/** Every base game on the group's shelves, those in `ranked` first. */
	ownedGames: Game[];
}

/** Undefined while a shelf is loading. */
export function useProposals({
	players,
	durationMin,
}: NightValues): Proposals | undefined {
	const { account, people, plays, games } = useLibrary();
	const hostId = account.profile.id;
	const friends = useMemo(
		() => players.flatMap(({ profileId }) => people.get(profileId ?? "") ?? []),
		[players, people],
	);
	const playerCount =
		players.length > 0 ? players.length + 1 : DEFAULT_PLAYER_COUNT;
	const { shelves, result } = useTonightGames({
		friends,
		playerCount,
		maxMinutes: undefined,
	});

	return useMemo(() => {
		if (!shelves || !result) return undefined;
		const ranked = proposeGames(
			result.games.map(({ game }) => game),
			{
				players: [profilePlayer(hostId), ...players],
				playerCount,
				durationMin,
				library: { plays, games },
			},
		);
		const rankedIds = new Set(ranked.map(({ game }) => game.id));
		const others = poolShelves(shelves).filter(
			({ game }) => !game.isExpansion && !rankedIds.has(game.id),
		);
		return {
			playerCount,
			ranked,
			ownedGames: [...ranked, ...others].map(({ game }) => game),
		};
	}, [
		shelves,
		result,
		hostId,
		players,
		playerCount,
		durationMin,
		plays,
		games,
	]);
}
