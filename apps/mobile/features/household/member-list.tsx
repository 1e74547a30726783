import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SectionLabel } from "@lidlift/ui/section-label";
import { useMembers, type Member } from "@/features/people/use-members";
import { MemberRow } from "./member-row";
import { RemoveDialog } from "./remove-dialog";

export function MemberList({ canRemove }: { canRemove: boolean }): ReactNode {
	const members = useMembers();
	const [memberToRemove, setMemberToRemove] = useState<Member>();
	return (
		<View>
			<SectionLabel>Members</SectionLabel>
			{members.map((member) => (
				<MemberRow
					key={member.id}
					member={member}
					onRemove={
						canRemove && !member.isYou
							? () => setMemberToRemove(member)
							: undefined
					}
				/>
			))}
			{memberToRemove && (
				<RemoveDialog
					member={memberToRemove}
					onClose={() => setMemberToRemove(undefined)}
				/>
			)}
		</View>
	);
}
