import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { Button } from "@lidlift/ui/button";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { Text } from "@lidlift/ui/text";
import { statusLabels, statusMarks } from "@/features/shelf/statuses";
import { useAddGame } from "@/features/shelf/use-add-game";
import { useLibrary } from "@/lib/library/use-library";

export function RelativeRow({
	game,
	title,
}: {
	game: Game;
	title: string;
}): ReactNode {
	const addGame = useAddGame();
	const status = useLibrary(({ shelf }) => shelf.get(game.id)?.status);
	return (
		<ListRow
			title={title}
			href={`/games/${game.id}`}
			leading={<Cover name={game.name} url={game.coverUrl} size={40} />}
			trailing={
				status !== undefined && (
					<View className="flex-row items-center gap-1">
						<Icon {...statusMarks[status]} size={15} />
						<Text variant="muted" tone={statusMarks[status].tone}>
							{statusLabels[status]}
						</Text>
					</View>
				)
			}
			actions={
				!status && (
					<Button
						label="Add to wishlist"
						aria-label={`Add to wishlist: ${title}`}
						size="small"
						onPress={() => addGame(game, "wishlist")}
					/>
				)
			}
		/>
	);
}
