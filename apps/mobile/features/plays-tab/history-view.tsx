import { useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import { tallyPlays } from "@lidlift/core/shelf/play-tallies";
import { EMPTY_FILTER, FILTER_FIELDS } from "@lidlift/core/stats/play-filter";
import { plural } from "@lidlift/core/words";
import { EmptyState } from "@lidlift/ui/empty-state";
import { useStore } from "@lidlift/ui/lib/store";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { SectionLabel } from "@lidlift/ui/section-label";
import { TextButton } from "@lidlift/ui/text-button";
import { LatestBests } from "@/features/plays/bests/latest-bests";
import { usePersonalBests } from "@/features/plays/bests/use-personal-bests";
import { FeaturedPlay } from "@/features/plays/history/featured-play";
import { HistoryFilters } from "@/features/plays/history/history-filters";
import { HistoryList } from "@/features/plays/history/history-list";
import { useFeaturedPlay } from "@/features/plays/history/use-featured-play";
import { useVisiblePlays } from "@/features/plays/history/use-visible-plays";
import { lastSavedPlayId } from "@/features/plays/last-saved-play";
import { useLookAlikes } from "@/features/plays/look-alikes/use-look-alikes";
import { PlaysLoader } from "@/features/plays/plays-loader";
import type { PlaysContentProps } from "@/features/plays/use-plays-params";
import { RecentActivity } from "@/features/stats/recent-activity";
import { useLoadState } from "@/lib/library/use-load-state";
import { useSyncStatus } from "@/lib/library/use-sync-status";

/** While older plays load, it lists the recent ones and shows nothing that depends on the whole history. */
export function HistoryView({
	params,
	change,
	plays,
}: PlaysContentProps): ReactNode {
	const hasAllPlays = useLoadState("plays").ready;
	const { waitingPlayIds } = useSyncStatus();
	const { standing, recordPlayIds } = usePersonalBests();
	const { lookAlikes } = useLookAlikes();
	// The only play of a game is no record.
	const bests = useMemo(() => {
		const tallies = tallyPlays(plays);
		return standing.filter(
			({ play }) => tallies.get(play.gameId)?.playCount !== 1,
		);
	}, [standing, plays]);
	const highlights = useMemo(
		() => ({
			records: recordPlayIds,
			bests: new Map(bests.map((best) => [best.play.id, best])),
			waiting: waitingPlayIds,
			lookAlikes,
		}),
		[recordPlayIds, bests, waitingPlayIds, lookAlikes],
	);
	const wide = useWide();

	const { visiblePlays, setSearchFocused } = useVisiblePlays(params);
	const filters = [
		params.q.trim(),
		...FILTER_FIELDS.map((field) => params[field]),
	];
	const isFiltered = filters.some(Boolean);

	const savedPlayId = useStore(lastSavedPlayId);
	const featuredPlay = useFeaturedPlay(plays, savedPlayId);

	function renderHeader(): ReactElement | null {
		if (!isFiltered)
			return featuredPlay ? <FeaturedPlay play={featuredPlay} /> : null;
		if (!hasAllPlays) return null;
		return (
			<SectionLabel
				trailing={
					<TextButton
						label="Clear filters"
						onPress={() => change({ ...EMPTY_FILTER, q: "" })}
					/>
				}
			>
				{formatCount(visiblePlays.length)} of {plural(plays.length, "play")}
			</SectionLabel>
		);
	}

	return (
		<View className="flex-1 flex-row gap-8">
			<View className="flex-1 gap-2">
				<HistoryFilters
					params={params}
					change={change}
					plays={plays}
					onSearchFocusChange={setSearchFocused}
				/>
				<HistoryList
					plays={hasAllPlays ? visiblePlays : isFiltered ? [] : plays}
					scrollResetKey={[...filters, savedPlayId].join()}
					highlights={highlights}
					header={renderHeader()}
					footer={hasAllPlays ? null : <PlaysLoader>{null}</PlaysLoader>}
					empty={
						hasAllPlays ? (
							<EmptyState
								icon="magnify"
								title="No plays match"
								message="Try fewer filters, or another spelling."
							/>
						) : null
					}
				/>
			</View>
			{wide && (
				<View className="w-[38%]">
					{hasAllPlays && (
						<ScrollArea className="pb-6">
							<RecentActivity plays={plays} />
							<LatestBests
								bests={bests}
								count={6}
								onShowAll={() => change({ view: "bests" })}
							/>
						</ScrollArea>
					)}
				</View>
			)}
		</View>
	);
}
