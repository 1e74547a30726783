import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";

const USUAL_QUESTIONS = [
	"Who goes first?",
	"What does each player start with?",
	"When does the game end?",
	"Who wins a tie?",
];

export function Suggestions({
	onPick,
}: {
	onPick: (question: string) => void;
}): ReactNode {
	return (
		<View>
			<SectionLabel className="pb-1">Often asked at the table</SectionLabel>
			{USUAL_QUESTIONS.map((question) => (
				<ListRow
					key={question}
					title={question}
					icon="chat-question-outline"
					onPress={() => onPick(question)}
				/>
			))}
		</View>
	);
}
