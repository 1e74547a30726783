import { useRef, type ReactNode } from "react";
import {
	Keyboard,
	Platform,
	View,
	type ScrollView,
	type TextInput,
} from "react-native";
import { tiers } from "@lidlift/core/limits";
import {
	QUESTION_LENGTH,
	type Quota,
	type Rulebook,
	type RulesQuestion,
} from "@lidlift/core/rules/schemas";
import { Button } from "@lidlift/ui/button";
import { Screen } from "@lidlift/ui/screen";
import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { OfflineNotice } from "../offline-notice";
import { getReaderHref } from "../pages/page-location";
import { QuotaCard } from "../quota-card";
import { ProcessingStatus } from "../rulebooks/processing-status";
import { RulebookCard } from "../rulebooks/rulebook-card";
import type { GameRulebooks } from "../rulebooks/use-game-rulebooks";
import { SideBySide } from "../side-by-side";
import { EarlierQuestions } from "./earlier-questions";
import { LatestAnswer, useFeaturedQuestion } from "./latest-answer";
import { Suggestions } from "./suggestions";
import { useAsk } from "./use-ask";

interface AssistantProps {
	header: ScreenHeaderProps;
	rulebook: Rulebook;
	rulebooks: GameRulebooks;
	questions: RulesQuestion[];
	quota: Quota;
}

export function Assistant({
	header,
	rulebook,
	rulebooks,
	questions,
	quota,
}: AssistantProps): ReactNode {
	const asking = useAsk(rulebook, quota);
	const scrollRef = useRef<ScrollView>(null);
	const inputRef = useRef<TextInput>(null);
	const isReady = rulebook.status === "ready";
	// On a phone, an answer would push the progress of a new rulebook off the screen.
	const isAnswerShown = isReady && !rulebooks.upload.transfer;
	const latest = useFeaturedQuestion(asking, questions);
	const featured = isAnswerShown ? latest : undefined;
	const isFirstQuestion = questions.length === 0 && !asking.awaited;

	function submitQuestion() {
		if (!isReady) return;
		if (!asking.draft.trim()) return inputRef.current?.focus();
		// On a phone the keyboard would cover the answer.
		if (Platform.OS !== "web") Keyboard.dismiss();
		scrollRef.current?.scrollTo({ y: 0, animated: false });
		asking.send();
	}

	function applySuggestion(question: string) {
		asking.setDraft(question);
		inputRef.current?.focus();
	}

	return (
		<Screen
			{...header}
			scroll
			scrollRef={scrollRef}
			actions={
				quota.hasEngine && (
					<Text variant="mono">{`${quota.remaining} of ${tiers[quota.tier].questionsPerMonth} left`}</Text>
				)
			}
			footer={
				rulebook.status !== "failed" && (
					<>
						<TextField
							ref={inputRef}
							label="Your question"
							hideLabel
							placeholder="Ask about the rules"
							value={asking.draft}
							onChangeText={asking.setDraft}
							onSubmitEditing={submitQuestion}
							enterKeyHint="send"
							maxLength={QUESTION_LENGTH}
							className="flex-1"
						/>
						<Button
							label="Ask"
							variant="primary"
							icon="send"
							busy={asking.awaited !== undefined}
							disabled={!isReady}
							onPress={submitQuestion}
						/>
					</>
				)
			}
		>
			<OfflineNotice />
			<SideBySide
				lead={
					isAnswerShown && <LatestAnswer asking={asking} featured={featured} />
				}
				side={
					<>
						<RulebookCard rulebook={rulebook} rulebooks={rulebooks} />
						{isReady && (
							<View className="flex-row gap-3">
								<Button
									label="Read"
									icon="book-open-outline"
									href={getReaderHref({ rulebookId: rulebook.id, page: 1 })}
									className="flex-1"
								/>
								<Button
									label="Guide"
									icon="format-list-numbered"
									href={`/games/${rulebook.gameId}/guide?rulebook=${rulebook.id}`}
									className="flex-1"
								/>
							</View>
						)}
						{isReady && (quota.hasEngine || isFirstQuestion) && (
							<QuotaCard quota={quota} />
						)}
					</>
				}
			>
				<ProcessingStatus rulebook={rulebook} upload={rulebooks.upload} />
				<EarlierQuestions
					questions={questions.filter((question) => question !== featured)}
				/>
				{isReady && isFirstQuestion && <Suggestions onPick={applySuggestion} />}
			</SideBySide>
		</Screen>
	);
}
