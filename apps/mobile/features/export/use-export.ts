import { useMutation } from "@tanstack/react-query";
import type { ArchivePart } from "@lidlift/core/export/routes";
import { useReplica } from "@/lib/library/use-replica";
import { queryClient } from "@/lib/query-client";
import { showErrorToast } from "@/lib/toast-failure";
import { partCountQuery } from "./part-count-query";
import { saveExport, type ExportKind } from "./save-export";

/** How long a CSV export waits for a sync before it uses the local library as it is. */
const SYNC_TIMEOUT_MS = 3_000;

export function useExport(
	kind: ExportKind,
	archivePart: ArchivePart,
): {
	start: () => void;
	busy: boolean;
} {
	const replica = useReplica();
	const { mutate, isPending } = useMutation({
		async mutationFn() {
			if (kind !== "archive") {
				await Promise.race([
					replica.sync(),
					new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS)),
				]);
			} else if (!(await replica.sync())) {
				// The server makes the zip, so it would omit the queued edits.
				throw (
					replica.getState().syncError ??
					new Error("Your latest edits have not synced yet. Try again.")
				);
			} else if (
				(await queryClient.fetchQuery(partCountQuery)) > archivePart.partCount
			) {
				// The server would refuse, and a browser shows no reason for a failed download.
				throw new Error("Your files now need more zips. Export each part.");
			}
			await saveExport(kind, replica.getState().library, archivePart);
		},
		onError: showErrorToast,
	});
	return { start: mutate, busy: isPending };
}
