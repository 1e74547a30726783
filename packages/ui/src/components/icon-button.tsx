import type { ReactNode } from "react";
import { cn } from "../lib/cn";
import type { Tone } from "../lib/colors";
import { Icon, type IconName } from "./icon";
import { memoizeControl } from "./memoize-control";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
	icon: IconName;
	label: string;
	tone?: Tone;
	outlined?: boolean;
}

export const IconButton = memoizeControl(function IconButton({
	icon,
	label,
	tone,
	outlined,
	className,
	...props
}: IconButtonProps): ReactNode {
	return (
		<Touchable
			aria-label={label}
			className={cn(
				"items-center justify-center web:hover:bg-raised",
				outlined ? "h-[46px] w-[46px] border border-line" : "h-11 w-11",
				className,
			)}
			{...props}
		>
			<Icon name={icon} tone={tone} size={outlined ? 20 : 24} />
		</Touchable>
	);
});
