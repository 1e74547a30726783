import { useMemo } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { listOwnedBaseGames } from "@lidlift/core/stats/shelf-stats";
import { useLibrary } from "@/lib/library/use-library";

export function useOwnedBaseGames(): Game[] {
	const shelf = useLibrary((library) => library.shelf);
	const games = useLibrary((library) => library.games);
	return useMemo(() => listOwnedBaseGames({ shelf, games }), [shelf, games]);
}
