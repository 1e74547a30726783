import type { ReactNode } from "react";
import type { Player } from "@lidlift/core/plays/seats";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { TextButton } from "@lidlift/ui/text-button";
import { usePlayerLook } from "@/features/people/use-player-look";

/** Picks a random first player. The result is not stored in the play. */
export function FirstPlayerButton({
	players,
}: {
	players: readonly Player[];
}): ReactNode {
	const getPlayerLook = usePlayerLook();

	function pickFirstPlayer() {
		const player = players[Math.floor(Math.random() * players.length)];
		if (!player) return;
		haptic();
		showToast(`First player: ${getPlayerLook(player).name}`);
	}

	return (
		<TextButton
			repeatable
			label="Who starts?"
			icon="dice-multiple-outline"
			onPress={pickFirstPlayer}
		/>
	);
}
