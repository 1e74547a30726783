import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { describeMoment } from "@lidlift/core/days";
import { isNotFound } from "@lidlift/core/http/api-error";
import { isUnderWay, type ImportJob } from "@lidlift/core/imports/job-schemas";
import { Button } from "@lidlift/ui/button";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { TransferHeading } from "@/features/export/transfer-heading";
import { useOnline } from "@/lib/library/use-online";
import { usePull } from "@/lib/library/use-pull";
import { useToday } from "@/lib/use-today";
import { ImportFallback } from "../import-fallback";
import { invalidateImportList, useImportJob } from "../import-queries";
import { Remarks } from "../remarks";
import { SOURCES } from "../sources";
import { CorrectionList } from "./correction-list";
import { FailureNotice } from "./failure-notice";
import { JobTotals } from "./job-totals";
import { ProgressList } from "./progress-list";
import { SkippedList } from "./skipped-list";
import { UndoButton } from "./undo-button";
import { UnmatchedList } from "./unmatched-list";
import { useUndoImport, type UndoMutation } from "./use-undo-import";

const TITLES: Record<ImportJob["state"], string> = {
	queued: "Importing",
	running: "Importing",
	done: "Import complete",
	failed: "Import",
};

/** Syncs the library whenever the job finishes a step, so games appear while plays are still importing. */
function useSyncOnProgress({ state, steps }: ImportJob): void {
	const pull = usePull();
	useEffect(() => {
		void pull();
		void invalidateImportList();
	}, [pull, state, steps.length]);
}

function ResultLinks({ job }: { job: ImportJob }): ReactNode {
	const hasPlays = job.counts.plays > 0;
	const hasOnlyPlays = hasPlays && job.added === job.counts.plays;
	return (
		<>
			{hasPlays && (
				<Button
					label="See plays"
					variant={hasOnlyPlays ? "primary" : "outline"}
					href="/plays"
					follow={router.dismissTo}
					className="flex-1"
				/>
			)}
			{!hasOnlyPlays && (
				<Button
					label="See shelf"
					variant="primary"
					href="/"
					follow={router.dismissTo}
					className="flex-1"
				/>
			)}
		</>
	);
}

function JobDetails({
	job,
	undo,
}: {
	job: ImportJob;
	undo: UndoMutation;
}): ReactNode {
	useSyncOnProgress(job);
	const today = useToday();
	const { icon, label } = SOURCES[job.source];
	const isDone = job.state === "done";
	const isFailed = job.state === "failed";
	if (job.preview?.uploadId)
		return <Redirect href={`/import/${job.preview.uploadId}`} />;
	return (
		<Screen
			title={job.preview ? "Getting your preview" : TITLES[job.state]}
			backTo="/import"
			width="narrow"
			scroll
			actions={<UndoButton job={job} undo={undo} />}
			footer={isDone && <ResultLinks job={job} />}
		>
			<TransferHeading
				icon={icon}
				title={job.name}
				caption={`${label} · ${describeMoment(Date.parse(job.createdAt), today)}`}
			/>
			{isFailed && <FailureNotice job={job} />}
			{!isDone && <ProgressList job={job} />}
			{isUnderWay(job) && (
				<Text variant="muted">
					You can leave this screen or close the app.{" "}
					{job.preview
						? "Your preview waits under Import, and nothing is saved until you confirm it."
						: "The import carries on, and its summary waits under Import."}
				</Text>
			)}
			{(isDone || (isFailed && job.added > 0)) && <JobTotals job={job} />}
			{!isUnderWay(job) && <CorrectionList job={job} />}
			<SkippedList groups={job.skips} />
			<UnmatchedList job={job} />
			<Remarks remarks={job.remarks} />
		</Screen>
	);
}

export function JobScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const isOnline = useOnline();
	const undo = useUndoImport(id);
	// Undo deletes the job. The resulting 404 must not unmount the dialog, which then leaves this screen.
	const isUndoing = undo.isPending || undo.isSuccess;
	const query = useImportJob(id, { enabled: !isUndoing });
	const isAvailable = isOnline && !isNotFound(query.error);
	if (query.data && (isAvailable || isUndoing))
		return <JobDetails job={query.data} undo={undo} />;
	return (
		<Screen title="Import" backTo="/import" width="narrow" scroll>
			<ImportFallback
				query={query}
				notFoundTitle="This import is no longer here"
			/>
		</Screen>
	);
}
