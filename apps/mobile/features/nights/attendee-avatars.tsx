import { use, type ReactNode } from "react";
import { View } from "react-native";
import { PLAYER_COLORS } from "@lidlift/core/guests/player-colors";
import { toNightPlayer } from "@lidlift/core/nights/night-plays";
import type { Attendee, Night } from "@lidlift/core/nights/schemas";
import { listInitials } from "@lidlift/core/people/initials";
import { Avatar } from "@lidlift/ui/avatar";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { useLibrary } from "@/lib/library/use-library";
import { ReplicaContext } from "@/lib/library/use-replica";

interface AttendeeAvatarsProps {
	night: Night;
	attendeeIds: readonly string[];
	size: number;
}

function LibraryAvatar({
	attendee,
	size,
}: {
	attendee: Attendee;
	size: number;
}): ReactNode {
	const library = useLibrary();
	return <PlayerAvatar player={toNightPlayer(attendee, library)} size={size} />;
}

/** Known players keep their colors. On a public page, and for other attendees, colors follow the order of replies. */
export function AttendeeAvatars({
	night,
	attendeeIds,
	size,
}: AttendeeAvatarsProps): ReactNode {
	const hasLibrary = use(ReplicaContext) !== null;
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
				if (hasLibrary && (attendee.profile || attendee.guestId))
					return (
						<LibraryAvatar key={attendee.id} attendee={attendee} size={size} />
					);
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
