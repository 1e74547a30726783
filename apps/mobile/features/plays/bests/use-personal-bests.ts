import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";
import {
	findPersonalBests,
	type PersonalBests,
} from "@lidlift/core/stats/personal-bests";
import { useMemo } from "react";

export function usePersonalBests(): PersonalBests {
	const plays = useLibrary((library) => library.plays);
	const { id } = useSession().profile;
	return useMemo(() => findPersonalBests(plays, id), [plays, id]);
}
