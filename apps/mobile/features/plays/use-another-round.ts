import { today } from "@lidlift/core/days";
import { anotherRound } from "@lidlift/core/plays/rounds";
import type { Play } from "@lidlift/core/shapes/play";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { router } from "expo-router";
import { useCallback, useRef } from "react";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";

const DOUBLE_TAP_MS = 400;

function showFailure(error: unknown): void {
	showToast(errorMessage(error), { tone: "danger" });
}

/** Saves the next round of a play at once and opens it for scoring, with Undo. */
export function useAnotherRound(): (play: Play) => void {
	const edit = useEdit();
	const loggerId = useSession().profile.id;
	const people = useLibrary((library) => library.people);
	const lastTap = useRef({ playId: "", at: 0 });

	return useCallback(
		(play) => {
			const { playId, at } = lastTap.current;
			lastTap.current = { playId: play.id, at: performance.now() };
			if (playId === play.id && performance.now() - at < DOUBLE_TAP_MS) return;

			const round = anotherRound(play, {
				loggerId,
				people,
				makeId: newId,
				now: new Date(),
				today: today(),
			});
			function undo() {
				lastTap.current.playId = "";
				edit("deletePlay", { params: { id: round.id } }).catch(showFailure);
			}
			edit("createPlay", { body: round }).then(() => {
				haptic();
				router.push(`/log-play?playId=${round.id}&round=new`);
				showToast("Round added", { onUndo: undo });
			}, showFailure);
		},
		[edit, loggerId, people],
	);
}
