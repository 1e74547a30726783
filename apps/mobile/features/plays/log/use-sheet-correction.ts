import { useEffect, useRef } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { getUsualSheet } from "@lidlift/core/score-sheets/usual-sheet";
import type { PlayStep, PlayValues } from "@lidlift/forms/play/play-values";
import { correctSheet } from "@lidlift/forms/play/score-steps";
import { useStarterCatalog } from "@/features/games/use-starter-catalog";
import { useLoadState } from "@/lib/library/use-load-state";
import { useReplica } from "@/lib/library/use-replica";

/**
 * A new play's form opens before all plays are loaded, with the sheet that the recent ones imply.
 * Calls `onCorrect` once, when the older plays arrive.
 */
export function useSheetCorrection(
	{ game, expansions }: PlayValues,
	onCorrect: (step: PlayStep) => void,
): void {
	const { getState } = useReplica();
	const hasAllPlays = useLoadState("plays").ready;
	const findReadySheet = useStarterCatalog().data?.findReadySheet;
	const provisionalPlaysRef = useRef(
		hasAllPlays ? null : getState().recentPlays,
	);

	useEffect(() => {
		const provisionalPlays = provisionalPlaysRef.current;
		if (!hasAllPlays || !provisionalPlays) return;
		provisionalPlaysRef.current = null;
		const { library } = getState();
		const getSheet = (plays: readonly Play[]) =>
			getUsualSheet({ ...library, plays }, game, expansions, findReadySheet);
		onCorrect(
			correctSheet(getSheet(library.plays), getSheet(provisionalPlays).rule),
		);
	});
}
