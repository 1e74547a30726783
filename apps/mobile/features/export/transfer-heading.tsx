import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";

interface TransferHeadingProps {
	icon: IconName;
	title: string;
	caption: string;
}

export function TransferHeading({
	icon,
	title,
	caption,
}: TransferHeadingProps): ReactNode {
	return (
		<View className="flex-row items-center gap-3">
			<View className="h-11 w-11 items-center justify-center bg-tint">
				<Icon name={icon} tone="accent" size={24} />
			</View>
			<View className="flex-1">
				<Text variant="strong" level={2} numberOfLines={2}>
					{title}
				</Text>
				<Text variant="mono">{caption}</Text>
			</View>
		</View>
	);
}
