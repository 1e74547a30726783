import type { Job } from "../../jobs/define-job";
import { abandonRulebook, processRulebook } from "./process-rulebook";

// A dead-letter queue must exist before the queue that names it.
export const rulesJobs: Job<never>[] = [abandonRulebook, processRulebook];
