import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { Cover } from "@lidlift/ui/cover";
import { PICTURE_PADDING } from "./picture-frame";
import { usePictureWidth } from "./use-picture-width";

/** The counts that fill every row, descending. */
const COVER_COUNTS = [9, 6, 4, 3, 2, 1];
const GAP = 4;

function getColumnCount(coverCount: number): number {
	return coverCount === 4 ? 2 : Math.min(coverCount, 3);
}

/** The covers of up to nine `games`, in full rows as wide as a `PictureFrame`'s content. */
export function CoverGrid({
	games,
}: {
	games: readonly Pick<Game, "id" | "name" | "coverUrl">[];
}): ReactNode {
	const width = usePictureWidth() - 2 * PICTURE_PADDING;
	const coverCount = COVER_COUNTS.find((count) => count <= games.length);
	if (!coverCount) return null;
	const size = Math.floor((width + GAP) / getColumnCount(coverCount)) - GAP;
	return (
		<View className="flex-row flex-wrap" style={{ gap: GAP }}>
			{games.slice(0, coverCount).map(({ id, name, coverUrl }) => (
				<Cover
					key={id}
					name={name}
					url={coverUrl}
					size={size}
					titleMode="label"
				/>
			))}
		</View>
	);
}
