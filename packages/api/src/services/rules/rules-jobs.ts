import type { Job } from "../../jobs/define-job";

export const rulesJobs: Job<never>[] = [];
