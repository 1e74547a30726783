import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

export function TonightLink(): ReactNode {
	return (
		<View>
			<Touchable
				href="/tonight"
				className="flex-row items-center gap-3 border border-accent bg-tint p-3 web:hover:opacity-90"
			>
				<View className="h-11 w-11 items-center justify-center bg-primary">
					<Icon name="weather-night" tone="white" size={24} />
				</View>
				<View className="flex-1">
					<Text variant="strong">Tonight</Text>
					<Text variant="muted">What can we all play?</Text>
				</View>
				<Icon name="chevron-right" tone="accent" />
			</Touchable>
			<ListRow
				href="/nights"
				icon="calendar-star"
				title="Game nights"
				subtitle="Invite, vote and see who brings what"
			/>
		</View>
	);
}
