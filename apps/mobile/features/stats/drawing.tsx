import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

interface DrawingProps {
	/** What the drawing says, for whoever can't see it. */
	label: string;
	width: number;
	height: number;
	children: ReactNode;
}

/** Fills the width that it is given and keeps its proportions. */
export function Drawing({
	label,
	width,
	height,
	children,
}: DrawingProps): ReactNode {
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			style={{ width: "100%", aspectRatio: width / height }}
		>
			<Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
				{children}
			</Svg>
		</View>
	);
}

/** Path data, so that hundreds of boxes of one colour are one node. */
export function box(
	x: number,
	y: number,
	width: number,
	height: number,
): string {
	return `M${x} ${y}h${width}v${height}h${-width}z`;
}
