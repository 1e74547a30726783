import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { api } from "@/lib/api";
import { cachePage, findCachedPage } from "@/lib/files/rulebook-cache";
import { refreshCachedRulebooks } from "./cached-rulebooks";

/** The server may first have to render the page. */
const TIMEOUT_MS = 60_000;

async function downloadPage(
	id: string,
	page: number,
	signal: AbortSignal,
): Promise<string> {
	const [rulebook, webp] = await Promise.all([
		api.call(rulesRoutes.getRulebook, { params: { id } }, { signal }),
		api.call(
			rulesRoutes.getRulebookPageImage,
			{ params: { id, page } },
			{ responseType: "arraybuffer", timeout: TIMEOUT_MS, signal },
		),
	]);
	const uri = await cachePage(
		id,
		page,
		webp as ArrayBuffer,
		JSON.stringify(rulebook),
	);
	refreshCachedRulebooks();
	return uri;
}

/** The URI of a page's image, which is downloaded once and then kept on the device. */
export function usePageImage(
	rulebookId: string,
	page: number,
): UseQueryResult<string> {
	return useQuery({
		queryKey: ["rulebook-page-image", rulebookId, page],
		// Sign-out aborts `signal`, so that a late download leaves no page behind.
		queryFn: async ({ signal }) =>
			(await findCachedPage(rulebookId, page)) ??
			downloadPage(rulebookId, page, signal),
		staleTime: Infinity,
	});
}
