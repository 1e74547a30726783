import type { ReactNode } from "react";
import { View } from "react-native";
import type { HeadToHeadRecord } from "@lidlift/core/friends/head-to-head";
import { formatCount } from "@lidlift/core/words";
import { Text } from "@lidlift/ui/text";

/** The text equivalent of a WinBar. */
export function describeWins(
	{ myWinCount, theirWinCount }: HeadToHeadRecord,
	friendName: string,
): string {
	return `you won ${formatCount(myWinCount)}, ${friendName} won ${formatCount(theirWinCount)}`;
}

export function WinBar({ record }: { record: HeadToHeadRecord }): ReactNode {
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
					<View className="bg-friend" style={{ flex: theirWinCount }} />
				)}
			</View>
			<Text variant="mono" tone="friend" className="font-mono-bold text-[14px]">
				{formatCount(theirWinCount)}
			</Text>
		</View>
	);
}
