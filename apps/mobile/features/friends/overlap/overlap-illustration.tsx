import { fitCircles } from "@lidlift/core/friends/overlap-geometry";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { OverlapShapes } from "./overlap-shapes";

const COUNTS = { mine: 9, both: 3, theirs: 7 };
const ASPECT_RATIO = 1.55;

/** A decorative overlap diagram with no data. */
export function OverlapIllustration({
	width = 200,
}: {
	width?: number;
}): ReactNode {
	const size = { width, height: Math.round(width / ASPECT_RATIO) };
	return (
		<View aria-hidden className="items-center">
			<Svg {...size}>
				<OverlapShapes
					circles={fitCircles(COUNTS, size)}
					counts={COUNTS}
					solidRegion="both"
				/>
			</Svg>
		</View>
	);
}
