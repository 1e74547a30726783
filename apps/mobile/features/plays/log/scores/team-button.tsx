import type { ReactNode } from "react";
import { moveToNextTeam } from "@lidlift/forms/play/team-steps";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import type { SeatControlProps } from "./crown";

const tones = new Map<string | null, "accent" | "friend" | "muted">([
	["Team A", "accent"],
	["Team B", "friend"],
	[null, "muted"],
]);

export function TeamButton({
	seat,
	name,
	change,
}: SeatControlProps): ReactNode {
	const team = seat.team ?? "No team";
	return (
		<Touchable
			repeatable
			aria-label={`${name}: ${team}. Change team`}
			onPress={() => change(moveToNextTeam(seat.id))}
			className="min-h-11 flex-1 items-center justify-center web:hover:bg-raised"
		>
			<Text
				tone={tones.get(seat.team)}
				numberOfLines={2}
				className="text-center font-medium text-[13px] leading-[16px]"
			>
				{team}
			</Text>
		</Touchable>
	);
}
