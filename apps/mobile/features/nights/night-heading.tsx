import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import { describeStartInHostZone } from "@lidlift/core/nights/night-time";
import type { NightDetails } from "@lidlift/core/nights/schemas";
import { plural } from "@lidlift/core/words";
import { Notice } from "@lidlift/ui/notice";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { saveRemoteFile } from "@/lib/files/save-file";
import { toastFailure } from "@/lib/toast-failure";
import { DateTile } from "./date-tile";

function describeDuration(minutes: number): string {
	return minutes % 60 === 0
		? plural(minutes / 60, "hour")
		: plural(minutes, "minute");
}

function isHostClockDifferent({ startsAt, timeZone }: NightDetails): boolean {
	const start = new Date(startsAt);
	return (
		start.toLocaleString("en-GB") !==
		start.toLocaleString("en-GB", { timeZone })
	);
}

export function NightHeading({
	night,
	calendarPath,
}: {
	night: NightDetails;
	calendarPath: string;
}): ReactNode {
	const isOtherZone = isHostClockDifferent(night);
	const time =
		formatDate(night.startsAt, "time") + (isOtherZone ? " your time" : "");
	return (
		<>
			<View className="flex-row items-start gap-4">
				<DateTile startsAt={night.startsAt} isLarge />
				<View className="flex-1">
					<Text
						variant="title"
						level={1}
						className="text-[26px] leading-[32px]"
					>
						{night.title}
					</Text>
					<Text tone="muted">{`${time} · about ${describeDuration(night.durationMin)}`}</Text>
					{isOtherZone && (
						<Text variant="muted">{`For the host: ${describeStartInHostZone(night)}`}</Text>
					)}
					{night.place !== null && <Text selectable>{night.place}</Text>}
					{!night.isCancelled && (
						<TextButton
							label="Add to calendar"
							icon="calendar-plus"
							className="-mb-2 self-start"
							onPress={() =>
								toastFailure(
									saveRemoteFile(
										{ name: "game-night.ics", type: "ics" },
										calendarPath,
									),
								)
							}
						/>
					)}
				</View>
			</View>
			{night.isCancelled && (
				<Notice
					tone="danger"
					icon="calendar-remove"
					message="This game night was cancelled."
				/>
			)}
		</>
	);
}
