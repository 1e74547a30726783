import type { ReactNode } from "react";
import { View } from "react-native";
import type { Challenge } from "@lidlift/core/challenges/collection";
import {
	describePace,
	formatProgress,
} from "@lidlift/core/challenges/describe-challenge";
import { listChallengesOn } from "@lidlift/core/challenges/next-games";
import { compareText } from "@lidlift/core/names";
import { Card } from "@lidlift/ui/card";
import { Icon } from "@lidlift/ui/icon";
import { Labelled } from "@lidlift/ui/labelled";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { RecordListScreen } from "@/features/plays/record-list-screen";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";
import { KIND_DETAILS } from "./challenge-kinds";
import { NewChallengeFlow } from "./form/new-challenge-flow";
import { Cells } from "./grid/cells";
import { useProgress, type ChallengeProps } from "./use-challenges";

function ChallengeCard({ challenge }: ChallengeProps): ReactNode {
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

/** The current challenges, then the others by their last day, descending. */
function useSortedChallenges(): Challenge[] {
	const challenges = useLibrary((library) => library.challenges);
	const current = listChallengesOn({ challenges }, useToday());
	const latestFirst = [...challenges.values()].sort(
		(a, b) => compareText(b.endsOn, a.endsOn) || compareText(a.name, b.name),
	);
	return [...new Set([...current, ...latestFirst])];
}

export function ChallengesScreen(): ReactNode {
	const challenges = useSortedChallenges();
	return (
		<RecordListScreen
			title="Challenges"
			items={challenges}
			renderItem={(challenge) => <ChallengeCard challenge={challenge} />}
			emptyState={{
				icon: "flag-checkered",
				title: "No challenges yet",
				message:
					"Play ten games ten times each, work through the alphabet, or get your money's worth. Your plays fill the grid as you log them.",
			}}
			createLabel="New challenge"
			CreateFlow={NewChallengeFlow}
		/>
	);
}
