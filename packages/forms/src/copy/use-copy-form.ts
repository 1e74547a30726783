import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";
import type { CopyDetails } from "@lidlift/core/copies/collection";
import { pickChangedFields } from "../pick-changed-fields";
import {
	parseCopyValues,
	type CopyErrors,
	type CopyValues,
} from "./copy-values";

export interface CopyForm {
	values: CopyValues;
	errors: CopyErrors;
	setValue: <Field extends keyof CopyValues>(
		field: Field,
		value: CopyValues[Field],
	) => void;
	isChanged: boolean;
	isSaving: boolean;
	submit: () => void;
}

/** `saveChanges` receives only the fields that the user changed. */
export function useCopyForm(
	initialValues: CopyValues,
	saveChanges: (changes: Partial<CopyDetails>) => Promise<void>,
): CopyForm {
	// A snapshot, because a sync can change the copy while the form is open.
	const [defaultValues] = useState(initialValues);
	const form = useForm({
		defaultValues,
		validationLogic: revalidateLogic(),
		validators: { onDynamic: ({ value }) => parseCopyValues(value).errors },
		onSubmit: ({ value }) =>
			saveChanges(
				pickChangedFields<Partial<CopyDetails>>(
					parseCopyValues(defaultValues).details ?? {},
					parseCopyValues(value).details ?? {},
				),
			),
	});
	const state = useStore(form.store, (current) => current);
	return {
		values: state.values,
		errors: state.errorMap.onDynamic ?? {},
		setValue(field, value) {
			form.setFieldValue<keyof CopyValues>(field, value);
			void form.validate("change");
		},
		isChanged: !state.isDefaultValue,
		isSaving: state.isSubmitting,
		submit: () => void form.handleSubmit(),
	};
}
