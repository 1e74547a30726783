import { queryOptions, useQuery } from "@tanstack/react-query";
import type { ComponentType, ReactNode } from "react";
import { CrashState } from "@lidlift/ui/crash-state";
import { OfflineState } from "@lidlift/ui/offline-state";
import { Screen } from "@lidlift/ui/screen";
import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { queryClient } from "./query-client";
import { reloadIfOutdated } from "./reload-if-outdated";

interface OnDemandScreen {
	(): ReactNode;
	/** Loads the code ahead of the first render. Never rejects. */
	preload: () => Promise<void>;
}

let nextScreenId = 0;

/** Expo's web runtime throws this error when the request for a chunk fails. */
function isChunkRequestError(error: Error | null): boolean {
	return error?.name === "AsyncRequireError";
}

/**
 * A screen whose code the web app fetches when it is first opened. React.lazy would hold
 * the skeleton for 300 ms however quick the fetch, and never retry after a failure.
 *
 * Metro moves a module that two chunks import into the initial download, so screens that
 * share much code should `load` one module.
 */
export function onDemand(
	header: Pick<ScreenHeaderProps, "title" | "nav">,
	load: () => Promise<ComponentType>,
): OnDemandScreen {
	async function loadScreen() {
		try {
			return await load();
		} catch (error) {
			await reloadIfOutdated();
			throw error;
		}
	}

	const query = queryOptions({
		queryKey: ["screen", nextScreenId++],
		queryFn: loadScreen,
		staleTime: Infinity,
		gcTime: Infinity,
	});

	function OnDemand() {
		const { data: LoadedScreen, error, refetch } = useQuery(query);
		if (LoadedScreen) return <LoadedScreen />;
		const FailureState = isChunkRequestError(error) ? OfflineState : CrashState;
		return (
			<Screen {...header}>
				{error ? <FailureState onRetry={refetch} /> : <SkeletonRows />}
			</Screen>
		);
	}
	OnDemand.preload = () => queryClient.prefetchQuery(query);
	return OnDemand;
}
