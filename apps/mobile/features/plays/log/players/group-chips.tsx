import type { ReactNode } from "react";
import { seatLineUp } from "@lidlift/forms/play/player-steps";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { haptic } from "@lidlift/ui/lib/haptics";
import { useGroups } from "@/features/people/use-groups";
import { newId } from "@/lib/library/new-id";
import type { SeatingProps } from "./seating-props";

/** One chip for each saved group, which makes its members the play's players. */
export function GroupChips({
	change,
}: Pick<SeatingProps, "change">): ReactNode {
	const groups = useGroups();
	if (groups.length === 0) return null;
	return (
		<ChipRow scroll>
			{groups.map(({ group, players }) => (
				<Chip
					key={group.id}
					label={group.name}
					icon="account-group-outline"
					className="max-w-[220px]"
					onPress={() => {
						haptic();
						change(seatLineUp(players, newId));
					}}
				/>
			))}
		</ChipRow>
	);
}
