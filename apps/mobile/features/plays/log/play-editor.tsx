import type { Game } from "@lidlift/core/shapes/game";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { goBack } from "@lidlift/ui/lib/go-back";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Screen } from "@lidlift/ui/screen";
import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { useLibrary } from "@/lib/library/use-library";
import { PhotoButton } from "../photo/photo-button";
import { DraftNote } from "./draft-note";
import { ExpansionsField } from "./expansions-field";
import { GameField } from "./game-field";
import { NotesField } from "./notes-field";
import { PlaceField } from "./place-field";
import { PlayersField } from "./players/players-field";
import { Keypad } from "./scores/keypad";
import { ScoresField } from "./scores/scores-field";
import { useScorePad } from "./scores/use-score-pad";
import type { KeepDraft } from "./use-play-drafts";
import { usePlayEditor, type Opening } from "./use-play-editor";
import { WhenFields } from "./when-fields";

interface PlayEditorProps {
	title: string;
	opening: Opening;
	savedPhotoUrl?: string | null;
	keep: KeepDraft;
	onStartOver: (game: Game) => void;
	/** Otherwise Save leads back to where the person came from. */
	leadsToHistory: boolean;
}

// Memoized, since its parent renders again each time that the draft is stored.
export const PlayEditor = memo(function PlayEditor({
	title,
	opening,
	savedPhotoUrl = null,
	keep,
	onStartOver,
	leadsToHistory,
}: PlayEditorProps) {
	const wide = useWide();
	// Logging is free of upsell, so only members see the photo button.
	const isMember = useLibrary(
		({ account }) => account.household?.membershipActive,
	);
	const editor = usePlayEditor(opening, keep, () =>
		leadsToHistory ? router.dismissTo("/plays?view=history") : goBack("/plays"),
	);
	const { form } = editor;
	const { values, problems, change } = form;
	const pad = useScorePad(form);
	const photoUrl = editor.photo === undefined ? savedPhotoUrl : editor.photo;

	const saveButton = (className: string) => (
		<Button
			label="Save play"
			variant="primary"
			onPress={form.save}
			className={className}
		/>
	);
	const setting = (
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
		</>
	);

	return (
		<Screen
			title={title}
			nav="close"
			onBack={editor.close}
			scroll
			scrollRef={pad.pageRef}
			footer={
				pad.hasKeypad && pad.active ? (
					<Keypad form={form} pad={pad} cell={pad.active}>
						{saveButton("px-5")}
					</Keypad>
				) : (
					<>
						{wide && <View className="flex-1" />}
						{isMember && (
							<PhotoButton
								hasPhoto={photoUrl !== null}
								onPick={editor.setPhoto}
							/>
						)}
						{saveButton(wide ? "w-64" : "flex-1")}
					</>
				)
			}
		>
			{opening.resumed && (
				<DraftNote
					onDiscard={() => {
						editor.discard();
						onStartOver(values.game);
					}}
				/>
			)}
			<Columns
				left={
					<>
						<GameField game={values.game} change={change} />
						<WhenFields form={form} onFocus={pad.close} />
						<PlayersField seats={values.seats} change={change} />
						{wide && setting}
					</>
				}
				right={
					<>
						<ScoresField form={form} pad={pad} />
						<NotesField
							form={form}
							photoUrl={photoUrl}
							onFocus={pad.close}
							onRemovePhoto={() =>
								editor.setPhoto(savedPhotoUrl ? null : undefined)
							}
						/>
						{!wide && setting}
					</>
				}
			/>
		</Screen>
	);
});
