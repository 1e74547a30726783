import { useMemo } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { useLibrary } from "@/lib/library/use-library";

/** The plays of one game, newest first. */
export function useGamePlays(gameId: string): Play[] {
	const plays = useLibrary((library) => library.plays);
	return useMemo(
		() => plays.filter((play) => play.gameId === gameId),
		[plays, gameId],
	);
}
