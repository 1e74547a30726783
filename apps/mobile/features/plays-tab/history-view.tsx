import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount, plural } from "@lidlift/core/words";
import { EmptyState } from "@lidlift/ui/empty-state";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { SectionLabel } from "@lidlift/ui/section-label";
import { TextButton } from "@lidlift/ui/text-button";
import { LatestBests } from "@/features/plays/bests/latest-bests";
import { usePersonalBests } from "@/features/plays/bests/use-personal-bests";
import { HistoryFilters } from "@/features/plays/history/history-filters";
import { HistoryList } from "@/features/plays/history/history-list";
import { useVisiblePlays } from "@/features/plays/history/use-visible-plays";
import { useLookAlikes } from "@/features/plays/look-alikes/use-look-alikes";
import {
	historyWith,
	type PlaysContentProps,
} from "@/features/plays/use-plays-params";
import { RecentActivity } from "@/features/stats/recent-activity";
import { useSyncStatus } from "@/lib/library/use-sync-status";

export function HistoryView({
	params,
	change,
	plays,
}: PlaysContentProps): ReactNode {
	const { waitingPlayIds } = useSyncStatus();
	const { standing, recordPlayIds } = usePersonalBests();
	const { lookAlikes } = useLookAlikes();
	const highlights = useMemo(
		() => ({ records: recordPlayIds, waiting: waitingPlayIds, lookAlikes }),
		[recordPlayIds, waitingPlayIds, lookAlikes],
	);
	const wide = useWide();

	const { visiblePlays, setSearchFocused } = useVisiblePlays(params);
	const { q, game, player, place, period } = params;
	const filters = [q.trim(), game, player, place, period];
	const isFiltered = filters.some(Boolean);

	const overview = (
		<View className="gap-2">
			<RecentActivity plays={plays} />
			<LatestBests
				bests={standing}
				count={wide ? 6 : 1}
				onShowAll={() => change({ view: "bests" })}
			/>
		</View>
	);
	const count = (
		<SectionLabel
			trailing={
				<TextButton
					label="Clear filters"
					onPress={() => change(historyWith({}))}
				/>
			}
		>
			{formatCount(visiblePlays.length)} of {plural(plays.length, "play")}
		</SectionLabel>
	);

	return (
		<View className="flex-1 flex-row gap-8">
			<View className="flex-1 gap-2">
				<HistoryFilters
					params={params}
					change={change}
					onSearchFocusChange={setSearchFocused}
				/>
				<HistoryList
					plays={visiblePlays}
					filterKey={filters.join()}
					highlights={highlights}
					header={isFiltered ? count : wide ? null : overview}
					empty={
						<EmptyState
							icon="magnify"
							title="No plays match"
							message="Try fewer filters, or another spelling."
						/>
					}
				/>
			</View>
			{wide && (
				<View className="w-[38%]">
					<ScrollArea className="pb-6">{overview}</ScrollArea>
				</View>
			)}
		</View>
	);
}
