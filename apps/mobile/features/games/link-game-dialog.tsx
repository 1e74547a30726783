import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatDecimal } from "@lidlift/core/formats";
import {
	hasRatingConflict,
	type RatingChoice,
} from "@lidlift/core/games/merge-personal-data";
import { getExactRating } from "@lidlift/core/games/ratings";
import type { Game } from "@lidlift/core/games/schemas";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import { Segmented } from "@lidlift/ui/segmented";
import { Text } from "@lidlift/ui/text";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";

interface LinkGameDialogProps {
	manualGame: Pick<Game, "id" | "name">;
	catalogGame: Game;
	onLinked: () => void;
	onClose: () => void;
}

/** Confirms a link, and asks which rating stays when the two games have different ones. */
export function LinkGameDialog({
	manualGame,
	catalogGame,
	onLinked,
	onClose,
}: LinkGameDialogProps): ReactNode {
	const edit = useEdit();
	const manualData = useLibrary(({ personal }) => personal.get(manualGame.id));
	const catalogData = useLibrary(({ personal }) =>
		personal.get(catalogGame.id),
	);
	const hasConflict = hasRatingConflict(catalogData, manualData);
	const [manualRating, catalogRating] = [manualData, catalogData].map((data) =>
		formatDecimal(getExactRating(data) ?? 0),
	);
	const [ratingChoice, setRatingChoice] = useState<RatingChoice>("manual");
	const link = useMutation({
		async mutationFn() {
			const keepRating = hasConflict ? ratingChoice : undefined;
			await edit(
				"linkGame",
				{
					params: { id: manualGame.id },
					body: { gameId: catalogGame.id, keepRating },
				},
				{ games: [catalogGame] },
			);
			showToast(`Linked to ${catalogGame.name}`);
			onLinked();
		},
	});
	const keptData = hasConflict
		? "plays, note and tags"
		: "plays, rating, note and tags";

	return (
		<Dialog
			open
			title={`Link to ${catalogGame.name}?`}
			message={`The catalog game takes the place of “${manualGame.name}” and keeps its ${keptData}. This can't be undone.`}
			confirmLabel="Link"
			busy={link.isPending}
			error={link.error?.message}
			onConfirm={() => link.mutate()}
			onClose={onClose}
		>
			{hasConflict && (
				<View className="gap-2">
					<Text>
						You rated “{manualGame.name}” {manualRating} and the catalog game{" "}
						{catalogRating}. Which rating stays?
					</Text>
					<Segmented<RatingChoice>
						label="Rating to keep"
						options={[
							{ value: "manual", label: `Keep ${manualRating}` },
							{ value: "catalog", label: `Keep ${catalogRating}` },
						]}
						value={ratingChoice}
						onChange={setRatingChoice}
					/>
				</View>
			)}
		</Dialog>
	);
}
