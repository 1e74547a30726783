import type { Play } from "@lidlift/core/shapes/play";
import { IconButton } from "@lidlift/ui/icon-button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { showToast } from "@lidlift/ui/lib/toast";
import type { ReactNode } from "react";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";

export function LoggerActions({ play }: { play: Play }): ReactNode {
	const edit = useEdit();
	const knownGames = useLibrary((library) => library.games);

	async function remove() {
		const params = { id: play.id };
		// A game that only this play named leaves the device with it, and Undo needs it back.
		const games = [play.gameId, ...play.expansionIds].flatMap(
			(id) => knownGames.get(id) ?? [],
		);
		await edit("deletePlay", { params });
		goBack("/plays");
		showToast("Play deleted", {
			onUndo: () =>
				toastFailure(edit("restorePlay", { params }, { play, games })),
		});
	}

	return (
		<>
			<IconButton
				icon="pencil-outline"
				label="Edit play"
				href={`/log-play?playId=${play.id}`}
			/>
			<IconButton
				icon="trash-can-outline"
				label="Delete play"
				onPress={() => toastFailure(remove())}
				className="-mr-2.5"
			/>
		</>
	);
}
