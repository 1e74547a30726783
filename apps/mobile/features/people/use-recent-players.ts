import { useMemo } from "react";
import { listRecentPlayers } from "@lidlift/core/people/recent-players";
import type { Player } from "@lidlift/core/plays/seats";
import { useLibrary } from "@/lib/library/use-library";

export function useRecentPlayers(): Player[] {
	const library = useLibrary();
	return useMemo(() => listRecentPlayers(library), [library]);
}
