import type { ReactNode } from "react";
import { View } from "react-native";
import type { GameFacts as Facts } from "@lidlift/core/games/schemas";
import { describeFacts } from "@lidlift/core/shelf/describe-facts";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";

export function GameFacts({ game }: { game: Facts }): ReactNode {
	const hasPlayers = game.minPlayers !== null || game.maxPlayers !== null;
	return (
		<View className="flex-row items-center gap-1.5">
			{hasPlayers && (
				<Icon name="account-multiple" tone="muted" size={13} label="Players" />
			)}
			<Text variant="mono" className="shrink">
				{describeFacts(game) || "No details yet"}
			</Text>
		</View>
	);
}
