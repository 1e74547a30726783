import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { Icon, type IconName } from "./icon";
import { memoizeControl } from "./memoize-control";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
	label: string;
	icon?: IconName;
	/** Rendered before the label, such as an avatar. */
	leading?: ReactNode;
	/** Given without `dropdown`, it makes the chip a checkbox. */
	selected?: boolean;
	/** For a chip that opens a list of choices. */
	dropdown?: boolean;
	slim?: boolean;
}

export const Chip = memoizeControl(function Chip({
	label,
	icon,
	leading,
	selected,
	dropdown,
	slim,
	className,
	...props
}: ChipProps): ReactNode {
	const tone = selected ? "accent" : "text";
	const toggles = selected !== undefined && !dropdown;
	return (
		// The target is 44 px tall; the box drawn inside it is smaller.
		<Touchable
			aria-label={label}
			repeatable={toggles}
			className={cn("min-h-11 min-w-11 max-w-full justify-center", className)}
			{...(toggles && { role: "checkbox", "aria-checked": selected })}
			{...props}
		>
			<View
				className={cn(
					"flex-row items-center justify-center gap-1 border px-2.5",
					slim ? "min-h-7" : "min-h-9",
					selected
						? "border-accent bg-tint"
						: "border-line web:hover:bg-raised",
				)}
			>
				{leading}
				{icon && <Icon name={icon} tone={tone} size={15} />}
				{label !== "" && (
					<Text
						tone={tone}
						numberOfLines={1}
						className={cn(
							"shrink text-[13px] leading-[18px]",
							selected && "font-medium",
						)}
					>
						{label}
					</Text>
				)}
				{dropdown && !selected && <Icon name="chevron-down" size={15} />}
			</View>
		</Touchable>
	);
});
