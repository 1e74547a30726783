import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { canEditGame } from "@lidlift/core/games/edit-scope";
import type { Game, GameFacts } from "@lidlift/core/games/schemas";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { MenuSheet } from "@lidlift/ui/menu-sheet";
import { GameFormSheet } from "@/features/games/game-form-sheet";
import { LinkGameSheet } from "@/features/games/link-game-sheet";
import { moveFrom } from "@/features/shelf/statuses";
import { useShelfActions } from "@/features/shelf/use-shelf-actions";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";

export function GameMenu({
	game,
	entry,
}: {
	game: Game;
	entry?: ShelfEntry;
}): ReactNode {
	const edit = useEdit();
	const { move, remove } = useShelfActions();
	const [open, setOpen] = useState<"menu" | "edit" | "link">();
	const close = () => setOpen(undefined);
	const isEditable = useLibrary((library) => canEditGame(library, game));
	if (!entry && !isEditable) return null;

	async function saveChanges(body: Partial<GameFacts>) {
		if (Object.keys(body).length > 0)
			await edit("updateGame", { params: { id: game.id }, body });
	}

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
					isEditable && {
						label: "Edit details",
						icon: "pencil-outline",
						onPress: () => setOpen("edit"),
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
			{open === "edit" && (
				<GameFormSheet
					title="Edit details"
					saveLabel="Save"
					initial={game}
					onSave={(_facts, changes) => saveChanges(changes)}
					onClose={close}
				/>
			)}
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
