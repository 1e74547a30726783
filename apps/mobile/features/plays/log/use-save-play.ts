import { findPlayCampaign } from "@lidlift/core/campaigns/campaign-plays";
import { today } from "@lidlift/core/days";
import type { Play } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import { isPersonalBest, ownScore } from "@lidlift/core/stats/personal-bests";
import { changedFields } from "@lidlift/forms/play/changed-fields";
import type { PlayValues } from "@lidlift/forms/play/play-values";
import { readPlay } from "@lidlift/forms/play/read-play";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { usePersonalBests } from "../bests/use-personal-bests";
import { lastSavedPlayId } from "../last-saved-play";
import type { PlayDraft } from "./use-play-drafts";

/** `photo` is a new picture, null to remove the old one, or undefined to leave it be. */
type SavePlay = (draft: PlayDraft, photo?: string | null) => Promise<void>;

/** Queues the play and says how it went. Rejects only when the play itself was not saved. */
export function useSavePlay(): SavePlay {
	const edit = useEdit();
	const account = useLibrary((library) => library.account);
	const campaigns = useLibrary((library) => library.campaigns);
	const loggerId = account.profile.id;
	const bests = usePersonalBests();

	async function write({ values, original }: PlayDraft) {
		// The campaign may have been deleted, or the game changed, since it was chosen.
		const campaignId =
			findPlayCampaign(asPlay(values), { account, campaigns })?.id ?? null;
		const play = { ...readPlay(values), campaignId };
		const known = { games: [values.game, ...values.expansions] };
		if (!original) {
			const body = { ...play, playedOn: play.playedOn ?? today() };
			return edit("createPlay", { body }, known);
		}
		const body = changedFields(readPlay(original), play);
		if (Object.keys(body).length === 0) return;
		return edit(
			"updatePlay",
			{ params: { id: play.id }, body },
			{ ...known, baseNote: readPlay(original).notes ?? "" },
		);
	}

	function asPlay(values: PlayValues): Play {
		const rest = { createdBy: loggerId, loggedAt: "", roundOf: null };
		return { ...readPlay(values), ...rest, photoUrl: null };
	}

	/** A record is celebrated once, not again when its notes are edited. */
	function newRecord({ values, original }: PlayDraft): number | null {
		const score = ownScore(asPlay(values), loggerId);
		const before = original && ownScore(asPlay(original), loggerId);
		if (!score || score.total === before?.total) return null;
		return isPersonalBest(score, bests) ? score.total : null;
	}

	return async (draft, photo) => {
		await write(draft);
		if (!draft.original) lastSavedPlayId.set(draft.values.id);
		const record = newRecord(draft);
		haptic(record === null ? "tick" : "success");
		if (record === null) showToast("Play saved");
		else {
			const feat = `${formatScore(record)} at ${draft.values.game.name}`;
			showToast(`New personal best: ${feat}`, { tone: "win" });
		}

		if (photo === undefined) return;
		const params = { id: draft.values.id };
		try {
			if (photo) await edit("setPlayPhoto", { params, photo });
			else await edit("removePlayPhoto", { params });
		} catch (error) {
			const message = `Play saved, but not its photo. ${errorMessage(error)}`;
			showToast(message, { tone: "danger" });
		}
	};
}
