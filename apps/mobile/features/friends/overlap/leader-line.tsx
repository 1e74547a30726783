import {
	CALLOUT_HEIGHT,
	LEADER_HEIGHT,
	type RegionLabel,
} from "@lidlift/core/friends/overlap-layout";
import { useColors } from "@lidlift/ui/lib/theme";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

interface LeaderLineProps {
	label: RegionLabel;
	axisY: number;
}

/** Connects a callout to its region. */
export function LeaderLine({ label, axisY }: LeaderLineProps): ReactNode {
	const { muted } = useColors();
	// While a label animates out of its region, it is still level with the axis.
	const endY = Math.max(axisY, label.y - CALLOUT_HEIGHT / 2);
	const elbowY = Math.max(axisY, endY - LEADER_HEIGHT / 2);
	return (
		<>
			<Path
				d={`M${label.anchorX} ${axisY}V${elbowY}H${label.x}V${endY}`}
				fill="none"
				stroke={muted}
			/>
			<Circle cx={label.anchorX} cy={axisY} r={1.5} fill={muted} />
		</>
	);
}
