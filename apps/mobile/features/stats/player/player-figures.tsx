import { useMemo, type ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { getHeadToHead } from "@lidlift/core/friends/head-to-head";
import type { Play } from "@lidlift/core/plays/schemas";
import { profilePlayer, type Player } from "@lidlift/core/plays/seats";
import { tallyPlays } from "@lidlift/core/shelf/play-tallies";
import { hasPlayer } from "@lidlift/core/stats/play-facts";
import { narrowFilter } from "@lidlift/core/stats/play-filter";
import {
	listFavoriteRoles,
	listRecentLeaders,
} from "@lidlift/core/stats/player-profile";
import { listUnplayedGames } from "@lidlift/core/stats/shelf-stats";
import { plural } from "@lidlift/core/words";
import { Avatar } from "@lidlift/ui/avatar";
import { Cover } from "@lidlift/ui/cover";
import { StatCells } from "@lidlift/ui/stat-cells";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { joinGames } from "@/features/copies/join-games";
import { getFirstName } from "@/features/people/first-name";
import { usePlayerLook } from "@/features/people/use-player-look";
import { usePlayerTextColor } from "@/features/people/use-player-text-color";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { ChartCard } from "../chart-card";
import { CoverGrid } from "../cover-grid";
import { DeferredColumns } from "../deferred-columns";
import type { FigureProps } from "../figure-props";
import { FigureRow } from "../figure-row";
import { PagedRows } from "../paged-rows";
import { RecentFormCard } from "../recent-form-card";
import { ResultStrip } from "../result-strip";
import { useOwnedBaseGames } from "../use-owned-base-games";
import { HeadToHeadCard } from "./head-to-head-card";

interface PlayerFiguresProps extends FigureProps {
	player: Player;
	playerKey: string;
	/** All of the player's plays, whatever the filter. */
	unfilteredPlays: readonly Play[];
}

const MAX_LABEL_NAME_LENGTH = 9;

function FavoriteRolesCard({
	plays,
	filter,
	playerKey,
}: FigureProps & { playerKey: string }): ReactNode {
	const games = useLibrary((library) => library.games);
	const roles = useMemo(
		() => listFavoriteRoles(plays, playerKey),
		[plays, playerKey],
	);
	if (roles.length === 0) return null;
	return (
		<ChartCard title="Favorite roles">
			<PagedRows
				entries={joinGames(roles, games)}
				renderRow={({ game, key, name, playCount, winCount }) => (
					<FigureRow
						name={name}
						detail={plural(winCount, "win")}
						value={plural(playCount, "play")}
						description={`${game.name}, ${plural(playCount, "play")}, ${plural(winCount, "win")}`}
						image={<Cover name={game.name} url={game.coverUrl} size={42} />}
						href={getHistoryHref(filter, {
							game: game.id,
							role: key,
							rolePlayer: playerKey,
						})}
					>
						<Text variant="mono" numberOfLines={1} className="-mt-1">
							{game.name}
						</Text>
					</FigureRow>
				)}
			/>
		</ChartCard>
	);
}

/** Ignores the filter, because a game is not new to someone who played it last year. The viewer's most played come first. */
function NewGamesCard({
	name,
	plays,
}: {
	name: string;
	plays: readonly Play[];
}): ReactNode {
	const viewerId = useLibrary(({ account }) => account.profile.id);
	const tallies = useLibrary((library) => tallyPlays(library.plays));
	const ownedGames = useOwnedBaseGames();
	const games = useMemo(() => {
		const sharedPlays = plays.filter((play) => hasPlayer(play, viewerId));
		const getPlayCount = (id: string) => tallies.get(id)?.playCount ?? 0;
		return listUnplayedGames(ownedGames, sharedPlays)
			.filter(({ maxPlayers }) => maxPlayers !== 1)
			.sort((a, b) => getPlayCount(b.id) - getPlayCount(a.id));
	}, [ownedGames, plays, tallies, viewerId]);
	if (games.length === 0) return null;
	return (
		<ChartCard
			title={`On your shelf, new to ${name}`}
			aside={formatCount(games.length)}
		>
			<CoverGrid games={games} />
		</ChartCard>
	);
}

export function PlayerFigures({
	player,
	playerKey,
	plays,
	unfilteredPlays,
	filter,
}: PlayerFiguresProps): ReactNode {
	const viewerId = useLibrary(({ account }) => account.profile.id);
	const getPlayerLook = usePlayerLook();
	const viewer = getPlayerLook(profilePlayer(viewerId));
	const opponent = getPlayerLook(player);
	const opponentTextColor = usePlayerTextColor(opponent.color);
	const name =
		opponent.name.length > MAX_LABEL_NAME_LENGTH
			? getFirstName({ displayName: opponent.name })
			: opponent.name;
	const record = useMemo(
		() => getHeadToHead(plays, viewerId, playerKey),
		[plays, viewerId, playerKey],
	);
	const leaderKeys = useMemo(
		() => listRecentLeaders(plays, viewerId, playerKey),
		[plays, viewerId, playerKey],
	);
	const sharedFilter = narrowFilter(filter, { player: viewerId });

	const totals = (
		<StatCells
			cells={[
				{
					label: "Together",
					value: formatCount(record.playCount),
					href: getHistoryHref(sharedFilter),
				},
				{
					label: "You won",
					value: formatCount(record.myWinCount),
					tone: "accent",
					href: getHistoryHref(filter, { winner: viewerId, loser: playerKey }),
				},
				{
					label:
						name.length > MAX_LABEL_NAME_LENGTH ? "They won" : `${name} won`,
					value: formatCount(record.theirWinCount),
					color: opponentTextColor,
					href: getHistoryHref(filter, { winner: playerKey, loser: viewerId }),
				},
			]}
		/>
	);
	const leaders = leaderKeys.map((key) => {
		const leader = key === viewerId ? viewer : opponent;
		return {
			label: leader.name,
			renderMark: (size: number) => (
				<Avatar initials={leader.initials} color={leader.color} size={size} />
			),
		};
	});
	return (
		<DeferredColumns
			left={
				<>
					{totals}
					{plays.length > record.playCount && (
						<TextButton
							label={`${plural(plays.length, "play")} in all, ${formatCount(plays.length - record.playCount)} without you`}
							href={getHistoryHref(filter)}
							className="-my-4 self-start"
						/>
					)}
					<ResultStrip
						title="Who finished ahead"
						results={leaders}
						href={getHistoryHref(sharedFilter, { subset: "contested" })}
					/>
					<HeadToHeadCard
						record={record}
						opponent={opponent}
						filter={sharedFilter}
					/>
				</>
			}
			right={
				<>
					<NewGamesCard name={name} plays={unfilteredPlays} />
					<RecentFormCard
						title={`${name}’s form`}
						playerKey={playerKey}
						plays={plays}
						filter={filter}
					/>
					<FavoriteRolesCard
						plays={plays}
						filter={filter}
						playerKey={playerKey}
					/>
				</>
			}
		/>
	);
}
