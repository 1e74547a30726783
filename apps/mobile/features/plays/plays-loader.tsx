import type { ReactNode } from "react";
import { ErrorState } from "@lidlift/ui/error-state";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { useLoadState } from "@/lib/library/use-load-state";

/** Renders `children` once all plays are on the device, so that no figure is computed from a partial history. */
export function PlaysLoader({ children }: { children: ReactNode }): ReactNode {
	const { ready, error, retry } = useLoadState("plays");
	if (ready) return children;
	return error ? (
		<ErrorState cause={error} onRetry={retry} />
	) : (
		<SkeletonRows />
	);
}
