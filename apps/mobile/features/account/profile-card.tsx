import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import { Card } from "@lidlift/ui/card";
import { StatCells } from "@lidlift/ui/stat-cells";
import { Text } from "@lidlift/ui/text";
import { ProfileAvatar } from "@/features/people/player-avatar";
import { useFriends } from "@/features/people/use-friends";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";

function createStatCell(count: number, noun: string, isKnown: boolean) {
	return {
		label: count === 1 ? noun : `${noun}s`,
		value: isKnown ? formatCount(count) : "–",
	};
}

export function ProfileCard(): ReactNode {
	const { account, shelf, plays } = useLibrary();
	const hasShelf = useLoadState("shelf").ready;
	const hasPlays = useLoadState("plays").ready;
	const { displayName, handle } = account.profile;
	const owned = [...shelf.values()].filter(({ status }) => status === "owned");
	const friends = useFriends();

	return (
		<View>
			<Card className="flex-row items-center gap-4 border-b-0 p-4">
				<ProfileAvatar profile={account.profile} size={56} />
				<View className="flex-1">
					<Text variant="heading" level={2} numberOfLines={2}>
						{displayName}
					</Text>
					<Text variant="mono" numberOfLines={1}>
						@{handle}
					</Text>
				</View>
			</Card>
			<StatCells
				cells={[
					{ ...createStatCell(owned.length, "Game", hasShelf), tone: "accent" },
					createStatCell(plays.length, "Play", hasPlays),
					{
						...createStatCell(friends.length, "Friend", hasShelf),
						tone: "friend",
					},
				]}
			/>
		</View>
	);
}
