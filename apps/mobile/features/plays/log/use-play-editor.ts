import { useNavigation } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { z } from "zod";
import { applyStep } from "@lidlift/forms/play/apply-step";
import type { PlayValues } from "@lidlift/forms/play/play-values";
import { usePlayForm, type PlayForm } from "@lidlift/forms/play/use-play-form";
import { showToast } from "@lidlift/ui/lib/toast";
import { useDeviceValue } from "@/lib/library/use-device-value";
import { showErrorToast } from "@/lib/toast-failure";
import { usePendingSheet } from "./use-pending-sheet";
import type { InitialDraft, StoreDraft } from "./use-play-drafts";
import { useSavePlay } from "./use-save-play";

interface PlayEditorState {
	form: PlayForm;
	/** True while the plays that decide the rule and score sheet are loading. */
	isSheetPending: boolean;
	/** A data URI for a new photo, null if the saved photo is removed, undefined if unchanged. */
	photo: string | null | undefined;
	setPhoto: (photo: string | null | undefined) => void;
	discardDraft: () => void;
}

function parsePhotoChange(
	stored: unknown,
): { photo: string | null } | undefined {
	// With no photo, the form opens without loading zod.
	if (!stored) return undefined;
	return z.object({ photo: z.string().nullable() }).safeParse(stored).data;
}

/** The form, kept as a draft from its first change until it is saved or discarded. */
export function usePlayEditor(
	initialDraft: InitialDraft,
	storeDraft: StoreDraft,
	onSaved: () => void,
	onDiscard?: () => void,
): PlayEditorState {
	const { values: initialValues, original, isResumed } = initialDraft;
	const savePlay = useSavePlay();
	const isSaved = useRef(false);
	// A separate storage key, because the draft is rewritten on every keystroke.
	const storedPhoto = useDeviceValue(
		`play-photo:${initialValues.id}`,
		parsePhotoChange,
	);
	const photo = storedPhoto.value?.photo;

	const untouchedValuesRef = useRef(initialValues);
	const isUntouched = useCallback(
		(values: PlayValues) =>
			!isResumed &&
			photo === undefined &&
			JSON.stringify(values) === JSON.stringify(untouchedValuesRef.current),
		[isResumed, photo],
	);

	const isSheetPendingRef = useRef(false);
	const storeValues = useCallback(
		(values: PlayValues) =>
			storeDraft(values.id, {
				values,
				original,
				isSheetPending: isSheetPendingRef.current,
			}),
		[storeDraft, original],
	);

	function discardDraft() {
		storeDraft(initialValues.id, null);
		if (photo !== undefined) storedPhoto.update(() => null);
	}

	const form = usePlayForm({
		defaultValues: initialValues,
		onChange: useCallback(
			(values) =>
				isUntouched(values) ? storeDraft(values.id, null) : storeValues(values),
			[storeDraft, storeValues, isUntouched],
		),
		onProblem: (message) => showToast(message, { tone: "danger" }),
		async onSubmit(values) {
			// The button stays pressable during the exit transition.
			if (isSaved.current) return;
			isSaved.current = true;
			try {
				await savePlay({ values, original }, photo);
			} catch (error) {
				isSaved.current = false;
				return showErrorToast(error);
			}
			discardDraft();
			onSaved();
		},
	});

	const isSheetPending = usePendingSheet(initialDraft, (step) => {
		isSheetPendingRef.current = false;
		if (isSaved.current) return;
		// The correction is not the user's change, so it must not start a draft.
		const untouchedValues = untouchedValuesRef.current;
		untouchedValuesRef.current = {
			...untouchedValues,
			...applyStep(untouchedValues, step),
		};
		form.change(step);
	});
	useEffect(() => {
		isSheetPendingRef.current = isSheetPending;
	}, [isSheetPending]);

	function announceDraft() {
		if (isSaved.current || isUntouched(form.values)) return;
		showToast("Not saved yet. Your draft is kept.", {
			action: {
				label: "Discard",
				onPress() {
					discardDraft();
					onDiscard?.();
				},
			},
		});
	}
	// Covers the Close button, Android's Back button and the iOS back gesture.
	const navigation = useNavigation();
	useEffect(() => navigation.addListener("beforeRemove", announceDraft));

	return {
		form,
		isSheetPending,
		photo,
		setPhoto(next) {
			storedPhoto.update(() => (next === undefined ? null : { photo: next }));
			storeValues(form.values);
		},
		discardDraft,
	};
}
