import type { Library } from "../library";
import type { Play } from "../plays/schemas";
import type { Game } from "./schemas";
import { indexByStarterId, isStarterId } from "./starter-id";

/** Maps the id of a manual game that was linked, merged or copied to the id of its replacement. Never chained. */
export type GameRedirects = Record<string, string>;

/** Adds `added` to `existing`, and points earlier redirects at the new replacements. */
export function addRedirects(
	existing: GameRedirects = {},
	added: GameRedirects,
): GameRedirects {
	const updatedEntries = Object.entries(existing).map(
		([fromId, toId]) => [fromId, added[toId] ?? toId] as const,
	);
	return { ...added, ...Object.fromEntries(updatedEntries) };
}

/** Returns the same object when `play` references no replaced game. */
export function redirectPlay<
	Fields extends Pick<Play, "gameId" | "expansionIds">,
>(play: Fields, redirects: GameRedirects): Fields {
	const isReplaced = (id: string) => id in redirects;
	if (!isReplaced(play.gameId) && !play.expansionIds.some(isReplaced))
		return play;
	const resolveId = (id: string) => redirects[id] ?? id;
	return {
		...play,
		gameId: resolveId(play.gameId),
		expansionIds: [...new Set(play.expansionIds.map(resolveId))],
	};
}

/** For an id that may be outdated, such as one in a URL or a draft. */
export function findCurrentGame(
	{ account, games }: Pick<Library, "account" | "games">,
	id: string,
): Game | undefined {
	const catalogGame = isStarterId(id)
		? indexByStarterId(games).get(id)
		: undefined;
	return catalogGame ?? games.get(account.gameRedirects?.[id] ?? id);
}
