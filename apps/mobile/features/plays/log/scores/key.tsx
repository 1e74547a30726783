import type { ReactNode } from "react";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { haptic } from "@lidlift/ui/lib/haptics";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

/** A key shows a character, an icon or a word. */
interface KeyProps {
	face?: string;
	icon?: IconName;
	word?: string;
	label?: string;
	/** Stands back from the digits. */
	quiet?: boolean;
	onPress: () => void;
	onLongPress?: () => void;
}

export function Key({
	face,
	icon,
	word,
	label,
	quiet,
	onPress,
	onLongPress,
}: KeyProps): ReactNode {
	return (
		<Touchable
			repeatable
			aria-label={label}
			onPress={() => {
				haptic();
				onPress();
			}}
			onLongPress={onLongPress}
			className={cn(
				"min-h-[46px] flex-1 select-none items-center justify-center border web:touch-manipulation",
				quiet ? "border-line" : "border-raised bg-raised",
				word && "border-accent bg-tint",
			)}
		>
			{icon && <Icon name={icon} />}
			{face && (
				<Text className="font-mono text-[20px] leading-[26px]">{face}</Text>
			)}
			{word && (
				<Text tone="accent" className="font-semibold">
					{word}
				</Text>
			)}
		</Touchable>
	);
}
