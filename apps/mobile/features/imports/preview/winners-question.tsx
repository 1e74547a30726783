import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@lidlift/ui/button";
import { Chip } from "@lidlift/ui/chip";
import { Text } from "@lidlift/ui/text";
import { toggleItem } from "@/lib/toggle-item";
import type { MappingProps } from "./mapping-props";
import { QuestionCard } from "./question-card";

export function WinnersQuestion({ sheet, onChange }: MappingProps): ReactNode {
	const { uncertainWinners } = sheet;
	const { confirmedWinners } = sheet.mapping;
	if (uncertainWinners.length === 0) return null;
	const selectedNames = confirmedWinners ?? [];

	return (
		<QuestionCard
			question="Which of these winners are people?"
			isAnswered={confirmedWinners !== null}
		>
			<View className="flex-row flex-wrap gap-x-2">
				{uncertainWinners.map((name) => (
					<Chip
						key={name}
						label={name}
						selected={selectedNames.includes(name)}
						onPress={() =>
							onChange({ confirmedWinners: toggleItem(selectedNames, name) })
						}
						className="max-w-full"
					/>
				))}
			</View>
			<Text variant="muted">
				Those you choose become your guests. The others go into the play's
				notes.
			</Text>
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="All of them"
					size="small"
					onPress={() => onChange({ confirmedWinners: uncertainWinners })}
				/>
				<Button
					label="None of them"
					size="small"
					onPress={() => onChange({ confirmedWinners: [] })}
				/>
			</View>
		</QuestionCard>
	);
}
