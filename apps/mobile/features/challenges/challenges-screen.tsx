import { useState, type ReactNode } from "react";
import type { Challenge } from "@lidlift/core/challenges/collection";
import { listChallengesOn } from "@lidlift/core/challenges/next-games";
import { compareText } from "@lidlift/core/names";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useToday } from "@/lib/use-today";
import { ChallengeCard } from "./challenge-card";
import { NewChallengeFlow } from "./form/new-challenge-flow";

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
	const { ready } = useLoadState("plays");
	const [isCreating, setCreating] = useState(false);

	return (
		<Screen
			title="Challenges"
			backTo="/plays"
			width="narrow"
			footer={
				ready && (
					<Button
						label="New challenge"
						icon="plus"
						variant="primary"
						onPress={() => setCreating(true)}
						className="flex-1"
					/>
				)
			}
		>
			<PlaysLoader>
				<ScreenList
					data={challenges}
					renderItem={({ item }) => <ChallengeCard challenge={item} />}
					ListEmptyComponent={
						<EmptyState
							icon="grid"
							title="No challenges yet"
							message="Play ten games ten times each, work through the alphabet, or get your money's worth. Your plays fill the grid as you log them."
						/>
					}
				/>
			</PlaysLoader>
			{isCreating && <NewChallengeFlow onClose={() => setCreating(false)} />}
		</Screen>
	);
}
