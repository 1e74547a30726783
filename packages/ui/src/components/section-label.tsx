import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { Text } from "./text";

interface SectionLabelProps {
	children: ReactNode;
	trailing?: ReactNode;
	className?: string;
}

export function SectionLabel({
	children,
	trailing,
	className,
}: SectionLabelProps): ReactNode {
	return (
		<View
			className={cn("flex-row items-center justify-between gap-3", className)}
		>
			<Text variant="label" level={2} className="shrink">
				{children}
			</Text>
			{trailing}
		</View>
	);
}
