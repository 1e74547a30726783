import type { ReactNode } from "react";
import { View } from "react-native";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Text } from "@lidlift/ui/text";
import { ProfileAvatar } from "@/features/people/player-avatar";

interface PersonRowProps {
	person: PublicProfile;
	/** Buttons. They wrap below the name when the row is too narrow. */
	children: ReactNode;
}

export function PersonRow({ person, children }: PersonRowProps): ReactNode {
	return (
		<View className="flex-row flex-wrap items-center justify-end gap-2 border-b border-line py-2.5">
			<View className="min-w-[128px] flex-1 flex-row items-center gap-3">
				<ProfileAvatar profile={person} size={44} />
				<View className="flex-1">
					<Text variant="strong" numberOfLines={1}>
						{person.displayName}
					</Text>
					<Text variant="mono" numberOfLines={2}>
						@{person.handle}
					</Text>
				</View>
			</View>
			<View className="flex-row items-center gap-2">{children}</View>
		</View>
	);
}
