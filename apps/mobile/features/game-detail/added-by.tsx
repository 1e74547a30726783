import type { ReactNode } from "react";
import { View } from "react-native";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import { Avatar } from "@lidlift/ui/avatar";
import { Text } from "@lidlift/ui/text";
import { describeAddition, useAdder } from "@/features/shelf/use-adder";
import { useToday } from "@/lib/use-today";

/** Renders nothing unless the shelf is shared. */
export function AddedBy({ entry }: { entry: ShelfEntry }): ReactNode {
	const today = useToday();
	const adder = useAdder(entry.addedBy);
	if (!adder) return null;
	return (
		<View className="flex-row items-center gap-2">
			<Avatar
				name={adder.displayName}
				size={24}
				tone={adder.isCurrentUser ? "accent" : "friend"}
			/>
			<Text variant="muted" className="shrink">
				{describeAddition(entry.addedAt, today, adder)}
			</Text>
		</View>
	);
}
