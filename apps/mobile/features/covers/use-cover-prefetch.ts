import { use, useEffect, useState } from "react";
import {
	CoverSourceContext,
	type CoverSource,
} from "@lidlift/ui/lib/cover-source";
import { cacheCover } from "@/lib/files/cover-cache";
import { useLibrary } from "@/lib/library/use-library";
import { useOnline } from "@/lib/library/use-online";

/** Leaves the connection to the covers on screen first. */
const START_DELAY_MS = 2000;
/** After this many failures in a row, the host is taken to be unreachable. */
const MAX_CONSECUTIVE_FAILURES = 5;

async function cacheCovers(
	sources: CoverSource[],
	cachedUris: Set<string>,
	signal: AbortSignal,
): Promise<void> {
	let failureCount = 0;
	for (const source of sources) {
		if (signal.aborted || failureCount === MAX_CONSECUTIVE_FAILURES) return;
		const isCached =
			cachedUris.has(source.uri) ||
			(await cacheCover(source).catch(() => false));
		if (isCached) cachedUris.add(source.uri);
		failureCount = isCached ? 0 : failureCount + 1;
	}
}

/** Downloads the shelf's covers one at a time, so that those never scrolled to also show offline. */
export function useCoverPrefetch(): void {
	const isOnline = useOnline();
	const shelf = useLibrary((library) => library.shelf);
	const games = useLibrary((library) => library.games);
	const resolveSource = use(CoverSourceContext);
	const [cachedUris] = useState(() => new Set<string>());

	useEffect(() => {
		if (!isOnline) return;
		const controller = new AbortController();
		const timer = setTimeout(() => {
			const sources = [...shelf.keys()]
				.flatMap((gameId) => games.get(gameId)?.coverUrl ?? [])
				.flatMap((url) => resolveSource(url) ?? []);
			void cacheCovers(sources, cachedUris, controller.signal);
		}, START_DELAY_MS);
		return () => {
			clearTimeout(timer);
			controller.abort();
		};
	}, [isOnline, shelf, games, resolveSource, cachedUris]);
}
