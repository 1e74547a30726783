import type { ReactNode } from "react";
import { View } from "react-native";
import type { Play } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import { listStandings } from "@lidlift/core/stats/describe-result";
import { Avatar } from "@lidlift/ui/avatar";
import { Icon } from "@lidlift/ui/icon";
import { Labelled } from "@lidlift/ui/labelled";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";
import { describeParticipant } from "./describe-participant";
import { Podium, selectPodium } from "./podium";

export function Standings({ play }: { play: Play }): ReactNode {
	const getPlayerLook = usePlayerLook();
	const standings = listStandings(play);
	if (standings.length === 0)
		return <Text variant="muted">No players noted</Text>;

	const podium = selectPodium(standings);
	const hasRanks = standings.some(({ rank }) => rank !== null);
	return (
		<View role="list" aria-label="Result">
			{podium.length > 0 && <Podium play={play} standings={podium} />}
			{standings.slice(podium.length).map(({ participant, rank }) => {
				const { name, initials, color } = getPlayerLook(participant);
				const { id, isWinner, total } = participant;
				const tone = isWinner ? "win" : undefined;
				return (
					<View
						key={id}
						role="listitem"
						className="min-h-11 flex-row items-center gap-2.5 py-1"
					>
						{hasRanks && (
							<Text
								variant="mono"
								tone={tone}
								className="min-w-[17px] text-[14px]"
							>
								{rank ?? "–"}
							</Text>
						)}
						<Avatar initials={initials} color={color} size={32} />
						<Labelled
							label={name}
							hint={describeParticipant(participant, play) || undefined}
						/>
						{isWinner && <Icon name="crown" tone="win" label="Winner" />}
						{total !== null && (
							<Text variant="figure" tone={tone} className="text-[17px]">
								{formatScore(total)}
							</Text>
						)}
					</View>
				);
			})}
		</View>
	);
}
