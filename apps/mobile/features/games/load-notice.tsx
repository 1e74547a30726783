import type { ReactNode } from "react";
import { NoConnection } from "@lidlift/sync/api-client";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";

/** For a list that falls back on the device's own games when the catalog doesn't answer. */
export function LoadNotice({
	error,
	onRetry,
	offlineMessage = "Only games already on this device are listed.",
}: {
	error: Error | null;
	onRetry: () => void;
	offlineMessage?: string;
}): ReactNode {
	if (!error) return null;
	if (error instanceof NoConnection) {
		return (
			<Notice
				icon="cloud-off-outline"
				title={error.message}
				message={offlineMessage}
			/>
		);
	}
	return (
		<Notice tone="danger" message={error.message}>
			<Button label="Retry" size="small" onPress={onRetry} />
		</Notice>
	);
}
