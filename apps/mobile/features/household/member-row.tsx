import type { ReactNode } from "react";
import { View } from "react-native";
import { plural } from "@lidlift/core/words";
import { Badge } from "@lidlift/ui/badge";
import { IconButton } from "@lidlift/ui/icon-button";
import { Text } from "@lidlift/ui/text";
import { BefriendButton } from "@/features/people/befriend-button";
import { ProfileAvatar } from "@/features/people/player-avatar";
import type { Member } from "@/features/people/use-members";
import { useLibrary } from "@/lib/library/use-library";

interface MemberRowProps {
	member: Member;
	onRemove?: () => void;
}

function MemberStatus({ member }: { member: Member }): ReactNode {
	if (member.isYou) return <Badge label="You" />;
	if (member.isFriend) return <Badge label="Friend" tone="friend" />;
	return <BefriendButton member={member} />;
}

export function MemberRow({ member, onRemove }: MemberRowProps): ReactNode {
	const shelf = useLibrary((library) => library.shelf);
	const addedCount = [...shelf.values()].filter(
		({ addedBy }) => addedBy === member.id,
	).length;

	return (
		<View className="flex-row items-start gap-3 border-b border-line py-2.5">
			<ProfileAvatar profile={member} size={44} />
			{/* On a narrow screen the status wraps below the name. */}
			<View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
				<View className="shrink grow basis-28 gap-0.5">
					<Text numberOfLines={1} className="font-medium">
						{member.displayName}
					</Text>
					<View className="flex-row flex-wrap items-center gap-x-2">
						{member.isOwner && (
							<Badge label="Owner" icon="key-variant" tone="accent" />
						)}
						<Text variant="muted">
							{addedCount > 0
								? `Added ${plural(addedCount, "game")}`
								: "No games yet"}
						</Text>
					</View>
				</View>
				<MemberStatus member={member} />
			</View>
			{onRemove && (
				<IconButton
					icon="account-remove-outline"
					tone="muted"
					label={`Remove ${member.displayName}`}
					onPress={onRemove}
				/>
			)}
		</View>
	);
}
