import { queryOptions, useQuery } from "@tanstack/react-query";
import type { ComponentType } from "react";
import { CrashState } from "@lidlift/ui/crash-state";
import { OfflineState } from "@lidlift/ui/offline-state";
import { Screen } from "@lidlift/ui/screen";
import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { queryClient } from "@/lib/query-client";
import { reloadIfOutdated } from "@/lib/reload-if-outdated";

// Metro moves a module that two chunks import into the initial download, so screens that share much code share a chunk.
const chunkLoaders = {
	core: async () => (await import("./main-chunk")).coreScreens,
	export: () => import("@/features/export/export-screen"),
	friends: async () => (await import("./main-chunk")).socialScreens,
	household: () => import("@/features/household/household-screen"),
	imports: () => import("@/features/imports/screens"),
	membership: () => import("@/features/membership/membership-screen"),
	rules: () => import("@/features/rules/screens"),
	scan: () => import("@/features/scan/screens"),
	sharedPages: async () => (await import("./main-chunk")).socialScreens,
};

export type ChunkName = keyof typeof chunkLoaders;
export type ScreenName<Chunk extends ChunkName> = string &
	keyof Awaited<ReturnType<(typeof chunkLoaders)[Chunk]>>;
export type RouteHeader = Pick<ScreenHeaderProps, "title" | "nav">;

function createChunkQuery(chunkName: ChunkName) {
	return queryOptions({
		queryKey: ["chunk", chunkName],
		queryFn: async (): Promise<Record<string, ComponentType>> => {
			try {
				return await chunkLoaders[chunkName]();
			} catch (error) {
				await reloadIfOutdated();
				throw error;
			}
		},
		staleTime: Infinity,
		gcTime: Infinity,
	});
}

/** Not React.lazy, which holds the skeleton for 300 ms however quick the fetch, and never retries after a failure. */
export function createRoute(
	chunkName: ChunkName,
	screenName: string,
	header: RouteHeader,
): ComponentType {
	const query = createChunkQuery(chunkName);
	return function OnDemandRoute() {
		const { data: screens, error, refetch } = useQuery(query);
		const LoadedScreen = screens?.[screenName];
		if (LoadedScreen) return <LoadedScreen />;
		// Expo's web runtime throws this error when the request for a chunk fails.
		const FailureState =
			error?.name === "AsyncRequireError" ? OfflineState : CrashState;
		return (
			<Screen {...header}>
				{error ? <FailureState onRetry={refetch} /> : <SkeletonRows />}
			</Screen>
		);
	};
}

/** Lets a page that is not the shelf fetch its likeliest chunk while the cache is read. */
export function prefetchFirstScreen(): void {
	if (location.pathname !== "/")
		void queryClient.prefetchQuery(createChunkQuery("core"));
}

export function preloadCoreScreens(): void {
	// Reading an export evaluates its module. A route that needs the chunk reports its failure.
	queryClient
		.fetchQuery(createChunkQuery("core"))
		.then(Object.values)
		.catch(() => undefined);
}
