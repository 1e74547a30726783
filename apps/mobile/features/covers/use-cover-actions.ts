import type { Game } from "@lidlift/core/games/schemas";
import { showToast } from "@lidlift/ui/lib/toast";
import { newId } from "@/lib/library/new-id";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";

interface CoverActions {
	hasPhoto: boolean;
	setPhoto: (dataUri: string) => Promise<void>;
	removePhoto: () => Promise<void>;
}

export function useCoverActions(game: Game): CoverActions {
	const edit = useEdit();
	const currentPhotoId = useLibrary(
		({ covers }) => covers.get(game.id)?.photoId ?? null,
	);
	const setPhotoId = (photoId: string | null) =>
		edit("updateCover", { params: { id: game.id }, body: { photoId } });
	const onUndo = () => toastFailure(setPhotoId(currentPhotoId));
	return {
		hasPhoto: currentPhotoId !== null,
		async setPhoto(photo) {
			await edit(
				"setCoverPhoto",
				{ params: { id: game.id, photoId: newId() }, photo },
				{ games: [game] },
			);
			showToast(`Changed the cover of ${game.name}`, { onUndo });
		},
		async removePhoto() {
			await setPhotoId(null);
			showToast("Removed the cover photo", { onUndo });
		},
	};
}
