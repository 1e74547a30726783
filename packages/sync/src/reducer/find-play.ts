import { memoizeByIdentity } from "@lidlift/core/memoize-by-identity";
import type { Play } from "@lidlift/core/plays/schemas";

const getResults = memoizeByIdentity(
	(_plays: readonly Play[]) => new Map<string, Play | undefined>(),
);

/** Cached, because one edit looks up its play several times, and each miss scans the whole history. */
export function findPlay(
	plays: readonly Play[],
	playId: string,
): Play | undefined {
	const results = getResults(plays);
	if (!results.has(playId))
		results.set(
			playId,
			plays.find(({ id }) => id === playId),
		);
	return results.get(playId);
}
