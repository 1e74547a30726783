import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { Button } from "@lidlift/ui/button";
import { moveFrom } from "../statuses";
import { TagGamesSheet } from "../tags/tag-games-sheet";
import { useShelfActions } from "../use-shelf-actions";

interface SelectionBarProps {
	games: Game[];
	status: ShelfStatus;
	onDone: () => void;
}

export function SelectionBar({
	games,
	status,
	onDone,
}: SelectionBarProps): ReactNode {
	const { move, remove } = useShelfActions();
	// Fixed when the sheet opens, because removing the tag that the shelf is filtered by empties `games`.
	const [gameIdsToTag, setGameIdsToTag] = useState<string[]>();
	const button = {
		size: "small",
		disabled: games.length === 0,
		className: "shrink grow",
	} as const;
	return (
		<View className="native:flex-wrap flex-1 flex-row items-center gap-2.5">
			<Button
				{...button}
				label="Tag"
				icon="tag-outline"
				variant="primary"
				onPress={() => setGameIdsToTag(games.map(({ id }) => id))}
			/>
			<Button
				{...button}
				label={moveFrom[status].label}
				onPress={() => move(games, status).then(onDone)}
			/>
			<Button
				{...button}
				label="Remove"
				variant="danger"
				onPress={() => remove(games, status).then(onDone)}
			/>
			{gameIdsToTag && (
				<TagGamesSheet
					gameIds={gameIdsToTag}
					onClose={() => setGameIdsToTag(undefined)}
				/>
			)}
		</View>
	);
}
