import { fn, literal, Op } from "sequelize";
import type { Database } from "@lidlift/db/database";

/** Resolves to whether any id that `selectIds` selects was due: not queued yet, and not looked up in the last 30 days. */
async function queueDueLookups(
	db: Database,
	selectIds: string,
	bind?: Record<string, unknown>,
): Promise<boolean> {
	const queued = await db.query(
		`INSERT INTO bgg_lookups (external_id, wanted_at)
		SELECT DISTINCT external_id, now() FROM (${selectIds}) AS given (external_id)
		LEFT JOIN bgg_lookups USING (external_id)
		WHERE wanted_at IS NULL AND coalesce(looked_up_at < now() - interval '30 days', true)
		ORDER BY external_id
		ON CONFLICT (external_id) DO UPDATE SET wanted_at = now()
		RETURNING external_id`,
		bind,
	);
	return queued.length > 0;
}

export function queueLookups(
	db: Database,
	externalIds: number[],
): Promise<boolean> {
	return queueDueLookups(db, "SELECT unnest($externalIds::integer[])", {
		externalIds,
	});
}

/** A manual game's id counts too: once its game is in the catalog, its maker can link the two. */
export function queueShelfGameLookups(db: Database): Promise<boolean> {
	return queueDueLookups(
		db,
		`SELECT external_id FROM games
		WHERE external_id IS NOT NULL AND id IN (SELECT game_id FROM shelf_items WHERE NOT removed)`,
	);
}

/** A game that was just added to a shelf precedes the thousand that were imported earlier. */
export async function listQueuedIds(
	db: Database,
	limit: number,
): Promise<number[]> {
	const lookups = await db.models.BggLookup.findAll({
		where: { requestedAt: { [Op.lte]: fn("now") } },
		order: literal("looked_up_at IS NULL DESC, wanted_at DESC"),
		limit,
	});
	return lookups.map((lookup) => lookup.externalId);
}

/** The jitter splits the batch, so that one id on which BoardGameGeek fails cannot block the others. */
export async function postponeLookups(
	db: Database,
	externalIds: number[],
): Promise<void> {
	await db.models.BggLookup.update(
		{ requestedAt: literal("now() + random() * interval '10 minutes'") },
		{ where: { externalId: externalIds } },
	);
}
