import type { ReactNode } from "react";
import { householdRoutes } from "@lidlift/core/household/routes";
import { Dialog } from "@lidlift/ui/dialog";
import { getFirstName } from "@/features/people/first-name";
import type { Member } from "@/features/people/use-members";
import { api } from "@/lib/api";
import { useHouseholdChange } from "./use-household-change";

export function RemoveDialog({
	member,
	onClose,
}: {
	member: Member;
	onClose: () => void;
}): ReactNode {
	const firstName = getFirstName(member);
	const remove = useHouseholdChange(
		() => api.call(householdRoutes.removeMember, { params: { id: member.id } }),
		`${firstName} was removed`,
		onClose,
	);
	return (
		<Dialog
			open
			title={`Remove ${firstName}?`}
			message="They get back the games that they brought or added, and the shared shelf keeps its copies. A membership stays with the household. The invite code changes, so they can't rejoin with it."
			confirmLabel="Remove"
			danger
			busy={remove.isPending}
			error={remove.error?.message}
			onConfirm={remove.mutate}
			onClose={onClose}
		/>
	);
}
