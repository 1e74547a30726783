import type { ReactNode } from "react";
import { plural } from "@lidlift/core/words";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { memoizeControl } from "@lidlift/ui/memoize-control";
import { Text } from "@lidlift/ui/text";

export interface Choice {
	value: string;
	name: string;
	playCount: number;
}

interface ChoiceRowProps {
	choice: Choice;
	role: "checkbox" | "radio";
	isSelected: boolean;
	onPress: () => void;
}

const ICONS = {
	checkbox: { selected: "checkbox-marked", empty: "checkbox-blank-outline" },
	radio: { selected: "radiobox-marked", empty: "radiobox-blank" },
} as const;

export const ChoiceRow = memoizeControl(function ChoiceRow({
	choice,
	role,
	isSelected,
	onPress,
}: ChoiceRowProps): ReactNode {
	return (
		<ListRow
			role={role}
			repeatable={role === "checkbox"}
			aria-checked={isSelected}
			title={choice.name}
			tone={isSelected ? "accent" : undefined}
			leading={
				<Icon
					name={ICONS[role][isSelected ? "selected" : "empty"]}
					tone={isSelected ? "accent" : "muted"}
				/>
			}
			trailing={<Text variant="mono">{plural(choice.playCount, "play")}</Text>}
			onPress={onPress}
		/>
	);
});
