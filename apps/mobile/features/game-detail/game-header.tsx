import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { describeYear } from "@lidlift/core/shelf/describe-facts";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import { Cover } from "@lidlift/ui/cover";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Text } from "@lidlift/ui/text";
import { EditableCover } from "@/features/covers/editable-cover";
import { GameFactsInFull } from "@/features/games/game-facts-in-full";
import { statusLabels } from "@/features/shelf/statuses";
import { GameTags } from "./game-tags";

function getTitleVariant({ length }: string) {
	if (length > 60) return "strong";
	return length > 24 ? "heading" : "title";
}

export function GameHeader({
	game,
	entry,
}: {
	game: Game;
	entry?: ShelfEntry;
}): ReactNode {
	const { width } = useWindowDimensions();
	const coverSize = useWide() ? 168 : Math.min(120, Math.round(width * 0.31));
	const overline = [
		game.year && describeYear(game.year),
		game.isExpansion && "Expansion",
		entry ? statusLabels[entry.status] : "Not on your shelf",
	];
	return (
		<View className="flex-row gap-4">
			{entry ? (
				<EditableCover game={game} size={coverSize} />
			) : (
				<Cover name={game.name} url={game.coverUrl} size={coverSize} />
			)}
			<View className="flex-1 justify-end gap-1">
				<Text variant="label">{overline.filter(Boolean).join(" · ")}</Text>
				<Text variant={getTitleVariant(game.name)} level={1}>
					{game.name}
				</Text>
				<GameFactsInFull game={game} />
				{entry && (
					<View className="-mb-2 -mt-1">
						<GameTags entry={entry} />
					</View>
				)}
			</View>
		</View>
	);
}
