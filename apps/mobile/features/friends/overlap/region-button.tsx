import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { RegionLabel } from "@lidlift/core/friends/overlap-layout";
import { plural } from "@lidlift/core/words";
import { cn } from "@lidlift/ui/lib/cn";
import type { Tone } from "@lidlift/ui/lib/colors";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

interface RegionButtonProps {
	label: RegionLabel;
	gameCount: number;
	caption: string;
	accessibleName: string;
	tone: Tone;
	maxFontSize: number;
	isSelected: boolean;
	/** Without it, this is a plain label. */
	onPress?: () => void;
	/** Content below the caption, and its height. */
	footer?: { content: ReactNode; height: number };
}

const CALLOUT_FONT_SIZE = 22;
/** JetBrains Mono's advance width (0.6 em), plus a margin. */
const DIGIT_WIDTH_EM = 0.75;

/** Its text ignores the system font scale, as it must fit the region. The list's heading repeats the count. */
export function RegionButton({
	label,
	gameCount,
	caption,
	accessibleName,
	tone,
	maxFontSize,
	isSelected,
	onPress,
	footer,
}: RegionButtonProps): ReactNode {
	const { x, y, width, isCallout } = label;
	const countText = formatCount(gameCount);
	const fontSize = Math.min(
		isCallout ? CALLOUT_FONT_SIZE : maxFontSize,
		Math.floor(width / (countText.length * DIGIT_WIDTH_EM)),
	);
	const height = label.height + (footer?.height ?? 0);
	// ARIA has no "selected" state for a button, and phones have no "pressed" state.
	const stateAttribute =
		Platform.OS === "web" ? "aria-pressed" : "aria-selected";

	const layoutProps = {
		className: "absolute items-center justify-center",
		style: { left: x - width / 2, top: y - height / 2, width, height },
	};
	const content = (
		<>
			<Text
				variant="figure"
				tone={tone}
				allowFontScaling={false}
				style={{ fontSize, lineHeight: fontSize + 4 }}
			>
				{countText}
			</Text>
			<Text
				variant="label"
				tone={tone}
				allowFontScaling={false}
				numberOfLines={2}
				className={cn(
					"shrink-0 text-center font-mono-bold leading-[14px] tracking-[0.4px]",
					isSelected && "underline",
				)}
			>
				{caption}
			</Text>
			{footer?.content}
		</>
	);
	if (!onPress) return <View {...layoutProps}>{content}</View>;

	return (
		<Touchable
			aria-label={`${accessibleName}: ${plural(gameCount, "game")}`}
			{...{ [stateAttribute]: isSelected }}
			accessibilityHint="Lists these games"
			onPress={onPress}
			{...layoutProps}
		>
			{content}
		</Touchable>
	);
}
