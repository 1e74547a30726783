import type { PlayValues } from "@lidlift/forms/play/play-values";
import { usePlayForm, type PlayForm } from "@lidlift/forms/play/use-play-form";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { goBack } from "@lidlift/ui/lib/go-back";
import { showToast } from "@lidlift/ui/lib/toast";
import { useCallback, useRef } from "react";
import { z } from "zod";
import { useDeviceValue } from "@/lib/library/use-device-value";
import type { KeepDraft, PlayDraft } from "./use-play-drafts";
import { useSavePlay } from "./use-save-play";

/** What the form starts with. */
export interface Opening extends PlayDraft {
	/** It was left unsaved earlier. */
	resumed: boolean;
}

interface PlayEditorState {
	form: PlayForm;
	/** A new picture, null once the saved one is removed, or undefined while neither has happened. */
	photo: string | null | undefined;
	setPhoto: (photo: string | null | undefined) => void;
	discard: () => void;
	close: () => void;
}

const photoChange = z.object({ photo: z.string().nullable() });

/** The form, kept as a draft from its first change until it is saved or discarded. */
export function usePlayEditor(
	{ values: start, original, resumed }: Opening,
	keep: KeepDraft,
	onSaved: () => void,
): PlayEditorState {
	const savePlay = useSavePlay();
	const isSaved = useRef(false);
	// Stored apart, because the draft is written again at every key.
	const stored = useDeviceValue(`play-photo:${start.id}`, photoChange);
	const photo = stored.value?.photo;

	const isUntouched = useCallback(
		(values: PlayValues) =>
			!resumed &&
			photo === undefined &&
			JSON.stringify(values) === JSON.stringify(start),
		[resumed, photo, start],
	);

	function discard() {
		keep(start.id, null);
		if (photo !== undefined) void stored.save(null);
	}

	const form = usePlayForm({
		defaultValues: start,
		onChange: useCallback(
			(values) =>
				keep(values.id, isUntouched(values) ? null : { values, original }),
			[keep, isUntouched, original],
		),
		onProblem: (message) => showToast(message, { tone: "danger" }),
		async onSubmit(values) {
			// The button can still be pressed while the screen slides away.
			if (isSaved.current) return;
			isSaved.current = true;
			try {
				await savePlay({ values, original }, photo);
			} catch (error) {
				isSaved.current = false;
				return showToast(errorMessage(error), { tone: "danger" });
			}
			discard();
			onSaved();
		},
	});

	return {
		form,
		photo,
		setPhoto(next) {
			void stored.save(next === undefined ? null : { photo: next });
			keep(start.id, { values: form.values, original });
		},
		discard,
		close() {
			goBack("/plays");
			if (isUntouched(form.values)) return;
			showToast("Not saved yet. Your draft is kept.", {
				action: { label: "Discard", onPress: discard },
			});
		},
	};
}
