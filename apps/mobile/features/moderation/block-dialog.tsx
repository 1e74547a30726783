import type { ReactNode } from "react";
import { moderationRoutes } from "@lidlift/core/moderation/routes";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Dialog } from "@lidlift/ui/dialog";
import { getFirstName } from "@/features/people/first-name";
import { useFriendMutation } from "@/features/people/use-friend-mutation";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";

interface BlockDialogProps {
	person: Pick<PublicProfile, "id" | "displayName">;
	onBlocked?: () => void;
	onClose: () => void;
}

export function BlockDialog({
	person,
	onBlocked,
	onClose,
}: BlockDialogProps): ReactNode {
	const name = getFirstName(person);
	const isFriend = useLibrary(({ people }) => people.get(person.id)?.isFriend);
	const isHousemate = useLibrary(({ account }) =>
		account.household?.memberIds.includes(person.id),
	);
	const block = useFriendMutation(async () => {
		await api.call(moderationRoutes.blockPerson, { params: { id: person.id } });
		onClose();
		onBlocked?.();
		return `Blocked ${name}`;
	});
	const sentences = [
		`${name} won't be able to find you, send you a request, tag you or invite you, and won't be told.`,
		isFriend && "You'll no longer be friends. Your past plays stay.",
		isHousemate &&
			"You'll share a shelf until one of you leaves the household.",
		"You can unblock people in Settings.",
	];

	return (
		<Dialog
			open
			title={`Block ${name}?`}
			message={sentences.filter(Boolean).join(" ")}
			confirmLabel="Block"
			danger
			busy={block.isPending}
			onConfirm={() => block.mutate()}
			onClose={onClose}
		/>
	);
}
