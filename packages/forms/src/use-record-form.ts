import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";
import { pickChangedFields } from "./pick-changed-fields";

export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

/** Has `details` for valid values, and `errors` otherwise. */
export interface ParsedValues<Values, Details> {
	details?: Details;
	errors?: FieldErrors<Values>;
}

export interface RecordForm<Values> {
	values: Values;
	errors: FieldErrors<Values>;
	setValue: <Field extends keyof Values & string>(
		field: Field,
		value: Values[Field],
	) => void;
	isChanged: boolean;
	isSaving: boolean;
	submit: () => void;
}

/** `saveRecord` receives the fields that the user changed, and then all of them. */
export function useRecordForm<
	Values extends Record<string, unknown>,
	Details extends object,
>(
	initialValues: Values,
	parseValues: (values: Values) => ParsedValues<Values, Details>,
	saveRecord: (changes: Partial<Details>, details: Details) => Promise<void>,
): RecordForm<Values> {
	// A snapshot, because a sync can change the record while the form is open.
	const [defaultValues] = useState(initialValues);
	const form = useForm({
		// TanStack Form cannot derive field paths from a type parameter.
		defaultValues: defaultValues as Record<string, unknown>,
		validationLogic: revalidateLogic(),
		validators: {
			onDynamic: ({ value }): object | undefined =>
				parseValues(value as Values).errors,
		},
		async onSubmit({ value }) {
			const { details } = parseValues(value as Values);
			const initialDetails = parseValues(defaultValues).details ?? {};
			if (details)
				await saveRecord(pickChangedFields(initialDetails, details), details);
		},
	});
	const state = useStore(form.store, (current) => current);
	return {
		values: state.values as Values,
		errors: state.errorMap.onDynamic ?? {},
		setValue(field, value) {
			form.setFieldValue<string>(field, value);
			void form.validate("change");
		},
		isChanged: !state.isDefaultValue,
		isSaving: state.isSubmitting,
		submit: () => void form.handleSubmit(),
	};
}
