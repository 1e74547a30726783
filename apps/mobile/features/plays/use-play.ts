import { useMemo } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { useLibrary } from "@/lib/library/use-library";

export function usePlay(id: string): Play | undefined {
	const plays = useLibrary((library) => library.plays);
	return useMemo(() => plays.find((play) => play.id === id), [plays, id]);
}
