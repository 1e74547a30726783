import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import {
	BGG_NOT_CONNECTED,
	type ImportJob,
} from "@lidlift/core/imports/job-schemas";
import { importRoutes } from "@lidlift/core/imports/routes";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { api } from "@/lib/api";
import { BggCsvSteps } from "../bgg-csv-steps";
import { FilePicker } from "../file-picker";
import { cacheJob } from "../import-queries";

export function FailureNotice({ job }: { job: ImportJob }): ReactNode {
	const retry = useMutation({
		mutationFn: () =>
			api.call(importRoutes.retryImport, { params: { id: job.id } }),
		onSuccess: cacheJob,
	});
	const isNotConnected = job.code === BGG_NOT_CONNECTED;
	return (
		<>
			<Notice
				tone="danger"
				title="This import didn't finish"
				message={retry.error?.message ?? job.message ?? ""}
			/>
			{isNotConnected && (
				<>
					<BggCsvSteps />
					<FilePicker isPrimary />
				</>
			)}
			{job.canRetry && (
				<Button
					label="Retry"
					icon="refresh"
					variant={isNotConnected ? "outline" : "primary"}
					busy={retry.isPending}
					onPress={() => retry.mutate()}
				/>
			)}
			{job.code === "collection_not_found" && (
				<Button
					label="Change the username"
					href="/import"
					follow={router.dismissTo}
				/>
			)}
		</>
	);
}
