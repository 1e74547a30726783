import { Op } from "sequelize";
import { DAY_MS } from "@lidlift/core/days";
import type { Database } from "@lidlift/db/database";
import type { Job } from "../../jobs/define-job";

/** A device repeats an edit only after losing its response. Past this age, the field stamps still keep a repeat from overwriting later edits. */
const RETENTION_DAYS = 90;

export async function pruneAppliedEdits(db: Database): Promise<void> {
	const cutoff = new Date(Date.now() - RETENTION_DAYS * DAY_MS);
	await db.models.AppliedEdit.destroy({
		where: { appliedAt: { [Op.lt]: cutoff } },
	});
}

export const pruneAppliedEditsJob: Job<object> = {
	name: "prune-applied-edits",
	schedule: "43 * * * *",
	run: ({ db }) => pruneAppliedEdits(db),
};
