import type { ReactNode } from "react";
import { cn } from "../lib/cn";
import type { Tone } from "../lib/colors";
import { Icon, type IconName } from "./icon";
import { memoizeControl } from "./memoize-control";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface TextButtonProps extends Omit<TouchableProps, "children"> {
	label: string;
	/** Keeps the label for screen readers alone. */
	hideLabel?: boolean;
	icon?: IconName;
	tone?: Tone;
	/** Ends in a chevron, for a button that opens a list of choices. */
	dropdown?: boolean;
}

export const TextButton = memoizeControl(function TextButton({
	label,
	hideLabel,
	icon,
	tone = "accent",
	dropdown,
	className,
	...props
}: TextButtonProps): ReactNode {
	return (
		<Touchable
			aria-label={label}
			className={cn(
				"min-h-11 min-w-11 flex-row items-center justify-center gap-1 web:hover:opacity-80",
				className,
			)}
			{...props}
		>
			{icon && <Icon name={icon} tone={tone} size={hideLabel ? 22 : 16} />}
			{!hideLabel && (
				<Text variant="muted" tone={tone} className="shrink">
					{label}
				</Text>
			)}
			{dropdown && <Icon name="chevron-down" tone={tone} size={16} />}
		</Touchable>
	);
});
