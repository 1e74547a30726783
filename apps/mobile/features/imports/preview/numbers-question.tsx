import type { ReactNode } from "react";
import { View } from "react-native";
import type { NumberMeaning } from "@lidlift/core/imports/mapping-schemas";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import { Chip } from "@lidlift/ui/chip";
import type { MappingProps } from "./mapping-props";
import { PreviewPlayRow } from "./preview-rows";
import { QuestionCard } from "./question-card";

const QUESTION = "What do the players' numbers mean?";
const LABELS: Record<NumberMeaning, string> = {
	ranks: "Positions: 1 is the winner",
	wins: "1 is a win, 0 is a loss",
	scores: "Scores",
};

/** Shows the first plays under each possible meaning. */
export function NumbersQuestion({
	sheet,
	readings,
	onChange,
}: MappingProps & Pick<ImportPreview, "readings">): ReactNode {
	if (readings.length === 0) return null;
	return (
		<QuestionCard
			question={QUESTION}
			isAnswered={Boolean(sheet.mapping.numbers)}
		>
			<View role="radiogroup" aria-label={QUESTION} className="gap-3">
				{readings.map(({ numbers, plays }) => (
					<View key={numbers}>
						<Chip
							role="radio"
							label={LABELS[numbers]}
							selected={numbers === sheet.mapping.numbers}
							onPress={() => onChange({ numbers })}
						/>
						{plays.map((play, index) => (
							<PreviewPlayRow key={index} play={play} />
						))}
					</View>
				))}
			</View>
		</QuestionCard>
	);
}
