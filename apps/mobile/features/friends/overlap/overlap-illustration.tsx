import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import type { OverlapCounts } from "@lidlift/core/friends/overlap";
import { fitCircles } from "@lidlift/core/friends/overlap-geometry";
import { OverlapShapes } from "./overlap-shapes";

interface OverlapIllustrationProps {
	counts?: OverlapCounts;
	width?: number;
}

const DECORATIVE_COUNTS = { mine: 9, both: 3, theirs: 7 };
const ASPECT_RATIO = 1.55;

/** The overlap's shapes alone: static, unlabelled and hidden from screen readers. */
export function OverlapIllustration({
	counts = DECORATIVE_COUNTS,
	width = 200,
}: OverlapIllustrationProps): ReactNode {
	const size = { width, height: Math.round(width / ASPECT_RATIO) };
	return (
		<View aria-hidden className="items-center">
			<Svg {...size}>
				<OverlapShapes
					circles={fitCircles(counts, size)}
					counts={counts}
					solidRegion="both"
				/>
			</Svg>
		</View>
	);
}
