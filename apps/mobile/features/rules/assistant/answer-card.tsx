import type { ReactNode } from "react";
import { View } from "react-native";
import { describeMoment } from "@lidlift/core/days";
import { pagesOf } from "@lidlift/core/rules/pages-of";
import type { RulesQuestion } from "@lidlift/core/rules/schemas";
import { Card } from "@lidlift/ui/card";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";
import { PageChips } from "../page-chips";
import { PassageText } from "../passage-text";

/** With no worded answer, the question at the top quotes this many passages, and earlier ones the best alone. */
const MOST_QUOTED = 3;

function Sources({
	rulebookId,
	citedPages,
	passages,
}: RulesQuestion): ReactNode {
	if (!rulebookId || passages.length === 0) {
		return (
			<Text variant="mono" className="py-2">
				p. {citedPages.join(", ")} of a rulebook that you no longer have
			</Text>
		);
	}
	const otherPages = pagesOf(passages).filter(
		(page) => !citedPages.includes(page),
	);
	return (
		<>
			<PageChips
				label="From"
				rulebookId={rulebookId}
				pages={citedPages}
				passages={passages}
			/>
			<PageChips
				label="Also"
				rulebookId={rulebookId}
				pages={otherPages}
				passages={passages}
			/>
		</>
	);
}

export function AnswerCard({
	asked,
	level,
}: {
	asked: RulesQuestion;
	level: 2 | 3;
}): ReactNode {
	const today = useToday();
	const { question, answer, passages, createdAt } = asked;
	const quoted = answer ? [] : passages.slice(0, level === 2 ? MOST_QUOTED : 1);
	return (
		<Card role="article" aria-label={question} className="gap-0 p-0">
			<View className="gap-3 p-4">
				<View className="gap-0.5">
					<Text variant="strong" level={level}>
						{question}
					</Text>
					<Text variant="mono">
						{describeMoment(Date.parse(createdAt), today)}
					</Text>
				</View>
				{answer ? (
					<Text
						selectable
						className="border-l-2 border-accent pl-3 text-[16px] leading-[24px]"
					>
						{answer}
					</Text>
				) : null}
				{quoted.map((passage) => (
					<PassageText
						key={passage.position}
						cited
						passage={{
							...passage,
							heading: [`p. ${passage.page}`, passage.heading]
								.filter(Boolean)
								.join(" · "),
						}}
					/>
				))}
			</View>
			<View className="border-t border-line px-4 py-1.5">
				<Sources {...asked} />
			</View>
		</Card>
	);
}
