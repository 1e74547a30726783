import { indexGames } from "../games/same-game";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { tallyPlays, type PlayTally } from "../shelf/play-tallies";

/** The viewer's own data about a game. */
export interface GameHistory extends PlayTally {
	isFavorite: boolean;
}

export type GameHistoryLookup = (game: Game) => GameHistory;

/** Matches by `isSameGame`, because a friend's copy of a game can have another id than the viewer's. */
export function createGameHistoryLookup({
	games,
	personal,
	plays,
}: Pick<Library, "games" | "personal" | "plays">): GameHistoryLookup {
	const tallies = tallyPlays(plays);
	const index = indexGames<{ game: Game } & GameHistory>();
	for (const game of games.values()) {
		const isFavorite = personal.get(game.id)?.favorite ?? false;
		const { playCount = 0, lastPlayedOn = null } = tallies.get(game.id) ?? {};
		if (isFavorite || playCount > 0)
			index.add({ game, isFavorite, playCount, lastPlayedOn });
	}

	return (game) => {
		const matches = index.matches(game);
		const days = matches.flatMap((match) => match.lastPlayedOn ?? []);
		return {
			isFavorite: matches.some((match) => match.isFavorite),
			playCount: matches.reduce((sum, match) => sum + match.playCount, 0),
			lastPlayedOn: days.sort().at(-1) ?? null,
		};
	};
}
