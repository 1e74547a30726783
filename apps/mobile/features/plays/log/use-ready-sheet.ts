import { useMemo } from "react";
import type { ReadySheet } from "@lidlift/core/score-sheets/find-ready-sheet";
import type { PlayValues } from "@lidlift/forms/play/play-values";
import { useStarterCatalog } from "@/features/games/use-starter-catalog";

export function useReadySheet({
	game,
	expansions,
}: PlayValues): ReadySheet | undefined {
	const catalog = useStarterCatalog().data;
	return useMemo(
		() => catalog?.findReadySheet(game, expansions),
		[catalog, game, expansions],
	);
}
