import type { GameRedirects } from "@lidlift/core/games/redirects";
import type { Database } from "@lidlift/db/database";
import { resolveStarterIds } from "./starter-id-repository";

/** An SQL expression for the game that `idExpression` now stands for. The query binds `$viewerId`. */
export function selectCurrentGameId(idExpression: string): string {
	return `coalesce((
		SELECT redirect.to_id FROM game_redirects redirect
		WHERE redirect.profile_id = $viewerId AND redirect.from_id = ${idExpression}
	), ${idExpression})`;
}

/** A subquery for `idExpression` and the ids that redirect to it, as `id`. The query binds `$viewerId`. */
export function selectGameAliases(idExpression: string): string {
	return `(
		SELECT ${idExpression} AS id
		UNION ALL SELECT from_id FROM game_redirects WHERE profile_id = $viewerId AND to_id = ${idExpression}
	)`;
}

/** A FROM item with the columns `from_id` and `to_id`. The query binds `$redirects` to a GameRedirects as JSON. */
export const REPLACEMENTS =
	"(SELECT key::uuid AS from_id, value::uuid AS to_id FROM json_each_text($redirects)) replacement";

export async function readRedirects(
	db: Database,
	profileId: string | string[],
	fromIds: readonly string[],
): Promise<GameRedirects> {
	const rows = await db.models.GameRedirect.findAll({
		where: { profileId, fromId: fromIds },
		transaction: db.transaction,
		raw: true,
	});
	return Object.fromEntries(rows.map(({ fromId, toId }) => [fromId, toId]));
}

/** Maps a starter id to its catalog game, the id of a replaced game to the viewer's replacement, and any other id to itself. */
export async function resolveGameIds(
	db: Database,
	viewerId: string,
	ids: readonly string[],
): Promise<Map<string, string>> {
	// The lock waits for a replacement in progress, and blocks a new one. Only a later statement sees its redirect.
	const manualGames = await db.query(
		`SELECT id FROM games
		WHERE id = ANY (ARRAY(SELECT ${selectCurrentGameId("given.id")} FROM unnest($ids::uuid[]) given (id)) || $ids::uuid[])
			AND is_manual
		FOR KEY SHARE`,
		{ viewerId, ids },
	);
	const redirects =
		manualGames.length > 0 ? await readRedirects(db, viewerId, ids) : {};
	const catalogIds = await resolveStarterIds(db, ids);
	return new Map(
		ids.map((id) => [id, catalogIds.get(id) ?? redirects[id] ?? id]),
	);
}

/** Core's `addRedirects`, for each of `profileIds`. */
export async function saveRedirects(
	db: Database,
	profileIds: readonly string[],
	redirects: GameRedirects,
): Promise<void> {
	const bind = { profileIds, redirects: JSON.stringify(redirects) };
	await db.query(
		`UPDATE game_redirects earlier SET to_id = replacement.to_id FROM ${REPLACEMENTS}
		WHERE earlier.profile_id = ANY ($profileIds::uuid[]) AND earlier.to_id = replacement.from_id`,
		bind,
	);
	await db.query(
		`INSERT INTO game_redirects (profile_id, from_id, to_id)
		SELECT * FROM unnest($profileIds::uuid[]), ${REPLACEMENTS}
		ON CONFLICT DO NOTHING`,
		bind,
	);
}

/** A game that one member replaced can return through a housemate. That member's redirect would make it unreachable. */
export async function deleteRedirectsFromShelf(
	db: Database,
	householdId: string,
): Promise<void> {
	await db.query(
		`DELETE FROM game_redirects redirect USING profiles member, shelf_items item
		WHERE member.household_id = $householdId AND redirect.profile_id = member.id
			AND item.shelf_id = $householdId AND item.game_id = redirect.from_id`,
		{ householdId },
	);
}
