import type { Copy, CopyDetails } from "@lidlift/core/copies/collection";
import { getShelfStatus } from "@lidlift/core/copies/copy-index";
import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { showToast } from "@lidlift/ui/lib/toast";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { useCopies } from "./use-copies";

interface CopyActions {
	/** Creates a copy when `copy` is undefined. A new status also moves the game to the list that its copies imply. */
	saveCopy: (
		copy: Copy | undefined,
		changes: Partial<CopyDetails>,
	) => Promise<void>;
	deleteCopy: (copy: Copy) => Promise<void>;
}

export function useCopyActions(game: Game): CopyActions {
	const edit = useEdit();
	const copies = useCopies(game.id);
	const shelfStatus = useLibrary(
		({ shelf }) => shelf.get(game.id)?.status ?? null,
	);
	const storedCopies = useLibrary((library) => library.copies);
	const known = { games: [game] };

	async function moveGame(status: ShelfStatus | null) {
		if (status === shelfStatus) return;
		const gameIds = [game.id];
		if (!status)
			await edit("updateShelf", { body: { gameIds, removed: true } });
		else if (shelfStatus)
			await edit("updateShelf", { body: { gameIds, status } });
		else await edit("addToShelf", { body: { gameId: game.id, status } }, known);
		showToast(
			status
				? `${game.name} is on your ${status === "owned" ? "shelf" : "wishlist"}`
				: `${game.name} is off your shelf. Find it under You, in Copies and loans.`,
		);
	}

	return {
		async saveCopy(copy, changes) {
			if (!copy)
				await edit(
					"createCopy",
					{ body: { ...changes, gameId: game.id } },
					known,
				);
			else if (Object.keys(changes).length > 0)
				await edit("updateCopy", { params: { id: copy.id }, body: changes });
			const { status } = changes;
			if (!status) return;
			const otherCopies = copies.filter(({ id }) => id !== copy?.id);
			// Their shown status may follow from the shelf and from this copy, so it is stored before those change it.
			for (const other of otherCopies)
				if (other.status !== storedCopies.get(other.id)?.status)
					await edit("updateCopy", {
						params: { id: other.id },
						body: { status: other.status },
					});
			await moveGame(getShelfStatus([...otherCopies, { status }]));
		},
		async deleteCopy(copy) {
			await edit("deleteCopy", { params: { id: copy.id } });
			showToast("Deleted the copy's details", {
				onUndo: () => toastFailure(edit("createCopy", { body: copy }, known)),
			});
		},
	};
}
