import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { Button } from "@lidlift/ui/button";
import { FieldError } from "@lidlift/ui/field-error";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { pickPhoto } from "@/lib/pick-photo";
import { toastFailure } from "@/lib/toast-failure";
import { measurePhoto } from "./crop-photo";
import { CropSheet } from "./crop-sheet";
import { useCoverActions } from "./use-cover-actions";

const SOURCES = [
	{ source: "camera", label: "Take photo", icon: "camera-outline" },
	{ source: "library", label: "Choose photo", icon: "image-outline" },
] as const;

export function CoverSheet({
	game,
	onClose,
}: {
	game: Game;
	onClose: () => void;
}): ReactNode {
	const { hasPhoto, removePhoto } = useCoverActions(game);
	const pick = useMutation({
		async mutationFn(source: "camera" | "library") {
			const uri = await pickPhoto(source);
			return uri ? measurePhoto(uri) : null;
		},
	});
	if (pick.data)
		return <CropSheet game={game} photo={pick.data} onClose={onClose} />;
	return (
		<Sheet open title="Cover photo" onClose={onClose}>
			<Text variant="muted">
				Everyone who can see this game on your shelf sees the photo.
			</Text>
			{SOURCES.map(({ source, label, icon }) => (
				<Button
					key={source}
					label={label}
					icon={icon}
					busy={pick.isPending && pick.variables === source}
					onPress={() => pick.mutate(source)}
				/>
			))}
			{hasPhoto && (
				<Button
					label="Remove photo"
					icon="trash-can-outline"
					onPress={() => toastFailure(removePhoto().then(onClose))}
				/>
			)}
			<FieldError message={pick.error && errorMessage(pick.error)} />
		</Sheet>
	);
}
