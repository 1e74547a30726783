import { OfflineState } from "@lidlift/ui/offline-state";
import { Screen } from "@lidlift/ui/screen";
import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { useQuery } from "@tanstack/react-query";
import type { ComponentType } from "react";

let screens = 0;

/**
 * A screen whose code the web app fetches when it is first opened. React.lazy would hold
 * the skeleton for 300 ms however quick the fetch, and never try again after a failure.
 */
export function onDemand(
	header: Pick<ScreenHeaderProps, "title" | "nav">,
	load: () => Promise<ComponentType>,
): ComponentType {
	const queryKey = ["screen", screens++];
	return function OnDemand() {
		const {
			data: Loaded,
			isError,
			refetch,
		} = useQuery({
			queryKey,
			queryFn: load,
			staleTime: Infinity,
			gcTime: Infinity,
		});
		if (Loaded) return <Loaded />;
		return (
			<Screen {...header}>
				{isError ? <OfflineState onRetry={refetch} /> : <SkeletonRows />}
			</Screen>
		);
	};
}
