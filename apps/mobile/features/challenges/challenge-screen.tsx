import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Screen } from "@lidlift/ui/screen";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { ChallengeActions } from "./challenge-actions";
import { ChallengeOverview } from "./challenge-overview";

export function ChallengeScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const challenge = useLibrary(({ challenges }) => challenges.get(id));
	const { ready } = useLoadState("plays");

	function renderContent(): ReactNode {
		if (challenge) return <ChallengeOverview challenge={challenge} />;
		return (
			<EmptyState
				icon="grid"
				title="Challenge not found"
				message="It may have been deleted."
			>
				<Button label="See your challenges" href="/challenges" />
			</EmptyState>
		);
	}

	return (
		<Screen
			title={challenge?.name ?? "Challenge"}
			backTo="/challenges"
			scroll
			actions={ready && challenge && <ChallengeActions challenge={challenge} />}
		>
			<PlaysLoader>{renderContent()}</PlaysLoader>
		</Screen>
	);
}
