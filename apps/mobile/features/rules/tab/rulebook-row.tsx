import type { ReactNode } from "react";
import { View } from "react-native";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { Cover } from "@lidlift/ui/cover";
import { Touchable, type TouchableProps } from "@lidlift/ui/touchable";
import { GameName } from "@/features/games/game-name";
import { RulebookFacts } from "../rulebooks/rulebook-facts";

interface RulebookRowProps extends Pick<TouchableProps, "href" | "onPress"> {
	rulebook: Rulebook;
	actions?: ReactNode;
}

/** Unlike GameRow, needs no Game: a rulebook's game may be absent from the device's library. */
export function RulebookRow({
	rulebook,
	actions,
	...touchableProps
}: RulebookRowProps): ReactNode {
	const { name, coverUrl } = rulebook.game;
	return (
		<View className="flex-row items-center gap-2 border-b border-line">
			<Touchable
				className="flex-1 flex-row items-center gap-3 py-[9px] web:hover:opacity-80"
				{...touchableProps}
			>
				<Cover name={name} url={coverUrl} size={56} />
				<View className="flex-1 gap-1">
					<GameName name={name} />
					<RulebookFacts rulebook={rulebook} />
				</View>
			</Touchable>
			{actions}
		</View>
	);
}
