import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SectionLabel } from "@lidlift/ui/section-label";
import { MemberRow } from "./member-row";
import { RemoveDialog } from "./remove-dialog";
import { useMembers, type Member } from "./use-members";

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
