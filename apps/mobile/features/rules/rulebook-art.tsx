import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useColors } from "@lidlift/ui/lib/theme";

/** An open rulebook with one passage marked. */
export function RulebookArt(): ReactNode {
	const { card, line, muted, tint, accent, primary, friend, win } = useColors();
	return (
		<View aria-hidden className="self-center">
			<Svg width={232} height={148} viewBox="0 0 232 148">
				<Path d="M.5 .5h231v147H.5zM116 0v148" fill={card} stroke={line} />
				<Path d="M16 21h48M132 21h36" stroke={muted} strokeWidth={8} />
				<Path
					d="M16 38h84M16 48h84M16 58h56M16 118h84M16 128h66M132 38h84M132 48h62M132 118h84M132 128h44"
					stroke={line}
					strokeWidth={4}
				/>
				<Rect x={16} y={74} width={28} height={28} fill={primary} />
				<Circle cx={58} cy={88} r={14} fill={friend} />
				<Path d="M72 102l28-28v28z" fill={win} />
				<Rect x={126} y={62} width={96} height={42} fill={tint} />
				<Path d="M127 62v42" stroke={accent} strokeWidth={2} />
				<Path
					d="M136 73h24M164 73h50M136 83h52M192 83h22M136 93h40"
					stroke={accent}
					strokeWidth={4}
				/>
			</Svg>
		</View>
	);
}
