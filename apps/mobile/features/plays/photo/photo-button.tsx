import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { FieldError } from "@lidlift/ui/field-error";
import { IconButton } from "@lidlift/ui/icon-button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Sheet } from "@lidlift/ui/sheet";
import { pickPhoto } from "@/lib/pick-photo";

interface PhotoButtonProps {
	hasPhoto: boolean;
	onPick: (dataUri: string) => void;
}

export function PhotoButton({ hasPhoto, onPick }: PhotoButtonProps): ReactNode {
	const [open, setOpen] = useState(false);
	// The sheet stays up meanwhile: iOS won't present the picker over a modal that is closing.
	const pick = useMutation({
		mutationFn: pickPhoto,
		onSuccess(photo) {
			if (!photo) return;
			onPick(photo);
			setOpen(false);
		},
	});
	return (
		<>
			<IconButton
				outlined
				icon={hasPhoto ? "camera" : "camera-outline"}
				tone={hasPhoto ? "accent" : "text"}
				label={hasPhoto ? "Replace score photo" : "Add score photo"}
				onPress={() => {
					pick.reset();
					setOpen(true);
				}}
			/>
			<Sheet open={open} title="Score photo" onClose={() => setOpen(false)}>
				<Button
					label="Take photo"
					icon="camera-outline"
					busy={pick.isPending && pick.variables === "camera"}
					onPress={() => pick.mutate("camera")}
				/>
				<Button
					label="Choose photo"
					icon="image-outline"
					busy={pick.isPending && pick.variables === "library"}
					onPress={() => pick.mutate("library")}
				/>
				<FieldError message={pick.error && errorMessage(pick.error)} />
			</Sheet>
		</>
	);
}
