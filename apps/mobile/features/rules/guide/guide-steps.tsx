import type { ReactNode } from "react";
import { View } from "react-native";
import type {
	GuidePart,
	GuideStep,
	Rulebook,
} from "@lidlift/core/rules/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { Text } from "@lidlift/ui/text";
import { PageChips } from "../page-chips";
import { TOPICS } from "./topics";

function Step({
	step,
	number,
	isLast,
}: {
	step: GuideStep;
	number: number;
	isLast: boolean;
}): ReactNode {
	return (
		<View role="listitem" className="flex-row gap-3.5">
			<View className="items-center">
				<View className="min-h-8 min-w-8 items-center justify-center border border-accent bg-tint">
					<Text
						variant="mono"
						tone="accent"
						className="font-mono-bold text-[13px]"
					>
						{number}
					</Text>
				</View>
				{!isLast && <View className="w-px flex-1 bg-line" />}
			</View>
			<View className="flex-1 gap-0.5 pb-5 pt-[3px]">
				{step.title ? (
					<Text variant="strong" className="text-[17px] leading-[26px]">
						{step.title}
					</Text>
				) : null}
				<Text selectable className="text-[17px] leading-[26px]">
					{step.text}
				</Text>
			</View>
		</View>
	);
}

export function GuideSteps({
	part: { topic, steps, pages },
	rulebook,
}: {
	part: GuidePart;
	rulebook: Rulebook;
}): ReactNode {
	return (
		<>
			<View className="flex-row items-baseline justify-between gap-3">
				<Text
					variant="title"
					level={2}
					className="shrink text-[23px] leading-[30px]"
				>
					{TOPICS[topic].title}
				</Text>
				{steps.length > 1 && (
					<Text variant="mono">{plural(steps.length, "step")}</Text>
				)}
			</View>
			{steps.length === 0 ? (
				<Notice
					icon="text-search"
					message="No section on this was found in the rulebook."
				>
					<Button
						label="Ask rules"
						size="small"
						href={`/games/${rulebook.gameId}/rules?rulebook=${rulebook.id}`}
					/>
				</Notice>
			) : (
				<>
					<PageChips label="From" rulebookId={rulebook.id} pages={pages} />
					<View role="list">
						{steps.map((step, index) => (
							<Step
								key={index}
								step={step}
								number={index + 1}
								isLast={index === steps.length - 1}
							/>
						))}
					</View>
				</>
			)}
		</>
	);
}
