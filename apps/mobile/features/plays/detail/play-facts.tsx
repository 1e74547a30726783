import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import type { Play } from "@lidlift/core/plays/schemas";
import { profilePlayer, seatName } from "@lidlift/core/plays/seats";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";
import { useSyncStatus } from "@/lib/library/use-sync-status";
import { useToday } from "@/lib/use-today";
import { ruleWords } from "../rule-words";

export function Fact({
	icon,
	text,
}: {
	icon: IconName;
	text: string | null;
}): ReactNode {
	if (!text) return null;
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			<Icon name={icon} tone="muted" size={16} />
			<Text variant="muted" tone="text" className="min-w-0 shrink">
				{text}
			</Text>
		</View>
	);
}

export function PlayFacts({ play }: { play: Play }): ReactNode {
	const today = useToday();
	const { account, games, people } = useLibrary();
	const isWaiting = useSyncStatus().waitingPlayIds.has(play.id);
	const isOwn = play.createdBy === account.profile.id;
	const expansions = play.expansionIds.flatMap(
		(id) => games.get(id)?.name ?? [],
	);
	return (
		<View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
			<Fact icon="calendar" text={describeDay(play.playedOn, today)} />

			<Fact icon="map-marker-outline" text={play.place} />
			<Fact icon="puzzle-outline" text={expansions.join(", ")} />
			<Fact icon="tag-outline" text={play.tags.join(", ")} />
			{play.rule !== "highest" && (
				<Fact icon="counter" text={ruleWords[play.rule].label} />
			)}
			{!isOwn && (
				<Fact
					icon="account-check"
					text={`tagged by ${seatName(profilePlayer(play.createdBy), people)}`}
				/>
			)}
			{isWaiting && <Fact icon="cloud-clock-outline" text="Waiting to sync" />}
		</View>
	);
}
