import type { ReactNode } from "react";
import { householdRoutes } from "@lidlift/core/household/routes";
import { Dialog } from "@lidlift/ui/dialog";
import { Notice } from "@lidlift/ui/notice";
import { useMembership } from "@/features/membership/use-membership";
import { useMembers } from "@/features/people/use-members";
import { api } from "@/lib/api";
import { useHouseholdChange } from "./use-household-change";

function membershipWarning(pays: boolean, isLast: boolean): string {
	if (!pays) return "You lose the membership's benefits.";
	return isLast
		? "You pay for this membership, and it stops with the household. Restore your purchase afterwards to use it again."
		: "You pay for this membership, and it stays with the household. You lose its benefits, and the store goes on charging you until you cancel there.";
}

export function LeaveDialog({ onClose }: { onClose: () => void }): ReactNode {
	const members = useMembers();
	const { active, details } = useMembership();
	const heir = members.find(({ isYou }) => !isYou);
	const isOwner = members.some((member) => member.isYou && member.isOwner);
	const leave = useHouseholdChange(
		() => api.call(householdRoutes.leaveHousehold, {}),
		"You left the household",
		onClose,
	);
	return (
		<Dialog
			open
			title="Leave the household?"
			message={
				heir
					? "You get back the games that you brought or added, and any that you kept aside. The shared shelf keeps its copies. Your ratings, notes and plays stay yours."
					: "You're the last one here, so the household ends and its whole shelf becomes yours, along with any games that you kept aside."
			}
			confirmLabel="Leave"
			danger
			// Until the answer comes, we can't tell whether a buyer must be warned.
			busy={leave.isPending || (active && details.isPending)}
			error={leave.error?.message}
			onConfirm={leave.mutate}
			onClose={onClose}
		>
			{heir && isOwner && (
				<Notice
					icon="key-variant"
					message={`${heir.displayName} becomes the owner.`}
				/>
			)}
			{active && (
				<Notice
					tone="win"
					icon="alert-outline"
					message={membershipWarning(details.data?.boughtByYou ?? false, !heir)}
				/>
			)}
		</Dialog>
	);
}
