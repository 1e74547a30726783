import type { ReactNode } from "react";
import { setStartPlayer } from "@lidlift/forms/play/player-steps";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { TextButton } from "@lidlift/ui/text-button";
import { usePlayerLook } from "@/features/people/use-player-look";
import type { SeatingProps } from "./seating-props";

/** Picks a random start player and records it in the play. */
export function FirstPlayerButton({ seats, change }: SeatingProps): ReactNode {
	const getPlayerLook = usePlayerLook();

	function pickFirstPlayer() {
		const participant = seats[Math.floor(Math.random() * seats.length)];
		if (!participant) return;
		haptic();
		change(setStartPlayer(participant.id));
		showToast(`First player: ${getPlayerLook(participant).name}`);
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
