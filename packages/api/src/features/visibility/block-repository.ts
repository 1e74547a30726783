import type { Database } from "@lidlift/db/database";

/** Selects the `id` of each profile that `$viewerId` has blocked or is blocked by. */
export const BLOCKED_PAIR_IDS = `
	SELECT blocked_id AS id FROM blocks WHERE blocker_id = $viewerId
	UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $viewerId`;

export async function hasBlocked(
	db: Database,
	where: { blockerId: string; blockedId: string },
): Promise<boolean> {
	const { models, transaction } = db;
	return (await models.Block.count({ where, transaction })) > 0;
}
