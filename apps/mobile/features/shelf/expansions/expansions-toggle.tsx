import type { ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { plural } from "@lidlift/core/words";
import { TextButton } from "@lidlift/ui/text-button";
import type { Nesting } from "./use-nested-rows";

interface ExpansionsToggleProps extends Nesting {
	game: Game;
	onToggle?: (gameId: string) => void;
}

/** Shows or hides the expansions under a game's row. */
export function ExpansionsToggle({
	game,
	expansionCount,
	isExpanded,
	onToggle,
}: ExpansionsToggleProps): ReactNode {
	if (expansionCount === 0 || !onToggle) return null;
	const label = plural(expansionCount, "expansion");
	return (
		<TextButton
			label={label}
			aria-label={`${label} for ${game.name}`}
			aria-expanded={isExpanded}
			icon={isExpanded ? "chevron-up" : "chevron-down"}
			tone="muted"
			onPress={() => onToggle(game.id)}
			className="-mt-2 ml-[66px] self-start"
		/>
	);
}
