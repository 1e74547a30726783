import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { isUnderWay, type ImportJob } from "@lidlift/core/imports/job-schemas";
import { Dialog } from "@lidlift/ui/dialog";
import { TextButton } from "@lidlift/ui/text-button";
import { toastFailure } from "@/lib/toast-failure";
import { formatCounts } from "../format-counts";
import type { UndoMutation } from "./use-undo-import";

export function UndoButton({
	job,
	undo,
}: {
	job: ImportJob;
	undo: UndoMutation;
}): ReactNode {
	const [isConfirming, setIsConfirming] = useState(false);
	const added = formatCounts(job.counts);
	// A preview has saved nothing, so there is nothing to confirm.
	if (job.preview)
		return (
			<TextButton
				label="Cancel"
				onPress={() =>
					toastFailure(
						undo.mutateAsync().then(() => router.dismissTo("/import")),
					)
				}
			/>
		);
	return (
		<>
			<TextButton
				label={isUnderWay(job) ? "Stop and undo" : "Undo"}
				icon="undo"
				onPress={() => setIsConfirming(true)}
			/>
			<Dialog
				open={isConfirming}
				title="Undo this import?"
				message={`This takes back ${added ? `the ${added}` : "anything"} that it added. What you have edited since stays, and you can import again later.`}
				confirmLabel="Undo import"
				cancelLabel="Keep"
				danger
				busy={undo.isPending}
				error={undo.error?.message}
				onConfirm={() =>
					undo.mutate(undefined, {
						onSuccess: () => router.dismissTo("/import"),
					})
				}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	);
}
