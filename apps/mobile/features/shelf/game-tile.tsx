import type { Game } from "@lidlift/core/shapes/game";
import { describeFacts } from "@lidlift/core/shelf/describe-facts";
import { Cover } from "@lidlift/ui/cover";
import { Text } from "@lidlift/ui/text";
import { Touchable, type TouchableProps } from "@lidlift/ui/touchable";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GameName } from "./game-name";

interface GameTileProps extends Omit<TouchableProps, "children" | "className"> {
	game: Game;
	favorite?: boolean;
	showYear?: boolean;
	note?: string;
	/** Over the cover's top right corner. */
	corner?: ReactNode;
}

export function GameTile({
	game,
	favorite,
	showYear,
	note,
	corner,
	...press
}: GameTileProps): ReactNode {
	return (
		<View className="px-2 pb-5">
			<Touchable className="gap-2 web:hover:opacity-80" {...press}>
				<Cover name={game.name} url={game.coverUrl} />
				<View className="gap-0.5">
					<GameName
						name={game.name}
						year={showYear ? game.year : null}
						favorite={favorite}
					/>
					<Text variant="mono" className="tracking-[-0.3px]">
						{describeFacts(game)}
					</Text>
					{note ? (
						<Text variant="muted" className="text-[13px]">
							{note}
						</Text>
					) : null}
				</View>
				{corner ? (
					<View className="absolute right-0 top-0 min-w-7 items-center bg-background p-1">
						{corner}
					</View>
				) : null}
			</Touchable>
		</View>
	);
}
