import type { Library } from "../library";
import { sortKey } from "../names";
import { COVER_PHOTO_PATH } from "./covers";
import { inferBaseGames } from "./infer-base-games";
import type { Game, GameFacts } from "./schemas";
import type { ShelfDetails } from "./shelf-details";

/** The fields that a shelf replaces one by one. The player range is replaced whole, because one bound from each source could contradict the other. */
export const INDEPENDENT_FIELDS = [
	"coverUrl",
	"year",
	"playMinutes",
	"difficulty",
	"designers",
	"minAge",
	"bestPlayerCounts",
	"recommendedPlayerCounts",
] as const;

type Facts = Partial<Omit<GameFacts, "name"> & Pick<Game, "coverUrl">>;

function hasPlayerRange({ minPlayers, maxPlayers }: Facts): boolean {
	return Boolean(minPlayers ?? maxPlayers);
}

/** The cover and facts that `source` has and `game` lacks. */
export function pickMissingFacts(source: Facts, game: Facts = {}): Facts {
	const facts: Record<string, unknown> = {};
	for (const field of INDEPENDENT_FIELDS)
		if (source[field] && !game[field]) facts[field] = source[field];
	if (hasPlayerRange(source) && !hasPlayerRange(game)) {
		facts.minPlayers = source.minPlayers ?? null;
		facts.maxPlayers = source.maxPlayers ?? null;
	}
	return facts;
}

/** False when the two differ only in case, accents, punctuation, spacing or a leading article. */
export function isDifferentTitle(a: string, b: string): boolean {
	return sortKey(a).replaceAll(" ", "") !== sortKey(b).replaceAll(" ", "");
}

/** `game` as a shelf with `details` shows it. The server's `selectShelfGame` does the same in SQL. */
export function applyShelfDetails(
	game: Game,
	details: Partial<ShelfDetails> = {},
): Game {
	const baseGameId = details.baseGameId === game.id ? null : details.baseGameId;
	const isExpansion =
		details.isExpansion ?? (Boolean(baseGameId) || game.isExpansion);
	const knownBaseIds = baseGameId ? [baseGameId] : game.baseGameIds;
	const baseGameIds = isExpansion ? knownBaseIds : [];
	return {
		...game,
		...pickMissingFacts(details),
		name: details.name ?? game.name,
		originalName: details.name ? (game.originalName ?? game.name) : null,
		isExpansion,
		baseGameIds,
		expansionOfId: baseGameIds[0] ?? null,
	};
}

/** The library's games with the shelf's details and cover photos, and with base games inferred from names. Returns `games` itself if none applies. */
export function resolveShelfGames({
	games,
	shelfDetails,
	covers,
}: Pick<Library, "games" | "shelfDetails" | "covers">): Library["games"] {
	const resolved = new Map(games);
	function updateGame(gameId: string, details: Partial<ShelfDetails>): void {
		const game = games.get(gameId);
		if (game) resolved.set(gameId, applyShelfDetails(game, details));
	}

	for (const [gameId, details] of shelfDetails) updateGame(gameId, details);
	const inferredBaseIds = inferBaseGames([...resolved.values()]);
	for (const [gameId, baseGameId] of inferredBaseIds) {
		const details = shelfDetails.get(gameId);
		if (!details?.baseGameId) updateGame(gameId, { ...details, baseGameId });
	}
	for (const { gameId, photoId } of covers.values()) {
		const game = resolved.get(gameId);
		if (game && photoId)
			resolved.set(gameId, { ...game, coverUrl: COVER_PHOTO_PATH + photoId });
	}
	return shelfDetails.size + covers.size + inferredBaseIds.size > 0
		? resolved
		: games;
}

/** The game without the shelf's details. */
export function getOriginalGame(
	{ games, originalGames = games }: Pick<Library, "games" | "originalGames">,
	gameId: string,
): Game | undefined {
	return originalGames.get(gameId);
}
