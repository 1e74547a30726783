import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ErrorState } from "@lidlift/ui/error-state";
import { Screen } from "@lidlift/ui/screen";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { useLoadState } from "@/lib/library/use-load-state";
import { openTab } from "@/lib/open-tab";

/** In place of a play that this device doesn't have, or not yet. */
export function MissingPlay({ title }: { title: string }): ReactNode {
	const { ready, error, retry } = useLoadState("plays");
	return (
		<Screen title={title} backTo="/plays" scroll>
			{error && <ErrorState cause={error} onRetry={retry} />}
			{!error && !ready && <SkeletonRows />}
			{ready && (
				<EmptyState
					icon="dice-multiple-outline"
					title="Play not found"
					message="It may have been deleted, or you are no longer in it."
				>
					<Button label="See your plays" href="/plays" follow={openTab} />
				</EmptyState>
			)}
		</Screen>
	);
}
