import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { getPlaceStats } from "@lidlift/core/plays/place-stats";
import type { PeriodStats } from "@lidlift/core/stats/period-stats";
import { getOtherPlayerStats } from "@lidlift/core/stats/player-stats";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { Avatar } from "@lidlift/ui/avatar";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { useBotIds } from "@/features/people/use-bot-ids";
import { usePlayerLook } from "@/features/people/use-player-look";
import type { PlaysParams } from "@/features/plays/use-plays-params";
import { useLibrary } from "@/lib/library/use-library";
import { RankingCard } from "./ranking-card";

interface RankingProps {
	stats: PeriodStats;
	onOpenHistory: (filters: Partial<PlaysParams>) => void;
}

export function GameRanking({ stats, onOpenHistory }: RankingProps): ReactNode {
	const games = useLibrary((library) => library.games);
	return (
		<RankingCard
			title="Most played"
			tone="accent"
			entries={stats.games}
			describeEntry={({ gameId }) => {
				const { name = "", coverUrl } = games.get(gameId) ?? {};
				return { name, image: <Cover name={name} url={coverUrl} size={36} /> };
			}}
			onOpen={({ gameId }) => onOpenHistory({ game: gameId })}
		/>
	);
}

export function PlayerRanking({
	stats,
	onOpenHistory,
}: RankingProps): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const getPlayerLook = usePlayerLook();
	const botIds = useBotIds();
	const players = useMemo(
		() =>
			getOtherPlayerStats(stats.plays, profileId).filter(
				({ key }) => !botIds.has(key),
			),
		[stats.plays, profileId, botIds],
	);
	return (
		<RankingCard
			title="Played with"
			tone="friend"
			entries={players}
			describeEntry={({ player, wins, losses }) => {
				const { name, initials, color } = getPlayerLook(player);
				return {
					name,
					detail:
						wins + losses > 0
							? `won ${describeWinRate({ wins, losses })}`
							: undefined,
					image: <Avatar initials={initials} color={color} size={36} />,
				};
			}}
			onOpen={({ key }) => onOpenHistory({ player: key })}
		/>
	);
}

export function PlaceRanking({
	stats,
	onOpenHistory,
}: RankingProps): ReactNode {
	const places = useMemo(() => getPlaceStats(stats.plays), [stats.plays]);
	const image = (
		<View className="h-9 w-9 items-center justify-center bg-raised">
			<Icon name="map-marker-outline" tone="muted" />
		</View>
	);
	return (
		<RankingCard
			title="Places"
			tone="accent"
			entries={places}
			describeEntry={({ name }) => ({ name, image })}
			onOpen={({ key }) => onOpenHistory({ place: key })}
		/>
	);
}
