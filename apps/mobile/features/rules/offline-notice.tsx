import type { ReactNode } from "react";
import { Notice } from "@lidlift/ui/notice";
import { useOnline } from "@/lib/library/use-online";

/** Goes above what was loaded before the connection went. */
export function OfflineNotice(): ReactNode {
	if (useOnline()) return null;
	return (
		<Notice
			icon="cloud-off-outline"
			title="You're offline"
			message="Questions and uploads need a connection."
		/>
	);
}
