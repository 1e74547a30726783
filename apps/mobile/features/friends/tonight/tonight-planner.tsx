import type { ReactNode } from "react";
import { View } from "react-native";
import { selectGroupRegion } from "@lidlift/core/friends/group-overlap";
import type { TonightSection } from "@lidlift/core/friends/tonight";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Notice } from "@lidlift/ui/notice";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { UnknownNote } from "@/features/shelf/unknown-note";
import { QueryFallback } from "../query-fallback";
import { SplitLayout, useSplitLayout } from "../split-layout";
import { AttendeeChips } from "./attendee-chips";
import { GroupOverlap } from "./group-overlap";
import { formatOwners } from "./owner-names";
import { OwnerSummary } from "./owner-summary";
import { TimeChips } from "./time-chips";
import { TonightGameRow } from "./tonight-game-row";
import { useTonightGames } from "./use-tonight-games";
import type { TonightPlan } from "./use-tonight-plan";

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
			message={
				plan.playerCount === 1
					? "You own no game for one player. Add who's coming, or add a game."
					: `Nobody here owns a game for ${players}. Change who's coming to see more.`
			}
		>
			<Button label="Add game" icon="plus" href="/add-game" />
		</EmptyState>
	);
}

export function TonightPlanner({ plan }: { plan: TonightPlan }): ReactNode {
	const isSplit = useSplitLayout();
	const { shelves = [], result, error, refetch } = useTonightGames(plan);
	const {
		games: allGames = [],
		unknownCount = 0,
		awayGames = [],
	} = result ?? {};
	const ownerIds = shelves.map(({ ownerId }) => ownerId);
	const [viewerId = ""] = ownerIds;
	const unloadedIds = plan.friends
		.map(({ id }) => id)
		.filter((id) => result && !ownerIds.includes(id));
	const hasOverlap =
		plan.playerCount >= 3 && ownerIds.length > 1 && allGames.length > 0;
	const region = hasOverlap ? plan.region : undefined;
	const games = region
		? selectGroupRegion(allGames, region, ownerIds.length)
		: allGames;
	const ownGameCount = selectGroupRegion(
		games,
		viewerId,
		ownerIds.length,
	).length;

	const controls = (
		<>
			<AttendeeChips plan={plan} />
			<TimeChips plan={plan} />
			{unloadedIds.length > 0 && (
				<Notice
					icon="cloud-off-outline"
					message={`No games from ${formatOwners(unloadedIds, plan.friends)} are listed. Friends' shelves need a connection.`}
				>
					<Button label="Retry" size="small" onPress={refetch} />
				</Notice>
			)}
			{hasOverlap && (
				<GroupOverlap
					games={allGames}
					ownerIds={ownerIds}
					friends={plan.friends}
					selectedRegion={region}
					onToggleRegion={plan.toggleRegion}
				/>
			)}
		</>
	);
	const sidebar = (
		<>
			{controls}
			<OwnerSummary
				games={allGames}
				friends={plan.friends.filter(({ id }) => ownerIds.includes(id))}
			/>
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
							{region && (
								<TextButton
									label={`Show all ${allGames.length}`}
									className="self-start"
									onPress={() => plan.toggleRegion(region)}
								/>
							)}
							{ownGameCount > 0 && (
								<Text variant="muted">
									{ownGameCount === games.length
										? "You can bring it, whichever you choose."
										: "You can bring it, unless it names someone else."}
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
						region ? null : (
							<NoGames plan={plan} />
						)
					) : (
						<QueryFallback error={error} onRetry={refetch} />
					)
				}
			/>
		</SplitLayout>
	);
}
