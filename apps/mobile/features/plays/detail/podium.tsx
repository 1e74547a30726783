import type { ReactNode } from "react";
import { View } from "react-native";
import type { Play } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import type { Standing } from "@lidlift/core/stats/describe-result";
import { Avatar } from "@lidlift/ui/avatar";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { colors } from "@lidlift/ui/lib/colors";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import { usePlayerLook } from "@/features/people/use-player-look";
import { describeParticipant } from "./describe-participant";

/** By rank. */
const STEP_HEIGHTS = [104, 74, 52];
/** With three steps, the first two swap columns. The winner is then in the middle, and still read first. */
const COLUMN_OFFSETS = ["33.33%", "-33.33%", 0] as const;
const MAX_LARGE_SCORE_LENGTH = 6;

/** The leading `standings` that fit a podium. Empty for teams, and it never separates tied players. */
export function selectPodium(standings: readonly Standing[]): Standing[] {
	if (standings.some(({ participant }) => participant.team !== null)) return [];
	const firstExcludedRank = standings[STEP_HEIGHTS.length]?.rank;
	const podium = standings
		.slice(0, STEP_HEIGHTS.length)
		.filter(
			({ rank }) =>
				rank !== null &&
				rank <= STEP_HEIGHTS.length &&
				rank !== firstExcludedRank,
		);
	return podium.length > 1 ? podium : [];
}

function Step({ participant: { isWinner, total }, rank }: Standing): ReactNode {
	const { raised, text } = useColors();
	const score = total === null ? "" : formatScore(total);
	// The light scheme's `win` is a text color, too dark for a fill.
	return (
		<View
			className="mt-1.5 items-center justify-center self-stretch"
			style={{
				height: STEP_HEIGHTS[(rank ?? 1) - 1],
				backgroundColor: isWinner ? colors.dark.win : raised,
			}}
		>
			<Text
				variant="figure"
				className={cn(score.length > MAX_LARGE_SCORE_LENGTH && "text-[13px]")}
				style={{ color: isWinner ? colors.dark.background : text }}
			>
				{score}
			</Text>
		</View>
	);
}

export function Podium({
	play,
	standings,
}: {
	play: Play;
	standings: Standing[];
}): ReactNode {
	const getPlayerLook = usePlayerLook();
	return (
		<View className="-mx-0.5 mb-1 flex-row items-end">
			{standings.map(({ participant, rank }, index) => {
				const { name, initials, color } = getPlayerLook(participant);
				const details = describeParticipant(participant, play);
				const { isWinner } = participant;
				return (
					<View
						key={participant.id}
						role="listitem"
						className="flex-1 items-center px-0.5"
						style={{
							left:
								standings.length === COLUMN_OFFSETS.length
									? COLUMN_OFFSETS[index]
									: 0,
						}}
					>
						<View className="mb-1 flex-row items-center gap-1">
							<Text variant="mono" tone={isWinner ? "win" : "muted"}>
								{rank}
							</Text>
							{isWinner && (
								<Icon name="crown" tone="win" size={22} label="Winner" />
							)}
						</View>
						<Avatar
							initials={initials}
							color={color}
							size={isWinner ? 56 : 44}
						/>
						<Text
							numberOfLines={2}
							className="mt-0.5 max-w-full text-center font-semibold"
						>
							{name}
						</Text>
						{details !== "" && (
							<Text
								variant="muted"
								className="max-w-full text-center text-[13px] leading-[17px]"
							>
								{details}
							</Text>
						)}
						<Step participant={participant} rank={rank} />
					</View>
				);
			})}
		</View>
	);
}
