import { useEffect, useState } from "react";
import { getUsualSheet } from "@lidlift/core/score-sheets/usual-sheet";
import type { PlayStep } from "@lidlift/forms/play/play-values";
import { applySheet } from "@lidlift/forms/play/score-steps";
import { useStarterCatalog } from "@/features/games/use-starter-catalog";
import { useLoadState } from "@/lib/library/use-load-state";
import { useReplica } from "@/lib/library/use-replica";
import type { InitialDraft } from "./use-play-drafts";

/**
 * A new play's form opens before all plays are loaded, but the game's usual sheet can come from any of them.
 * Returns true until they and the ready sheets have loaded, and `onStep` has applied that sheet.
 */
export function usePendingSheet(
	{ original, isResumed, isSheetPending }: InitialDraft,
	onStep: (step: PlayStep) => void,
): boolean {
	const { getState } = useReplica();
	const { ready, error } = useLoadState("plays");
	const catalog = useStarterCatalog();
	const findReadySheet = catalog.data?.findReadySheet;
	const areSourcesPending = (!ready && !error) || catalog.isPending;
	const [isPending, setIsPending] = useState(
		isResumed ? isSheetPending === true : !original && areSourcesPending,
	);

	useEffect(() => {
		if (!isPending || areSourcesPending) return;
		onStep((values) => {
			const { game, expansions } = values;
			const sheet = getUsualSheet(
				getState().library,
				game,
				expansions,
				findReadySheet,
			);
			return applySheet(sheet)(values);
		});
		setIsPending(false);
	}, [isPending, areSourcesPending, onStep, getState, findReadySheet]);

	return isPending;
}
