import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "@lidlift/ui/lib/colors";
import { useColors } from "@lidlift/ui/lib/theme";
import { box } from "@/features/stats/drawing";

interface CellsProps {
	filledCount: number;
	cellCount: number;
	/** Wraps square cells at this count. Without it, the cells are one strip. */
	columnCount?: number;
}

const STRIP_HEIGHT = 20;
/** A longer strip has no gaps, which would be under a pixel wide. */
const MAX_SEPARATE_CELL_COUNT = 30;
/** As a share of a cell. */
const GAP = 0.14;

export function Cells({
	filledCount,
	cellCount,
	columnCount,
}: CellsProps): ReactNode {
	const { accent, raised } = useColors();
	const lineLength = columnCount ?? cellCount;
	const width = lineLength - GAP;
	const height = Math.ceil(cellCount / lineLength) - GAP;

	function drawCells(startIndex: number, endIndex: number): string {
		if (lineLength > MAX_SEPARATE_CELL_COUNT)
			return box(startIndex, 0, endIndex - startIndex, height);
		let path = "";
		for (let index = startIndex; index < endIndex; index++)
			path += box(
				index % lineLength,
				Math.floor(index / lineLength),
				1 - GAP,
				1 - GAP,
			);
		return path;
	}

	return (
		<View
			aria-hidden
			style={
				columnCount ? { aspectRatio: width / height } : { height: STRIP_HEIGHT }
			}
		>
			<Svg
				width="100%"
				height="100%"
				viewBox={`0 0 ${width} ${height}`}
				preserveAspectRatio="none"
			>
				<Path d={drawCells(filledCount, cellCount)} fill={raised} />
				{/* The light scheme's `win` is a text color, too dark for a fill. */}
				<Path
					d={drawCells(0, filledCount)}
					fill={filledCount === cellCount ? colors.dark.win : accent}
				/>
			</Svg>
		</View>
	);
}
