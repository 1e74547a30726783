import { hashText } from "../hash-text";
import { memoizeByIdentity } from "../memoize-by-identity";
import { nameKey } from "../names";
import type { Game } from "./schemas";

// Queued edits and drafts store these ids, so their format can never change.
const STARTER_ID_PREFIX = "00000000-0000-8000-";

/**
 * The UUID by which a device references a starter game before it knows the id in the server's catalog, which differs
 * between databases. The server accepts it in place of that id. It encodes `externalId`, or else a hash of `name`.
 */
export function getStarterId({
	externalId,
	name,
}: Pick<Game, "externalId" | "name">): string {
	const variant = externalId === null ? "9000" : "8000";
	const suffix = String(externalId ?? hashText(nameKey(name)));
	return `${STARTER_ID_PREFIX}${variant}-${suffix.padStart(12, "0")}`;
}

export function isStarterId(id: string): boolean {
	return id.startsWith(STARTER_ID_PREFIX);
}

/** The starter ids that may stand for `game`. A starter expansion has no BoardGameGeek id, but its catalog row may have one. */
export function listStarterIds(game: Game): string[] {
	if (game.isManual) return [];
	const identities = game.isExpansion
		? [game, { name: game.name, externalId: null }]
		: [game];
	return identities.map(getStarterId);
}

/** The games that came from the server, by starter id. */
export const indexByStarterId = memoizeByIdentity(
	(games: ReadonlyMap<string, Game>) =>
		new Map(
			[...games.values()]
				.filter((game) => !isStarterId(game.id))
				.flatMap((game) =>
					listStarterIds(game).map((id) => [id, game] as const),
				),
		),
);
