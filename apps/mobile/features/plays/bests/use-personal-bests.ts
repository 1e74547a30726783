import { useMemo } from "react";
import { memoizeByIdentity } from "@lidlift/core/memoize-by-identity";
import type { Profile } from "@lidlift/core/profile/schemas";
import {
	createPersonalBestsFinder,
	type PersonalBests,
} from "@lidlift/core/stats/personal-bests";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useSession } from "@/lib/session";

// All screens share one finder, so that a saved play does not cause another pass over the history.
export const getBestsFinder = memoizeByIdentity(({ id }: Profile) =>
	createPersonalBestsFinder(id),
);

/** Empty until all plays are loaded. */
export function usePersonalBests(): PersonalBests {
	const plays = useLibrary((library) => library.plays);
	const { ready } = useLoadState("plays");
	const findBests = getBestsFinder(useSession().profile);
	return useMemo(
		() => findBests(ready ? plays : []),
		[findBests, ready, plays],
	);
}
