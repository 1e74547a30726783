import type { ReactNode } from "react";
import { View } from "react-native";
import { Cover } from "@lidlift/ui/cover";

/** A wall of drawn boxes, as wide as its parent. */
export function CoverWall({
	rows,
	columns,
}: {
	rows: number;
	columns: number;
}): ReactNode {
	return (
		<View className="-m-1 flex-row flex-wrap">
			{Array.from({ length: rows * columns }, (_, box) => (
				<View key={box} className="p-1" style={{ width: `${100 / columns}%` }}>
					<Cover name={`${box * 37} on the wall`} />
				</View>
			))}
		</View>
	);
}
