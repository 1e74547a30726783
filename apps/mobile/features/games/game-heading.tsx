import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { Cover } from "@lidlift/ui/cover";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

interface GameHeadingProps {
	game: Game;
	coverSize: number;
	title: string;
	caption: string;
}

/** A screen's heading beside the cover of `game`, as a link to that game. */
export function GameHeading({
	game,
	coverSize,
	title,
	caption,
}: GameHeadingProps): ReactNode {
	return (
		<Touchable
			href={`/games/${game.id}`}
			className="flex-row items-center gap-3"
		>
			<Cover name={game.name} url={game.coverUrl} size={coverSize} />
			<View className="flex-1 gap-0.5">
				<Text
					variant="title"
					level={1}
					numberOfLines={3}
					className="text-[24px] leading-[30px]"
				>
					{title}
				</Text>
				<Text variant="mono">{caption}</Text>
			</View>
		</Touchable>
	);
}
