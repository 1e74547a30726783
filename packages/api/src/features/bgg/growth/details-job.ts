import type { Database } from "@lidlift/db/database";
import type { Context } from "../../../context";
import { enqueue } from "../../../jobs/define-job";
import { isConnectedToBgg } from "../client/ask-bgg";
import { IDS_PER_CALL, lookUpGames } from "../look-up-games";
import {
	listQueuedIds,
	postponeLookups,
	queueLookups,
} from "../lookup-repository";
import {
	GROWTH_MAX_ATTEMPTS,
	GROWTH_QUEUE,
	type GrowthJob,
} from "./growth-job";

export const detailsJob: GrowthJob = {
	name: "bgg-details",
	queue: GROWTH_QUEUE,
	async run(context, _data, { signal }) {
		const externalIds = await listQueuedIds(context.db, IDS_PER_CALL);
		if (externalIds.length === 0) return;
		try {
			await lookUpGames(
				{
					context,
					signal,
					inBackground: true,
					maxAttempts: GROWTH_MAX_ATTEMPTS,
				},
				externalIds,
			);
		} catch (error) {
			signal.throwIfAborted();
			await postponeLookups(context.db, externalIds);
			throw error;
		}
		await enqueue(context, detailsJob, {});
	},
};

/** Fetches the covers, facts, names and expansions of `externalIds` in the background. Resolves to whether any was due. */
export async function requestLookups(
	context: Context,
	externalIds: number[],
	db: Database = context.db,
): Promise<boolean> {
	const isDue =
		isConnectedToBgg(context) && (await queueLookups(db, externalIds));
	if (isDue) await enqueue({ boss: context.boss, db }, detailsJob, {});
	return isDue;
}
