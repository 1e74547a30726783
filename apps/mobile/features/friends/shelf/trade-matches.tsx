import type { ReactNode } from "react";
import { View } from "react-native";
import { describePriority } from "@lidlift/core/copies/wishes";
import type { OwnedGame } from "@lidlift/core/friends/schemas";
import { listShelfCopies } from "@lidlift/core/friends/shelf-copies";
import { indexGames } from "@lidlift/core/games/same-game";
import { byName } from "@lidlift/core/shelf/sorting";
import { SectionLabel } from "@lidlift/ui/section-label";
import { GameRow } from "@/features/games/game-row";
import { useLibrary } from "@/lib/library/use-library";

/** Computed on the device, so the friend learns nothing of the viewer's wishlist. */
export function TradeMatches({
	theirGames,
}: {
	theirGames: readonly OwnedGame[];
}): ReactNode {
	const library = useLibrary();
	const forTrade = indexGames(
		theirGames.filter(({ isForTrade }) => isForTrade),
	);
	const games = listShelfCopies(library, "wishlist")
		.map(({ game }) => game)
		.filter((game) => forTrade.matches(game).length > 0)
		.sort(byName);
	if (games.length === 0) return null;
	return (
		<View>
			<SectionLabel>For trade, and on your wishlist</SectionLabel>
			{games.map((game) => (
				<GameRow
					key={game.id}
					game={game}
					note={describePriority(library.wishes.get(game.id))}
					noteTone="accent"
				/>
			))}
		</View>
	);
}
