import { useState, type ReactNode } from "react";
import type { Challenge } from "@lidlift/core/challenges/collection";
import { listChallengesOn } from "@lidlift/core/challenges/next-games";
import { compareText } from "@lidlift/core/names";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { HeaderButton } from "@lidlift/ui/header-button";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useLibrary } from "@/lib/library/use-library";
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
	const [isCreating, setCreating] = useState(false);
	const createButtonProps = {
		label: "New challenge",
		icon: "plus",
		variant: "primary",
		onPress: () => setCreating(true),
	} as const;

	return (
		<Screen
			title="Challenges"
			backTo="/plays"
			width="narrow"
			actions={
				challenges.length > 0 && (
					<HeaderButton {...createButtonProps} shortLabel="New" />
				)
			}
		>
			<PlaysLoader>
				<ScreenList
					data={challenges}
					renderItem={({ item }) => <ChallengeCard challenge={item} />}
					ListEmptyComponent={
						<EmptyState
							icon="flag-checkered"
							title="No challenges yet"
							message="Play ten games ten times each, work through the alphabet, or get your money's worth. Your plays fill the grid as you log them."
						>
							<Button {...createButtonProps} />
						</EmptyState>
					}
				/>
			</PlaysLoader>
			{isCreating && <NewChallengeFlow onClose={() => setCreating(false)} />}
		</Screen>
	);
}
