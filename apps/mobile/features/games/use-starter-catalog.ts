import {
	queryOptions,
	useQuery,
	type UseQueryResult,
} from "@tanstack/react-query";
import type * as starterCatalog from "./starter-catalog";

export type StarterCatalog = typeof starterCatalog;

const starterCatalogQuery = queryOptions({
	queryKey: ["chunk", "starter-catalog"],
	queryFn: async (): Promise<StarterCatalog> => ({
		...(await import("./starter-catalog")),
	}),
	staleTime: "static",
	gcTime: Infinity,
});

/** Loads the starter list and its score sheets at first use. They are in a phone's bundle and in the web app's offline cache. */
export function useStarterCatalog(
	isEnabled = true,
): UseQueryResult<StarterCatalog> {
	return useQuery({ ...starterCatalogQuery, enabled: isEnabled });
}
