import type { ReactNode } from "react";
import { View } from "react-native";
import { cropToLines, WHOLE_PAGE } from "@lidlift/core/rules/crop";
import type {
	GuidePart,
	GuideStep,
	Rulebook,
} from "@lidlift/core/rules/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { PageCrop } from "../pages/page-crop";
import { getReaderHref } from "../pages/page-location";
import { TOPICS } from "./topics";

interface StepContentProps {
	step: GuideStep;
	rulebookId: string;
}

/** Links to the step's lines on its page. */
function StepContent({
	step: { text, page, highlights, isTextExact },
	rulebookId,
}: StepContentProps): ReactNode {
	const location = { rulebookId, page, highlights };
	if (!isTextExact)
		return (
			<PageCrop
				location={location}
				label={text}
				getCrop={() => cropToLines(highlights)}
			/>
		);
	return (
		<Touchable
			href={getReaderHref(location)}
			className="min-h-11 web:hover:opacity-80"
		>
			<Text className="text-[17px] leading-[26px]">{text}</Text>
			<Text variant="mono" tone="accent">{`See it on page ${page}`}</Text>
		</Touchable>
	);
}

function Step({
	step,
	rulebookId,
	number,
	isLast,
}: StepContentProps & { number: number; isLast: boolean }): ReactNode {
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
				<StepContent step={step} rulebookId={rulebookId} />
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
			{pages.length === 0 && (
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
			)}
			{steps.length > 0 ? (
				<View role="list">
					{steps.map((step, index) => (
						<Step
							key={index}
							step={step}
							rulebookId={rulebook.id}
							number={index + 1}
							isLast={index === steps.length - 1}
						/>
					))}
				</View>
			) : (
				pages.map((page) => (
					<PageCrop
						key={page}
						location={{ rulebookId: rulebook.id, page }}
						label={`Page ${page}`}
						getCrop={() => WHOLE_PAGE}
					/>
				))
			)}
		</>
	);
}
