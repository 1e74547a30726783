import { plural } from "@lidlift/core/words";
import { Avatar } from "@lidlift/ui/avatar";
import { Badge } from "@lidlift/ui/badge";
import { IconButton } from "@lidlift/ui/icon-button";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLibrary } from "@/lib/library/use-library";
import { BefriendButton } from "./befriend-button";
import { RemoveDialog } from "./remove-dialog";
import { useMembers, type Member } from "./use-members";

export function MemberList({ canRemove }: { canRemove: boolean }): ReactNode {
	const members = useMembers();
	const shelf = useLibrary((library) => library.shelf);
	const [removing, setRemoving] = useState<Member>();
	const addedBy = ({ id }: Member) =>
		[...shelf.values()].filter((entry) => entry.addedBy === id).length;

	return (
		<View>
			<SectionLabel>Members</SectionLabel>
			{members.map((member) => (
				<ListRow
					key={member.id}
					leading={
						<Avatar
							name={member.displayName}
							tone={member.isYou ? "accent" : "friend"}
						/>
					}
					title={
						member.isYou ? `${member.displayName} (you)` : member.displayName
					}
					subtitle={
						<View className="flex-row flex-wrap items-center gap-x-2">
							{member.isOwner && (
								<Badge label="Owner" icon="key-variant" tone="accent" />
							)}
							<Text variant="muted">
								Added {plural(addedBy(member), "game")}
							</Text>
						</View>
					}
					actions={
						!member.isYou && (
							<>
								{!member.isFriend && <BefriendButton member={member} />}
								{canRemove && (
									<IconButton
										icon="account-remove-outline"
										tone="muted"
										label={`Remove ${member.displayName}`}
										onPress={() => setRemoving(member)}
									/>
								)}
							</>
						)
					}
				/>
			))}
			{removing && (
				<RemoveDialog
					member={removing}
					onClose={() => setRemoving(undefined)}
				/>
			)}
		</View>
	);
}
