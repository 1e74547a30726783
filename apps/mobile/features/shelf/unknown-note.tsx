import type { ReactNode } from "react";
import { View } from "react-native";
import type { Filters } from "@lidlift/core/shelf/filters";
import { plural } from "@lidlift/core/words";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";

/** Says how many games a filter left out for want of a value. */
export function UnknownNote({
	count,
	filters,
}: {
	count: number;
	filters: Filters;
}): ReactNode {
	if (count === 0) return null;
	const values = [
		filters.players && "player count",
		filters.bestAt && "best player count",
		filters.maxMinutes && "playtime",
		filters.difficulty && "difficulty",
	];
	return (
		<View className="flex-row items-center gap-1.5">
			<Icon name="help-box-outline" tone="muted" size={16} />
			<Text variant="muted" className="shrink text-[13px]">
				{plural(count, "game")} left out: {values.filter(Boolean).join(" or ")}{" "}
				unknown
			</Text>
		</View>
	);
}
