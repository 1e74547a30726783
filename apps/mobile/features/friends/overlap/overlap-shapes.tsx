import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import type {
	OverlapCounts,
	OverlapRegion,
} from "@lidlift/core/friends/overlap";
import {
	getLensPath,
	type CirclePair,
} from "@lidlift/core/friends/overlap-geometry";
import { useColors, useScheme } from "@lidlift/ui/lib/theme";
import { REGION_TONES } from "./region-tones";

interface OverlapShapesProps {
	circles: CirclePair;
	counts: OverlapCounts;
	/** The one region with a solid fill. The others are tinted. */
	solidRegion: OverlapRegion;
}

type Side = keyof CirclePair;

const SIDES: Side[] = ["mine", "theirs"];
const DASH_COUNT = 12;
const TINT_TONES = { mine: "primary", theirs: "friend" } as const;
/** Each keeps a contrast of 4.5:1 between the fill and its label. */
const TINT_OPACITIES = {
	dark: { mine: 0.28, theirs: 0.14 },
	light: { mine: 0.14, theirs: 0.09 },
};

/** The two circles and their lens, as children of an Svg. */
export function OverlapShapes({
	circles,
	counts,
	solidRegion,
}: OverlapShapesProps): ReactNode {
	const colors = useColors();
	const scheme = useScheme();
	const isShelfEmpty = (side: Side) => counts[side] + counts.both === 0;
	const areShelvesEqual = counts.mine + counts.theirs === 0;

	function getGeometry(side: Side) {
		const { x, y, radius } = circles[side];
		return { cx: x, cy: y, r: radius };
	}

	function getFill(side: Side) {
		if (isShelfEmpty(side)) return { fill: "none" };
		if (side === solidRegion) return { fill: colors[REGION_TONES[side]] };
		return {
			fill: colors[TINT_TONES[side]],
			fillOpacity: TINT_OPACITIES[scheme][side],
		};
	}

	function getStroke(side: Side) {
		if (isShelfEmpty(side)) return { strokeWidth: 1, strokeDasharray: "4 5" };
		if (!areShelvesEqual) return { strokeWidth: 1.25 };
		// The outlines coincide, so the upper one is dashed to let the lower one show.
		const dashLength = (Math.PI * circles[side].radius) / DASH_COUNT;
		return side === "theirs"
			? { strokeWidth: 4, strokeDasharray: [dashLength, dashLength] }
			: { strokeWidth: 4 };
	}

	const lensPath = getLensPath(circles);
	return (
		<>
			{SIDES.map((side) => (
				<Circle key={side} {...getGeometry(side)} {...getFill(side)} />
			))}
			{lensPath !== "" && (
				<Path
					d={lensPath}
					fill={solidRegion === "both" ? colors.text : colors.raised}
				/>
			)}
			{SIDES.map((side) => (
				<Circle
					key={side}
					fill="none"
					stroke={colors[REGION_TONES[side]]}
					{...getGeometry(side)}
					{...getStroke(side)}
				/>
			))}
		</>
	);
}
