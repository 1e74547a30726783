import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { cn } from "../lib/cn";
import { Icon, type IconName } from "./icon";
import { memoizeControl } from "./memoize-control";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const button = cva("flex-row items-center justify-center gap-2 border", {
	variants: {
		variant: {
			primary: "border-primary bg-primary web:hover:brightness-110",
			outline: "border-line web:hover:bg-raised",
			ghost: "border-transparent web:hover:bg-raised",
			danger: "border-danger web:hover:bg-raised",
		},
		size: { regular: "min-h-[46px] px-4 py-2", small: "min-h-11 px-3 py-1" },
	},
});

const tones = {
	primary: "white",
	outline: "text",
	ghost: "text",
	danger: "danger",
} as const;

interface ButtonProps extends Omit<TouchableProps, "children"> {
	label: string;
	icon?: IconName;
	variant?: keyof typeof tones;
	size?: "regular" | "small";
	/** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
	busy?: boolean;
}

export const Button = memoizeControl(function Button({
	label,
	icon,
	variant = "outline",
	size = "regular",
	busy = false,
	onPress,
	className,
	...props
}: ButtonProps): ReactNode {
	const tone = tones[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={busy}
			onPress={busy ? undefined : onPress}
			className={cn(button({ variant, size }), className)}
			{...props}
		>
			{busy ? (
				<Spinner tone={tone} />
			) : (
				icon && (
					<Icon name={icon} tone={tone} size={size === "small" ? 16 : 20} />
				)
			)}
			<Text
				tone={tone}
				className={cn(
					"shrink text-center",
					size === "small" ? "text-[13px] leading-[18px]" : "font-semibold",
				)}
			>
				{label}
			</Text>
		</Touchable>
	);
});
