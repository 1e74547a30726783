import type { Job } from "../../jobs/define-job";
import { detailsJob } from "../bgg/growth/details-job";
import { searchJob } from "../bgg/growth/search-job";
import { sweepJob } from "../bgg/growth/sweep-job";

export const catalogJobs: Job<never>[] = [searchJob, detailsJob, sweepJob];
