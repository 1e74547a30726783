import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import type { Play } from "@lidlift/core/plays/schemas";
import { profilePlayer, seatName } from "@lidlift/core/plays/seats";
import { Cover } from "@lidlift/ui/cover";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { useLibrary } from "@/lib/library/use-library";
import { useSyncStatus } from "@/lib/library/use-sync-status";
import { useToday } from "@/lib/use-today";

function Fact({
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

export function PlaySummary({
	play,
	game,
}: {
	play: Play;
	game: Game;
}): ReactNode {
	const today = useToday();
	const { account, games, people } = useLibrary();
	const isWaiting = useSyncStatus().waitingPlayIds.has(play.id);
	const isOwn = play.createdBy === account.profile.id;
	const expansions = play.expansionIds.flatMap(
		(id) => games.get(id)?.name ?? [],
	);
	return (
		<View className="gap-3">
			<Touchable
				href={`/games/${game.id}`}
				className="flex-row items-center gap-4"
			>
				<Cover name={game.name} url={game.coverUrl} size={80} />
				<View className="flex-1 gap-1">
					<Text
						variant="title"
						level={1}
						numberOfLines={4}
						className="text-[24px] leading-[30px]"
					>
						{game.name}
					</Text>
					<Text variant="muted" tone={isOwn ? "muted" : "friend"}>
						{isOwn
							? "logged by you"
							: `tagged by ${seatName(profilePlayer(play.createdBy), people)}`}
					</Text>
				</View>
			</Touchable>
			<View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
				<Fact icon="calendar" text={describeDay(play.playedOn, today)} />
				{play.durationMin !== null && (
					<Fact icon="timer-outline" text={`${play.durationMin} min`} />
				)}
				<Fact icon="map-marker-outline" text={play.place} />
				<Fact icon="puzzle-outline" text={expansions.join(", ")} />
				{isWaiting && (
					<Fact icon="cloud-clock-outline" text="Waiting to sync" />
				)}
			</View>
		</View>
	);
}
