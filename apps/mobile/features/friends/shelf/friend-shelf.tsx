import { useMemo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { OverlapRegion } from "@lidlift/core/friends/overlap";
import type { OwnedGame } from "@lidlift/core/friends/schemas";
import { indexGames } from "@lidlift/core/games/same-game";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Card } from "@lidlift/ui/card";
import { haptic } from "@lidlift/ui/lib/haptics";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Switch } from "@lidlift/ui/switch";
import { getFirstName } from "@/features/people/first-name";
import { useNestedRows } from "@/features/shelf/expansions/use-nested-rows";
import { UnknownNote } from "@/features/shelf/unknown-note";
import { OfferSuggestion } from "../offers/offer-suggestion";
import { OverlapDiagram } from "../overlap/overlap-diagram";
import { SIDEBAR_WIDTH, SplitLayout, useSplitLayout } from "../split-layout";
import { useGameHistory } from "../use-game-history";
import { EmptyRegion } from "./empty-region";
import { FriendShelfFilters } from "./friend-shelf-filters";
import { HeadToHeadButton } from "./head-to-head-button";
import { HeadToHeadDetails } from "./head-to-head-details";
import { OverlapGameRow } from "./overlap-game-row";
import { RegionHeading } from "./region-heading";
import { TradeMatches } from "./trade-matches";
import type { FriendShelfViewState } from "./use-friend-shelf-view";
import { useShelfComparison } from "./use-shelf-comparison";

interface FriendShelfProps extends FriendShelfViewState {
	friend: PublicProfile;
	theirGames: readonly OwnedGame[];
	isSearchOpen: boolean;
}

const SCREEN_PADDING = 16;

export function FriendShelf({
	friend,
	theirGames,
	isSearchOpen,
	view,
	updateView,
}: FriendShelfProps): ReactNode {
	const isSplit = useSplitLayout();
	const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
	const getHistory = useGameHistory();
	const comparison = useShelfComparison(theirGames, view);
	const theirIndex = useMemo(() => indexGames(theirGames), [theirGames]);
	const { rows, toggleGroup } = useNestedRows(
		comparison.groups,
		view.query !== "",
	);
	const friendName = getFirstName(friend);

	function toggleRegion(region: OverlapRegion) {
		haptic();
		updateView({ region: region === view.region ? null : region });
	}

	const overlap = (
		<>
			<OverlapDiagram
				width={Math.min(contentWidth, SIDEBAR_WIDTH)}
				counts={comparison.counts}
				commonGames={comparison.commonGames}
				friendName={friendName}
				selectedRegion={view.region}
				onSelect={toggleRegion}
			/>
			<Card className="py-2">
				<Switch
					label="Overlap"
					hint="Only games you both own"
					value={view.region === "both"}
					onChange={() => toggleRegion("both")}
				/>
			</Card>
		</>
	);

	const sidebar = (
		<>
			{overlap}
			<OfferSuggestion friend={friend} />
			<TradeMatches theirGames={theirGames} />
			<SectionLabel className="-mb-2">Head to head</SectionLabel>
			<HeadToHeadDetails friend={friend} />
		</>
	);

	const listHeader = (
		<View>
			{/* Hidden during a search, so that the results stay above the keyboard. */}
			{!isSplit && !isSearchOpen && (
				<View className="gap-3 pb-2.5">
					<HeadToHeadButton friend={friend} />
					{overlap}
					<OfferSuggestion friend={friend} />
					<TradeMatches theirGames={theirGames} />
				</View>
			)}
			<FriendShelfFilters
				tags={comparison.tags}
				wishlistedCount={comparison.wishlistedCount}
				view={view}
				updateView={updateView}
			/>
			<RegionHeading
				isAwayFromFriend={({ game }) =>
					theirIndex.matches(game).every(({ isAway }) => isAway)
				}
				friend={friend}
				region={view.region}
				rows={comparison.matches}
				totalGameCount={comparison.totalGameCount}
			/>
			<UnknownNote count={comparison.unknownCount} filters={view.filters} />
		</View>
	);

	return (
		<SplitLayout sidebar={isSplit && sidebar}>
			<ScreenList
				data={rows}
				renderItem={({ item: { item, ...nesting } }) => (
					<OverlapGameRow
						item={item}
						{...nesting}
						onToggleGroup={toggleGroup}
						friendId={friend.id}
						theirCopy={theirIndex.matches(item.game)[0]}
						listedRegion={view.region}
						isFavorite={getHistory(item.game).isFavorite}
					/>
				)}
				ListHeaderComponent={listHeader}
				ListEmptyComponent={
					<EmptyRegion
						friendName={friendName}
						hiddenCount={comparison.totalGameCount || comparison.hiddenCount}
						view={view}
						updateView={updateView}
					/>
				}
			/>
		</SplitLayout>
	);
}
