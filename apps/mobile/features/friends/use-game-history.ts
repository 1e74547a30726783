import { useMemo } from "react";
import {
	createGameHistoryLookup,
	type GameHistoryLookup,
} from "@lidlift/core/friends/game-history";
import { useLibrary } from "@/lib/library/use-library";

export function useGameHistory(): GameHistoryLookup {
	const { games, personal, plays } = useLibrary();
	return useMemo(
		() => createGameHistoryLookup({ games, personal, plays }),
		[games, personal, plays],
	);
}
