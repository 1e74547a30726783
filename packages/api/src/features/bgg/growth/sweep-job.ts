import { Op } from "sequelize";
import { enqueue } from "../../../jobs/define-job";
import { isConnectedToBgg } from "../client/ask-bgg";
import { queueShelfGameLookups } from "../lookup-repository";
import { detailsJob } from "./details-job";
import { GROWTH_QUEUE, type GrowthJob } from "./growth-job";

/** Finds the shelved games whose details are missing or old, however they came onto a shelf. */
export const sweepJob: GrowthJob = {
	name: "bgg-sweep",
	queue: GROWTH_QUEUE,
	schedule: "* * * * *",
	async run(context) {
		if (!isConnectedToBgg(context)) return;
		await context.db.models.BggSearch.destroy({
			where: { expiresAt: { [Op.lt]: new Date() } },
		});
		await queueShelfGameLookups(context.db);
		await enqueue(context, detailsJob, {});
	},
};
