import {
	useMutation,
	useQuery,
	useQueryClient,
	type UseMutationResult,
	type UseQueryOptions,
	type UseQueryResult,
} from "@tanstack/react-query";
import { linkRoutes } from "@lidlift/core/links/routes";
import type { PersonalLinkKind, ShareLink } from "@lidlift/core/links/schemas";
import { api } from "@/lib/api";

export const LINK_LIST_KEY = ["share-links"];

const linkListQuery: UseQueryOptions<ShareLink[]> = {
	queryKey: LINK_LIST_KEY,
	queryFn: async () => (await api.call(linkRoutes.listShareLinks, {})).links,
};

export function useLinks(): UseQueryResult<ShareLink[]> {
	return useQuery(linkListQuery);
}

/** Resolves to the newest link of a kind, and creates one only if there is none. */
export function useFindOrCreateLink(): UseMutationResult<
	ShareLink,
	Error,
	PersonalLinkKind
> {
	const queryClient = useQueryClient();
	return useMutation({
		// Runs these mutations in series, so that two can't both create a link.
		scope: { id: "find-or-create-link" },
		async mutationFn(kind) {
			const links = await queryClient.fetchQuery(linkListQuery);
			const existing = links.find((link) => link.kind === kind);
			if (existing) return existing;
			const created = await api.call(linkRoutes.createShareLink, {
				body: { kind },
			});
			queryClient.setQueryData(LINK_LIST_KEY, [created, ...links]);
			return created;
		},
	});
}
