import { useState, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { findLinkableGame } from "@lidlift/core/shelf/find-linkable-game";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { useLibrary } from "@/lib/library/use-library";
import { LinkGameDialog } from "./link-game-dialog";

/** Offers a link while the shelf holds both the catalog `game` and a manual namesake. */
export function NamesakeNotice({
	game,
	className,
}: {
	game: Game;
	className?: string;
}): ReactNode {
	const [isLinking, setIsLinking] = useState(false);
	const closeDialog = () => setIsLinking(false);
	const manualGame = useLibrary((library) =>
		library.shelf.has(game.id) ? findLinkableGame(game, library) : undefined,
	);
	if (!manualGame) return null;
	return (
		<Notice
			tone="accent"
			icon="link-variant"
			title={`You also have “${manualGame.name}”, entered by hand`}
			message="If it is the same game, link the two to keep one entry with all your plays."
			className={className}
		>
			<Button
				label="Link them"
				size="small"
				onPress={() => setIsLinking(true)}
			/>
			{isLinking && (
				<LinkGameDialog
					manualGame={manualGame}
					catalogGame={game}
					onLinked={closeDialog}
					onClose={closeDialog}
				/>
			)}
		</Notice>
	);
}
