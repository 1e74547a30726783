import dayjs from "dayjs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";

export function DateTile({
	startsAt,
	isLarge,
}: {
	startsAt: string;
	isLarge?: boolean;
}): ReactNode {
	return (
		<View
			accessible
			role="img"
			aria-label={formatDate(startsAt, "weekdayWithYear")}
			className={cn(
				"items-center border border-line bg-card px-2",
				isLarge ? "min-w-[72px] py-2" : "min-w-14 py-1",
			)}
		>
			{isLarge && (
				<Text variant="label">{formatDate(startsAt, "weekdayOnly")}</Text>
			)}
			<Text
				variant="figure"
				className={cn(isLarge && "text-[32px] leading-[42px]")}
			>
				{dayjs(startsAt).date()}
			</Text>
			<Text variant="label">{formatDate(startsAt, "month")}</Text>
		</View>
	);
}
