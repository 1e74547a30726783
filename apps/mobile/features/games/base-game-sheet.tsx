import { useMemo, useState, type ReactNode } from "react";
import { getOriginalGame } from "@lidlift/core/games/apply-shelf-details";
import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfDetails } from "@lidlift/core/games/shelf-details";
import { nameMatcher } from "@lidlift/core/shelf/name-matcher";
import { byName } from "@lidlift/core/shelf/sorting";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { Icon } from "@lidlift/ui/icon";
import { SearchField } from "@lidlift/ui/search-field";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { GameRow } from "./game-row";

/** Sets or corrects the game that `game` is an expansion for. */
export function BaseGameSheet({
	game,
	onClose,
}: {
	game: Game;
	onClose: () => void;
}): ReactNode {
	const edit = useEdit();
	const games = useLibrary((library) => library.games);
	const hasCatalogBase = useLibrary((library) =>
		Boolean(getOriginalGame(library, game.id)?.expansionOfId),
	);
	const [query, setQuery] = useState("");
	const baseGames = useMemo(() => {
		const getRank = ({ id }: Game) => (game.baseGameIds.includes(id) ? 0 : 1);
		return [...games.values()]
			.filter(({ id, isExpansion }) => !isExpansion && id !== game.id)
			.sort((a, b) => getRank(a) - getRank(b) || byName(a, b));
	}, [games, game]);

	async function saveBase(
		body: Pick<ShelfDetails, "isExpansion" | "baseGameId">,
	) {
		if (
			await toastFailure(
				edit("updateShelfDetails", { params: { id: game.id }, body }),
			)
		)
			onClose();
	}

	return (
		<Sheet open tall title="An expansion for which game?" onClose={onClose}>
			<SearchField
				label="Search your games"
				value={query}
				onChangeText={setQuery}
			/>
			<ChipRow>
				{game.isExpansion && (
					<Chip
						label="Not an expansion"
						onPress={() => saveBase({ isExpansion: false, baseGameId: null })}
					/>
				)}
				{!hasCatalogBase && (
					<Chip
						label="A game I don't have"
						onPress={() => saveBase({ isExpansion: true, baseGameId: game.id })}
					/>
				)}
			</ChipRow>
			<VirtualList
				data={baseGames.filter(nameMatcher(query))}
				renderItem={({ item }) => (
					<GameRow
						game={item}
						showYear
						trailing={
							game.baseGameIds.includes(item.id) && (
								<Icon name="check" tone="accent" label="Chosen" />
							)
						}
						onPress={() => saveBase({ isExpansion: true, baseGameId: item.id })}
					/>
				)}
				ListEmptyComponent={
					<Text variant="muted">
						None of your games fits. Add the base game to your shelf first.
					</Text>
				}
			/>
		</Sheet>
	);
}
