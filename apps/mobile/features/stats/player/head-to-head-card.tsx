import type { ReactNode } from "react";
import type { HeadToHead } from "@lidlift/core/friends/head-to-head";
import { plural } from "@lidlift/core/words";
import { Cover } from "@lidlift/ui/cover";
import { joinGames } from "@/features/copies/join-games";
import type { PlayerLook } from "@/features/people/use-player-look";
import { describeWins, GameWins } from "@/features/people/win-bar";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { ChartCard } from "../chart-card";
import type { FigureProps } from "../figure-props";
import { FigureRow } from "../figure-row";
import { PagedRows } from "../paged-rows";

interface HeadToHeadCardProps extends Pick<FigureProps, "filter"> {
	record: HeadToHead;
	opponent: PlayerLook;
}

export function HeadToHeadCard({
	record,
	opponent,
	filter,
}: HeadToHeadCardProps): ReactNode {
	const games = useLibrary((library) => library.games);
	if (record.playCount === 0) return null;
	return (
		<ChartCard title="Head to head" aside={plural(record.games.length, "game")}>
			<PagedRows
				entries={joinGames(record.games, games)}
				renderRow={({ game, ...gameRecord }) => (
					<FigureRow
						name={game.name}
						detail={plural(gameRecord.playCount, "play")}
						description={`${plural(gameRecord.playCount, "play")}, ${describeWins(gameRecord, opponent.name)}`}
						image={<Cover name={game.name} url={game.coverUrl} size={42} />}
						href={getHistoryHref(filter, { game: game.id })}
					>
						<GameWins record={gameRecord} opponentColor={opponent.color} />
					</FigureRow>
				)}
			/>
		</ChartCard>
	);
}
