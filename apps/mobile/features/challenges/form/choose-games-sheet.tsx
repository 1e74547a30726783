import { useMemo, useState, type ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { nameMatcher } from "@lidlift/core/shelf/name-matcher";
import { byName } from "@lidlift/core/shelf/sorting";
import { Button } from "@lidlift/ui/button";
import { CheckMark } from "@lidlift/ui/check-mark";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SearchField } from "@lidlift/ui/search-field";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { GameRow } from "@/features/games/game-row";
import { useLibrary } from "@/lib/library/use-library";
import { toggleItem } from "@/lib/toggle-item";

interface ChooseGamesSheetProps {
	title: string;
	gameIds: string[];
	onChange: (gameIds: string[]) => void;
	onClose: () => void;
}

export function ChooseGamesSheet({
	title,
	gameIds,
	onChange,
	onClose,
}: ChooseGamesSheetProps): ReactNode {
	const games = useLibrary((library) => library.games);
	const [query, setQuery] = useState("");
	// Only the games that were chosen on opening come first, so that a row does not move when it is ticked.
	const [initialIds] = useState(() => new Set(gameIds));
	const sortedGames = useMemo(
		() =>
			[...games.values()].sort(
				(a, b) =>
					Number(initialIds.has(b.id)) - Number(initialIds.has(a.id)) ||
					Number(a.isExpansion) - Number(b.isExpansion) ||
					byName(a, b),
			),
		[games, initialIds],
	);

	function toggleGame(gameId: string) {
		onChange(toggleItem(gameIds, gameId));
	}

	return (
		<Sheet
			open
			tall
			title={title}
			onClose={onClose}
			footer={
				<>
					<Text variant="mono" aria-live="polite" className="flex-1">
						{formatCount(gameIds.length)} selected
					</Text>
					<Button
						label="Done"
						variant="primary"
						onPress={onClose}
						className="flex-1"
					/>
				</>
			}
		>
			<SearchField
				label="Search your games"
				value={query}
				onChangeText={setQuery}
			/>
			<ScreenList
				data={sortedGames.filter(nameMatcher(query))}
				renderItem={({ item: game }) => (
					<GameRow
						game={game}
						role="checkbox"
						aria-checked={gameIds.includes(game.id)}
						trailing={<CheckMark checked={gameIds.includes(game.id)} />}
						onPress={() => toggleGame(game.id)}
					/>
				)}
				ListEmptyComponent={
					<Text tone="muted" className="py-8 text-center">
						No games found. Add a game to your shelf or wishlist to choose it
						here.
					</Text>
				}
			/>
		</Sheet>
	);
}
