import {
	QUESTION_LENGTH,
	type Quota,
	type Rulebook,
	type RulesQuestion,
} from "@lidlift/core/shapes/rules";
import { Button } from "@lidlift/ui/button";
import { Screen } from "@lidlift/ui/screen";
import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { TextField } from "@lidlift/ui/text-field";
import { useRef, type ReactNode } from "react";
import {
	Keyboard,
	Platform,
	type ScrollView,
	type TextInput,
} from "react-native";
import { OfflineNotice } from "../offline-notice";
import { QuotaCard } from "../quota-card";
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
	const scroller = useRef<ScrollView>(null);
	const box = useRef<TextInput>(null);
	const isReady = rulebook.status === "ready";

	function send() {
		if (!isReady) return;
		if (!asking.draft.trim()) return box.current?.focus();
		// On a phone the keyboard would cover the answer.
		if (Platform.OS !== "web") Keyboard.dismiss();
		scroller.current?.scrollTo({ y: 0, animated: false });
		asking.send();
	}

	function suggest(question: string) {
		asking.setDraft(question);
		box.current?.focus();
	}

	return (
		<Screen
			{...header}
			scroll
			scrollRef={scroller}
			footer={
				<>
					<TextField
						ref={box}
						label="Your question"
						hideLabel
						placeholder="Ask in your own words"
						value={asking.draft}
						onChangeText={asking.setDraft}
						onSubmitEditing={send}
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
						onPress={send}
					/>
				</>
			}
		>
			<OfflineNotice />
			<SideBySide
				side={
					<>
						<RulebookCard rulebook={rulebook} rulebooks={rulebooks} />
						<QuotaCard quota={quota} />
					</>
				}
			>
				<Conversation asking={asking} questions={questions} />
				{isReady && questions.length === 0 && !asking.awaited && (
					<Suggestions onPick={suggest} />
				)}
			</SideBySide>
		</Screen>
	);
}
