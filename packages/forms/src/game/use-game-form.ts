import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";
import type { GameFacts } from "@lidlift/core/games/schemas";
import { pickChangedFields } from "../pick-changed-fields";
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

/** `changes` holds the fields that the user changed since the form opened. */
export type SaveGame = (
	facts: GameFacts,
	changes: Partial<GameFacts>,
) => Promise<void>;

export function useGameForm(
	initial: Partial<GameFacts>,
	save: SaveGame,
): GameForm {
	// A snapshot, because a sync can change `initial` while the form is open.
	const [openingFacts] = useState(initial);
	const [failure, setFailure] = useState<string>();
	const form = useForm({
		defaultValues: toGameValues(openingFacts),
		validationLogic: revalidateLogic(),
		validators: { onDynamic: ({ value }) => readGameValues(value).problems },
		async onSubmit({ value }) {
			const { facts } = readGameValues(value);
			if (!facts) return;
			const changes = pickChangedFields(openingFacts, facts);
			await save(facts, changes).catch((error: Error) =>
				setFailure(error.message),
			);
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
