import { useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { listCampaignPlays } from "@lidlift/core/campaigns/campaign-plays";
import { describeDay } from "@lidlift/core/days";
import { outcomeFor } from "@lidlift/core/plays/results";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeOutcome } from "@lidlift/core/stats/describe-result";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { cn } from "@lidlift/ui/lib/cn";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { Touchable } from "@lidlift/ui/touchable";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useToday } from "@/lib/use-today";
import { CampaignMenu } from "./campaign-menu";
import { CampaignOverview } from "./campaign-overview";
import { ChoosePlaysSheet } from "./choose-plays-sheet";
import { ContinueButton } from "./continue-button";

/** `playNumber` is 1 for the campaign's oldest play, where the connecting line ends. */
function TimelineEntry({
	play,
	playNumber,
}: {
	play: Play;
	playNumber: number;
}): ReactNode {
	const today = useToday();
	const { account, people } = useLibrary();
	const isWin = outcomeFor(play, account.profile.id) === "win";
	const outcome = describeOutcome(play, people, account.profile.id);
	const facts = [describeDay(play.playedOn, today), play.variant && outcome];
	return (
		<Touchable
			href={`/plays/${play.id}`}
			className="flex-row gap-3 web:hover:opacity-80"
		>
			<View className="items-center">
				<View
					className={cn(
						"min-h-8 min-w-8 items-center justify-center border bg-card px-1",
						isWin ? "border-win" : "border-line",
					)}
				>
					<Text variant="mono" tone={isWin ? "win" : "text"}>
						{playNumber}
					</Text>
				</View>
				{playNumber > 1 && <View className="w-px flex-1 bg-line" />}
			</View>
			<View className="flex-1 gap-0.5 pb-4 pt-1">
				<Text variant="strong">{play.variant ?? outcome}</Text>
				<Text variant="mono">{facts.filter(Boolean).join(" · ")}</Text>
				{play.notes ? (
					<Text variant="muted" numberOfLines={3}>
						{play.notes}
					</Text>
				) : null}
			</View>
		</Touchable>
	);
}

export function CampaignScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const library = useLibrary();
	const isWide = useWide();
	const { ready } = useLoadState("plays");
	const [isChoosingPlays, setChoosingPlays] = useState(false);
	const campaign = library.campaigns.get(id);
	const game = campaign && library.games.get(campaign.gameId);
	const plays = useMemo(
		() => (campaign ? listCampaignPlays(campaign, library) : []),
		[campaign, library],
	);

	if (!ready || !game)
		return (
			<Screen title="Campaign" backTo="/campaigns" scroll>
				<PlaysLoader>
					<EmptyState
						icon="map-marker-path"
						title="Campaign not found"
						message="It may have been deleted."
					>
						<Button label="See your campaigns" href="/campaigns" />
					</EmptyState>
				</PlaysLoader>
			</Screen>
		);

	const overview = (
		<CampaignOverview campaign={campaign} plays={plays} game={game} />
	);
	return (
		<Screen
			title={campaign.name}
			hideTitle
			backTo="/campaigns"
			actions={<CampaignMenu campaign={campaign} game={game} />}
			footer={
				!campaign.isFinished && (
					<ContinueButton
						campaign={campaign}
						plays={plays}
						variant="primary"
						className={isWide ? "ml-auto w-64" : "flex-1"}
					/>
				)
			}
		>
			<View className="flex-1 flex-row gap-8">
				{isWide && (
					<View className="flex-1">
						<ScrollArea>{overview}</ScrollArea>
					</View>
				)}
				<ScreenList
					data={plays}
					renderItem={({ item, index }) => (
						<TimelineEntry play={item} playNumber={plays.length - index} />
					)}
					ListHeaderComponent={
						<>
							{!isWide && overview}
							<SectionLabel
								trailing={
									<TextButton
										label="Choose plays"
										onPress={() => setChoosingPlays(true)}
									/>
								}
							>
								Timeline
							</SectionLabel>
						</>
					}
					ListEmptyComponent={
						<Text variant="muted">
							No plays yet. Start the first one, or choose plays that you have
							already logged.
						</Text>
					}
				/>
			</View>
			{isChoosingPlays && (
				<ChoosePlaysSheet
					campaign={campaign}
					onClose={() => setChoosingPlays(false)}
				/>
			)}
		</Screen>
	);
}
