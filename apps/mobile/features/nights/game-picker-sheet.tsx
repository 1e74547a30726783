import { useState, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { limits } from "@lidlift/core/limits";
import { suggestByName } from "@lidlift/core/plays/guests";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SearchField } from "@lidlift/ui/search-field";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { GameRow } from "@/features/games/game-row";

interface GamePickerSheetProps {
	games: readonly Game[];
	onPick: (game: Game) => void;
	onClose: () => void;
}

export function GamePickerSheet({
	games,
	onPick,
	onClose,
}: GamePickerSheetProps): ReactNode {
	const [query, setQuery] = useState("");
	return (
		<Sheet open tall title="Add to the shortlist" onClose={onClose}>
			<SearchField
				label="Search games"
				value={query}
				maxLength={limits.nameLength}
				onChangeText={setQuery}
			/>
			<ScreenList
				data={suggestByName(games, query)}
				renderItem={({ item }) => (
					<GameRow
						game={item}
						onPress={() => {
							onPick(item);
							onClose();
						}}
					/>
				)}
				ListEmptyComponent={
					<Text tone="muted" className="py-8 text-center">
						{games.length === 0
							? "No games are left. Add some to your shelf first."
							: "No owned game has that name."}
					</Text>
				}
			/>
		</Sheet>
	);
}
