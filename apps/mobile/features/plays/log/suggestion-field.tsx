import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { suggestByName } from "@lidlift/core/plays/guests";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import type { IconName } from "@lidlift/ui/icon";
import { TextField } from "@lidlift/ui/text-field";

export interface Suggestion {
	name: string;
	/** Defaults to `name`. */
	label?: string;
	icon?: IconName;
}

interface SuggestionFieldProps extends ComponentProps<typeof TextField> {
	value: string;
	onChangeText: (text: string) => void;
	suggestions: readonly Suggestion[];
	maxSuggestionCount?: number;
}

/** A text field, followed by the suggestions that match its value. */
export function SuggestionField({
	suggestions,
	maxSuggestionCount = 4,
	...field
}: SuggestionFieldProps): ReactNode {
	const matches = suggestByName(suggestions, field.value)
		.filter(({ name }) => name !== field.value)
		.slice(0, maxSuggestionCount);
	return (
		<View className="gap-1">
			<TextField placeholder="Optional" autoComplete="off" {...field} />
			<ChipRow>
				{matches.map(({ name, label = name, icon }) => (
					<Chip
						key={name}
						label={label}
						icon={icon}
						onPress={() => field.onChangeText(name)}
					/>
				))}
			</ChipRow>
		</View>
	);
}
