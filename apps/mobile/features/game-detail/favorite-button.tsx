import type { ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { haptic } from "@lidlift/ui/lib/haptics";
import { usePersonal } from "./use-personal";

export function FavoriteButton({ game }: { game: Game }): ReactNode {
	const [{ favorite }, change] = usePersonal(game);
	return (
		<IconButton
			role="checkbox"
			aria-checked={favorite}
			label="Favorite"
			icon={favorite ? "star" : "star-outline"}
			tone={favorite ? "win" : "text"}
			onPress={() => {
				haptic();
				void change({ favorite: !favorite });
			}}
		/>
	);
}
