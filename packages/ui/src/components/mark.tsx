import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { MARK_SIDE, markSquares } from "../lib/mark-shapes";
import { useScheme } from "../lib/theme";
import { Text } from "./text";

/** The Lidlift mark, and with `named` the name beside it. */
export function Mark({
	size = 27,
	named,
}: {
	size?: number;
	named?: boolean;
}): ReactNode {
	const squares = markSquares(useScheme());
	return (
		<View className="flex-row items-center gap-2.5">
			<Svg
				aria-hidden
				width={size}
				height={size}
				viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`}
			>
				{squares.map(({ side, ...square }) => (
					<Rect key={square.fill} width={side} height={side} {...square} />
				))}
			</Svg>
			{named && <Text variant="heading">Lidlift</Text>}
		</View>
	);
}
