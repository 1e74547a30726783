import type { Job } from "../../jobs/define-job";

export const catalogJobs: Job<never>[] = [];
