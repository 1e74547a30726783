import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { describeAttendance } from "@lidlift/core/nights/attendees";
import type { Answer, Attendee, Night } from "@lidlift/core/nights/schemas";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { AttendeeAvatars } from "./attendee-avatars";

const MAX_AVATAR_COUNT = 4;
const ANSWER_LABELS: Record<Answer, string> = {
	yes: "Coming",
	maybe: "Maybe",
	no: "Can't come",
};

export function describeAnswer(answer: Answer | null): string {
	return answer ? ANSWER_LABELS[answer] : "Yet to reply";
}

interface AttendanceProps {
	night: Night;
	renderActions?: (attendee: Attendee) => ReactNode;
}

/** A summary of the replies that expands to the full list. */
export function Attendance({
	night,
	renderActions,
}: AttendanceProps): ReactNode {
	const [isExpanded, setExpanded] = useState(false);
	const { attendees } = night;
	const [host] = attendees;
	const hostName =
		host && host.id !== night.viewerAttendeeId ? host.name : "you";
	const comingIds = attendees
		.filter(({ answer }) => answer === "yes")
		.map(({ id }) => id);

	return (
		<View>
			<Touchable
				aria-expanded={isExpanded}
				onPress={() => setExpanded(!isExpanded)}
				className="min-h-11 flex-row items-center gap-2.5"
			>
				<AttendeeAvatars
					night={night}
					attendeeIds={comingIds.slice(0, MAX_AVATAR_COUNT)}
					size={34}
				/>
				<Text variant="muted" className="flex-1">
					{describeAttendance(attendees, hostName)}
				</Text>
				<Icon name={isExpanded ? "chevron-up" : "chevron-down"} tone="muted" />
			</Touchable>
			{isExpanded &&
				attendees.map((attendee) => (
					<ListRow
						key={attendee.id}
						title={attendee.name}
						subtitle={
							attendee.isHost ? "Host" : describeAnswer(attendee.answer)
						}
						leading={
							<AttendeeAvatars
								night={night}
								attendeeIds={[attendee.id]}
								size={34}
							/>
						}
						actions={renderActions?.(attendee)}
					/>
				))}
		</View>
	);
}
