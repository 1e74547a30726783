import type { ReactNode } from "react";
import { NoConnection } from "@lidlift/sync/api-client";
import { ErrorState } from "@lidlift/ui/error-state";
import { OfflineState } from "@lidlift/ui/offline-state";
import { SkeletonRows } from "@lidlift/ui/skeleton";

interface RequestFallbackProps {
	error: Error | null;
	onRetry: () => void;
}

/** The offline, error or loading state of one request. It needs no session. */
export function RequestFallback({
	error,
	onRetry,
}: RequestFallbackProps): ReactNode {
	if (!error) return <SkeletonRows />;
	return error instanceof NoConnection ? (
		<OfflineState message="This needs a connection." onRetry={onRetry} />
	) : (
		<ErrorState cause={error} onRetry={onRetry} />
	);
}
