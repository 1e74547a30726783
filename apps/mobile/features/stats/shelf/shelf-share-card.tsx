import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { formatCount } from "@lidlift/core/formats";
import {
	describePeriod,
	kindOf,
	periodAround,
} from "@lidlift/core/stats/period";
import { countPlayedGames } from "@lidlift/core/stats/shelf-stats";
import { plural } from "@lidlift/core/words";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import {
	getFilteredHref,
	getHistoryHref,
} from "@/features/plays/filter/filter-hrefs";
import { useToday } from "@/lib/use-today";
import { ChartCard } from "../chart-card";
import { box, Drawing } from "../drawing";
import type { FigureProps } from "../figure-props";
import { useOwnedBaseGames } from "../use-owned-base-games";

interface ShelfShareCardProps extends FigureProps {
	/** Links to the shelf's page instead of the plays. */
	isSummary?: boolean;
}

const WIDTH = 330;
const HEIGHT = 44;
const BOARD_HEIGHT = 3;
const MAX_BOX_COUNT = 40;
const MAX_BOX_STEP = 22;
const BOX_HEIGHTS = [38, 30, 34, 40, 26, 36, 32];

/** Path data for the game boxes from `startIndex` (inclusive) to `endIndex` (exclusive). */
function getBoxesPath(
	startIndex: number,
	endIndex: number,
	step: number,
): string {
	let path = "";
	for (let index = startIndex; index < endIndex; index++) {
		const height = BOX_HEIGHTS[index % BOX_HEIGHTS.length] ?? 0;
		path += box(index * step, HEIGHT - BOARD_HEIGHT - 1, step - 2, -height);
	}
	return path;
}

/** The share of owned base games played in the filter's period, or this year if it has none. */
export function ShelfShareCard({
	plays,
	filter,
	isSummary,
}: ShelfShareCardProps): ReactNode {
	const colors = useColors();
	const thisYear = periodAround(useToday(), "year");
	const period = filter.period || thisYear;
	const games = useOwnedBaseGames();
	const playedCount = useMemo(
		() => countPlayedGames(games, plays, period),
		[games, plays, period],
	);
	if (games.length === 0) return null;

	const share = playedCount / games.length;
	const percentage = `${Math.round(100 * share)}%`;
	const boxCount = Math.min(games.length, MAX_BOX_COUNT);
	const playedBoxCount = Math.round(share * boxCount);
	const step = Math.min(MAX_BOX_STEP, (WIDTH + 2) / boxCount);
	const periodText =
		kindOf(period) === "range" ? "this period" : describePeriod(period);
	return (
		<ChartCard
			title="Your shelf"
			aside={isSummary ? "Shelf stats" : "See plays"}
			asideHref={
				isSummary
					? getFilteredHref("/shelf-stats", filter)
					: getHistoryHref(filter, { period, subset: "owned" })
			}
		>
			<View className="flex-row flex-wrap items-baseline gap-x-2">
				<Text variant="figure" tone="accent">
					{percentage}
				</Text>
				<Text variant="muted">{`${formatCount(playedCount)} of ${plural(games.length, "game")} played in ${periodText}`}</Text>
			</View>
			<Drawing
				label={`${percentage} of your shelf played`}
				width={WIDTH}
				height={HEIGHT}
			>
				<Path fill={colors.accent} d={getBoxesPath(0, playedBoxCount, step)} />
				<Path
					fill={colors.line}
					d={
						getBoxesPath(playedBoxCount, boxCount, step) +
						box(0, HEIGHT, WIDTH, -BOARD_HEIGHT)
					}
				/>
			</Drawing>
		</ChartCard>
	);
}
