import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import type { SharedGame } from "@lidlift/core/shared-pages/schemas";
import { describeSharedGame } from "@lidlift/core/shared-pages/shared-games";
import { Badge } from "@lidlift/ui/badge";
import { Button } from "@lidlift/ui/button";
import { Cover } from "@lidlift/ui/cover";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { GameFactsInFull } from "@/features/games/game-facts-in-full";

interface SharedGameSheetProps {
	item: SharedGame;
	onClose: () => void;
}

export function SharedGameSheet({
	item,
	onClose,
}: SharedGameSheetProps): ReactNode {
	const { game, tags } = item;
	const status = describeSharedGame(item);
	return (
		<Sheet
			open
			title={game.year ? `${game.name} (${game.year})` : game.name}
			onClose={onClose}
		>
			<View className="flex-row gap-4">
				<Cover name={game.name} url={game.coverUrl} size={112} />
				<View className="flex-1 gap-1.5">
					{status !== "" && <Text tone="accent">{status}</Text>}
					<GameFactsInFull game={game} />
				</View>
			</View>
			{tags.length > 0 && (
				<View className="flex-row flex-wrap gap-1.5">
					{tags.map((tag) => (
						<Badge key={tag} label={tag} />
					))}
				</View>
			)}
			{game.externalId !== null && (
				<Button
					label="See on BoardGameGeek"
					icon="open-in-new"
					href={`https://boardgamegeek.com/boardgame/${encodeURIComponent(game.externalId)}`}
					follow={(url) => void Linking.openURL(url)}
				/>
			)}
		</Sheet>
	);
}
