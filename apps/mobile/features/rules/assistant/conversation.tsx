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
import { EarlierQuestions } from "./earlier-questions";
import type { Asking } from "./use-ask";

function renderStatus({ awaited, error, last }: Asking): ReactNode {
	if (awaited) {
		return (
			<Card className="gap-3 border-accent p-4">
				<Text variant="strong">{awaited}</Text>
				<View className="flex-row items-center gap-2.5">
					<Spinner label="Answering" />
					<Text variant="muted">Looking through the rulebook…</Text>
				</View>
			</Card>
		);
	}
	if (error) return <FailureNotice error={error} />;
	if (last?.passages.length !== 0) return null;
	return (
		<Notice
			icon="text-search"
			title="Nothing found in this rulebook"
			message="That question wasn't counted. Try the words that the game itself uses."
		/>
	);
}

/** The latest answer, or the question that the `question` URL parameter names, is shown above the others. */
export function Conversation({
	asking,
	questions,
}: {
	asking: Asking;
	questions: RulesQuestion[];
}): ReactNode {
	const { question: linkedId } = useLocalSearchParams();
	const status = renderStatus(asking);
	const featuredId = asking.last?.id ?? linkedId;
	// `questions` lacks the latest answer if its refetch failed.
	const featured = status
		? undefined
		: (questions.find(({ id }) => id === featuredId) ??
			asking.last ??
			questions[0]);
	if (!status && !featured) return null;
	return (
		<>
			<View aria-live="polite">
				{featured ? (
					<AnswerCard key={featured.id} asked={featured} level={2} />
				) : (
					status
				)}
			</View>
			<EarlierQuestions
				questions={questions.filter((question) => question !== featured)}
			/>
		</>
	);
}
