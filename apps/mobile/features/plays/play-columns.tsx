import type { ReactNode } from "react";
import { View } from "react-native";
import { isPlainSheet } from "@lidlift/core/score-sheets/usual-sheet";
import { cn } from "@lidlift/ui/lib/cn";
import { useWide } from "@lidlift/ui/lib/use-wide";

interface PlayColumnsProps {
	playerCount: number;
	categories: readonly string[];
	left: ReactNode;
	/** Contains the score sheet. */
	right: ReactNode;
}

const MAX_PLAYERS_AT_HALF_WIDTH = 5;

/** Stacked on a phone. On a wide screen the columns are equal, unless the score grid needs more than half. */
export function PlayColumns({
	playerCount,
	categories,
	left,
	right,
}: PlayColumnsProps): ReactNode {
	const isWide = useWide();
	const hasLargeGrid =
		playerCount > MAX_PLAYERS_AT_HALF_WIDTH && !isPlainSheet(categories);
	const leftWidth = hasLargeGrid ? "w-72" : "flex-1";
	return (
		<View className={isWide ? "flex-row items-start gap-8" : "gap-4"}>
			<View className={cn("gap-4", isWide && leftWidth)}>{left}</View>
			<View className={cn("gap-4", isWide && "flex-1")}>{right}</View>
		</View>
	);
}
