import { plural } from "@lidlift/core/words";
import { ListRow } from "@lidlift/ui/list-row";
import type { ReactNode } from "react";
import { useOnline } from "@/lib/library/use-online";
import { useSyncStatus } from "@/lib/library/use-sync-status";

export function SyncRow(): ReactNode {
	const { waiting, refused } = useSyncStatus();
	const online = useOnline();

	function status() {
		if (refused) return `${plural(refused, "change")} to look at`;
		if (waiting) return `${plural(waiting, "change")} to send`;
		return online ? "Up to date" : "No connection, and nothing to send";
	}

	return (
		<ListRow
			href="/sync"
			icon="cloud-sync-outline"
			tone={refused ? "danger" : undefined}
			title="Sync"
			subtitle={status()}
		/>
	);
}
