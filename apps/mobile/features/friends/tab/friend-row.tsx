import type { ReactNode } from "react";
import { View } from "react-native";
import { describeTimeSince, type Day } from "@lidlift/core/days";
import type { Friend } from "@lidlift/core/friends/schemas";
import type { PlayTally } from "@lidlift/core/shelf/play-tallies";
import { plural } from "@lidlift/core/words";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { ProfileAvatar } from "@/features/people/player-avatar";
import { useLoadState } from "@/lib/library/use-load-state";
import { useToday } from "@/lib/use-today";
import { OverlapIllustration } from "../overlap/overlap-illustration";

interface FriendRowProps {
	friend: Friend;
	myGameCount: number;
	sharedPlays: PlayTally | undefined;
}

function describeSharedPlays(tally: PlayTally | undefined, today: Day): string {
	if (!tally) return "No plays together yet";
	return tally.lastPlayedOn
		? `Last played ${describeTimeSince(tally.lastPlayedOn, today)}`
		: `${plural(tally.playCount, "play")} together`;
}

export function FriendRow({
	friend,
	myGameCount,
	sharedPlays,
}: FriendRowProps): ReactNode {
	const today = useToday();
	const { id, displayName, handle, gamesInCommon } = friend;
	const counts = {
		// One manual game can match two of the friend's, so the difference can be negative.
		mine: Math.max(0, myGameCount - gamesInCommon),
		both: gamesInCommon,
		theirs: friend.gameCount - gamesInCommon,
	};
	const gameSummary = `${plural(gamesInCommon, "game")} in common`;
	const playSummary = useLoadState("plays").ready
		? describeSharedPlays(sharedPlays, today)
		: "Loading your plays…";
	return (
		<Touchable
			href={`/friends/${id}`}
			aria-label={`${displayName}, @${handle}, ${gameSummary}. ${playSummary}`}
			className="flex-row items-center gap-3 border-b border-line py-3 web:hover:opacity-80"
		>
			<ProfileAvatar profile={friend} size={44} />
			<View className="flex-1">
				<View className="flex-row flex-wrap items-baseline gap-x-2">
					<Text variant="strong" numberOfLines={1} className="shrink">
						{displayName}
					</Text>
					<Text variant="mono" numberOfLines={1} className="shrink">
						@{handle}
					</Text>
				</View>
				<Text variant="muted" tone="text">
					{gameSummary}
				</Text>
				<Text variant="muted">{playSummary}</Text>
			</View>
			{friend.gameCount > 0 && (
				<OverlapIllustration counts={counts} width={68} />
			)}
		</Touchable>
	);
}
