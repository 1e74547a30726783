import type { ReactNode } from "react";
import { cn } from "@lidlift/ui/lib/cn";
import { MAX_FONT_SCALE } from "@lidlift/ui/lib/font-scale";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

interface PresetProps {
	figure: string | number;
	caption: string;
	chosen: boolean;
	onPress: () => void;
}

/** A common answer, one tap away. Four fit in a row. */
export function Preset({
	figure,
	caption,
	chosen,
	onPress,
}: PresetProps): ReactNode {
	const tone = chosen ? "accent" : undefined;
	return (
		<Touchable
			role="radio"
			repeatable={false}
			aria-checked={chosen}
			aria-label={`${figure} ${caption}`}
			onPress={onPress}
			className={cn(
				"grow basis-1/5 items-center border py-2.5",
				chosen ? "border-accent bg-tint" : "border-line web:hover:bg-raised",
			)}
		>
			<Text variant="figure" tone={tone}>
				{figure}
			</Text>
			<Text
				variant="mono"
				tone={tone}
				maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
			>
				{caption}
			</Text>
		</Touchable>
	);
}
