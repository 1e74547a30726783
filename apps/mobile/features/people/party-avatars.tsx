import type { ReactNode } from "react";
import { View } from "react-native";
import type { Player } from "@lidlift/core/plays/seats";
import { Text } from "@lidlift/ui/text";
import { PlayerAvatar } from "./player-avatar";

const MAX_AVATAR_COUNT = 4;

/** Decorative: the caller names the players in text. */
export function PartyAvatars({
	players,
}: {
	players: readonly Player[];
}): ReactNode {
	const hiddenCount = players.length - MAX_AVATAR_COUNT;
	return (
		<View aria-hidden className="flex-row items-center gap-0.5">
			{players.slice(0, MAX_AVATAR_COUNT).map((player, index) => (
				<PlayerAvatar key={index} player={player} size={26} />
			))}
			{hiddenCount > 0 && <Text variant="mono">{`+${hiddenCount}`}</Text>}
		</View>
	);
}
