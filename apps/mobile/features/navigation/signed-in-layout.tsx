import { useState, type ReactNode } from "react";
import { formatDate } from "@lidlift/core/formats";
import { RefreshContext } from "@lidlift/ui/pull-to-refresh";
import { CoverSourceProvider } from "@/features/covers/cover-source-provider";
import { useCoverPrefetch } from "@/features/covers/use-cover-prefetch";
import { useReceiptRetry } from "@/features/membership/use-pending-receipt";
import { useShelfLayout } from "@/features/shelf/list/use-shelf-layout";
import { useShelfPreview } from "@/features/shelf/list/use-shelf-lists";
import { useSyncToasts } from "@/features/sync/use-sync-toasts";
import { LibraryProvider } from "@/lib/library/library-provider";
import { useLoadState } from "@/lib/library/use-load-state";
import { useRefresh } from "@/lib/library/use-refresh";
import { useReplicaState } from "@/lib/library/use-replica";
import { useSession, verifySession } from "@/lib/session";
import { useHideSplash } from "@/lib/use-hide-splash";
import { useIdleTask } from "@/lib/use-idle-task";
import { AppFrame } from "./app-frame";
import { AppearanceGuard } from "./appearance-guard";
import { preloadCoreScreens } from "./create-route";
import { SessionGuard } from "./session-guard";
import { StackNavigator } from "./stack-navigator";
import { useCurrentHref } from "./use-current-href";
import { useFirstScreenPreload } from "./use-first-screen-preload";
import { useHistoryPreload } from "./use-history-preload";

function preloadModules(): void {
	preloadCoreScreens();
	// Loads the locale data now, instead of when History opens.
	formatDate(Date.now(), "weekday");
	// Builds the edits' zod schemas now, instead of at the first save.
	void import("@lidlift/sync/queue/edit-routes");
}

function ScreenStack(): ReactNode {
	useHideSplash();
	useIdleTask(verifySession);
	useIdleTask(preloadModules, useLoadState("shelf").ready);
	const refreshData = useRefresh();
	return (
		<RefreshContext value={refreshData}>
			<StackNavigator />
		</RefreshContext>
	);
}

/** A separate component, so that the state of these hooks does not re-render the stack. */
function BackgroundTasks(): ReactNode {
	useReceiptRetry();
	useSyncToasts();
	useCoverPrefetch();
	useHistoryPreload();
	return null;
}

/** Reading the cached shelf, or its preview, takes less time than rendering a skeleton for it. */
function CacheGuard({ children }: { children: ReactNode }): ReactNode {
	const isRestoring = useReplicaState((state) => state.isRestoring);
	const layout = useShelfLayout();
	// The preview is of the shelf without a filter or another order.
	const [opensOnShelf] = useState(useCurrentHref() === "/");
	const showsPreview = useShelfPreview() !== undefined && opensOnShelf;
	if (!layout.loaded || (isRestoring && !showsPreview)) return null;
	return <AppearanceGuard>{children}</AppearanceGuard>;
}

function SignedInApp(): ReactNode {
	const { profile } = useSession();
	useFirstScreenPreload();
	return (
		<LibraryProvider profile={profile}>
			<CacheGuard>
				<CoverSourceProvider>
					<AppFrame>
						<ScreenStack />
					</AppFrame>
					<BackgroundTasks />
				</CoverSourceProvider>
			</CacheGuard>
		</LibraryProvider>
	);
}

export function SignedInLayout(): ReactNode {
	return (
		<SessionGuard stage="signedIn">
			<SignedInApp />
		</SessionGuard>
	);
}
