import type { ReactNode } from "react";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface OfflineStateProps {
	message?: string;
	onRetry?: () => void;
}

export function OfflineState({
	message = "This needs a connection. Your shelf and plays still work.",
	onRetry,
}: OfflineStateProps): ReactNode {
	return (
		<EmptyState
			icon="cloud-off-outline"
			tone="muted"
			title="You're offline"
			message={message}
		>
			{onRetry && <Button label="Retry" icon="refresh" onPress={onRetry} />}
		</EmptyState>
	);
}
