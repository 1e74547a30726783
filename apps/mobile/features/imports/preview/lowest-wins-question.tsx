import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { plural } from "@lidlift/core/words";
import { Chip } from "@lidlift/ui/chip";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { toggleItem } from "@/lib/toggle-item";
import type { MappingProps } from "./mapping-props";
import { QuestionCard } from "./question-card";

const COLLAPSED_COUNT = 8;

export function LowestWinsQuestion({
	sheet,
	onChange,
}: MappingProps): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false);
	const { gamesWithoutRule } = sheet;
	const { lowestWins } = sheet.mapping;
	if (gamesWithoutRule.length === 0) return null;
	const visibleNames = isExpanded
		? gamesWithoutRule
		: gamesWithoutRule.slice(0, COLLAPSED_COUNT);

	function toggleGame(name: string): void {
		onChange({
			lowestWins: toggleItem(lowestWins, name),
		});
	}

	return (
		<QuestionCard
			question="Does the lowest score win in any of these?"
			isAnswered
		>
			<View className="flex-row flex-wrap gap-x-2">
				{visibleNames.map((name) => (
					<Chip
						key={name}
						label={name}
						selected={lowestWins.includes(name)}
						onPress={() => toggleGame(name)}
						className="max-w-full"
					/>
				))}
			</View>
			{visibleNames.length < gamesWithoutRule.length && (
				<TextButton
					label={`Show all ${plural(gamesWithoutRule.length, "game")}`}
					onPress={() => setIsExpanded(true)}
				/>
			)}
			<Text variant="muted">Otherwise the highest score wins.</Text>
		</QuestionCard>
	);
}
