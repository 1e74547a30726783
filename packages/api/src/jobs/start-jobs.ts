import type { Context } from "../context";
import { detailsJob } from "../features/bgg/growth/details-job";
import { searchJob } from "../features/bgg/growth/search-job";
import { sweepJob } from "../features/bgg/growth/sweep-job";
import { pruneAppliedEditsJob } from "../features/edits/prune-applied-edits";
import { importJobs } from "../features/imports/import-jobs";
import { followRenewals } from "../features/membership/follow-renewals";
import { deliverReportsJob } from "../features/moderation/reports";
import { mailNotificationJob } from "../features/notifications/mail-job";
import { pruneNotificationsJob } from "../features/notifications/service";
import { deleteUnusedCoverPhotosJob } from "../features/photos/cover-photos";
import { eraseDeletedPlaysJob } from "../features/retention/erase-deleted-plays";
import { eraseDeletedRecordsJob } from "../features/retention/erase-deleted-records";
import {
	enqueueOutdatedRulebooks,
	rulesJobs,
} from "../features/rules/process-rulebook";
import { startTempFileSweeps } from "../temp-files";

export async function startJobs(context: Context): Promise<void> {
	const { boss, log } = context;
	await startTempFileSweeps(context);
	boss.on("error", (error) => log.warn({ err: error }, "job queue fault"));
	await boss.start();
	for (const job of [
		searchJob,
		detailsJob,
		sweepJob,
		...importJobs,
		...rulesJobs,
		followRenewals,
		pruneAppliedEditsJob,
		eraseDeletedPlaysJob,
		eraseDeletedRecordsJob,
		mailNotificationJob,
		pruneNotificationsJob,
		deliverReportsJob,
		deleteUnusedCoverPhotosJob,
	]) {
		// Without a heartbeat, the job of a killed process would wait 15 minutes.
		await boss.createQueue(job.name, {
			heartbeatSeconds: 10,
			notify: true,
			...job.queue,
		});
		if (job.schedule) await boss.schedule(job.name, job.schedule);
		await boss.work(
			job.name,
			{ includeMetadata: true, localConcurrency: job.concurrency ?? 1 },
			async (claimed) => {
				for (const { data, signal, retryCount, retryLimit } of claimed) {
					await job.run(context, data as never, {
						signal,
						isLast: retryCount >= retryLimit,
					});
				}
			},
		);
	}
	await enqueueOutdatedRulebooks(context);
}
