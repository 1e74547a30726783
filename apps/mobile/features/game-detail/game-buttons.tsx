import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import { Button } from "@lidlift/ui/button";
import { moveFrom } from "@/features/shelf/statuses";
import { useAddGame } from "@/features/shelf/use-add-game";

export function GameButtons({
	game,
	entry,
}: {
	game: Game;
	entry?: ShelfEntry;
}): ReactNode {
	const addGame = useAddGame();
	return (
		<View className="gap-2">
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="Log play"
					icon="dice-5"
					variant="primary"
					href={`/log-play?gameId=${game.id}`}
					className="grow px-2"
				/>
				<Button
					label="Ask rules"
					href={`/games/${game.id}/rules`}
					className="px-3"
				/>
				<Button
					label="Guide"
					href={`/games/${game.id}/guide`}
					className="px-3"
				/>
			</View>
			{entry?.status !== "owned" && (
				<View className="flex-row flex-wrap gap-2">
					<Button
						label={entry ? moveFrom.wishlist.label : "Add to shelf"}
						icon="bookshelf"
						onPress={() => addGame(game, "owned")}
						className="grow px-2"
					/>
					{!entry && (
						<Button
							label="Add to wishlist"
							icon="heart-outline"
							onPress={() => addGame(game, "wishlist")}
							className="grow px-2"
						/>
					)}
				</View>
			)}
		</View>
	);
}
