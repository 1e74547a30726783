import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../lib/use-announcement";
import { Icon } from "./icon";
import { Text } from "./text";

export function FieldError({
	message,
	id,
}: {
	message?: string | null;
	id?: string;
}): ReactNode {
	useAnnouncement(message);

	if (!message) return null;
	return (
		<View role="alert" accessible id={id} className="flex-row gap-1.5">
			<View className="pt-0.5">
				<Icon name="alert-circle-outline" tone="danger" size={16} />
			</View>
			<Text variant="muted" tone="danger" className="flex-1">
				{message}
			</Text>
		</View>
	);
}
