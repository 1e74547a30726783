import type { ReactNode } from "react";
import { NoConnection } from "@lidlift/sync/api-client";
import { ErrorState } from "@lidlift/ui/error-state";
import { OfflineState } from "@lidlift/ui/offline-state";
import { SkeletonRows } from "@lidlift/ui/skeleton";

interface Source {
	error: Error | null;
	refetch: () => unknown;
}

/** Stands in for a screen's body until all of its sources have answered. */
export function Unloaded({ sources }: { sources: Source[] }): ReactNode {
	const error = sources.find((source) => source.error)?.error;
	const retry = () => sources.forEach((source) => source.refetch());
	if (!error) return <SkeletonRows count={4} />;
	return error instanceof NoConnection ? (
		<OfflineState onRetry={retry} />
	) : (
		<ErrorState cause={error} onRetry={retry} />
	);
}
