import { useState, type ReactNode } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { Button } from "@lidlift/ui/button";
import { Dialog } from "@lidlift/ui/dialog";
import { goBack } from "@lidlift/ui/lib/go-back";
import { showToast } from "@lidlift/ui/lib/toast";
import { useEdit } from "@/lib/library/use-edit";
import { toastFailure } from "@/lib/toast-failure";

export function RemoveMe({ play }: { play: Play }): ReactNode {
	const edit = useEdit();
	const [asking, setAsking] = useState(false);

	async function leave() {
		await edit("leavePlay", { params: { id: play.id } });
		goBack("/plays");
		showToast("You were removed from the play");
	}

	return (
		<>
			<Button label="Remove me" onPress={() => setAsking(true)} />
			<Dialog
				open={asking}
				title="Remove yourself from this play?"
				message="It leaves your history and stats, and an anonymous guest takes your seat. You can't be tagged in it again."
				confirmLabel="Remove me"
				danger
				onConfirm={() => toastFailure(leave())}
				onClose={() => setAsking(false)}
			/>
		</>
	);
}
