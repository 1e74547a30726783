import type { ReactNode } from "react";
import { View } from "react-native";
import type { TonightSection } from "@lidlift/core/friends/tonight";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { UnknownNote } from "@/features/shelf/unknown-note";
import { QueryFallback } from "../query-fallback";
import { SplitLayout, useSplitLayout } from "../split-layout";
import { AttendeeChips } from "./attendee-chips";
import { OwnerSummary } from "./owner-summary";
import { TimeChips } from "./time-chips";
import { TonightGameRow } from "./tonight-game-row";
import { useTonightGames } from "./use-tonight-games";
import { useTonightPlan, type TonightPlan } from "./use-tonight-plan";

const SECTION_TITLES: Record<TonightSection, string> = {
	favorite: "Your favorites",
	longUnplayed: "Not played for a while",
	neverPlayed: "New to you",
	recent: "Played lately",
};

function NoGames({ plan }: { plan: TonightPlan }): ReactNode {
	const players = plural(plan.playerCount, "player");
	return plan.maxMinutes ? (
		<EmptyState
			title="Nothing fits"
			message={`Nobody here owns a game for ${players} that is this short.`}
		>
			<Button
				label="Remove the time limit"
				onPress={() => plan.setMaxMinutes(undefined)}
			/>
		</EmptyState>
	) : (
		<EmptyState
			title="Nothing fits"
			message={`Nobody here owns a game for ${players}. Change who's coming to see more.`}
		>
			<Button label="Add game" icon="plus" href="/add-game" />
		</EmptyState>
	);
}

export function TonightPlanner({
	allFriends,
}: {
	allFriends: readonly PublicProfile[];
}): ReactNode {
	const isSplit = useSplitLayout();
	const plan = useTonightPlan(allFriends);
	const { result, error, refetch } = useTonightGames(plan);
	const { games = [], unknownCount = 0, awayGames = [] } = result ?? {};

	const controls = (
		<>
			<AttendeeChips allFriends={allFriends} plan={plan} />
			<TimeChips plan={plan} />
		</>
	);

	const sidebar = (
		<>
			{controls}
			<OwnerSummary games={games} friends={plan.friends} />
		</>
	);

	return (
		<SplitLayout sidebar={isSplit && sidebar}>
			<ScreenList
				data={games}
				renderItem={({ item, index }) => (
					<>
						{item.section !== games[index - 1]?.section && (
							<SectionLabel className="pt-4">
								{SECTION_TITLES[item.section]}
							</SectionLabel>
						)}
						<TonightGameRow item={item} plan={plan} />
					</>
				)}
				ListHeaderComponent={
					<View className="gap-3">
						{!isSplit && controls}
						<View aria-live="polite" className="gap-1">
							{games.length > 0 && (
								<Text variant="heading">
									{plural(games.length, "game fits", "games fit")}
								</Text>
							)}
							{awayGames.length > 0 && (
								<Text
									variant="muted"
									tone="win"
								>{`Away on loan: ${awayGames.map(({ game }) => game.name).join(", ")}`}</Text>
							)}
							<UnknownNote
								count={unknownCount}
								filters={{
									players: plan.playerCount,
									maxMinutes: plan.maxMinutes,
								}}
							/>
						</View>
					</View>
				}
				ListEmptyComponent={
					result ? (
						<NoGames plan={plan} />
					) : (
						<QueryFallback error={error} onRetry={refetch} />
					)
				}
			/>
		</SplitLayout>
	);
}
