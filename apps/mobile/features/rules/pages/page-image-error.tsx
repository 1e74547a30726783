import type { ReactNode } from "react";
import { NoConnection } from "@lidlift/sync/api-client";
import { Button } from "@lidlift/ui/button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Notice } from "@lidlift/ui/notice";

interface PageImageErrorProps {
	page: number;
	error: Error;
	onRetry: () => unknown;
}

export function PageImageError({
	page,
	error,
	onRetry,
}: PageImageErrorProps): ReactNode {
	const isOffline = error instanceof NoConnection;
	return (
		<Notice
			icon={isOffline ? "cloud-off-outline" : "image-off-outline"}
			title={
				isOffline
					? `Page ${page} isn't on this device`
					: `Page ${page} didn't load`
			}
			message={
				isOffline
					? "Offline, you can read the pages that you opened before."
					: errorMessage(error)
			}
		>
			<Button label="Retry" size="small" onPress={() => onRetry()} />
		</Notice>
	);
}
