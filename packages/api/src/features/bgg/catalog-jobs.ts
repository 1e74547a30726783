import type { Job } from "../../jobs/define-job";
import { detailsJob } from "./growth/details-job";
import { searchJob } from "./growth/search-job";
import { sweepJob } from "./growth/sweep-job";

export const catalogJobs: Job<never>[] = [searchJob, detailsJob, sweepJob];
