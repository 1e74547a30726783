import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { expansionName } from "@lidlift/core/shelf/expansion-name";
import { Cover } from "@lidlift/ui/cover";
import type { Tone } from "@lidlift/ui/lib/colors";
import { Text } from "@lidlift/ui/text";
import { Touchable, type TouchableProps } from "@lidlift/ui/touchable";
import { GameFacts } from "./game-facts";
import { GameName } from "./game-name";

interface GameRowProps extends Omit<TouchableProps, "children" | "className"> {
	game: Game;
	favorite?: boolean;
	/** Tells namesakes apart. */
	showYear?: boolean;
	/** A third line. */
	note?: string;
	noteTone?: Tone;
	/** Inside the tappable part. */
	trailing?: ReactNode;
	/** Buttons of their own, beside the tappable part. */
	actions?: ReactNode;
	/** Below the row, above its divider. */
	footer?: ReactNode;
	/** Set when the row is nested under this game, whose name it then omits. */
	baseGame?: Game;
}

/** Opens the game, unless it is given an `onPress` or another `href`. */
export function GameRow({
	game,
	favorite,
	showYear,
	note,
	noteTone,
	trailing,
	actions,
	footer,
	baseGame,
	...press
}: GameRowProps): ReactNode {
	return (
		<View
			className={
				baseGame ? "ml-6 border-b border-line" : "border-b border-line"
			}
		>
			<View className="flex-row items-center gap-2">
				<Touchable
					href={press.onPress ? undefined : `/games/${game.id}`}
					className="flex-1 flex-row items-center gap-3 py-[9px] web:hover:opacity-80"
					{...press}
				>
					<Cover
						name={game.name}
						url={game.coverUrl}
						size={baseGame ? 32 : 56}
					/>
					<View className="flex-1 gap-1">
						<GameName
							name={
								baseGame ? expansionName(game.name, baseGame.name) : game.name
							}
							year={showYear ? game.year : null}
							favorite={favorite}
						/>
						<GameFacts game={game} />
						{note ? (
							<Text
								variant="muted"
								tone={noteTone}
								numberOfLines={2}
								className="text-[13px] leading-[16px]"
							>
								{note}
							</Text>
						) : null}
					</View>
					{trailing}
				</Touchable>
				{actions}
			</View>
			{footer}
		</View>
	);
}
