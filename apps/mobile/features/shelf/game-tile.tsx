import type { ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { describeFacts } from "@lidlift/core/shelf/describe-facts";
import { Box } from "@lidlift/ui/box";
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
		<Box className="px-2 pb-5">
			<Touchable className="gap-2 web:hover:opacity-80" {...press}>
				<Cover name={game.name} url={game.coverUrl} />
				<Box className="gap-0.5">
					<Box className="flex-row items-start gap-1.5">
						<Box className="flex-1">
							<GameName
								name={game.name}
								year={showYear ? game.year : null}
								favorite={favorite}
							/>
						</Box>
						{trailing}
					</Box>
					<Text variant="mono" className="tracking-[-0.3px]">
						{describeFacts(game)}
					</Text>
					{note ? (
						<Text variant="muted" numberOfLines={2} className="text-[13px]">
							{note}
						</Text>
					) : null}
				</Box>
			</Touchable>
		</Box>
	);
}
