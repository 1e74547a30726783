import { enqueue } from "../../../jobs/define-job";
import { isConnectedToBgg } from "../client/ask-bgg";
import { detailsJob, markWanted } from "./details-job";
import { GROWTH_QUEUE, type GrowthJob } from "./growth-job";

// A manual game's id counts too: once its game is in the catalog, its maker can link the two.
const SHELVED_IDS = `
	SELECT DISTINCT external_id FROM games
	WHERE external_id IS NOT NULL AND id IN (SELECT game_id FROM shelf_items WHERE NOT removed)`;

/** Finds the shelved games whose details are missing or old, however they came onto a shelf. */
export const sweepJob: GrowthJob = {
	name: "bgg-sweep",
	queue: GROWTH_QUEUE,
	schedule: "* * * * *",
	async run(context) {
		if (!isConnectedToBgg(context)) return;
		await context.db.query("DELETE FROM bgg_searches WHERE good_until < now()");
		await markWanted(context.db, SHELVED_IDS);
		await enqueue(context, detailsJob, {});
	},
};
