import { indexGames } from "../games/same-game";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { playerKey, type Player } from "../plays/seats";

export interface Proposal {
	game: Game;
	/** The players who have no play of it in the host's history. */
	newPlayerCount: number;
}

interface ProposalOptions {
	/** Includes the host. */
	players: readonly Player[];
	playerCount: number;
	durationMin: number;
	library: Pick<Library, "plays" | "games">;
}

function rankPlayerCount(
	{ bestPlayerCounts, recommendedPlayerCounts }: Game,
	playerCount: number,
): number {
	if (bestPlayerCounts?.includes(playerCount)) return 0;
	// A game with no recommendation is not penalized.
	return (recommendedPlayerCounts?.includes(playerCount) ?? true) ? 1 : 2;
}

function rankLength({ playMinutes }: Game, durationMin: number): number {
	if (playMinutes === null) return 2;
	const leavesTimeForAnother = playMinutes <= durationMin / 2;
	return leavesTimeForAnother ? 0 : 1;
}

function indexPlayersByGame({ plays, games }: ProposalOptions["library"]) {
	const entries = new Map<
		string,
		{ game: Game; playerKeys: Set<string | null> }
	>();
	for (const { gameId, participants } of plays) {
		const game = games.get(gameId);
		if (!game) continue;
		const entry = entries.get(gameId) ?? { game, playerKeys: new Set() };
		for (const participant of participants)
			entry.playerKeys.add(playerKey(participant));
		entries.set(gameId, entry);
	}
	return indexGames(entries.values());
}

/** Drops the games that outlast the night, and ranks the rest by best player count, then length, then new players. Ties keep their order. */
export function proposeGames(
	games: readonly Game[],
	{ players, playerCount, durationMin, library }: ProposalOptions,
): Proposal[] {
	const history = indexPlayersByGame(library);
	return games
		.filter(({ playMinutes }) => (playMinutes ?? 0) <= durationMin)
		.map((game) => {
			const played = history.matches(game);
			const newPlayers = players.filter(
				(player) =>
					!played.some(({ playerKeys }) => playerKeys.has(playerKey(player))),
			);
			return { game, newPlayerCount: newPlayers.length };
		})
		.sort(
			(a, b) =>
				rankPlayerCount(a.game, playerCount) -
					rankPlayerCount(b.game, playerCount) ||
				rankLength(a.game, durationMin) - rankLength(b.game, durationMin) ||
				b.newPlayerCount - a.newPlayerCount,
		);
}
