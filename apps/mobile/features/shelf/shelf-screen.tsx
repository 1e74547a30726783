import type { ReactNode } from "react";
import { NoConnection } from "@lidlift/sync/api-client";
import { ErrorState } from "@lidlift/ui/error-state";
import { OfflineState } from "@lidlift/ui/offline-state";
import { Screen } from "@lidlift/ui/screen";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { SyncIndicator } from "@/features/sync/sync-indicator";
import { useLoadState } from "@/lib/library/use-load-state";
import { FilledShelf } from "./list/filled-shelf";
import { FirstGame } from "./list/first-game";
import { useShelfLayout } from "./list/use-shelf-layout";
import { useShelfLists } from "./list/use-shelf-lists";

export function ShelfScreen(): ReactNode {
	const { ready, error, retry } = useLoadState("shelf");
	const lists = useShelfLists();
	const hasGames = Object.values(lists).some(({ items }) => items.length > 0);
	const layout = useShelfLayout();

	function whyEmpty() {
		if (ready && !hasGames) return <FirstGame />;
		if (!error) return <SkeletonRows count={9} />;
		if (error instanceof NoConnection) {
			return (
				<OfflineState
					message="Connect once to bring your shelf to this device."
					onRetry={retry}
				/>
			);
		}
		return <ErrorState cause={error} onRetry={retry} />;
	}

	if (hasGames) return <FilledShelf lists={lists} layout={layout} />;
	return (
		<Screen
			nav="tab"
			title="Shelf"
			width="full"
			scroll
			actions={<SyncIndicator />}
		>
			{whyEmpty()}
		</Screen>
	);
}
