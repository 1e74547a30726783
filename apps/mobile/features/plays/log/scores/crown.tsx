import type { ReactNode } from "react";
import type { Participant } from "@lidlift/core/plays/schemas";
import { toggleWinner } from "@lidlift/forms/play/result-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Icon } from "@lidlift/ui/icon";
import { haptic } from "@lidlift/ui/lib/haptics";
import { Touchable } from "@lidlift/ui/touchable";

export interface SeatControlProps {
	seat: Participant;
	name: string;
	change: PlayForm["change"];
}

export function Crown({ seat, name, change }: SeatControlProps): ReactNode {
	return (
		<Touchable
			role="checkbox"
			aria-label={`${name} won`}
			aria-checked={seat.isWinner}
			onPress={() => {
				haptic();
				change(toggleWinner(seat.id));
			}}
			className="min-h-11 flex-1 items-center justify-center web:hover:bg-raised"
		>
			<Icon
				name={seat.isWinner ? "crown" : "crown-outline"}
				tone={seat.isWinner ? "win" : "muted"}
				size={22}
			/>
		</Touchable>
	);
}
