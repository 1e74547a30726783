import type { Database } from "@lidlift/db/database";
import type { Context } from "../../../context";
import { enqueue } from "../../../jobs/define-job";
import { isConnectedToBgg } from "../client/ask-bgg";
import { IDS_PER_CALL, lookUpGames } from "../look-up-games";
import { GROWTH_QUEUE, type GrowthJob } from "./growth-job";

export const detailsJob: GrowthJob = {
	name: "bgg-details",
	queue: GROWTH_QUEUE,
	async run(context, _data, { signal }) {
		// The game that someone has just shelved goes before the thousand that were imported earlier.
		const wanted = await context.db.query<{ id: number }>(
			`SELECT external_id AS id FROM bgg_lookups WHERE wanted_at <= now()
			ORDER BY looked_up_at IS NULL DESC, wanted_at DESC LIMIT ${IDS_PER_CALL}`,
		);
		if (wanted.length === 0) return;
		const ids = wanted.map((row) => row.id);
		try {
			await lookUpGames({ context, signal, inBackground: true }, ids);
		} catch (error) {
			signal.throwIfAborted();
			// Scattered, so that one id which BoardGameGeek chokes on can't hold up the other nineteen.
			await context.db.query(
				`UPDATE bgg_lookups SET wanted_at = now() + random() * interval '10 minutes'
				WHERE external_id = ANY ($ids::integer[])`,
				{ ids },
			);
			throw error;
		}
		await enqueue(context, detailsJob, {});
	},
};

/** Puts the ids that `selectIds` gives in line for a look-up, unless they had one this month. */
export async function markWanted(
	db: Database,
	selectIds: string,
	bind?: Record<string, unknown>,
): Promise<boolean> {
	const marked = await db.query(
		`INSERT INTO bgg_lookups (external_id, wanted_at)
		SELECT external_id, now() FROM (${selectIds}) AS given (external_id)
		LEFT JOIN bgg_lookups USING (external_id)
		WHERE wanted_at IS NULL AND coalesce(looked_up_at < now() - interval '30 days', true)
		ORDER BY external_id
		ON CONFLICT (external_id) DO UPDATE SET wanted_at = now()
		RETURNING external_id`,
		bind,
	);
	return marked.length > 0;
}

/** Has a game's cover, facts, names and expansions fetched in the background. */
export async function wantDetails(
	context: Context,
	db: Database,
	gameId: string,
): Promise<void> {
	if (!isConnectedToBgg(context)) return;
	const isDue = await markWanted(
		db,
		"SELECT external_id FROM games WHERE id = $gameId AND external_id IS NOT NULL",
		{ gameId },
	);
	if (isDue) await enqueue({ boss: context.boss, db }, detailsJob, {});
}
