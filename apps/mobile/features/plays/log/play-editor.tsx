import { router } from "expo-router";
import { memo, useDeferredValue, useState } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { getOverdueMinutes } from "@lidlift/forms/play/timer-steps";
import { Button } from "@lidlift/ui/button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Screen } from "@lidlift/ui/screen";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { useLibrary } from "@/lib/library/use-library";
import { PhotoButton } from "../photo/photo-button";
import { PlayColumns } from "../play-columns";
import { CampaignField } from "./campaign-field";
import { DraftNote } from "./draft-note";
import { ExpansionsField } from "./expansions-field";
import { GameField } from "./game-field";
import { KeepAwake } from "./keep-awake";
import { NotesField } from "./notes-field";
import { OverdueTimerDialog } from "./overdue-timer-dialog";
import { PlaceField } from "./place-field";
import { PlayerDetailsField } from "./players/player-details-field";
import { PlayersField } from "./players/players-field";
import { ElapsedTime } from "./running-timer";
import { Keypad } from "./scores/keypad";
import { ScoresField } from "./scores/scores-field";
import { useScorePad } from "./scores/use-score-pad";
import { TagsField } from "./tags-field";
import type { InitialDraft, StoreDraft } from "./use-play-drafts";
import { usePlayEditor } from "./use-play-editor";
import { VariantField } from "./variant-field";
import { WhenFields } from "./when-fields";

interface PlayEditorProps {
	title: string;
	initialDraft: InitialDraft;
	savedPhotoUrl?: string | null;
	storeDraft: StoreDraft;
	onStartOver: (game: Game) => void;
	/** Called when the user discards the draft after closing the form. */
	onDiscard?: () => void;
	/** If false, saving navigates back to the previous screen. */
	leadsToHistory: boolean;
}

// Memoized, since its parent renders again each time that the draft is stored.
export const PlayEditor = memo(function PlayEditor({
	title,
	initialDraft,
	savedPhotoUrl = null,
	storeDraft,
	onStartOver,
	onDiscard,
	leadsToHistory,
}: PlayEditorProps) {
	const isWide = useWide();
	// Logging is free of upsell, so only members see the photo button.
	const isMember = useLibrary(
		({ account }) => account.household?.membershipActive,
	);
	const editor = usePlayEditor(
		initialDraft,
		storeDraft,
		() =>
			leadsToHistory
				? router.dismissTo("/plays?view=history")
				: goBack("/plays"),
		onDiscard,
	);
	const { form } = editor;
	const { values, problems, change } = form;
	const pad = useScorePad(form);
	const isKeypadOpen = pad.hasKeypad && pad.active !== null;
	const photoUrl = editor.photo === undefined ? savedPhotoUrl : editor.photo;

	const [overdueMinutes, setOverdueMinutes] = useState<number | null>(null);

	function requestSave() {
		// The keypad would hide a validation error.
		pad.close();
		const minutes = getOverdueMinutes(values, Date.now());
		if (minutes === null) void form.save();
		else setOverdueMinutes(minutes);
	}

	function saveWithDuration(duration: string) {
		setOverdueMinutes(null);
		change({ duration, timerStartedAt: null });
		void form.save();
	}

	const renderSaveButton = (className: string) => (
		<Button
			label="Save play"
			variant="primary"
			onPress={requestSave}
			className={className}
		/>
	);
	// On a phone these are below the screen, so the first paint does not wait for them.
	const hasOptionalFields = useDeferredValue(true, isWide);
	const optionalFields = hasOptionalFields && (
		<>
			<PlaceField
				place={values.place}
				error={problems.place}
				change={change}
				onFocus={pad.close}
			/>
			<ExpansionsField
				game={values.game}
				used={values.expansions}
				change={change}
			/>
			<VariantField
				gameId={values.game.id}
				variant={values.variant}
				error={problems.variant}
				change={change}
				onFocus={pad.close}
			/>
			<TagsField
				gameId={values.game.id}
				tags={values.tags}
				typedTag={values.typedTag}
				error={problems.tags}
				change={change}
				onFocus={pad.close}
			/>
		</>
	);

	return (
		<Screen
			// The game and timer fields scroll out of view while the keypad is open.
			title={isKeypadOpen ? values.game.name : title}
			actions={
				isKeypadOpen &&
				values.timerStartedAt !== null && (
					<ElapsedTime startedAt={values.timerStartedAt} />
				)
			}
			nav="close"
			backTo="/plays"
			scroll
			refreshable={false}
			scrollRef={pad.pageRef}
			footer={
				pad.hasKeypad && pad.active ? (
					<Keypad form={form} pad={pad} cell={pad.active}>
						{renderSaveButton("px-5")}
					</Keypad>
				) : (
					<>
						{isWide && <View className="flex-1" />}
						{isMember && (
							<PhotoButton
								hasPhoto={photoUrl !== null}
								onPick={editor.setPhoto}
							/>
						)}
						{renderSaveButton(isWide ? "w-64" : "flex-1")}
					</>
				)
			}
		>
			<KeepAwake />
			{overdueMinutes !== null && (
				<OverdueTimerDialog
					timerMinutes={overdueMinutes}
					onConfirm={saveWithDuration}
					onClose={() => setOverdueMinutes(null)}
				/>
			)}
			{initialDraft.isResumed && (
				<DraftNote
					onDiscard={() => {
						editor.discardDraft();
						onStartOver(values.game);
					}}
				/>
			)}
			<PlayColumns
				playerCount={values.seats.length}
				categories={values.categories}
				left={
					<>
						<GameField draftId={values.id} game={values.game} change={change} />
						<CampaignField form={form} isNewPlay={!initialDraft.original} />
						<WhenFields form={form} onFocus={pad.close} />
						<PlayersField seats={values.seats} change={change} />
						{isWide && optionalFields}
					</>
				}
				right={
					<>
						{editor.isSheetPending ? (
							<SkeletonRows count={2} />
						) : (
							<ScoresField form={form} pad={pad} />
						)}
						<PlayerDetailsField form={form} pad={pad} />
						<NotesField
							form={form}
							photoUrl={photoUrl}
							onFocus={pad.close}
							onRemovePhoto={() =>
								editor.setPhoto(savedPhotoUrl ? null : undefined)
							}
						/>
						{!isWide && optionalFields}
					</>
				}
			/>
		</Screen>
	);
});
