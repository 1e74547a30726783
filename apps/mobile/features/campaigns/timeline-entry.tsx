import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import { outcomeFor } from "@lidlift/core/plays/results";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeOutcome } from "@lidlift/core/stats/describe-result";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";

/** `playNumber` is 1 for the campaign's oldest play, where the connecting line ends. */
export function TimelineEntry({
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
