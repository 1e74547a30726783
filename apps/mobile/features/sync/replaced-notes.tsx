import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ReplacedNote } from "@lidlift/core/games/replaced-notes";
import type { Library } from "@lidlift/core/library";
import { findPlay } from "@lidlift/sync/reducer/find-play";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { FieldError } from "@lidlift/ui/field-error";
import { Icon } from "@lidlift/ui/icon";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { showToast } from "@lidlift/ui/lib/toast";
import { Text } from "@lidlift/ui/text";
import { useCollection } from "@/lib/library/use-collection";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";

interface Resolution {
	/** The note's new text, or undefined to keep the current one. */
	text?: string;
	message: string;
}

/** Undefined if the note's play is not in the library. */
function findCurrentText(
	{ personal, plays }: Library,
	{ gameId, playId }: ReplacedNote,
): string | undefined {
	if (!playId) return personal.get(gameId)?.privateNote ?? "";
	const play = findPlay(plays, playId);
	return play && (play.notes ?? "");
}

function useResolveNote(note: ReplacedNote, currentText = "") {
	const edit = useEdit();

	function writeNote(text: string): Promise<void> {
		return note.playId
			? edit("updatePlay", {
					params: { id: note.playId },
					body: { notes: text || null },
				})
			: edit("updatePersonal", {
					params: { id: note.gameId },
					body: { privateNote: text },
				});
	}

	async function undoResolution({ text }: Resolution): Promise<void> {
		await edit("createReplacedNote", { body: note });
		if (text !== undefined) await writeNote(currentText);
	}

	return useMutation({
		async mutationFn(resolution: Resolution) {
			if (resolution.text !== undefined) await writeNote(resolution.text);
			await edit("deleteReplacedNote", { params: { id: note.id } });
			showToast(resolution.message, {
				onUndo: () => void toastFailure(undoResolution(resolution)),
			});
		},
	});
}

export function ReplacedNoteCard({
	note,
	showContext = false,
}: {
	note: ReplacedNote;
	/** Names the game and quotes the current text, for a screen that shows neither. */
	showContext?: boolean;
}): ReactNode {
	const currentText = useLibrary((library) => findCurrentText(library, note));
	const gameName = useLibrary(({ games }) => games.get(note.gameId)?.name);
	const { mutate, isPending, error } = useResolveNote(note, currentText);
	const title = showContext
		? `${gameName}: ${note.playId ? "play notes" : "private note"}`
		: "Another version of this note";

	function renderButton(label: string, resolution: Resolution): ReactNode {
		return (
			<Button
				label={label}
				size="small"
				className="grow"
				disabled={isPending}
				onPress={() => mutate(resolution)}
			/>
		);
	}

	return (
		<Card role="group" aria-label={title}>
			<View className="flex-row items-center gap-2">
				<Icon name="call-split" tone="win" />
				<Text className="flex-1 font-semibold">{title}</Text>
			</View>
			<Text variant="muted">
				You changed it on two devices, so this text was set aside.
			</Text>
			<View className="bg-raised p-3">
				<Text selectable>{note.text}</Text>
			</View>
			{showContext && currentText ? (
				<Text variant="muted" numberOfLines={4}>
					The note now says: {currentText}
				</Text>
			) : null}
			<FieldError message={error && errorMessage(error)} />
			<View className="flex-row flex-wrap gap-2 pt-1">
				{currentText
					? renderButton("Keep both", {
							text: `${currentText}\n\n${note.text}`,
							message: "Both versions kept",
						})
					: null}
				{currentText !== undefined &&
					renderButton("Use this", {
						text: note.text,
						message: "Note replaced",
					})}
				{renderButton("Discard", { message: "Other version discarded" })}
			</View>
		</Card>
	);
}

/** The replaced versions of a play's notes or, without `playId`, of a game's private note. */
export function ReplacedNotes({
	gameId,
	playId = null,
}: {
	gameId?: string;
	playId?: string | null;
}): ReactNode {
	return useCollection("replacedNotes")
		.filter(
			(note) =>
				note.playId === playId && (playId !== null || note.gameId === gameId),
		)
		.map((note) => <ReplacedNoteCard key={note.id} note={note} />);
}
