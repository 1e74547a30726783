import type { Job } from "../../jobs/define-job";

export const importJobs: Job<never>[] = [];
