import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { plural } from "@lidlift/core/words";
import { Cover } from "@lidlift/ui/cover";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";

const BOX_SIZES = [64, 80, 64];

/** A few boxes from the shelf, under the seats that share it. */
export function ShelfPreview({ place }: { place: string }): ReactNode {
	const shelf = useLibrary((library) => library.shelf);
	const games = useLibrary((library) => library.games);
	const owned = useMemo(
		() =>
			[...shelf.values()].filter(
				({ status, gameId }) =>
					status === "owned" && !games.get(gameId)?.isExpansion,
			),
		[shelf, games],
	);
	return (
		<View className="gap-2 pt-4">
			<View className="flex-row items-end justify-center gap-1.5 border-b-4 border-line">
				{BOX_SIZES.map((size, index) => {
					const game = games.get(owned[index]?.gameId ?? "");
					return game ? (
						<Cover
							key={index}
							name={game.name}
							url={game.coverUrl}
							size={size}
						/>
					) : (
						<View
							key={index}
							style={{ width: size, height: size }}
							className="border border-b-0 border-dashed border-line"
						/>
					);
				})}
			</View>
			<Text variant="mono" className="text-center">
				{plural(owned.length, "game")} on {place}
			</Text>
		</View>
	);
}
