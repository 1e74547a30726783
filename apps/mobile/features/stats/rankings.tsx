import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { getPlaceStats } from "@lidlift/core/plays/place-stats";
import { getOtherPlayerStats } from "@lidlift/core/stats/player-stats";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { Avatar } from "@lidlift/ui/avatar";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { playerColors } from "@lidlift/ui/lib/colors";
import { useBotIds } from "@/features/people/use-bot-ids";
import { usePlayerLook } from "@/features/people/use-player-look";
import {
	getGameStatsHref,
	getHistoryHref,
	getPlayerHref,
} from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import type { PeriodFigureProps } from "./figure-props";
import { RankingCard } from "./ranking-card";

export function GameRanking({ stats, filter }: PeriodFigureProps): ReactNode {
	const games = useLibrary((library) => library.games);
	return (
		<RankingCard
			title="Most played"
			entries={stats.games}
			describeEntry={({ gameId }) => {
				const { name = "", coverUrl } = games.get(gameId) ?? {};
				return {
					name,
					href: getGameStatsHref(gameId, filter),
					image: <Cover name={name} url={coverUrl} size={36} />,
				};
			}}
		/>
	);
}

export function PlayerRanking({ stats, filter }: PeriodFigureProps): ReactNode {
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
			entries={players}
			describeEntry={({ key, player, wins, losses }) => {
				const { name, initials, color } = getPlayerLook(player);
				return {
					name,
					detail:
						wins + losses > 0
							? `won ${describeWinRate({ wins, losses })}`
							: undefined,
					href: getPlayerHref(key, filter),
					color: playerColors[color],
					image: <Avatar initials={initials} color={color} size={36} />,
				};
			}}
		/>
	);
}

export function PlaceRanking({ stats, filter }: PeriodFigureProps): ReactNode {
	const places = useMemo(() => getPlaceStats(stats.plays), [stats.plays]);
	const image = (
		<View className="h-9 w-9 items-center justify-center bg-raised">
			<Icon name="map-marker-outline" tone="muted" />
		</View>
	);
	return (
		<RankingCard
			title="Places"
			entries={places}
			describeEntry={({ key, name }) => ({
				name,
				image,
				href: getHistoryHref(filter, { place: key }),
			})}
		/>
	);
}
