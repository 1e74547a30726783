import type { UseQueryOptions } from "@tanstack/react-query";
import { sharedPageRoutes } from "@lidlift/core/shared-pages/routes";
import type { SharedContent } from "@lidlift/core/shared-pages/schemas";
import { api } from "@/lib/api";

/** Follows `nextCursor`, so that a list of games is complete. */
async function fetchSharedContent(
	token: string,
	signal: AbortSignal,
	cursor?: string,
): Promise<SharedContent> {
	const page = await api.call(
		sharedPageRoutes.getSharedContent,
		{ params: { token }, query: { cursor } },
		{ signal },
	);
	if (!("items" in page) || !page.nextCursor) return page;
	const rest = await fetchSharedContent(token, signal, page.nextCursor);
	return "items" in rest
		? { ...rest, items: [...page.items, ...rest.items] }
		: rest;
}

export function getSharedContentQuery(
	token: string,
): UseQueryOptions<SharedContent> {
	return {
		queryKey: ["shared-content", token],
		queryFn: ({ signal }) => fetchSharedContent(token, signal),
	};
}
