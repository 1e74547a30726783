import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../lib/colors";
import { MAX_FONT_SCALE } from "../lib/font-scale";
import { Text } from "./text";

interface StatCellsProps {
	cells: readonly { label: string; value: string | number; tone?: Tone }[];
	columns?: number;
}

export function StatCells({ cells, columns = 3 }: StatCellsProps): ReactNode {
	return (
		<View className="flex-row flex-wrap border-l border-t border-line bg-card">
			{cells.map(({ label, value, tone }) => (
				<View
					key={label}
					accessible
					style={{ flexBasis: `${Math.floor(100 / columns)}%` }}
					className="grow border-b border-r border-line px-3 py-2.5"
				>
					<Text variant="figure" tone={tone}>
						{value}
					</Text>
					<Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}
