import { router } from "expo-router";
import { useCallback, useRef } from "react";
import { findPlayCampaign } from "@lidlift/core/campaigns/campaign-plays";
import { today } from "@lidlift/core/days";
import { anotherRound } from "@lidlift/core/plays/rounds";
import type { Play } from "@lidlift/core/plays/schemas";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";

const DOUBLE_TAP_MS = 400;

/** Saves the next round of a play at once and opens it for scoring, with Undo. */
export function useAnotherRound(): (play: Play) => void {
	const edit = useEdit();
	const account = useLibrary((library) => library.account);
	const campaigns = useLibrary((library) => library.campaigns);
	const people = useLibrary((library) => library.people);
	const lastTap = useRef({ playId: "", at: 0 });

	return useCallback(
		async (play) => {
			const { playId, at } = lastTap.current;
			lastTap.current = { playId: play.id, at: performance.now() };
			if (playId === play.id && performance.now() - at < DOUBLE_TAP_MS) return;

			const round = anotherRound(play, {
				loggerId: account.profile.id,
				campaignId: findPlayCampaign(play, { account, campaigns })?.id,
				people,
				makeId: newId,
				now: new Date(),
				today: today(),
			});
			function undo() {
				lastTap.current.playId = "";
				void toastFailure(edit("deletePlay", { params: { id: round.id } }));
			}
			if (!(await toastFailure(edit("createPlay", { body: round })))) return;
			haptic();
			router.push(`/log-play?playId=${round.id}&round=new`);
			showToast("Round added", { onUndo: undo });
		},
		[edit, account, campaigns, people],
	);
}
