import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";
import { importRoutes } from "@lidlift/core/routes/imports";
import { isUnderWay, type ImportJob } from "@lidlift/core/shapes/import-job";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import { TextButton } from "@lidlift/ui/text-button";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { formatCounts } from "../format-counts";
import { invalidateImportList } from "../import-queries";

export function UndoButton({ job }: { job: ImportJob }): ReactNode {
	const pull = usePull();
	const [isConfirming, setIsConfirming] = useState(false);
	const undo = useMutation({
		async mutationFn() {
			// Undo keeps edited records, so queued edits must reach the server first.
			await pull();
			await api.call(
				importRoutes.undoImport,
				{ params: { id: job.id } },
				{ timeout: 0 },
			);
			await Promise.all([pull(), invalidateImportList()]);
			showToast("Import undone");
		},
	});
	const added = formatCounts(job.counts);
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
