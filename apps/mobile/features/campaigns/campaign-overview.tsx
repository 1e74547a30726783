import type { ReactNode } from "react";
import { View } from "react-native";
import { listPartyMembers } from "@lidlift/core/campaigns/campaign-party";
import type { CampaignWithPlays } from "@lidlift/core/campaigns/campaign-plays";
import { formatCount } from "@lidlift/core/formats";
import type { Game } from "@lidlift/core/games/schemas";
import { winRecord } from "@lidlift/core/stats/win-record";
import { Card } from "@lidlift/ui/card";
import { Labelled } from "@lidlift/ui/labelled";
import { SectionLabel } from "@lidlift/ui/section-label";
import { StatCells } from "@lidlift/ui/stat-cells";
import { GameHeading } from "@/features/games/game-heading";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { usePlayerLook } from "@/features/people/use-player-look";
import { useLibrary } from "@/lib/library/use-library";

export function CampaignOverview({
	campaign,
	plays,
	game,
}: CampaignWithPlays & { game: Game }): ReactNode {
	const library = useLibrary();
	const getPlayerLook = usePlayerLook();
	const { wins, losses } = winRecord(plays, library.account.profile.id);
	const members = listPartyMembers({ campaign, plays }, library);
	return (
		<View className="gap-3 pb-2">
			<GameHeading
				game={game}
				coverSize={72}
				title={campaign.name}
				caption={`${game.name} · ${campaign.isFinished ? "Finished" : "In progress"}`}
			/>
			{plays.length > 0 && (
				<StatCells
					cells={[
						{
							label: plays.length === 1 ? "Play" : "Plays",
							value: formatCount(plays.length),
						},
						{ label: "You won", value: formatCount(wins), tone: "win" },
						{ label: "You lost", value: formatCount(losses) },
					]}
				/>
			)}
			{members.length > 0 && (
				<Card>
					<SectionLabel>Party</SectionLabel>
					<View
						role="list"
						aria-label="Party"
						className="flex-row flex-wrap gap-y-2"
					>
						{members.map(({ player, role }, index) => (
							<View
								key={index}
								role="listitem"
								className="w-1/2 flex-row items-center gap-2.5 pr-2"
							>
								<PlayerAvatar player={player} />
								<Labelled label={getPlayerLook(player).name} hint={role} />
							</View>
						))}
					</View>
				</Card>
			)}
		</View>
	);
}
