import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { describeFacts } from "@lidlift/core/shelf/describe-facts";
import { Cover } from "@lidlift/ui/cover";
import { Text } from "@lidlift/ui/text";
import { Touchable, type TouchableProps } from "@lidlift/ui/touchable";
import { GameName } from "./game-name";

interface GameTileProps extends Omit<TouchableProps, "children" | "className"> {
	game: Game;
	favorite?: boolean;
	showYear?: boolean;
	note?: string;
	/** Beside the name. */
	trailing?: ReactNode;
}

export function GameTile({
	game,
	favorite,
	showYear,
	note,
	trailing,
	...press
}: GameTileProps): ReactNode {
	return (
		<View className="px-2 pb-5">
			<Touchable className="gap-2 web:hover:opacity-80" {...press}>
				<Cover name={game.name} url={game.coverUrl} />
				<View className="gap-0.5">
					<View className="flex-row items-start gap-1.5">
						<View className="flex-1">
							<GameName
								name={game.name}
								year={showYear ? game.year : null}
								favorite={favorite}
							/>
						</View>
						{trailing}
					</View>
					<Text variant="mono" className="tracking-[-0.3px]">
						{describeFacts(game)}
					</Text>
					{note ? (
						<Text variant="muted" numberOfLines={2} className="text-[13px]">
							{note}
						</Text>
					) : null}
				</View>
			</Touchable>
		</View>
	);
}
