import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { createCenteredCrop } from "@lidlift/core/photos/crop";
import { Button } from "@lidlift/ui/button";
import { FieldError } from "@lidlift/ui/field-error";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { cropPhoto, type Photo } from "./crop-photo";
import { CropView } from "./crop-view";
import { useCoverActions } from "./use-cover-actions";

interface CropSheetProps {
	game: Game;
	photo: Photo;
	onClose: () => void;
}

export function CropSheet({ game, photo, onClose }: CropSheetProps): ReactNode {
	const { setPhoto } = useCoverActions(game);
	const [crop, setCrop] = useState(() => createCenteredCrop(photo));
	const save = useMutation({
		mutationFn: async () => setPhoto(await cropPhoto(photo.uri, crop)),
		onSuccess: onClose,
	});
	return (
		<Sheet
			open
			title="Crop the cover"
			onClose={onClose}
			footer={
				<Button
					label="Use as cover"
					variant="primary"
					busy={save.isPending}
					onPress={() => save.mutate()}
					className="flex-1"
				/>
			}
		>
			<CropView photo={photo} crop={crop} onChange={setCrop} />
			<Text variant="muted" className="text-center">
				Drag and zoom until the lid fills the square.
			</Text>
			<FieldError message={save.error && errorMessage(save.error)} />
		</Sheet>
	);
}
