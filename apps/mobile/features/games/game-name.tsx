import type { ReactNode } from "react";
import { View } from "react-native";
import { describeYear } from "@lidlift/core/shelf/describe-facts";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";

interface GameNameProps {
	name: string;
	year?: number | null;
	favorite?: boolean;
	compact?: boolean;
}

export function GameName({
	name,
	year,
	favorite,
	compact,
}: GameNameProps): ReactNode {
	const title = (
		<Text
			variant="strong"
			numberOfLines={2}
			className={
				compact
					? "mt-1 shrink text-[13px] leading-[16px]"
					: "shrink text-[15px] leading-[20px]"
			}
		>
			{name}
			{year ? <Text variant="mono"> {describeYear(year)}</Text> : null}
		</Text>
	);
	if (!favorite) return title;
	return (
		<View className="flex-row items-center gap-1">
			{title}
			<Icon name="star" tone="win" size={15} label="Favorite" />
		</View>
	);
}
