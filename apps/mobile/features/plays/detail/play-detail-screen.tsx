import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { Play } from "@lidlift/core/plays/schemas";
import { Button } from "@lidlift/ui/button";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { PersonMenu } from "@/features/moderation/person-menu";
import { ReplacedNotes } from "@/features/sync/replaced-notes";
import { useLibrary } from "@/lib/library/use-library";
import { LookAlikeNotice } from "../look-alikes/look-alike-notice";
import { MissingPlay } from "../missing-play";
import { ScorePhoto } from "../photo/score-photo";
import { PlayColumns } from "../play-columns";
import { PlayHighlights } from "../play-highlights";
import { useAnotherRound } from "../use-another-round";
import { useCampaigns } from "../use-campaigns";
import { usePlay } from "../use-play";
import { LoggerActions } from "./logger-actions";
import { PlayFacts } from "./play-facts";
import { RemoveMe } from "./remove-me";
import { ResultCard } from "./result-card";
import { Rounds } from "./rounds";
import { ScoreSheet } from "./score-sheet";
import { SendToBgStats } from "./send-to-bg-stats";
import { SharePlayButton } from "./share-play-button";

function CampaignLink({ play }: { play: Play }): ReactNode {
	const entry = useCampaigns(play.gameId).find(({ plays }) =>
		plays.includes(play),
	);
	if (!entry) return null;
	const { campaign, plays } = entry;
	const playNumber = plays.length - plays.indexOf(play);
	return (
		<ListRow
			href={`/campaigns/${campaign.id}`}
			icon="map-marker-path"
			title={campaign.name}
			subtitle={`Campaign play ${formatCount(playNumber)} of ${formatCount(plays.length)}`}
		/>
	);
}

export function PlayDetailScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { account, games, people } = useLibrary();
	const play = usePlay(id);
	const startRound = useAnotherRound();
	const isWide = useWide();
	const game = play && games.get(play.gameId);
	if (!game) return <MissingPlay title="Play" />;

	const isOwn = play.createdBy === account.profile.id;
	const logger = people.get(play.createdBy);
	return (
		<Screen
			title={`Play of ${game.name}`}
			hideTitle
			backTo="/plays"
			scroll
			actions={
				isOwn ? (
					<LoggerActions play={play} />
				) : (
					logger && (
						<PersonMenu
							person={logger}
							subject={{ kind: "play", id: play.id }}
						/>
					)
				)
			}
			footer={
				<>
					{isWide && <View className="flex-1" />}
					{!isOwn && <RemoveMe play={play} />}
					<SharePlayButton
						play={play}
						game={game}
						isCompact={!isOwn && !isWide}
					/>
					<Button
						label="Another round"
						icon="repeat"
						variant="primary"
						onPress={() => startRound(play)}
						className={isWide ? "w-64" : "flex-1"}
					/>
				</>
			}
		>
			<PlayColumns
				playerCount={play.participants.length}
				categories={play.categories}
				left={
					<>
						<LookAlikeNotice play={play} />
						<ResultCard play={play} game={game} />
						<PlayFacts play={play} />
					</>
				}
				right={
					<>
						<View>
							<PlayHighlights play={play} />
							<CampaignLink play={play} />
						</View>
						<ScoreSheet play={play} />
						{play.notes ? (
							<View className="gap-2">
								<SectionLabel>Notes</SectionLabel>
								<Text selectable>{play.notes}</Text>
							</View>
						) : null}
						<ReplacedNotes playId={play.id} />
						{play.photoUrl !== null && (
							<ScorePhoto playId={play.id} photoUrl={play.photoUrl} />
						)}
						<Rounds play={play} />
						<SendToBgStats play={play} game={game} />
					</>
				}
			/>
		</Screen>
	);
}
