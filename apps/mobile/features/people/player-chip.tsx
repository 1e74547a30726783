import type { ReactNode } from "react";
import type { Player } from "@lidlift/core/plays/seats";
import { Avatar } from "@lidlift/ui/avatar";
import { Chip } from "@lidlift/ui/chip";
import { usePlayerLook } from "./use-player-look";

interface PlayerChipProps {
	player: Player;
	selected: boolean;
	onPress: () => void;
}

export function PlayerChip({ player, ...chip }: PlayerChipProps): ReactNode {
	const { name, tone, initials, color } = usePlayerLook()(player);
	return (
		<Chip
			label={name}
			icon={tone === "friend" ? "account-check" : undefined}
			leading={<Avatar initials={initials} color={color} size={22} />}
			className="max-w-[170px]"
			{...chip}
		/>
	);
}
