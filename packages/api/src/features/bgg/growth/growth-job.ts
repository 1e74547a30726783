import type { Job } from "../../../jobs/define-job";

/** Its work waits in a table, and the job is only the call to go and do it. */
export type GrowthJob = Job<Record<string, never>>;

/** At most one running and one waiting, however many processes ask and however often. */
export const GROWTH_QUEUE: GrowthJob["queue"] = {
	policy: "stately",
	retryLimit: 0,
	deleteAfterSeconds: 3_600,
};

/** Lower than an import's limit: a failed lookup is queued again, and a user is waiting for a search. */
export const GROWTH_MAX_ATTEMPTS = 2;
