import { useState, type ReactNode } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { profilePlayer, seatName } from "@lidlift/core/plays/seats";
import { describeResult } from "@lidlift/core/stats/describe-result";
import { Button } from "@lidlift/ui/button";
import { Dialog } from "@lidlift/ui/dialog";
import { Notice } from "@lidlift/ui/notice";
import { getFirstName } from "@/features/people/first-name";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { useLookAlikes } from "./use-look-alikes";
import { useRemoveDuplicate } from "./use-remove-duplicate";

/** Offers to keep one of two plays that appear to be duplicates. Renders nothing when `play` has no duplicate. */
export function LookAlikeNotice({ play }: { play: Play }): ReactNode {
	const { people, account } = useLibrary();
	const { lookAlikes, dismissPair } = useLookAlikes();
	const removeDuplicate = useRemoveDuplicate();
	const [openDialog, setOpenDialog] = useState<"keepOwn" | "keepTagged">();
	const closeDialog = () => setOpenDialog(undefined);

	const pair = lookAlikes.get(play.id);
	if (!pair) return null;
	const { own, tagged } = pair;
	const name = getFirstName({
		displayName: seatName(profilePlayer(tagged.createdBy), people),
	});
	const [ownResult, taggedResult] = [own, tagged].map((item) =>
		describeResult(item, people, account.profile.id),
	);

	function confirmRemoval(duplicate: Play, kept: Play) {
		closeDialog();
		return toastFailure(removeDuplicate(duplicate, kept));
	}

	return (
		<Notice
			icon="content-copy"
			tone="accent"
			title={`You and ${name} both logged this`}
			message={`Same game, day and people.\nYours: ${ownResult}\n${name}'s: ${taggedResult}`}
		>
			<Button
				label="Keep mine"
				size="small"
				onPress={() => setOpenDialog("keepOwn")}
			/>
			<Button
				label={`Keep ${name}'s`}
				size="small"
				onPress={() => setOpenDialog("keepTagged")}
			/>
			<Button
				label="Keep both"
				size="small"
				onPress={() => dismissPair(pair)}
			/>
			<Dialog
				open={openDialog === "keepOwn"}
				title="Keep only your play?"
				message={`${name}'s play leaves your history, and an anonymous guest takes your seat in it. You can't be tagged in it again.`}
				confirmLabel="Keep mine"
				onConfirm={() => confirmRemoval(tagged, own)}
				onClose={closeDialog}
			/>
			<Dialog
				open={openDialog === "keepTagged"}
				title={`Keep only ${name}'s play?`}
				message={`Yours is deleted with its notes and photo, also for anyone you tagged. Only ${name} can edit the one that stays.`}
				confirmLabel="Delete mine"
				danger
				onConfirm={() => confirmRemoval(own, tagged)}
				onClose={closeDialog}
			/>
		</Notice>
	);
}
