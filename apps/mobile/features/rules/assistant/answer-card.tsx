import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { describeMoment } from "@lidlift/core/days";
import { cropToPassage } from "@lidlift/core/rules/crop";
import type { Passage, RulesQuestion } from "@lidlift/core/rules/schemas";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";
import { PageCrop } from "../pages/page-crop";
import { getReaderHref } from "../pages/page-location";
import { getQuoteText, getSectionName, PassageRow } from "../passage-row";
import { QuestionBubble } from "./question-bubble";

function Quotation({
	passage,
	answer,
}: {
	passage: Passage;
	answer: string | null;
}): ReactNode {
	const quote = getQuoteText(passage);
	return (
		<>
			<View>
				<Text variant="label">
					{[`Page ${passage.page}`, getSectionName(passage)]
						.filter(Boolean)
						.join(" · ")}
				</Text>
				<Text variant="mono" numberOfLines={1}>
					{passage.rulebookName}
				</Text>
			</View>
			{answer ? (
				<Text selectable className="text-[16px] leading-[24px]">
					{answer}
				</Text>
			) : null}
			{!answer?.includes(quote) && (
				<Text
					selectable
					tone={answer ? "muted" : "text"}
					className="text-[16px] leading-[24px]"
				>{`“${quote}”`}</Text>
			)}
		</>
	);
}

function OtherPassages({ passages }: { passages: Passage[] }): ReactNode {
	if (passages.length === 0) return null;
	const rowKeys = passages.map(
		({ rulebookId, page, heading }) => `${rulebookId}/${page}/${heading}`,
	);
	const distinctPassages = passages.filter(
		(_, index) => rowKeys.findIndex((key) => key === rowKeys[index]) === index,
	);
	return (
		<View>
			<SectionLabel>Also</SectionLabel>
			{distinctPassages.map((passage) => (
				<PassageRow
					key={`${passage.rulebookId}/${passage.position}`}
					passage={passage}
					subtitle={passage.rulebookName}
					href={getReaderHref(passage)}
				/>
			))}
		</View>
	);
}

interface AnswerCardProps {
	asked: RulesQuestion;
	/** The answer at the top of the screen starts expanded. The others download no page until they are expanded. */
	isFeatured?: boolean;
}

export function AnswerCard({
	asked,
	isFeatured = false,
}: AnswerCardProps): ReactNode {
	const today = useToday();
	const [isExpanded, setIsExpanded] = useState(isFeatured);
	const { question, answer, citedPages, passages, createdAt } = asked;
	const best = passages.find(({ page }) => citedPages.includes(page));
	return (
		<View role="article" aria-label={question} className="gap-3">
			{!isFeatured && (
				<Text variant="mono" className="-mb-2 self-end pt-2">
					{describeMoment(Date.parse(createdAt), today)}
				</Text>
			)}
			<QuestionBubble question={question} level={isFeatured ? 2 : 3} />
			{best ? (
				<Card className="gap-2.5">
					<Quotation passage={best} answer={answer} />
					{isExpanded ? (
						<>
							<PageCrop
								location={best}
								label={`The passage on page ${best.page}`}
								getCrop={(aspectRatio) =>
									cropToPassage(best.highlights, best.region, aspectRatio)
								}
								showHighlights
							/>
							<Button
								label={`Open page ${best.page}`}
								icon="book-open-page-variant-outline"
								href={getReaderHref(best)}
							/>
						</>
					) : (
						<Button
							label={`Show page ${best.page}`}
							icon="chevron-down"
							size="small"
							onPress={() => setIsExpanded(true)}
						/>
					)}
				</Card>
			) : (
				<Card className="gap-2.5">
					{answer ? <Text selectable>{answer}</Text> : null}
					<Text variant="mono">
						p. {citedPages.join(", ")} of a rulebook that you no longer have
					</Text>
				</Card>
			)}
			{isExpanded && (
				<OtherPassages
					passages={passages.filter((passage) => passage !== best)}
				/>
			)}
		</View>
	);
}
