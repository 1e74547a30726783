import type { ReactNode } from "react";
import { View } from "react-native";
import { PLAYER_COLORS } from "@lidlift/core/guests/player-colors";
import type { Night } from "@lidlift/core/nights/schemas";
import { listInitials } from "@lidlift/core/people/initials";
import { Avatar } from "@lidlift/ui/avatar";

interface AttendeeAvatarsProps {
	night: Night;
	attendeeIds: readonly string[];
	size: number;
}

/** Colors follow the order of replies, because a visitor has no library to take them from. */
export function AttendeeAvatars({
	night,
	attendeeIds,
	size,
}: AttendeeAvatarsProps): ReactNode {
	const attendees = night.attendees.filter(({ id }) =>
		attendeeIds.includes(id),
	);
	if (attendees.length === 0) return null;
	return (
		<View
			accessible
			role="img"
			aria-label={attendees.map(({ name }) => name).join(", ")}
			className="shrink flex-row flex-wrap gap-1"
		>
			{attendees.map((attendee) => {
				const colorIndex =
					night.attendees.indexOf(attendee) % PLAYER_COLORS.length;
				const color =
					attendee.id === night.viewerAttendeeId
						? "violet"
						: (PLAYER_COLORS[colorIndex] ?? "gray");
				return (
					<Avatar
						key={attendee.id}
						initials={listInitials(attendee.name)[0]}
						color={color}
						size={size}
					/>
				);
			})}
		</View>
	);
}
