import type { ReactNode } from "react";
import { View } from "react-native";
import { limits } from "@lidlift/core/limits";
import { Card } from "@lidlift/ui/card";
import { Icon } from "@lidlift/ui/icon";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { ProfileAvatar } from "./player-avatar";
import { useMembers, type Member } from "./use-members";

function Seat({ member }: { member: Member | undefined }): ReactNode {
	return (
		<View aria-hidden className="flex-1 items-center gap-1">
			<View className="h-4">
				{member?.isOwner && <Icon name="key-variant" tone="accent" size={16} />}
			</View>
			{member ? (
				<ProfileAvatar profile={member} size={48} />
			) : (
				<View className="h-12 w-12 items-center justify-center rounded-full border border-dashed border-muted">
					<Icon name="seat-outline" tone="muted" />
				</View>
			)}
			<Text
				variant="muted"
				tone={member ? "text" : "muted"}
				numberOfLines={1}
				className="max-w-full text-[13px]"
			>
				{member?.isYou ? "You" : (member?.displayName.split(" ")[0] ?? "Free")}
			</Text>
		</View>
	);
}

/** The household's seats, drawn. `children` stand under them, as on the table. */
export function Seats({
	label,
	children,
}: {
	label: string;
	children?: ReactNode;
}): ReactNode {
	const members = useMembers();
	const names = members.map(({ displayName, isOwner }) =>
		isOwner ? `${displayName} (owner)` : displayName,
	);
	return (
		<Card className="gap-1">
			<SectionLabel
				trailing={
					<Text variant="mono">
						{members.length} of {limits.householdSize} seats
					</Text>
				}
			>
				{label}
			</SectionLabel>
			<View
				accessible
				role="img"
				aria-label={`Seats taken by ${names.join(", ")}`}
				className="flex-row gap-1"
			>
				{Array.from({ length: limits.householdSize }, (_, seat) => (
					<Seat key={seat} member={members[seat]} />
				))}
			</View>
			{children}
		</Card>
	);
}
