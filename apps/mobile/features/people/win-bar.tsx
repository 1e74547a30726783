import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { HeadToHeadRecord } from "@lidlift/core/friends/head-to-head";
import { playerColors } from "@lidlift/ui/lib/colors";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import { usePlayerTextColor } from "./use-player-text-color";

/** The text equivalent of a WinBar. */
export function describeWins(
	{ myWinCount, theirWinCount }: HeadToHeadRecord,
	friendName: string,
): string {
	return `you won ${formatCount(myWinCount)}, ${friendName} won ${formatCount(theirWinCount)}`;
}

interface WinBarProps {
	record: HeadToHeadRecord;
	/** Defaults to the friend tone. */
	opponentColor?: keyof typeof playerColors;
}

export function WinBar({ record, opponentColor }: WinBarProps): ReactNode {
	const { friend } = useColors();
	const playerTextColor = usePlayerTextColor(opponentColor ?? "teal");
	const textColor = opponentColor ? playerTextColor : friend;
	const backgroundColor = opponentColor ? playerColors[opponentColor] : friend;
	const { myWinCount, theirWinCount } = record;
	return (
		// Yoga measures a row with a growing child at its parent's full width, so the row must shrink.
		<View aria-hidden className="shrink grow flex-row items-center gap-2">
			<Text variant="mono" tone="accent" className="font-mono-bold text-[14px]">
				{formatCount(myWinCount)}
			</Text>
			<View className="h-1.5 flex-1 flex-row gap-0.5 bg-raised">
				{myWinCount > 0 && (
					<View className="bg-accent" style={{ flex: myWinCount }} />
				)}
				{theirWinCount > 0 && (
					<View style={{ flex: theirWinCount, backgroundColor }} />
				)}
			</View>
			<Text
				variant="mono"
				style={{ color: textColor }}
				className="font-mono-bold text-[14px]"
			>
				{formatCount(theirWinCount)}
			</Text>
		</View>
	);
}

/** A WinBar, or the shared wins of a game in which neither has beaten the other. */
export function GameWins(props: WinBarProps): ReactNode {
	const { myWinCount, theirWinCount, sharedWinCount } = props.record;
	if (sharedWinCount === 0 || myWinCount + theirWinCount > 0)
		return <WinBar {...props} />;
	return <Text variant="mono">{formatCount(sharedWinCount)} won together</Text>;
}
