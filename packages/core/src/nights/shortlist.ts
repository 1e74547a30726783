import {
	omitAwayGames,
	poolShelves,
	type OwnerShelf,
	type PooledGame,
} from "../friends/tonight";
import { COVER_PHOTO_PATH } from "../games/covers";
import type { GameRedirects } from "../games/redirects";
import { indexGames, isSameGame } from "../games/same-game";
import type { Game } from "../games/schemas";
import { matchFacts } from "../shelf/filters";
import { applyExpansion, isPromo } from "../shelf/game-groups";
import type { Reply } from "./attendees";
import type { Night, ShortlistEntry } from "./schemas";

export interface ShortlistSource {
	plannedGameIds: readonly string[];
	/** The host first. */
	replies: readonly Reply[];
	headCount: number;
	games: ReadonlyMap<string, Game>;
	/** By reply id. They need to hold only the listed games and their expansions. */
	shelves: readonly OwnerShelf[];
	/** The games that attendees linked. Stored votes and suggestions keep the old id. */
	redirects: GameRedirects;
}

interface Listing {
	game: Game;
	pooled: PooledGame | undefined;
	suggesterId: string | null;
}

/** A host who is still alone is waiting for replies, and an unknown range is no misfit. */
function fitsHeadCount(game: Game, headCount: number): boolean {
	return headCount === 1 || matchFacts(game, { players: headCount }) !== false;
}

/** Each game's `ownerIds` are in the order of who should bring it: the host, then whoever said yes. */
function poolAvailableGames({
	replies,
	shelves,
}: ShortlistSource): PooledGame[] {
	return poolShelves(
		["yes", null, "maybe"]
			.flatMap((answer) => replies.filter((reply) => reply.answer === answer))
			.flatMap(({ id }) => shelves.filter(({ ownerId }) => ownerId === id))
			.map(omitAwayGames),
	);
}

function findRequiredExpansion(
	base: PooledGame,
	pool: readonly PooledGame[],
	headCount: number,
): ShortlistEntry["expansion"] {
	if (fitsHeadCount(base.game, headCount)) return null;
	const expansion = pool.find(
		({ game }) =>
			game.baseGameIds.some((id) => base.gameIds.includes(id)) &&
			!isPromo(game) &&
			fitsHeadCount(applyExpansion(base.game, game), headCount),
	);
	const bringerId = expansion?.ownerIds[0];
	return expansion && bringerId
		? { id: expansion.game.id, name: expansion.game.name, bringerId }
		: null;
}

function collectListings(
	{ plannedGameIds, replies, games, redirects }: ShortlistSource,
	pool: readonly PooledGame[],
): Listing[] {
	const poolIndex = indexGames(pool);
	const listings: Listing[] = [];

	function addListing(storedId: string, suggesterId: string | null) {
		const isOwned = pool.some(({ gameIds }) => gameIds.includes(storedId));
		const game = games.get(
			isOwned ? storedId : (redirects[storedId] ?? storedId),
		);
		if (game && !listings.some((listing) => isSameGame(listing.game, game)))
			listings.push({ game, suggesterId, pooled: poolIndex.matches(game)[0] });
	}

	for (const id of plannedGameIds) addListing(id, null);
	for (const reply of replies)
		for (const id of reply.suggestedGameIds) addListing(id, reply.id);
	return listings;
}

/** The host's games, then those that friends added. The votes and suggestions of someone who said no are left out. */
export function buildShortlist(source: ShortlistSource): ShortlistEntry[] {
	const { headCount, redirects } = source;
	const replies = source.replies.filter(({ answer }) => answer !== "no");
	const pool = poolAvailableGames(source);

	return collectListings({ ...source, replies }, pool).map(
		({ game: listed, pooled, suggesterId }) => {
			const game = pooled?.game ?? listed;
			const expansion = pooled
				? findRequiredExpansion(pooled, pool, headCount)
				: null;
			const isListedId = (id: string) =>
				id === listed.id || redirects[id] === listed.id;
			return {
				game: {
					id: listed.id,
					name: game.name,
					// A cover photo is visible to its owner's friends only.
					coverUrl: game.coverUrl?.startsWith(COVER_PHOTO_PATH)
						? listed.coverUrl
						: game.coverUrl,
					minPlayers: game.minPlayers,
					maxPlayers: game.maxPlayers,
					playMinutes: game.playMinutes,
					bestPlayerCounts: game.bestPlayerCounts,
				},
				expansion,
				fitsHeadCount: expansion !== null || fitsHeadCount(game, headCount),
				bringerId: pooled?.ownerIds[0] ?? null,
				suggesterId,
				voterIds: replies
					.filter(({ votedGameIds }) => votedGameIds.some(isListedId))
					.map(({ id }) => id),
			};
		},
	);
}

/** The boxes that one attendee brings: the games that fit, and the expansions that they need. */
export function listPackedGames(
	{ shortlist }: Pick<Night, "shortlist">,
	attendeeId: string,
): { id: string; name: string }[] {
	return shortlist
		.filter((entry) => entry.fitsHeadCount)
		.flatMap(({ game: { id, name }, bringerId, expansion }) => [
			{ id, name, bringerId },
			...(expansion ? [expansion] : []),
		])
		.filter(({ bringerId }) => bringerId === attendeeId);
}
