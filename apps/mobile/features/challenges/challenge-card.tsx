import type { ReactNode } from "react";
import { View } from "react-native";
import {
	describePace,
	formatProgress,
} from "@lidlift/core/challenges/describe-challenge";
import { Card } from "@lidlift/ui/card";
import { Icon } from "@lidlift/ui/icon";
import { Labelled } from "@lidlift/ui/labelled";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { KIND_DETAILS } from "./challenge-kinds";
import { Cells } from "./grid/cells";
import { useProgress, type ChallengeProps } from "./use-challenges";

export function ChallengeCard({ challenge }: ChallengeProps): ReactNode {
	const progress = useProgress(challenge);
	const { steps, targetCount, status } = progress;
	return (
		<Touchable
			href={`/challenges/${challenge.id}`}
			className="mb-2.5 web:hover:opacity-80"
		>
			<Card className="gap-3">
				<View className="flex-row items-center gap-3">
					{status === "completed" ? (
						<Icon name="trophy-outline" tone="win" size={24} />
					) : (
						<Icon
							name={KIND_DETAILS[challenge.kind].icon}
							tone="accent"
							size={24}
						/>
					)}
					<Labelled
						label={challenge.name}
						hint={describePace(challenge, progress)}
					/>
					<Text variant="mono" tone="text">
						{formatProgress(steps.length, targetCount)}
					</Text>
				</View>
				{targetCount > 0 && (
					<Cells filledCount={steps.length} cellCount={targetCount} />
				)}
			</Card>
		</Touchable>
	);
}
