import type { ReactNode } from "react";
import { plural } from "@lidlift/core/words";
import { ListRow } from "@lidlift/ui/list-row";
import { useLostEdits } from "@/features/sync/use-lost-edits";
import { useOnline } from "@/lib/library/use-online";
import { useReplicaState } from "@/lib/library/use-replica";
import { useSyncStatus } from "@/lib/library/use-sync-status";

export function SyncRow(): ReactNode {
	const { waiting, refused } = useSyncStatus();
	const reviewCount = refused + (useLostEdits()?.length ?? 0);
	const isOnline = useOnline();
	const hasError = useReplicaState((state) => state.syncError !== null);

	function getStatusText() {
		if (reviewCount) return `${plural(reviewCount, "change")} to look at`;
		if (waiting) return `${plural(waiting, "change")} to send`;
		if (!isOnline) return "No connection, and nothing to send";
		return hasError ? "Syncing is held up" : "Up to date";
	}

	return (
		<ListRow
			href="/sync"
			icon="cloud-sync-outline"
			tone={reviewCount ? "danger" : undefined}
			title="Sync"
			subtitle={getStatusText()}
		/>
	);
}
