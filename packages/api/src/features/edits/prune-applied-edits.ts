import type { Database } from "@lidlift/db/database";
import type { Job } from "../../jobs/define-job";

/** A device repeats an edit only after losing its response. Past this age, the field stamps still keep a repeat from overwriting later edits. */
const RETENTION_DAYS = 90;

export async function pruneAppliedEdits(db: Database): Promise<void> {
	await db.query(
		"DELETE FROM applied_edits WHERE applied_at < now() - make_interval(days => $days)",
		{ days: RETENTION_DAYS },
	);
}

export const pruneAppliedEditsJob: Job<object> = {
	name: "prune-applied-edits",
	schedule: "43 * * * *",
	run: ({ db }) => pruneAppliedEdits(db),
};
