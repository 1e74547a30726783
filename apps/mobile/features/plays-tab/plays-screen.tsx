import {
	memo,
	useMemo,
	useState,
	type ComponentType,
	type ReactNode,
} from "react";
import { View } from "react-native";
import { Button } from "@lidlift/ui/button";
import { cn } from "@lidlift/ui/lib/cn";
import { useNarrow } from "@lidlift/ui/lib/use-narrow";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Screen } from "@lidlift/ui/screen";
import { ScreenLayer } from "@lidlift/ui/screen-layer";
import { Segmented } from "@lidlift/ui/segmented";
import { TextButton } from "@lidlift/ui/text-button";
import { BestsView } from "@/features/plays/bests/bests-view";
import { LinkOffer } from "@/features/plays/link-offer";
import { DraftList } from "@/features/plays/log/draft-list";
import { PlaysLoader } from "@/features/plays/plays-loader";
import {
	usePlaysParams,
	type PlaysContentProps,
} from "@/features/plays/use-plays-params";
import { StatsView } from "@/features/stats/stats-view";
import { SyncIndicator } from "@/features/sync/sync-indicator";
import { useLoadState } from "@/lib/library/use-load-state";
import { useRecentPlays } from "@/lib/library/use-recent-plays";
import { HistoryView } from "./history-view";
import { NoPlays } from "./no-plays";

const views = [
	{ value: "history", label: "History", Content: HistoryView },
	{ value: "bests", label: "Best scores", Content: BestsView },
	{ value: "stats", label: "Stats", Content: StatsView },
] as const;

interface ViewLayerProps extends PlaysContentProps {
	Content: ComponentType<PlaysContentProps>;
	isSelected: boolean;
}

/** Mounts when first selected, and then stays mounted to keep its scroll offset. Ignores new props while hidden. */
function ViewLayer({
	Content,
	isSelected,
	params,
	change,
	plays,
}: ViewLayerProps): ReactNode {
	const content = useMemo(() => {
		const view = <Content params={params} change={change} plays={plays} />;
		// Only History has something true to show before all plays are loaded.
		return Content === HistoryView ? view : <PlaysLoader>{view}</PlaysLoader>;
	}, [Content, params, change, plays]);
	const [shownContent, setShownContent] = useState<ReactNode>(null);
	if (isSelected && shownContent !== content) setShownContent(content);
	return <ScreenLayer isFocused={isSelected}>{shownContent}</ScreenLayer>;
}

// Memoized, because reading the URL renders the parent again on every navigation.
const SelectedView = memo(function SelectedView({
	params,
	change,
	plays,
}: PlaysContentProps) {
	const { value } =
		views.find((view) => view.value === params.view) ?? views[0];
	return (
		<>
			<Segmented
				label="View"
				options={views}
				value={value}
				onChange={(view) => change({ view })}
				className={useWide() ? "w-[420px]" : undefined}
			/>
			<View className="flex-1">
				{views.map((view) => (
					<ViewLayer
						key={view.value}
						Content={view.Content}
						isSelected={view.value === value}
						params={params}
						change={change}
						plays={plays}
					/>
				))}
			</View>
		</>
	);
});

function PlaysViews(): ReactNode {
	// Read outside the memo, so that the navigation after a save renders the new play at once.
	const plays = useRecentPlays();
	return <SelectedView {...usePlaysParams()} plays={plays} />;
}

function ChallengeAndCampaignLinks({
	className,
}: {
	className: string;
}): ReactNode {
	return (
		<View className={cn("flex-row flex-wrap gap-x-5", className)}>
			<TextButton label="Challenges" icon="flag-checkered" href="/challenges" />
			<TextButton label="Campaigns" icon="map-marker-path" href="/campaigns" />
		</View>
	);
}

export function PlaysScreen(): ReactNode {
	const { ready } = useLoadState("plays");
	const hasPlays = useRecentPlays().length > 0;
	const wide = useWide();
	const isNarrow = useNarrow();

	return (
		<Screen
			nav="tab"
			title="Plays"
			actions={
				<>
					<SyncIndicator />
					{wide && <ChallengeAndCampaignLinks className="mr-2" />}
					{(hasPlays || !ready) && (
						<Button
							label="Log play"
							icon={isNarrow ? undefined : "plus"}
							variant={wide ? "outline" : "primary"}
							href="/log-play"
						/>
					)}
				</>
			}
		>
			{!wide && <ChallengeAndCampaignLinks className="-my-3" />}
			<DraftList maxCount={2} />
			<LinkOffer />
			{hasPlays ? (
				<PlaysViews />
			) : (
				<PlaysLoader>
					<NoPlays />
				</PlaysLoader>
			)}
		</Screen>
	);
}
