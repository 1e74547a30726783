import type { ReactNode } from "react";
import { plural } from "@lidlift/core/words";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import type { GuestWithRecord } from "@/features/people/use-guests";
import { useEdit } from "@/lib/library/use-edit";
import { toastFailure } from "@/lib/toast-failure";

interface ClaimGuestDialogProps {
	guest: GuestWithRecord;
	claimablePlayCount: number;
	onClaimed: () => void;
	onClose: () => void;
}

export function ClaimGuestDialog({
	guest,
	claimablePlayCount,
	onClaimed,
	onClose,
}: ClaimGuestDialogProps): ReactNode {
	const edit = useEdit();
	const plays = plural(claimablePlayCount, "play");
	const sharedPlayCount = guest.playCount - claimablePlayCount;
	const sentences = [
		`You take ${guest.name}'s place in ${plays}, with their scores and wins.`,
		sharedPlayCount > 0 &&
			`${guest.name} stays a guest in ${plural(sharedPlayCount, "play")} that you were both in.`,
		"This can't be undone.",
	];

	async function claimGuest() {
		await edit("claimGuest", { params: { id: guest.id } });
		onClaimed();
		showToast(`${plays} added to your stats`);
	}

	return (
		<Dialog
			open
			title={`Are you ${guest.name}?`}
			message={sentences.filter(Boolean).join(" ")}
			confirmLabel="Yes, that's me"
			onConfirm={() => toastFailure(claimGuest())}
			onClose={onClose}
		/>
	);
}
