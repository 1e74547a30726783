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
			className={cn(
				"flex-row items-center justify-between gap-x-3",
				// Large system text moves `trailing` to a second line.
				"native:flex-wrap native:content-center",
				className,
			)}
		>
			<Text variant="label" level={2} className="shrink">
				{children}
			</Text>
			{trailing}
		</View>
	);
}
