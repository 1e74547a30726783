import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../lib/colors";
import { MAX_FONT_SCALE } from "../lib/font-scale";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface StatCell {
	label: string;
	value: string | number;
	tone?: Tone;
	/** Overrides `tone`, for a player's own color. */
	color?: string;
	href?: string;
	onPress?: () => void;
}

interface StatCellsProps {
	cells: readonly StatCell[];
	columns?: number;
}

export function StatCells({ cells, columns = 3 }: StatCellsProps): ReactNode {
	const frameProps = {
		style: { flexBasis: `${Math.floor(100 / columns)}%` as const },
		className: "grow border-b border-r border-line px-3 py-2.5",
	};
	return (
		<View className="flex-row flex-wrap border-l border-t border-line bg-card">
			{cells.map(({ label, value, tone, color, href, onPress }, index) => {
				const content = (
					<>
						<Text
							variant="figure"
							tone={tone}
							{...(color && { style: { color } })}
						>
							{value}
						</Text>
						<Text
							variant="label"
							maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
						>
							{label}
						</Text>
					</>
				);
				return href || onPress ? (
					<Touchable key={index} href={href} onPress={onPress} {...frameProps}>
						{content}
					</Touchable>
				) : (
					<View key={index} accessible {...frameProps}>
						{content}
					</View>
				);
			})}
		</View>
	);
}
