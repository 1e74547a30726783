import type { GameFacts } from "@lidlift/core/shapes/game";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";
import { readGameValues, toGameValues, type GameField } from "./game-values";

export interface GameForm {
	field: (name: GameField) => {
		value: string;
		error?: string;
		onChangeText: (text: string) => void;
	};
	/** Closing the form now would lose something typed. */
	changed: boolean;
	/** Why the last save failed. */
	failure?: string;
	saving: boolean;
	submit: () => void;
}

export function useGameForm(
	initial: Partial<GameFacts>,
	save: (facts: GameFacts) => Promise<void>,
): GameForm {
	const [failure, setFailure] = useState<string>();
	const form = useForm({
		defaultValues: toGameValues(initial),
		validationLogic: revalidateLogic(),
		validators: { onDynamic: ({ value }) => readGameValues(value).problems },
		async onSubmit({ value }) {
			const { facts } = readGameValues(value);
			if (facts)
				await save(facts).catch((error: Error) => setFailure(error.message));
		},
	});
	const { values, errorMap, isDefaultValue, isSubmitting } = useStore(
		form.store,
		(state) => state,
	);

	return {
		field: (name) => ({
			value: values[name],
			error: errorMap.onDynamic?.[name],
			onChangeText(text) {
				setFailure(undefined);
				form.setFieldValue(name, text);
				void form.validate("change");
			},
		}),
		changed: !isDefaultValue,
		failure,
		saving: isSubmitting,
		submit: () => void form.handleSubmit(),
	};
}
