import type { ReactNode } from "react";
import type { CopyStatus } from "@lidlift/core/copies/collection";
import { applyShelfStatus, indexCopies } from "@lidlift/core/copies/copy-index";
import { describeCopy } from "@lidlift/core/copies/describe-copy";
import { byName } from "@lidlift/core/shelf/sorting";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ScreenList } from "@lidlift/ui/screen-list";
import { GameRow } from "@/features/games/game-row";
import { useLibrary } from "@/lib/library/use-library";
import { joinGames } from "./join-games";

type ListedStatus = Exclude<CopyStatus, "owned">;

const EMPTY_TITLES: Record<ListedStatus, string> = {
	forTrade: "Nothing for trade",
	preordered: "No preorders",
	previouslyOwned: "No previously owned games",
};

export function CopyList({ status }: { status: ListedStatus }): ReactNode {
	const { copies, games, shelf } = useLibrary();
	const matches = [...indexCopies(copies)]
		.flatMap(([gameId, gameCopies]) =>
			applyShelfStatus(gameCopies, shelf.get(gameId)?.status),
		)
		.filter((copy) => copy.status === status);
	return (
		<ScreenList
			data={joinGames(matches, games).sort((a, b) => byName(a.game, b.game))}
			renderItem={({ item }) => (
				<GameRow game={item.game} note={describeCopy(item) || undefined} />
			)}
			ListEmptyComponent={
				<EmptyState
					icon="package-variant-closed"
					title={EMPTY_TITLES[status]}
					message="Open a game and set its status under Your copy."
				/>
			}
		/>
	);
}
