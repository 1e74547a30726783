import { Redirect, useIsFocused } from "expo-router";
import {
	useCallback,
	useEffect,
	useMemo,
	useState,
	type ReactNode,
} from "react";
import { roundsOf } from "@lidlift/core/plays/rounds";
import { valuesOfPlay } from "@lidlift/forms/play/play-values";
import { goBack } from "@lidlift/ui/lib/go-back";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { MissingPlay } from "../missing-play";
import { usePlay } from "../use-play";
import { PlayEditor } from "./play-editor";
import { usePlayDrafts, type InitialDraft } from "./use-play-drafts";

interface EditPlayProps {
	playId: string;
	/** It was saved a moment ago by "Another round", and is here to be scored. */
	isNewRound: boolean;
}

export function EditPlay({ playId, isNewRound }: EditPlayProps): ReactNode {
	const { account, games, plays } = useLibrary();
	const play = usePlay(playId);
	const { drafts, storeDraft } = usePlayDrafts();
	const [initialDraft, setInitialDraft] = useState<InitialDraft>();

	const savedDraft = useMemo((): InitialDraft | undefined => {
		const game = play && games.get(play.gameId);
		if (!game) return undefined;
		const expansions = play.expansionIds.flatMap((id) => games.get(id) ?? []);
		const values = valuesOfPlay(play, game, expansions);
		return { values, original: values, isResumed: false };
	}, [play, games]);
	const resetDraft = useCallback(
		() => setInitialDraft(savedDraft),
		[savedDraft],
	);
	const edit = useEdit();
	const deleteRound = useCallback(
		() => void toastFailure(edit("deletePlay", { params: { id: playId } })),
		[edit, playId],
	);
	const title = useMemo(
		() =>
			play && isNewRound
				? `Round ${roundsOf(play, plays).indexOf(play) + 1}`
				: "Edit play",
		[play, plays, isNewRound],
	);

	const wasUndone = useIsFocused() && isNewRound && initialDraft && !play;
	useEffect(() => {
		if (!wasUndone) return;
		storeDraft(playId, null);
		goBack("/plays");
	}, [wasUndone, storeDraft, playId]);

	if (wasUndone) return null;
	if (!play || !savedDraft) return <MissingPlay title={title} />;
	if (play.createdBy !== account.profile.id) {
		return <Redirect href={`/plays/${playId}`} />;
	}
	if (!initialDraft) {
		const draft = drafts?.find(({ original }) => original?.id === playId);
		if (drafts)
			setInitialDraft(draft ? { ...draft, isResumed: true } : savedDraft);
		return null;
	}
	return (
		<PlayEditor
			key={String(initialDraft.isResumed)}
			title={title}
			initialDraft={initialDraft}
			savedPhotoUrl={play.photoUrl}
			storeDraft={storeDraft}
			onStartOver={resetDraft}
			onDiscard={isNewRound ? deleteRound : undefined}
			leadsToHistory={isNewRound}
		/>
	);
}
