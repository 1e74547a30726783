import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { Touchable } from "@lidlift/ui/touchable";
import { CoverSheet } from "./cover-sheet";

export function EditableCover({
	game,
	size,
}: {
	game: Game;
	size: number;
}): ReactNode {
	const [isEditing, setIsEditing] = useState(false);
	return (
		<>
			<Touchable
				aria-label="Change cover"
				onPress={() => setIsEditing(true)}
				className="self-start"
			>
				<Cover name={game.name} url={game.coverUrl} size={size} />
				<View className="absolute right-0 top-0 bg-black/60 p-1">
					<Icon name="camera-outline" tone="white" size={16} />
				</View>
			</Touchable>
			{isEditing && (
				<CoverSheet game={game} onClose={() => setIsEditing(false)} />
			)}
		</>
	);
}
