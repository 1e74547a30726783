import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useCallback } from "react";
import { applyStep } from "./apply-step";
import { findProblems, type PlayProblems } from "./find-problems";
import type { PlayStep, PlayValues } from "./play-values";
import { stopTimer } from "./timer-steps";

interface PlayFormOptions {
	defaultValues: PlayValues;
	onChange: (values: PlayValues) => void;
	onSubmit: (values: PlayValues) => Promise<void>;
	onProblem: (message: string) => void;
}

export interface PlayForm {
	values: PlayValues;
	/** Empty until the first try at saving, and from then on up to date. */
	problems: PlayProblems;
	change: (step: PlayStep | Partial<PlayValues>) => void;
	save: () => Promise<void>;
}

const NO_PROBLEMS: PlayProblems = {};

export function usePlayForm({
	defaultValues,
	onChange,
	onSubmit,
	onProblem,
}: PlayFormOptions): PlayForm {
	const form = useForm({
		defaultValues,
		validationLogic: revalidateLogic(),
		validators: { onDynamic: ({ value }) => findProblems(value) },
		onSubmit: ({ value }) =>
			onSubmit({ ...value, ...stopTimer(Date.now())(value) }),
		onSubmitInvalid: ({ value }) => {
			const message = Object.values(findProblems(value) ?? {}).find(Boolean);
			if (message) onProblem(message);
		},
	});

	const change = useCallback<PlayForm["change"]>(
		(step) => {
			const changes = applyStep(form.state.values, step);
			for (const [field, value] of Object.entries(changes)) {
				form.setFieldValue(field as keyof PlayValues, value);
			}
			onChange(form.state.values);
		},
		[form, onChange],
	);

	return {
		values: useStore(form.store, (state) => state.values),
		problems:
			useStore(form.store, (state) => state.errorMap.onDynamic) ?? NO_PROBLEMS,
		change,
		save: () => form.handleSubmit(),
	};
}
