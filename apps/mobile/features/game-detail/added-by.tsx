import type { ReactNode } from "react";
import { View } from "react-native";
import { profilePlayer } from "@lidlift/core/plays/seats";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { describeAddition, useAdder } from "@/features/shelf/use-adder";
import { useToday } from "@/lib/use-today";

/** Renders nothing unless the shelf is shared. */
export function AddedBy({ entry }: { entry: ShelfEntry }): ReactNode {
	const today = useToday();
	const adder = useAdder(entry.addedBy);
	if (!adder || !entry.addedBy) return null;
	return (
		<View className="flex-row items-center gap-2">
			<PlayerAvatar player={profilePlayer(entry.addedBy)} size={24} />
			<Text variant="muted" className="shrink">
				{describeAddition(entry.addedAt, today, adder)}
			</Text>
		</View>
	);
}
