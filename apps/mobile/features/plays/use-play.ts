import type { Play } from "@lidlift/core/shapes/play";
import { useMemo } from "react";
import { useLibrary } from "@/lib/library/use-library";

export function usePlay(id: string): Play | undefined {
	const plays = useLibrary((library) => library.plays);
	return useMemo(() => plays.find((play) => play.id === id), [plays, id]);
}
