import type { ReactNode } from "react";
import { errorMessage } from "../lib/error-message";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
	/** An error or a message. */
	cause: unknown;
	title?: string;
	onRetry: () => void;
}

export function ErrorState({
	cause,
	title = "That didn't load",
	onRetry,
}: ErrorStateProps): ReactNode {
	return (
		<EmptyState
			icon="alert-circle-outline"
			tone="danger"
			title={title}
			message={errorMessage(cause)}
		>
			<Button label="Retry" icon="refresh" onPress={onRetry} />
		</EmptyState>
	);
}
