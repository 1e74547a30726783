import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { nameMatcher } from "@lidlift/core/shelf/name-matcher";
import { byName } from "@lidlift/core/shelf/sorting";
import { EmptyState } from "@lidlift/ui/empty-state";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { SearchField } from "@lidlift/ui/search-field";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { useLibrary } from "@/lib/library/use-library";
import { BestRow } from "./best-row";
import { usePersonalBests } from "./use-personal-bests";

export function BestsView(): ReactNode {
	const games = useLibrary((library) => library.games);
	const { standing } = usePersonalBests();
	const [query, setQuery] = useState("");
	const wide = useWide();
	const records = useMemo(
		() =>
			standing
				.map((best) => ({
					best,
					game: games.get(best.play.gameId) ?? { name: "" },
				}))
				.sort((a, b) => byName(a.game, b.game)),
		[standing, games],
	);

	if (records.length === 0) {
		return (
			<EmptyState
				icon="trophy-outline"
				tone="win"
				title="No best scores yet"
				message="Give yourself a score in a play, and your record for that game stands here."
			/>
		);
	}
	const matches = nameMatcher(query);
	return (
		<View className="flex-1 gap-3">
			<SearchField
				label="Find a game"
				value={query}
				onChangeText={setQuery}
				className={wide ? "w-[420px]" : undefined}
			/>
			<VirtualList
				data={records.filter(({ game }) => matches(game))}
				numColumns={wide ? 2 : 1}
				ListEmptyComponent={
					<EmptyState
						icon="magnify"
						title="No record for that game"
						message="Try another spelling."
					/>
				}
				renderItem={({ item, index }) => (
					<View className={wide ? (index % 2 ? "pl-4" : "pr-4") : undefined}>
						<BestRow best={item.best} />
					</View>
				)}
			/>
		</View>
	);
}
