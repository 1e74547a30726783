import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { RulesQuestion } from "@lidlift/core/rules/schemas";
import { Card } from "@lidlift/ui/card";
import { Notice } from "@lidlift/ui/notice";
import { Spinner } from "@lidlift/ui/spinner";
import { Text } from "@lidlift/ui/text";
import { FailureNotice } from "../failure-notice";
import { AnswerCard } from "./answer-card";
import { QuestionBubble } from "./question-bubble";
import type { Asking } from "./use-ask";

/** The latest answer, or the one that the `question` URL parameter names. None while the latest question is unanswered. */
export function useFeaturedQuestion(
	{ awaited, error, last }: Asking,
	questions: RulesQuestion[],
): RulesQuestion | undefined {
	const { question: linkedId } = useLocalSearchParams();
	if (awaited || error || last?.passages.length === 0) return undefined;
	// `questions` lacks the latest answer if its refetch failed.
	return (
		questions.find(({ id }) => id === (last?.id ?? linkedId)) ??
		last ??
		questions[0]
	);
}

function renderStatus({ awaited, error, last }: Asking): ReactNode {
	if (awaited) {
		return (
			<>
				<QuestionBubble question={awaited} />
				<Card className="flex-row items-center gap-2.5">
					<Spinner label="Answering" />
					<Text variant="muted">Looking through the rulebook…</Text>
				</Card>
			</>
		);
	}
	if (error) return <FailureNotice error={error} />;
	return (
		last && (
			<>
				<QuestionBubble question={last.question} />
				<Notice
					icon="text-search"
					title="The rulebook doesn't seem to cover this"
					message="That question wasn't counted. Try the words that the game itself uses."
				/>
			</>
		)
	);
}

export function LatestAnswer({
	asking,
	featured,
}: {
	asking: Asking;
	featured: RulesQuestion | undefined;
}): ReactNode {
	const content = featured ? (
		<AnswerCard key={featured.id} asked={featured} isFeatured />
	) : (
		renderStatus(asking)
	);
	return (
		content && (
			<View aria-live="polite" className="gap-3">
				{content}
			</View>
		)
	);
}
