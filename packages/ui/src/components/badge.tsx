import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import type { Tone } from "../lib/colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BadgeProps {
	label: string | number;
	icon?: IconName;
	/** Primary is filled violet, for a count that waits for the person. */
	tone?: Tone;
	className?: string;
}

export function Badge({
	label,
	icon,
	tone = "muted",
	className,
}: BadgeProps): ReactNode {
	const filled = tone === "primary";
	const ink = filled ? "white" : tone;
	return (
		<View
			className={cn(
				"flex-row items-center gap-1 px-1.5 py-0.5",
				filled ? "bg-primary" : "bg-raised",
				className,
			)}
		>
			{icon && <Icon name={icon} tone={ink} size={12} />}
			<Text variant="label" tone={ink} className="tracking-[0.3px]">
				{label}
			</Text>
		</View>
	);
}
