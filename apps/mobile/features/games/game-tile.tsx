import type { ReactNode } from "react";
import { PixelRatio, View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { describeFacts } from "@lidlift/core/shelf/describe-facts";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import type { Tone } from "@lidlift/ui/lib/colors";
import { fitCoverTitle } from "@lidlift/ui/lib/cover-title";
import { Text } from "@lidlift/ui/text";
import { Touchable, type TouchableProps } from "@lidlift/ui/touchable";
import { GameName } from "./game-name";

interface GameTileProps extends Omit<TouchableProps, "children" | "className"> {
	game: Game;
	/** About how wide the cover is. */
	size: number;
	favorite?: boolean;
	showYear?: boolean;
	note?: string;
	noteTone?: Tone;
	/** In the cover's corner. */
	trailing?: ReactNode;
}

/** Takes an equal share of its row. */
export function GameTile({
	game,
	size,
	favorite,
	showYear,
	note,
	noteTone,
	trailing,
	...press
}: GameTileProps): ReactNode {
	// The drawn title is the tile's name, unless it is covered, cut off, ambiguous or smaller than the user's text.
	const showsName =
		game.coverUrl !== null ||
		showYear ||
		fitCoverTitle(game.name, size).mayOverflow ||
		PixelRatio.getFontScale() > 1;
	return (
		<Touchable className="min-w-0 flex-1 web:hover:opacity-80" {...press}>
			<Cover
				name={game.name}
				url={game.coverUrl}
				estimatedSize={size}
				titleMode={showsName ? "decorative" : "label"}
			/>
			{showsName && (
				<GameName compact name={game.name} year={showYear ? game.year : null} />
			)}
			<Text
				variant="mono"
				className={cn("text-[11px] tracking-[-0.2px]", !showsName && "mt-1")}
			>
				{describeFacts({ ...game, difficulty: null })}
			</Text>
			{note ? (
				<Text
					variant="muted"
					tone={noteTone}
					numberOfLines={3}
					className="text-[13px] leading-[16px]"
				>
					{note}
				</Text>
			) : null}
			{favorite || trailing ? (
				<View className="absolute right-0 top-0 flex-row items-center gap-1 bg-background px-1.5 py-1">
					{favorite && (
						<Icon name="star" tone="win" size={14} label="Favorite" />
					)}
					{trailing}
				</View>
			) : null}
		</Touchable>
	);
}
