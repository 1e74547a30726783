import type { ReactNode } from "react";
import { NoConnection } from "@lidlift/sync/api-client";
import { ErrorState } from "@lidlift/ui/error-state";
import { OfflineState } from "@lidlift/ui/offline-state";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { useOnline } from "@/lib/library/use-online";
import { usePull } from "@/lib/library/use-pull";

interface QueryFallbackProps {
	error: Error | null;
	onRetry: () => void;
	skeleton?: ReactNode;
}

/** The offline, error or loading state of content that needs the server. */
export function QueryFallback({
	error,
	onRetry,
	skeleton = <SkeletonRows />,
}: QueryFallbackProps): ReactNode {
	const isOnline = useOnline();
	const pull = usePull();

	function handleRetry() {
		// A successful pull is what resets the app's offline state.
		void pull();
		onRetry();
	}

	if (!isOnline || error instanceof NoConnection) {
		return (
			<OfflineState
				message="Friends need a connection. You can still tag them in a play."
				onRetry={handleRetry}
			/>
		);
	}
	return error ? <ErrorState cause={error} onRetry={handleRetry} /> : skeleton;
}
