import type { ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { GameRow } from "@/features/games/game-row";
import { NamesakeNotice } from "@/features/games/namesake-notice";
import { useLibrary } from "@/lib/library/use-library";
import { listNames, statusLabels, statusMarks } from "../statuses";
import { useAddGame } from "../use-add-game";

export function AddRow({
	game,
	status,
}: {
	game: Game;
	status: ShelfStatus;
}): ReactNode {
	const addGame = useAddGame();
	const current = useLibrary(({ shelf }) => shelf.get(game.id)?.status);
	const done = current === "owned" || current === status;
	return (
		<>
			<GameRow
				game={game}
				showYear
				note={
					current
						? statusLabels[current]
						: game.isExpansion
							? "Expansion"
							: undefined
				}
				noteTone={current && statusMarks[current].tone}
				actions={
					<IconButton
						outlined
						icon={done ? "check" : "plus"}
						tone={done ? statusMarks[current].tone : "accent"}
						label={`Add ${game.name} to ${listNames[status]}`}
						onPress={() => addGame(game, status)}
						className={done ? "border-transparent" : "border-accent bg-tint"}
					/>
				}
			/>
			<NamesakeNotice key={game.id} game={game} className="my-2" />
		</>
	);
}
