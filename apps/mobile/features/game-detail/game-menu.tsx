import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { canEditGame } from "@lidlift/core/games/edit-scope";
import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { MenuSheet } from "@lidlift/ui/menu-sheet";
import { NewCampaignSheet } from "@/features/campaigns/campaign-sheet";
import { BaseGameSheet } from "@/features/games/base-game-sheet";
import { EditDetailsSheet } from "@/features/games/edit-details-sheet";
import { LinkGameSheet } from "@/features/games/link-game-sheet";
import { moveFrom } from "@/features/shelf/statuses";
import { useShelfActions } from "@/features/shelf/use-shelf-actions";
import { useLibrary } from "@/lib/library/use-library";

export function GameMenu({
	game,
	entry,
}: {
	game: Game;
	entry?: ShelfEntry;
}): ReactNode {
	const { move, remove } = useShelfActions();
	const [open, setOpen] = useState<
		"menu" | "edit" | "base" | "link" | "campaign"
	>();
	const close = () => setOpen(undefined);
	const isEditable = useLibrary((library) => canEditGame(library, game));
	if (!entry && !isEditable) return null;

	return (
		<>
			<IconButton
				icon="dots-vertical"
				label="Game options"
				onPress={() => setOpen("menu")}
				className="-ml-2 -mr-2.5"
			/>
			<MenuSheet
				open={open === "menu"}
				title={game.name}
				onClose={close}
				items={[
					{
						label: "Edit details",
						icon: "pencil-outline",
						onPress: () => setOpen("edit"),
					},
					{
						label: game.isExpansion
							? "Change base game"
							: "Mark as an expansion",
						icon: "puzzle-outline",
						onPress: () => setOpen("base"),
					},
					!game.isExpansion && {
						label: "New campaign",
						hint: "Follow a story from play to play.",
						icon: "map-marker-path",
						onPress: () => setOpen("campaign"),
					},
					isEditable && {
						label: "Link to the catalog",
						hint: "Get its details and expansions, and keep your plays.",
						icon: "link-variant",
						onPress: () => setOpen("link"),
					},
					entry !== undefined && {
						...moveFrom[entry.status],
						onPress: () => move([game], entry.status),
					},
					entry !== undefined && {
						label: "Remove",
						hint: "Your plays, rating and note stay.",
						icon: "trash-can-outline",
						danger: true,
						onPress() {
							goBack();
							void remove([game], entry.status);
						},
					},
				]}
			/>
			{open === "edit" && <EditDetailsSheet game={game} onClose={close} />}
			{open === "base" && <BaseGameSheet game={game} onClose={close} />}
			{open === "campaign" && <NewCampaignSheet game={game} onClose={close} />}
			{open === "link" && (
				<LinkGameSheet
					game={game}
					onLinked={({ id }) => router.replace(`/games/${id}`)}
					onClose={close}
				/>
			)}
		</>
	);
}
