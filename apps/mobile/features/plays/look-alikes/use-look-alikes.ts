import { useDeferredValue, useMemo } from "react";
import {
	findLookAlikes,
	type LookAlike,
} from "@lidlift/core/friends/look-alikes";
import { useDismissedKeys } from "@/lib/library/use-dismissed-keys";
import { useLibrary } from "@/lib/library/use-library";

interface LookAlikes {
	/** By the id of either play. */
	lookAlikes: ReadonlyMap<string, LookAlike>;
	dismissPair: (pair: LookAlike) => void;
}

function getPairKey({ own, tagged }: LookAlike): string {
	return `${own.id}:${tagged.id}`;
}

/** Tagged plays that appear to duplicate the viewer's own, except the pairs that the viewer has dismissed. */
export function useLookAlikes(): LookAlikes {
	// Deferred, so that a saved play is listed before this pass over all plays.
	const { plays, games, people, account } = useDeferredValue(useLibrary());
	const { keys, dismissKey } = useDismissedKeys("dismissed-look-alikes");
	const viewerId = account.profile.id;

	const lookAlikes = useMemo(() => {
		if (!keys) return new Map<string, LookAlike>();
		const pairs = findLookAlikes(plays, viewerId, { games, people });
		return new Map(
			[...pairs].filter(([, pair]) => !keys.includes(getPairKey(pair))),
		);
	}, [plays, viewerId, games, people, keys]);
	return { lookAlikes, dismissPair: (pair) => dismissKey(getPairKey(pair)) };
}
