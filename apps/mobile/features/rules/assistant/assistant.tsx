import { useRef, type ReactNode } from "react";
import {
	Keyboard,
	Platform,
	type ScrollView,
	type TextInput,
} from "react-native";
import {
	QUESTION_LENGTH,
	type Quota,
	type Rulebook,
	type RulesQuestion,
} from "@lidlift/core/rules/schemas";
import { Button } from "@lidlift/ui/button";
import { Screen } from "@lidlift/ui/screen";
import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { TextField } from "@lidlift/ui/text-field";
import { OfflineNotice } from "../offline-notice";
import { QuotaCard } from "../quota-card";
import { ProcessingStatus } from "../rulebooks/processing-status";
import { RulebookCard } from "../rulebooks/rulebook-card";
import type { GameRulebooks } from "../rulebooks/use-game-rulebooks";
import { SideBySide } from "../side-by-side";
import { Conversation } from "./conversation";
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
				isReady && (
					<Button
						label="Guide"
						size="small"
						href={`/games/${rulebook.gameId}/guide?rulebook=${rulebook.id}`}
					/>
				)
			}
			footer={
				rulebook.status !== "failed" && (
					<>
						<TextField
							ref={inputRef}
							label="Your question"
							hideLabel
							placeholder="Ask a question"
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
							icon="arrow-up"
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
				side={
					<>
						<RulebookCard rulebook={rulebook} rulebooks={rulebooks} />
						{isReady && (quota.hasEngine || isFirstQuestion) && (
							<QuotaCard quota={quota} />
						)}
					</>
				}
			>
				<ProcessingStatus rulebook={rulebook} upload={rulebooks.upload} />
				<Conversation asking={asking} questions={questions} />
				{isReady && isFirstQuestion && <Suggestions onPick={applySuggestion} />}
			</SideBySide>
		</Screen>
	);
}
