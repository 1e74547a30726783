import type { Game } from "@lidlift/core/shapes/game";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useEdit } from "@/lib/library/use-edit";
import { GameSearch } from "./game-search";

interface LinkGameSheetProps {
	game: Pick<Game, "id" | "name">;
	onLinked?: (catalogGame: Game) => void;
	onClose: () => void;
}

/** Replaces a manual game by a catalog game. Mount it to open it. */
export function LinkGameSheet({
	game,
	onLinked,
	onClose,
}: LinkGameSheetProps): ReactNode {
	const edit = useEdit();
	const [chosen, setChosen] = useState<Game>();
	const link = useMutation({
		async mutationFn(target: Game) {
			await edit(
				"linkGame",
				{ params: { id: game.id }, body: { gameId: target.id } },
				{ games: [target] },
			);
			showToast(`Linked to ${target.name}`);
			onClose();
			onLinked?.(target);
		},
	});

	return (
		<Sheet open tall title="Link to the catalog" onClose={onClose}>
			<Text variant="muted" numberOfLines={3}>
				Which game is “{game.name}”?
			</Text>
			<GameSearch
				initialQuery={game.name}
				accept={({ isManual }) => !isManual}
				onPick={setChosen}
			/>
			{chosen && (
				<Dialog
					open
					title={`Link to ${chosen.name}?`}
					message={`The catalog game takes the place of “${game.name}” and keeps its plays, rating, note and tags. This can't be undone.`}
					confirmLabel="Link"
					busy={link.isPending}
					error={link.variables === chosen ? link.error?.message : null}
					onConfirm={() => link.mutate(chosen)}
					onClose={() => setChosen(undefined)}
				/>
			)}
		</Sheet>
	);
}
